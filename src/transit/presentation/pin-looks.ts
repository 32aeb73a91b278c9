import { PALETTES } from '../../core/theme/palette';

const { brand, onBrand, chosen, onChosen } = PALETTES.light;
const SLATE = '#3A3A40';

export const PIN_RING = { colour: '#FFFFFF', width: 2 } as const;
export const PIN_GLYPH_SHARE = 0.54;

export interface PinLook {
  readonly glyph: 'bus' | 'star' | 'door' | 'elevator' | 'train' | null;
  readonly fill: string;
  readonly ink: string;
  readonly size: number;
  /** Higher pins are drawn over lower ones. */
  readonly level: number;
}

const plain = { fill: SLATE, ink: onChosen, size: 28, level: 2 };
const picked = { fill: chosen, ink: onChosen, size: 40, level: 4 };

/** Pins look the same in light and dark. */
export const PIN_LOOKS = {
  rider: { ...picked, glyph: null, size: 18, level: 1 },
  stop: { ...plain, glyph: 'bus' },
  savedStop: { glyph: 'star', fill: brand, ink: onBrand, size: 30, level: 3 },
  chosenStop: { ...picked, glyph: 'bus' },
  station: { ...plain, glyph: 'train', size: 24 },
  farStation: { ...plain, glyph: null, size: 12 },
  entrance: { ...plain, glyph: 'door' },
  chosenEntrance: { ...picked, glyph: 'door', fill: SLATE },
  elevator: { ...picked, glyph: 'elevator', size: 30, level: 3 },
  chosenElevator: { ...picked, glyph: 'elevator' },
} as const satisfies Record<string, PinLook>;

export type PinKind = keyof typeof PIN_LOOKS;
