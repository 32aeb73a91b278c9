import type { Point } from './geometry';
import { MAP } from './page';
import { COLOUR, TYPE } from './style';
import { type Pdf, writeCentred } from './text';

const COLUMNS = [...'ABCDEFGH'];
const ROWS = [...'123456'];
const SQUARE_WIDTH = MAP.width / COLUMNS.length;
const SQUARE_HEIGHT = MAP.height / ROWS.length;
const INSET = 20;

/** The name of the grid square that holds a point, such as "E3". */
export function squareOf([x, y]: Point): string {
  const column = COLUMNS[Math.floor(x / SQUARE_WIDTH)];
  const row = ROWS[Math.floor(y / SQUARE_HEIGHT)];
  if (!column || !row) throw new Error(`${x},${y} is off the map`);
  return column + row;
}

export function drawGridLines(pdf: Pdf): void {
  for (let x = SQUARE_WIDTH; x < MAP.width; x += SQUARE_WIDTH) {
    pdf.moveTo(x, 0).lineTo(x, MAP.height);
  }
  for (let y = SQUARE_HEIGHT; y < MAP.height; y += SQUARE_HEIGHT) {
    pdf.moveTo(0, y).lineTo(MAP.width, y);
  }
  pdf.lineWidth(1).stroke(COLOUR.rule);
}

export function drawGridNames(pdf: Pdf): void {
  COLUMNS.forEach((name, index) => {
    for (const y of [INSET, MAP.height - INSET]) {
      writeCentred(pdf, name, TYPE.square, [(index + 0.5) * SQUARE_WIDTH, y]);
    }
  });
  ROWS.forEach((name, index) => {
    for (const x of [INSET, MAP.width - INSET]) {
      writeCentred(pdf, name, TYPE.square, [x, (index + 0.5) * SQUARE_HEIGHT]);
    }
  });
}
