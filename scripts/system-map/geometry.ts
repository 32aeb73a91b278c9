export type Point = readonly [x: number, y: number];

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Box extends Size {
  readonly x: number;
  readonly y: number;
}

export function move([x, y]: Point, [dx, dy]: Point, times = 1): Point {
  return [x + dx * times, y + dy * times];
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** The unit vector from one point towards another. */
export function heading(from: Point, to: Point): Point {
  const length = distance(from, to);
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

export function rightOf([dx, dy]: Point): Point {
  return [-dy, dx];
}

/** The angle between two headings in radians, positive for a right turn. */
export function turn([ax, ay]: Point, [bx, by]: Point): number {
  return Math.atan2(ax * by - ay * bx, ax * bx + ay * by);
}

export function between(from: Point, to: Point, share: number): Point {
  return move(from, move(to, from, -1), share);
}

export function boundsOf(points: readonly Point[]): Box {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function centreOf({ x, y, width, height }: Box): Point {
  return [x + width / 2, y + height / 2];
}

export function grow(box: Box, sideways: number, upright = sideways): Box {
  return {
    x: box.x - sideways,
    y: box.y - upright,
    width: box.width + sideways * 2,
    height: box.height + upright * 2,
  };
}

export function boxAround([x, y]: Point, { width, height }: Size): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function squareAround(centre: Point, side: number): Box {
  return boxAround(centre, { width: side, height: side });
}

/** The shortest distance between two boxes: zero where they overlap. */
export function gapBetween(a: Box, b: Box): number {
  return Math.hypot(
    Math.max(0, a.x - b.x - b.width, b.x - a.x - a.width),
    Math.max(0, a.y - b.y - b.height, b.y - a.y - a.height)
  );
}

/** Each item with the one that follows it. */
export function pairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });
}
