import {
  boundsOf,
  type Box,
  boxAround,
  centreOf,
  grow,
  move,
  type Point,
  type Size,
  squareAround,
} from './geometry';
import {
  isAirport,
  isTerminus,
  isTransfer,
  type LineCode,
  type Station,
} from './network';
import { placeOf, type Side } from './plan';
import { COLOUR, SIZE, TYPE } from './style';
import {
  drawAirport,
  drawBead,
  drawLineDisc,
  drawPanel,
  drawTransfer,
} from './symbols';
import { measure, type Pdf, writeInBox } from './text';
import type { Call, Track } from './tracks';

interface EndDisc {
  readonly line: LineCode;
  readonly at: Point;
}

/** A station with its mark, label and signs placed on the map. */
export interface Stop {
  readonly station: Station;
  readonly kind: 'station' | 'terminus' | 'transfer';
  readonly calls: readonly Call[];
  readonly mark: Box;
  readonly text: string;
  readonly label: Box;
  readonly align: number;
  readonly discs: readonly EndDisc[];
  readonly airport: Box | null;
}

const COMPASS: Readonly<Record<Side, Point>> = {
  n: [0, -1],
  ne: [1, -1],
  e: [1, 0],
  se: [1, 1],
  s: [0, 1],
  sw: [-1, 1],
  w: [-1, 0],
  nw: [-1, -1],
};
const LABEL_GAP = 6;
/** Off a corner, a plain label tucks in so that it reads level with its bead. */
const CORNER_GAP: Point = [5, -4];
const CHIP_CORNER_GAP: Point = [3, 3];
const CHIP_PADDING: Point = [8, 4];
const DISC_DISTANCE = 30;
const DISC_PITCH = SIZE.discRadius * 2 + 3;

function kindOf(station: Station): Stop['kind'] {
  if (isTransfer(station)) return 'transfer';
  return isTerminus(station) ? 'terminus' : 'station';
}

function boxBeside(
  mark: Box,
  [dx, dy]: Point,
  size: Size,
  cornerGap: Point
): Box {
  const [gapX, gapY] = dx && dy ? cornerGap : [LABEL_GAP, LABEL_GAP];
  const shift: Point = [
    dx * ((mark.width + size.width) / 2 + gapX),
    dy * ((mark.height + size.height) / 2 + gapY),
  ];
  return boxAround(move(centreOf(mark), shift), size);
}

function endDisc({ line, at, outward }: Call, centre: Point): EndDisc {
  const spread = move(centre, move(at, centre, -1), DISC_PITCH / SIZE.lane);
  return { line, at: move(spread, outward, DISC_DISTANCE) };
}

function callsAt(station: Station, tracks: readonly Track[]): Call[] {
  const calls = tracks.flatMap((track) => track.calls);
  return station.lineCodes.map((line) => {
    const found = calls.find(
      (call) => call.station === station && call.line === line
    );
    if (!found) throw new Error(`No run of ${line} calls at ${station.name}`);
    return found;
  });
}

function wrapAfter(name: string, count: number | undefined): string {
  if (count === undefined) return name;
  const words = name.split(' ');
  return `${words.slice(0, count).join(' ')}\n${words.slice(count).join(' ')}`;
}

export function placeStop(
  pdf: Pdf,
  station: Station,
  tracks: readonly Track[]
): Stop {
  const place = placeOf(station);
  const side = COMPASS[place.label];
  const kind = kindOf(station);
  const calls = callsAt(station, tracks);
  const beads = grow(boundsOf(calls.map(({ at }) => at)), SIZE.beadRadius);
  const centre = centreOf(beads);
  const mark =
    kind === 'transfer' ? squareAround(centre, SIZE.transferTile) : beads;
  const text = wrapAfter(station.shortName, place.wrap);
  const words = boxAround(centre, measure(pdf, text, TYPE[kind]));
  const sign = squareAround(centre, SIZE.discRadius * 2);

  return {
    station,
    kind,
    calls,
    mark,
    text,
    label:
      kind === 'transfer'
        ? boxBeside(mark, side, grow(words, ...CHIP_PADDING), CHIP_CORNER_GAP)
        : boxBeside(mark, side, words, CORNER_GAP),
    align: kind === 'transfer' ? 0.5 : (1 - side[0]) / 2,
    discs:
      kind === 'terminus' ? calls.map((call) => endDisc(call, centre)) : [],
    airport: isAirport(station)
      ? boxBeside(mark, [-side[0], -side[1]], sign, [0, 0])
      : null,
  };
}

export function drawStop(pdf: Pdf, stop: Stop): void {
  if (stop.kind === 'transfer') {
    drawTransfer(pdf, centreOf(stop.mark));
    drawPanel(pdf, stop.label, 9, COLOUR.brandTint);
  } else {
    for (const { at, line } of stop.calls) drawBead(pdf, at, line);
  }
  writeInBox(pdf, stop.text, TYPE[stop.kind], stop.label, stop.align);
  for (const { at, line } of stop.discs) drawLineDisc(pdf, at, line);
  if (stop.airport) drawAirport(pdf, centreOf(stop.airport));
}
