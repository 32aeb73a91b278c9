import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { motion } from '../../theme/tokens';
import type { DimmingProps } from './_dimming';

/** The lifted finger would otherwise click on whatever the long press opened. */
function swallowLift(): void {
  const lifted = new AbortController();
  const options = { capture: true, passive: false, signal: lifted.signal };
  document.addEventListener(
    'touchend',
    (event) => event.preventDefault(),
    options
  );
  document.addEventListener('pointerdown', () => lifted.abort(), options);
}

export function Dimming({
  style,
  onLongPress,
  ...rest
}: DimmingProps): ReactNode {
  return (
    <Pressable
      {...rest}
      onLongPress={
        onLongPress &&
        ((event) => {
          swallowLift();
          onLongPress(event);
        })
      }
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
