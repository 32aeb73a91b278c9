import { toSvgPath } from './curve';
import { drawGridLines, drawGridNames } from './grid';
import { drawGuide, drawLegend } from './legend';
import { LINE_CODES } from './network';
import { MAP } from './page';
import { drawScenery } from './scenery';
import { drawStop, type Stop } from './stops';
import { COLOUR, LINES, SIZE } from './style';
import { drawPanel } from './symbols';
import type { Pdf } from './text';
import type { Track } from './tracks';

function drawTracks(pdf: Pdf, tracks: readonly Track[]): void {
  for (const line of [...LINE_CODES].reverse()) {
    const path = tracks
      .filter((track) => track.line === line)
      .map(({ curve }) => toSvgPath(curve))
      .join(' ');
    pdf
      .path(path)
      .lineWidth(SIZE.lane + 1)
      .stroke(COLOUR.card);
    pdf.path(path).lineWidth(SIZE.track).stroke(LINES[line].fill);
  }
}

export function drawDiagram(
  pdf: Pdf,
  tracks: readonly Track[],
  stops: readonly Stop[]
): void {
  drawPanel(pdf, MAP, SIZE.cardRadius, COLOUR.card);
  pdf.save().translate(MAP.x, MAP.y).lineCap('round').lineJoin('round');
  pdf.roundedRect(0, 0, MAP.width, MAP.height, SIZE.cardRadius).clip();
  drawGridLines(pdf);
  drawScenery(pdf);
  drawGridNames(pdf);
  drawTracks(pdf, tracks);
  for (const stop of stops) drawStop(pdf, stop);
  drawLegend(pdf);
  drawGuide(pdf);
  pdf.restore();
}
