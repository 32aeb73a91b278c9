import { type Box, grow, move, type Point } from './geometry';
import { LINE_CODES, type LineCode, RUNS, stationOf } from './network';
import { COLOUR, LINES, TYPE } from './style';
import {
  drawAirport,
  drawBead,
  drawLineDisc,
  drawPanel,
  drawTransfer,
} from './symbols';
import { type Pdf, writeCentred, writeFrom, writeParagraph } from './text';

export const LEGEND: Box = { x: 48, y: 930, width: 500, height: 552 };
export const GUIDE: Box = { x: 1184, y: 1306, width: 768, height: 176 };

const PADDING = 28;
const ROW_HEIGHT = 62;
const STEPS = [
  'Find your station. It has a dot for each line that stops there.',
  'Follow the line to its end. Signs and trains name that last station.',
  'To change lines, ride to a transfer station, where they meet.',
];

/** Draws a titled card and returns the room left inside it. */
function drawCard(pdf: Pdf, card: Box, title: string): Box {
  const inside = grow(card, -PADDING);
  const titleHeight = 48;
  drawPanel(pdf, card, 24, COLOUR.ground);
  writeFrom(pdf, title, TYPE.heading, [inside.x, inside.y + 14]);
  return {
    ...inside,
    y: inside.y + titleHeight,
    height: inside.height - titleHeight,
  };
}

function endsOf(line: LineCode): string {
  const runs = RUNS.filter((run) => run.line === line);
  const namesAt = (end: number): string => {
    const names = runs.map((run) => stationOf(run.platforms.at(end)).shortName);
    return [...new Set(names)].join(' or ');
  };
  return `${namesAt(0)} to ${namesAt(-1)}`;
}

export function drawLegend(pdf: Pdf): void {
  const room = drawCard(pdf, LEGEND, 'Lines');
  LINE_CODES.forEach((line, index) => {
    const at: Point = [room.x + 19, room.y + (index + 0.5) * ROW_HEIGHT];
    drawLineDisc(pdf, at, line, 19);
    writeFrom(pdf, LINES[line].name, TYPE.strong, move(at, [32, -11]));
    writeFrom(pdf, endsOf(line), TYPE.body, move(at, [32, 12]));
  });

  const key = {
    ...room,
    y: room.y + room.height - ROW_HEIGHT,
    height: ROW_HEIGHT,
  };
  const along = (x: number): Point => [key.x + x, key.y + key.height / 2];
  drawPanel(pdf, key, 16, COLOUR.card);
  drawBead(pdf, along(32), 'BL');
  writeFrom(pdf, 'Station', TYPE.station, along(50));
  drawTransfer(pdf, along(172));
  writeFrom(pdf, 'Transfer', TYPE.station, along(201));
  drawAirport(pdf, along(334));
  writeFrom(pdf, 'Airport', TYPE.station, along(360));
}

export function drawGuide(pdf: Pdf): void {
  const room = drawCard(pdf, GUIDE, 'How to read this map');
  const pitch = room.width / STEPS.length;
  STEPS.forEach((step, index) => {
    const at: Point = [room.x + index * pitch + 14, room.y + 14];
    pdf.circle(...at, 14).fill(COLOUR.brandTint);
    writeCentred(pdf, String(index + 1), TYPE.transfer, at);
    writeParagraph(pdf, step, TYPE.body, move(at, [24, -10]), pitch - 46);
  });
}
