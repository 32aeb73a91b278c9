import { between, type Point } from './course';

interface Stretch {
  readonly quadrant: string;
  readonly points: Point[];
}

function axisCrossings(from: Point, to: Point): Point[] {
  return ([0, 1] as const)
    .filter((axis) => from[axis] * to[axis] < 0)
    .map((axis) => from[axis] / (from[axis] - to[axis]))
    .sort((a, b) => a - b)
    .map((share) => between(from, to, share));
}

/** Cuts a street where its signs change between NW, NE, SW and SE. */
export function splitByQuadrant([start, ...rest]: readonly Point[]): Stretch[] {
  if (!start) return [];
  const stretches: Stretch[] = [];
  let from = start;
  for (const corner of rest) {
    for (const to of [...axisCrossings(from, corner), corner]) {
      const [x, y] = between(from, to, 0.5);
      const quadrant = `${y < 0 ? 'S' : 'N'}${x < 0 ? 'W' : 'E'}`;
      const last = stretches.at(-1);
      if (last?.quadrant === quadrant) last.points.push(to);
      else stretches.push({ quadrant, points: [from, to] });
      from = to;
    }
  }
  return stretches;
}
