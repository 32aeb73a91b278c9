import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';

import { themedStyles, useTheme } from '../theme/theme';
import { radius, size } from '../theme/tokens';

const MATERIALS = {
  light: 'systemThinMaterialLight',
  dark: 'systemThinMaterialDark',
} as const;

interface Props extends ViewProps {
  readonly shape: keyof typeof radius;
}

/** The panel of whatever floats. Its fill is readable with no blur at all. */
export function Frost({ shape, style, children, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { width, height } = useWindowDimensions();
  const corners = { borderRadius: radius[shape] };

  return (
    <View {...rest} style={[styles.panel, corners, style]}>
      <View style={[StyleSheet.absoluteFill, styles.glass, corners]}>
        {Platform.OS !== 'android' && (
          <BlurView
            tint={MATERIALS[scheme]}
            // On iOS a blur view stops drawing once it is resized.
            style={
              Platform.OS === 'ios'
                ? { width, height }
                : StyleSheet.absoluteFill
            }
          />
        )}
        <View style={[StyleSheet.absoluteFill, styles.fill, corners]} />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: { boxShadow: `0 4px 18px ${colours.shadow}` },
  glass: {
    overflow: 'hidden',
    pointerEvents: 'none',
    ...Platform.select({
      // Android cannot blur a map, and sharp text would show through.
      android: { backgroundColor: colours.card },
      web: { zIndex: -1 },
    }),
  },
  fill: {
    backgroundColor: colours.frost,
    borderWidth: size.line,
    borderColor: colours.edge,
  },
}));
