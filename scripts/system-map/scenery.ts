import { type Curve, roundCorners, toSvgPath } from './curve';
import type { Box, Point } from './geometry';
import { COLOUR, type TextStyle, TYPE } from './style';
import { drawPanel } from './symbols';
import { type Pdf, writeCentred } from './text';

interface River {
  readonly name: string;
  readonly width: number;
  readonly curve: Curve;
  readonly nameAt: Point;
  readonly nameAngle: number;
}

interface Caption {
  readonly text: string;
  readonly style: TextStyle;
  readonly at: Point;
}

function course(...points: Point[]): Curve {
  return roundCorners(points.map((at) => ({ at, radius: 110 })));
}

export const RIVERS: readonly River[] = [
  {
    name: 'Potomac River',
    width: 40,
    curve: course(
      [210, -30],
      [752, 512],
      [752, 690],
      [1125, 1063],
      [1125, 1600]
    ),
    nameAt: [560, 320],
    nameAngle: 45,
  },
  {
    name: 'Anacostia River',
    width: 26,
    curve: course(
      [1125, 1400],
      [1125, 1307],
      [1573, 859],
      [1573, 640],
      [1700, 513]
    ),
    nameAt: [1270, 1162],
    nameAngle: -45,
  },
];

const MALL: Box = { x: 915, y: 779, width: 360, height: 24 };

export const CAPTIONS: readonly Caption[] = [
  { text: 'National Mall', style: TYPE.park, at: [978, 791] },
  { text: 'VIRGINIA', style: TYPE.region, at: [500, 530] },
  { text: 'MARYLAND', style: TYPE.region, at: [1010, 150] },
  { text: 'MARYLAND', style: TYPE.region, at: [1850, 390] },
  { text: 'DISTRICT OF\nCOLUMBIA', style: TYPE.region, at: [1465, 625] },
];

export function drawScenery(pdf: Pdf): void {
  for (const { name, width, curve, nameAt, nameAngle } of RIVERS) {
    pdf.path(toSvgPath(curve)).lineWidth(width).stroke(COLOUR.water);
    pdf.save().rotate(nameAngle, { origin: [...nameAt] });
    writeCentred(pdf, name, TYPE.river, nameAt);
    pdf.restore();
  }
  drawPanel(pdf, MALL, 4, COLOUR.park);
  for (const { text, style, at } of CAPTIONS)
    writeCentred(pdf, text, style, at);
}
