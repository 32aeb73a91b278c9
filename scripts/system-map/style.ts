import type { LineCode } from './network';

export const COLOUR = {
  ground: '#F3F2F8',
  card: '#FFFFFF',
  text: '#000000',
  secondary: '#5F5F66',
  rule: '#EDEDF2',
  brandInk: '#06240F',
  brandText: '#146C30',
  brandTint: '#CDEBD5',
  park: '#EEF6E2',
  water: '#D9EBFA',
  waterText: '#2B6499',
} as const;

interface LineStyle {
  readonly name: string;
  readonly fill: string;
  readonly ink: string;
}

export const LINES: Readonly<Record<LineCode, LineStyle>> = {
  RD: { name: 'Red', fill: '#C80F22', ink: '#FFFFFF' },
  BL: { name: 'Blue', fill: '#009CDE', ink: '#000000' },
  OR: { name: 'Orange', fill: '#ED8B00', ink: '#000000' },
  SV: { name: 'Silver', fill: '#919D9D', ink: '#000000' },
  GR: { name: 'Green', fill: '#00B140', ink: '#000000' },
  YL: { name: 'Yellow', fill: '#FFD100', ink: '#000000' },
};

export const SIZE = {
  track: 6.5,
  lane: 11,
  bendRadius: 34,
  beadRadius: 6.4,
  transferTile: 38,
  discRadius: 15,
  cardRadius: 32,
} as const;

export const FACES = [
  '400Regular',
  '500Medium',
  '500Medium_Italic',
  '600SemiBold',
  '700Bold',
] as const;

export interface TextStyle {
  readonly face: (typeof FACES)[number];
  readonly size: number;
  readonly colour: string;
  readonly tracking?: number;
}

export const TYPE = {
  title: { face: '600SemiBold', size: 58, colour: COLOUR.text },
  subtitle: { face: '400Regular', size: 24, colour: COLOUR.secondary },
  wordmark: { face: '600SemiBold', size: 38, colour: COLOUR.brandInk },
  heading: { face: '600SemiBold', size: 28, colour: COLOUR.text },
  strong: { face: '600SemiBold', size: 19, colour: COLOUR.text },
  body: { face: '400Regular', size: 17, colour: COLOUR.secondary },
  station: { face: '500Medium', size: 16, colour: COLOUR.text },
  transfer: { face: '600SemiBold', size: 16, colour: COLOUR.brandInk },
  terminus: { face: '700Bold', size: 18, colour: COLOUR.text },
  entry: { face: '400Regular', size: 14, colour: COLOUR.text },
  square: { face: '600SemiBold', size: 14, colour: COLOUR.brandText },
  river: { face: '500Medium_Italic', size: 15, colour: COLOUR.waterText },
  park: { face: '500Medium_Italic', size: 14, colour: COLOUR.brandText },
  region: {
    face: '500Medium',
    size: 16,
    colour: COLOUR.secondary,
    tracking: 5,
  },
} as const satisfies Record<string, TextStyle>;
