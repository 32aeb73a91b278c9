import { counted, listed } from '@/core/i18n/grammar';

import type { LineCode } from '../domain/models';

const LINE_NAMES: Readonly<Record<LineCode, string>> = {
  RD: 'Red',
  BL: 'Blue',
  OR: 'Orange',
  SV: 'Silver',
  GR: 'Green',
  YL: 'Yellow',
};

export const transitText = {
  lines: (codes: readonly LineCode[]): string =>
    codes.length === 0
      ? 'Line not known'
      : `${listed(codes.map((code) => LINE_NAMES[code]))} ${codes.length === 1 ? 'Line' : 'Lines'}`,
  noLine: '–',
  incident: {
    section: 'Alerts',
    untyped: 'Alert',
    moreInTab: (count: number): string => `${count} more on the Alerts tab`,
    yours: { rail: 'Affects your stations', bus: 'Affects your routes' },
    line: (names: readonly string[], words: string): string =>
      `${names.join(', ')}: ${words}`,
    more: (count: number): string => counted(count, 'more alert'),
    linkFailed: 'That link could not be opened.',
  },
} as const;
