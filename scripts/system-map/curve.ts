import {
  between,
  distance,
  heading,
  move,
  pairs,
  type Point,
  turn,
} from './geometry';

export interface Corner {
  readonly at: Point;
  readonly radius: number;
}

type Bezier = readonly [Point, Point, Point, Point];

/** Rounded corners in order, each joined to the next by a straight. */
export type Curve = readonly Bezier[];

const SAMPLE_STEP = 2;

export function roundCorners(corners: readonly Corner[]): Curve {
  return corners.map(({ at, radius }, index): Bezier => {
    const before = corners[index - 1];
    const after = corners[index + 1];
    if (!before || !after) return [at, at, at, at];

    const entry = heading(before.at, at);
    const exit = heading(at, after.at);
    const angle = Math.abs(turn(entry, exit));
    const reach = radius * Math.tan(angle / 2);
    const handle = (4 / 3) * radius * Math.tan(angle / 4);
    const start = move(at, entry, -reach);
    const end = move(at, exit, reach);
    return [start, move(start, entry, handle), move(end, exit, -handle), end];
  });
}

export function toSvgPath(curve: Curve): string {
  return curve
    .map(([start, ...rest], index) => {
      const lead = index === 0 ? 'M' : 'L';
      return `${lead}${start.join(' ')} C${rest.flat().join(' ')}`;
    })
    .join(' ');
}

function pointOn([a, b, c, d]: Bezier, share: number): Point {
  const middle = between(b, c, share);
  return between(
    between(between(a, b, share), middle, share),
    between(middle, between(c, d, share), share),
    share
  );
}

function shares(from: Point, to: Point): number[] {
  const count = Math.ceil(distance(from, to) / SAMPLE_STEP);
  return Array.from({ length: count }, (_, index) => index / count);
}

/** Closely spaced points that cover the curve, in no useful order. */
export function samplePoints(curve: Curve): Point[] {
  const bends = curve.flatMap((bend) =>
    shares(bend[0], bend[3]).map((share) => pointOn(bend, share))
  );
  const straights = pairs(curve).flatMap(([[, , , from], [to]]) =>
    shares(from, to).map((share) => between(from, to, share))
  );
  return [...bends, ...straights];
}
