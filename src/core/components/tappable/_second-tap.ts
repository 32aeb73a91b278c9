import { motion, size } from '../../theme/tokens';

let last = { control: '', at: -Infinity, x: NaN, y: NaN };

/**
 * Notes a tap, and says whether it repeats the last one: on the same control,
 * or on whatever the first tap has just put under the finger.
 */
export function isSecondTap(
  control: string,
  touch?: { readonly pageX: number; readonly pageY: number }
): boolean {
  // A key press has no position, and reports none or zero.
  const tap = {
    control,
    at: Date.now(),
    x: touch?.pageX || NaN,
    y: touch?.pageY || NaN,
  };
  const isSoon = Math.abs(tap.at - last.at) < motion.doubleTapMs;
  const isNear = Math.hypot(tap.x - last.x, tap.y - last.y) < size.touch / 3;
  if (isSoon && (isNear || control === last.control)) return true;
  last = tap;
  return false;
}
