import { type Box, boxAround, type Point, type Size } from './geometry';
import { FACES, type TextStyle } from './style';

export type Pdf = PDFKit.PDFDocument;

const LEADING = 1.15;
const INTER_CAP_HEIGHT = 0.727;

export function registerFonts(pdf: Pdf): void {
  for (const face of FACES) {
    const file = `@expo-google-fonts/inter/${face}/Inter_${face}.ttf`;
    pdf.registerFont(face, require.resolve(file));
  }
}

/** Measures text whose rows are parted by line feeds. */
export function measure(pdf: Pdf, text: string, style: TextStyle): Size {
  pdf.font(style.face).fontSize(style.size);
  const widths = text
    .split('\n')
    .map((row) => pdf.widthOfString(row, { characterSpacing: style.tracking }));
  return {
    width: Math.max(...widths),
    height: widths.length * style.size * LEADING,
  };
}

/** Sets rows midway down a box. `align` runs from 0 (left) to 1 (right). */
export function writeInBox(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  box: Box,
  align: number
): void {
  const rows = text.split('\n');
  rows.forEach((row, index) => {
    const x = box.x + (box.width - measure(pdf, row, style).width) * align;
    const rowsDown = index - (rows.length - 1) / 2;
    const middle = box.y + box.height / 2 + rowsDown * style.size * LEADING;
    const baseline = middle + (style.size * INTER_CAP_HEIGHT) / 2;
    pdf.fillColor(style.colour).text(row, x, baseline, {
      baseline: 'alphabetic',
      characterSpacing: style.tracking,
      lineBreak: false,
    });
  });
}

/** Writes from a point at the middle of the text's left edge. */
export function writeFrom(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  at: Point
): void {
  const box = boxAround(at, measure(pdf, text, style));
  writeInBox(pdf, text, style, { ...box, x: at[0] }, 0);
}

export function writeCentred(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  at: Point
): void {
  writeInBox(pdf, text, style, boxAround(at, measure(pdf, text, style)), 0.5);
}

/** Wraps text under its top left corner and returns where it ends. */
export function writeParagraph(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  [x, y]: Point,
  width: number
): number {
  pdf.font(style.face).fontSize(style.size).fillColor(style.colour);
  return pdf.text(text, x, y, { width, lineGap: 3 }).y;
}
