import { text } from '../i18n/en';
import { compassPoint, metresBetween, type Point } from './geo';

const FEET_A_METRE = 3.28084;
const FEET_A_MILE = 5280;

/** "890 ft N" up to a thousand feet, then "0.2 mi E". */
export function distanceText(from: Point, to: Point): string {
  const feet = Math.round((metresBetween(from, to) * FEET_A_METRE) / 10) * 10;
  const miles = feet / FEET_A_MILE;
  const length =
    feet < 1000
      ? text.distance.feet(feet)
      : text.distance.miles(miles.toFixed(miles < 10 ? 1 : 0));
  return feet === 0 ? length : `${length} ${compassPoint(from, to)}`;
}
