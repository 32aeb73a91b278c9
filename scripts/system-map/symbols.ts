import { type Box, grow, type Point, squareAround } from './geometry';
import type { LineCode } from './network';
import { COLOUR, LINES, SIZE } from './style';
import { type Pdf, writeCentred } from './text';

const ARROWS = 'M-8 -5 H8 M4 -9 L8 -5 L4 -1 M8 5 H-8 M-4 1 L-8 5 L-4 9';
const PLANE =
  'M0 -11 C1.3 -11 1.8 -9.5 1.8 -8 V-3.5 L10 1.5 V3.8 L1.8 1.4 V6 L4.2 8 ' +
  'V9.8 L0 8.6 L-4.2 9.8 V8 L-1.8 6 V1.4 L-10 3.8 V1.5 L-1.8 -3.5 V-8 ' +
  'C-1.8 -9.5 -1.3 -11 0 -11 Z';

export function drawPanel(
  pdf: Pdf,
  box: Box,
  radius: number,
  fill: string
): void {
  pdf.roundedRect(box.x, box.y, box.width, box.height, radius).fill(fill);
}

export function drawBead(pdf: Pdf, at: Point, line: LineCode): void {
  pdf.circle(...at, SIZE.beadRadius).fill(LINES[line].fill);
  pdf.circle(...at, SIZE.track / 2).fill(COLOUR.card);
}

export function drawLineDisc(
  pdf: Pdf,
  at: Point,
  line: LineCode,
  radius: number = SIZE.discRadius
): void {
  const { fill, ink } = LINES[line];
  pdf.circle(...at, radius).fill(fill);
  writeCentred(
    pdf,
    line,
    { face: '700Bold', size: radius * 0.9, colour: ink },
    at
  );
}

export function drawTransfer(pdf: Pdf, at: Point): void {
  const tile = squareAround(at, SIZE.transferTile);
  drawPanel(pdf, grow(tile, 2), 14, COLOUR.card);
  drawPanel(pdf, tile, 12, COLOUR.brandInk);
  pdf.save().translate(...at);
  pdf.path(ARROWS).lineWidth(2.2).stroke(COLOUR.card).restore();
}

export function drawAirport(pdf: Pdf, at: Point): void {
  pdf.circle(...at, SIZE.discRadius).fill(COLOUR.brandTint);
  pdf.save().translate(...at);
  pdf.rotate(45).path(PLANE).fill(COLOUR.brandText).restore();
}
