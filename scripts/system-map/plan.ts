// The hand-set layout, in points from the top left of the map's card.
import type { Point } from './geometry';
import type { LineCode, Station } from './network';

export type Side = 'n' | 'ne' | 'e' | 'se' | 's' | 'sw' | 'w' | 'nw';

interface Place {
  readonly at: Point;
  readonly label: Side;
  /** Breaks the label after this many words. */
  readonly wrap?: number;
}

const PLACES: Readonly<Record<string, Place>> = {
  // Red, from Shady Grove
  A15: { at: [620, 100], label: 'ne' },
  A14: { at: [648, 128], label: 'ne' },
  A13: { at: [676, 156], label: 'ne' },
  A12: { at: [704, 184], label: 'ne' },
  A11: { at: [732, 212], label: 'ne' },
  A10: { at: [760, 240], label: 'ne' },
  A09: { at: [788, 268], label: 'ne' },
  A08: { at: [816, 296], label: 'ne' },
  A07: { at: [844, 324], label: 'ne' },
  A06: { at: [872, 352], label: 'ne' },
  A05: { at: [900, 380], label: 'ne' },
  A04: { at: [928, 408], label: 'ne' },
  A03: { at: [950, 462], label: 'w' },
  A02: { at: [950, 506], label: 'w' },
  A01: { at: [1060, 690], label: 'sw' },
  B01: { at: [1180, 690], label: 'ne', wrap: 1 },
  B02: { at: [1260, 690], label: 's', wrap: 1 },
  B03: { at: [1330, 660], label: 'se' },
  B35: { at: [1350, 570], label: 'e' },
  B04: { at: [1350, 490], label: 'e' },
  B05: { at: [1350, 410], label: 'e' },
  B06: { at: [1350, 330], label: 'se' },
  B07: { at: [1315, 240], label: 'ne' },
  B08: { at: [1280, 205], label: 'ne' },
  B09: { at: [1245, 170], label: 'ne' },
  B10: { at: [1210, 135], label: 'ne' },
  B11: { at: [1175, 100], label: 'ne' },
  // Silver, from Ashburn
  N12: { at: [90, 215], label: 'e' },
  N11: { at: [110, 275], label: 'ne' },
  N10: { at: [138, 303], label: 'ne' },
  N09: { at: [166, 331], label: 'ne' },
  N08: { at: [194, 359], label: 'ne' },
  N07: { at: [222, 387], label: 'ne' },
  N06: { at: [250, 415], label: 'ne' },
  N04: { at: [270, 485], label: 'e' },
  N03: { at: [270, 533], label: 'e' },
  N02: { at: [270, 581], label: 'e' },
  N01: { at: [270, 629], label: 'e' },
  // Orange, from Vienna
  K08: { at: [90, 775], label: 'e' },
  K07: { at: [140, 690], label: 'n' },
  K06: { at: [205, 690], label: 's', wrap: 2 },
  K05: { at: [350, 690], label: 's', wrap: 2 },
  K04: { at: [420, 690], label: 'n' },
  K03: { at: [475, 690], label: 's', wrap: 1 },
  K02: { at: [530, 690], label: 'n' },
  K01: { at: [585, 690], label: 's', wrap: 1 },
  // Blue, Orange and Silver, from Rosslyn
  C05: { at: [677, 633], label: 'nw' },
  C04: { at: [832, 600], label: 'n', wrap: 1 },
  C03: { at: [900, 600], label: 's', wrap: 1 },
  C02: { at: [1008, 600], label: 'n', wrap: 1 },
  D01: { at: [1060, 760], label: 'w' },
  D02: { at: [1060, 822], label: 'w' },
  D03: { at: [1180, 870], label: 'sw' },
  D04: { at: [1250, 870], label: 'n', wrap: 1 },
  D05: { at: [1318, 870], label: 's', wrap: 1 },
  D06: { at: [1390, 870], label: 's', wrap: 1 },
  D07: { at: [1462, 833], label: 'nw' },
  D08: { at: [1500, 795], label: 'nw' },
  // To New Carrollton and Downtown Largo
  D09: { at: [1655, 705], label: 'se' },
  D10: { at: [1690, 670], label: 'se' },
  D11: { at: [1725, 635], label: 'se' },
  D12: { at: [1760, 600], label: 'se' },
  D13: { at: [1785, 550], label: 'e' },
  G01: { at: [1665, 805], label: 'ne' },
  G02: { at: [1700, 840], label: 'ne' },
  G03: { at: [1735, 875], label: 'ne' },
  G04: { at: [1770, 910], label: 'ne' },
  G05: { at: [1795, 960], label: 'e' },
  // Blue and Yellow in Virginia
  C06: { at: [770, 830], label: 'sw' },
  C07: { at: [920, 1020], label: 'w' },
  C08: { at: [920, 1065], label: 'w' },
  C09: { at: [950, 1120], label: 'sw' },
  C10: { at: [980, 1178], label: 'w' },
  C11: { at: [980, 1215], label: 'w' },
  C12: { at: [980, 1252], label: 'w' },
  C13: { at: [980, 1298], label: 'w' },
  C14: { at: [980, 1395], label: 'e', wrap: 1 },
  C15: { at: [980, 1445], label: 'e' },
  J02: { at: [870, 1360], label: 'n' },
  J03: { at: [780, 1410], label: 'w' },
  // Green and Yellow, to Greenbelt
  F02: { at: [1180, 760], label: 'e' },
  E01: { at: [1180, 585], label: 'e' },
  E02: { at: [1180, 545], label: 'e' },
  E03: { at: [1150, 490], label: 'ne' },
  E04: { at: [1120, 425], label: 'e' },
  E05: { at: [1150, 365], label: 'se' },
  E07: { at: [1450, 290], label: 'se' },
  E08: { at: [1495, 245], label: 'se' },
  E09: { at: [1540, 200], label: 'se' },
  E10: { at: [1575, 135], label: 'e' },
  // Green, to Branch Ave
  F04: { at: [1236, 990], label: 's' },
  F05: { at: [1328, 990], label: 'n' },
  F06: { at: [1440, 1075], label: 'ne' },
  F07: { at: [1470, 1105], label: 'ne' },
  F08: { at: [1500, 1135], label: 'ne' },
  F09: { at: [1530, 1165], label: 'ne' },
  F10: { at: [1560, 1195], label: 'ne' },
  F11: { at: [1590, 1225], label: 'ne' },
};

/** Corners between two platforms, in the order that the runs pass them. */
const BENDS: Readonly<Record<string, readonly Point[]>> = {
  'A04-A03': [[950, 430]],
  'A02-A01': [[950, 690]],
  'B02-B03': [[1300, 690]],
  'B03-B35': [[1350, 640]],
  'B06-B07': [[1350, 275]],
  'N12-N11': [[90, 255]],
  'N06-N04': [[270, 435]],
  'N01-K05': [[270, 690]],
  'K08-K07': [[90, 690]],
  'K01-C05': [[620, 690]],
  'C06-C05': [
    [645, 705],
    [645, 665],
  ],
  'C05-C04': [[710, 600]],
  'C02-C01': [[1060, 600]],
  'D02-D03': [[1060, 870]],
  'D06-D07': [[1425, 870]],
  'D08-D09': [
    [1540, 755],
    [1605, 755],
  ],
  'D08-G01': [
    [1540, 755],
    [1615, 755],
  ],
  'D12-D13': [[1785, 575]],
  'G04-G05': [[1795, 935]],
  'J03-J02': [[780, 1360]],
  'J02-C13': [[980, 1360]],
  'C10-C09': [[980, 1150]],
  'C09-C08': [[920, 1090]],
  'C07-C06': [[920, 980]],
  'C07-F03': [
    [920, 945],
    [1180, 945],
  ],
  'F06-F05': [[1355, 990]],
  'F04-F03': [[1180, 990]],
  'E02-E03': [[1180, 520]],
  'E03-E04': [[1120, 460]],
  'E04-E05': [[1120, 395]],
  'E05-E06': [[1185, 330]],
  'E09-E10': [[1575, 165]],
  'E06-E07': [[1410, 330]],
};

/** Lanes to the right of the planned centre line, facing along the run. */
const LANES: Readonly<Record<LineCode, number>> = {
  RD: 0,
  OR: -1,
  SV: 0,
  BL: 1,
  YL: -0.5,
  GR: 0.5,
};
const PENTAGON_SOUTH_LANES = { ...LANES, BL: -0.5, YL: 0.5 };

export function placeOf({ code, name }: Station): Place {
  const place = PLACES[code];
  if (!place) throw new Error(`${name} (${code}) has no place in the plan`);
  return place;
}

export function bendsBetween(from: string, to: string): readonly Point[] {
  return BENDS[`${from}-${to}`] ?? [];
}

export function laneOf(line: LineCode, platform: string): number {
  const isPentagonSouth = platform >= 'C07' && platform <= 'C15';
  return (isPentagonSouth ? PENTAGON_SOUTH_LANES : LANES)[line];
}
