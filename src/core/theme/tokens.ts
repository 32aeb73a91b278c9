export const gap = { hair: 2, xs: 4, s: 8, m: 12, gutter: 14, l: 24 } as const;

export const radius = {
  tag: 8,
  chip: 10,
  slab: 12,
  button: 14,
  callout: 18,
  card: 20,
  sheet: 30,
  round: 999,
} as const;

export const size = {
  line: 1,
  dot: 8,
  touch: 44,
  button: 50,
  field: 54,
  tabBar: 64,
  typicalCard: 200,
  panel: 400,
  column: 620,
  wideFrom: 900,
  /** Rows stack when the width, divided by the text scale, is under this. */
  roomyFrom: 345,
} as const;

export const iconSize = { xs: 16, s: 20, m: 24, l: 28, hero: 52 } as const;

export const motion = {
  frameMs: 16,
  pressMs: 200,
  pressedOpacity: 0.6,
  doubleTapMs: 400,
  restMs: 200,
  pullMs: 700,
  shimmerMs: 800,
  toastMs: 3500,
  toastWithActionMs: 8000,
} as const;

export const face = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  italic: 'Inter_400Regular_Italic',
  boldItalic: 'Inter_700Bold_Italic',
} as const;

export interface TypeStep {
  readonly fontFamily: string;
  readonly fontSize: number;
  readonly lineHeight: number;
}

const step = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number
): TypeStep => ({ fontFamily, fontSize, lineHeight });

export const type = {
  title: step(face.semibold, 28, 34),
  subtitle: step(face.semibold, 22, 28),
  heading: step(face.semibold, 17, 22),
  strong: step(face.medium, 16, 21),
  body: step(face.regular, 16, 21),
  control: step(face.semibold, 15, 20),
  aside: step(face.regular, 14, 18),
  noteBold: step(face.semibold, 13, 18),
  badge: step(face.bold, 14, 18),
  note: step(face.regular, 13, 18),
  noteStrong: step(face.medium, 13, 18),
  tag: step(face.semibold, 12, 16),
  tiny: step(face.medium, 11, 14),
  tinyBold: step(face.bold, 11, 14),
  figure: step(face.bold, 20, 24),
} as const;

export type Look = keyof typeof type;
