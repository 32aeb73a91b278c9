import { type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { motion } from '../../theme/tokens';

export interface DimmingProps extends PressableProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export function Dimming({ style, ...rest }: DimmingProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  const dimTo = (toValue: number): void =>
    Animated.timing(opacity, {
      toValue,
      duration: motion.pressMs,
      useNativeDriver: true,
    }).start();

  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => dimTo(motion.pressedOpacity)}
      onPressOut={() => dimTo(1)}
      style={[style, { opacity }]}
    />
  );
}
