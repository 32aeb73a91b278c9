import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { motion } from '../../theme/tokens';
import type { DimmingProps } from './_dimming';

export function Dimming({ style, ...rest }: DimmingProps): ReactNode {
  return (
    <Pressable
      {...rest}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: {
    userSelect: 'none',
    transitionProperty: 'opacity',
    transitionDuration: `${motion.pressMs}ms`,
  },
  pressed: { opacity: motion.pressedOpacity },
});
