import { centreOf, grow, move, type Point } from './geometry';
import { squareOf } from './grid';
import { INDEX } from './page';
import type { Stop } from './stops';
import { COLOUR, SIZE, TYPE } from './style';
import { drawLineDisc, drawPanel } from './symbols';
import { measure, type Pdf, writeFrom, writeInBox } from './text';

const COLUMN_COUNT = 5;
const PADDING = 44;
const TITLE_HEIGHT = 48;
const SQUARE_WIDTH = 32;
const DISC_RADIUS = 9.5;
const DISC_PITCH = 21;

function entryWidth(pdf: Pdf, { station }: Stop): number {
  const { width } = measure(pdf, station.name, TYPE.entry);
  return SQUARE_WIDTH + width + station.lineCodes.length * DISC_PITCH;
}

function drawEntry(pdf: Pdf, { station, mark }: Stop, at: Point): void {
  const nameAt = move(at, [SQUARE_WIDTH, 0]);
  const { width } = measure(pdf, station.name, TYPE.entry);
  writeFrom(pdf, squareOf(centreOf(mark)), TYPE.square, at);
  writeFrom(pdf, station.name, TYPE.entry, nameAt);
  station.lineCodes.forEach((line, index) => {
    const discAt = move(nameAt, [width + (index + 0.85) * DISC_PITCH, 0]);
    drawLineDisc(pdf, discAt, line, DISC_RADIUS);
  });
}

export function drawStationIndex(pdf: Pdf, stops: readonly Stop[]): void {
  const room = grow(INDEX, -PADDING);
  const title = { ...room, height: 20 };
  drawPanel(pdf, INDEX, SIZE.cardRadius, COLOUR.card);
  writeInBox(pdf, 'Stations A–Z', TYPE.heading, title, 0);
  writeInBox(pdf, 'Map square, full name and lines', TYPE.body, title, 1);

  const sorted = [...stops].sort((a, b) =>
    a.station.name.localeCompare(b.station.name, 'en')
  );
  const rowCount = Math.ceil(sorted.length / COLUMN_COUNT);
  const rowHeight = (room.height - TITLE_HEIGHT) / rowCount;
  const columns = Array.from({ length: COLUMN_COUNT }, (_, index) => {
    const entries = sorted.slice(index * rowCount, (index + 1) * rowCount);
    const width = Math.max(...entries.map((stop) => entryWidth(pdf, stop)));
    return { entries, width };
  });
  const spare = columns.reduce((left, { width }) => left - width, room.width);
  if (spare < 0) throw new Error('The station index is wider than its card');

  let { x } = room;
  for (const { entries, width } of columns) {
    entries.forEach((stop, row) => {
      drawEntry(pdf, stop, [
        x,
        room.y + TITLE_HEIGHT + (row + 0.5) * rowHeight,
      ]);
    });
    x += width + spare / (COLUMN_COUNT - 1);
  }
}
