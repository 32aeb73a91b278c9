// Draws assets/system-map.pdf from the bundled rail tables and the app icon.
import { writeFile } from 'node:fs/promises';

import PDFDocument from 'pdfkit';

import { findCollisions } from './collisions';
import { drawDiagram } from './diagram';
import { drawFrame, TITLE } from './frame';
import { RUNS, STATIONS } from './network';
import { PAGE } from './page';
import { drawStationIndex } from './station-index';
import { placeStop } from './stops';
import { registerFonts } from './text';
import { layTrack } from './tracks';

const OUT = 'assets/system-map.pdf';
/** Fixed, so that the same tables always give the same bytes. */
const EDITION = new Date('2027-01-01T00:00:00Z');

const pdf = new PDFDocument({
  size: [PAGE.width, PAGE.height],
  margin: 0,
  pdfVersion: '1.7',
  lang: 'en',
  displayTitle: true,
  info: {
    Title: TITLE,
    Author: 'Curbclock',
    CreationDate: EDITION,
    ModDate: EDITION,
  },
});
registerFonts(pdf);

const tracks = RUNS.map(layTrack);
const stops = STATIONS.map((station) => placeStop(pdf, station, tracks));
const collisions = findCollisions(pdf, tracks, stops);
if (collisions.length > 0) {
  throw new Error(`Labels need more room:\n${collisions.join('\n')}`);
}

drawFrame(pdf);
drawDiagram(pdf, tracks, stops);
drawStationIndex(pdf, stops);
pdf.end();

writeFile(OUT, pdf).then(() => console.log(`${OUT}: ${stops.length} stations`));
