import type { LineCode } from '../domain/models';

export const LINE_COLOURS: Readonly<
  Record<LineCode, { readonly fill: string; readonly ink: string }>
> = {
  RD: { fill: '#C80F22', ink: '#FFFFFF' },
  BL: { fill: '#009CDE', ink: '#000000' },
  OR: { fill: '#ED8B00', ink: '#000000' },
  SV: { fill: '#919D9D', ink: '#000000' },
  GR: { fill: '#00B140', ink: '#000000' },
  YL: { fill: '#FFD100', ink: '#000000' },
};
