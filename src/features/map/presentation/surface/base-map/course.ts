import type { Position } from 'geojson';

/** Metres east and north of the Capitol, where the street grid starts. */
export type Point = readonly [x: number, y: number];

/**
 * Where each named thing runs. `-500,250` is a point, `x900` goes due east or
 * west to that x, `y900` due north or south, and `;` starts a new run.
 * Positions in the District are from US Census TIGER and Open Data DC.
 */
export type Courses = Readonly<Record<string, string>>;

export type Oval = readonly [x: number, y: number, rx: number, ry?: number];

const CAPITOL = { lat: 38.8898, lon: -77.00906 };
const METRES_PER_DEGREE = { lat: 111013, lon: 86760 };
const OVAL_SIDES = 48;
const BEND_STEPS = [0, 0.2, 0.4, 0.6, 0.8, 1];

export function toPosition([x, y]: Point): Position {
  return [
    CAPITOL.lon + x / METRES_PER_DEGREE.lon,
    CAPITOL.lat + y / METRES_PER_DEGREE.lat,
  ];
}

export function readCourse(course: string): Point[][] {
  return course.split('; ').map((run) => {
    let [x, y] = [0, 0];
    return run.split(' ').map((step): Point => {
      if (step.startsWith('x')) x = Number(step.slice(1));
      else if (step.startsWith('y')) y = Number(step.slice(1));
      else [x = 0, y = 0] = step.split(',').map(Number);
      return [x, y];
    });
  });
}

export function ovalRing([x, y, rx, ry = rx]: Oval): Point[] {
  return Array.from({ length: OVAL_SIDES + 1 }, (_, side): Point => {
    const angle = (2 * Math.PI * side) / OVAL_SIDES;
    return [x + rx * Math.cos(angle), y + ry * Math.sin(angle)];
  });
}

export function between(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

/** Turns each corner into a curve that starts up to `reach` metres from it. */
export function roundCorners(run: readonly Point[], reach: number): Point[] {
  return run.flatMap((corner, index) => {
    const [before, after] = [run[index - 1], run[index + 1]];
    if (!before || !after || reach === 0) return [corner];
    const toward = (end: Point): Point => {
      const length = Math.hypot(end[0] - corner[0], end[1] - corner[1]);
      return between(corner, end, Math.min(0.5, reach / length));
    };
    const [from, to] = [toward(before), toward(after)];
    return BEND_STEPS.map((step) =>
      between(between(from, corner, step), between(corner, to, step), step)
    );
  });
}
