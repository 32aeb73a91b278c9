import { movedBy, offsetFrom, type Point } from '@/core/location/geo';
import { DOWNTOWN } from '@/transit/domain/service-area';

const APART_POINTS = 25;
const FARTHEST_NUDGE_POINTS = 18;
const ROUNDS = 8;

/** Nudges overlapping pins apart on the screen, so that each can be tapped. */
export function spreadPins<Pin extends Point & { readonly id: string }>(
  pins: readonly Pin[],
  scale: number
): Pin[] {
  // A stepped scale and a fixed order keep each pin still during a pan.
  const metres = 2 ** (Math.ceil(Math.log2(scale) * 6 - 0.1) / 6);
  const apart = APART_POINTS * metres;
  const spots = [...pins]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((pin) => {
      const home = offsetFrom(DOWNTOWN, pin);
      return { pin, home, ...home };
    });

  for (let round = 0; round < ROUNDS; round += 1) {
    for (const a of spots) {
      for (const b of spots) {
        if (a === b) break;
        const east = b.east - a.east || Number.EPSILON;
        const north = b.north - a.north;
        const squared = east * east + north * north;
        if (squared >= apart * apart) continue;
        const push = (apart / Math.sqrt(squared) - 1) / 2;
        a.east -= east * push;
        a.north -= north * push;
        b.east += east * push;
        b.north += north * push;
      }
    }
  }

  return spots.map(({ pin, home, ...spot }) => {
    const east = spot.east - home.east;
    const north = spot.north - home.north;
    const share = Math.min(
      1,
      (FARTHEST_NUDGE_POINTS * metres) / Math.hypot(east, north)
    );
    return {
      ...pin,
      ...movedBy(pin, { east: east * share, north: north * share }),
    };
  });
}
