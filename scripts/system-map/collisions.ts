import { type Curve, samplePoints } from './curve';
import { type Box, boxAround, gapBetween, squareAround } from './geometry';
import { GUIDE, LEGEND } from './legend';
import { MAP } from './page';
import { CAPTIONS, RIVERS } from './scenery';
import type { Stop } from './stops';
import { LINES, SIZE } from './style';
import { measure, type Pdf } from './text';
import type { Track } from './tracks';

/** Everything within `reach` of any of the boxes. */
interface Shape {
  readonly name: string;
  readonly boxes: readonly Box[];
  readonly reach: number;
}

const CLEARANCE = 2.5;

function solid(name: string, ...boxes: Box[]): Shape {
  return { name, boxes, reach: 0 };
}

function stroked(name: string, curve: Curve, width: number): Shape {
  const boxes = samplePoints(curve).map((point) => squareAround(point, 0));
  return { name, boxes, reach: width / 2 };
}

function symbolsOf({ station, mark, discs, airport }: Stop): Shape[] {
  const name = `a symbol of ${station.shortName}`;
  const centres = discs.map(({ at }) => squareAround(at, 0));
  return [
    solid(name, mark, ...(airport ? [airport] : [])),
    { name, boxes: centres, reach: SIZE.discRadius },
  ];
}

function touch(a: Shape, b: Shape): boolean {
  const least = a.reach + b.reach + CLEARANCE;
  return a.boxes.some((one) =>
    b.boxes.some((other) => gapBetween(one, other) < least)
  );
}

/** Describes each label that comes too close to anything else on the map. */
export function findCollisions(
  pdf: Pdf,
  tracks: readonly Track[],
  stops: readonly Stop[]
): string[] {
  const { width, height } = MAP;
  const labels = [
    ...stops.map(({ station, label }) =>
      solid(`"${station.shortName}"`, label)
    ),
    ...CAPTIONS.map(({ text, style, at }) =>
      solid(JSON.stringify(text), boxAround(at, measure(pdf, text, style)))
    ),
  ];
  const obstacles = [
    ...stops.flatMap(symbolsOf),
    ...tracks.map(({ line, curve }) =>
      stroked(`the ${LINES[line].name} line`, curve, SIZE.track)
    ),
    ...RIVERS.map((river) =>
      stroked(`the ${river.name}`, river.curve, river.width)
    ),
    solid('a card', LEGEND, GUIDE),
    solid(
      'the edge',
      { x: 0, y: 0, width, height: 0 },
      { x: 0, y: height, width, height: 0 },
      { x: 0, y: 0, width: 0, height },
      { x: width, y: 0, width: 0, height }
    ),
  ];
  const collisions = labels.flatMap((label, index) =>
    [...labels.slice(index + 1), ...obstacles]
      .filter((other) => touch(label, other))
      .map((other) => `${label.name} touches ${other.name}`)
  );
  return [...new Set(collisions)];
}
