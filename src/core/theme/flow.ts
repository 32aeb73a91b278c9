import { Platform, StyleSheet } from 'react-native';

import { gap, size } from './tokens';

/** The few layouts that nearly every component needs. */
export const flow = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: gap.m },
  tightStack: { gap: gap.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.m },
  tightRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s - gap.hair,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: gap.xs,
  },
  centre: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  padded: { paddingVertical: gap.m },
  target: {
    width: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  /** Out of a browser's tab order too, which `aria-hidden` alone is not. */
  unseen: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
  /** Cuts off what overflows. A browser would still scroll to it if only hidden. */
  clipped: {
    overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden',
  },
  /** A browser leaves it out of layout while it is far off the screen. */
  lazy: Platform.select<object>({
    web: {
      contentVisibility: 'auto',
      containIntrinsicHeight: `auto ${size.typicalCard}px`,
    },
    default: {},
  }),
  /** Lets touches through to whatever lies beneath its children. */
  porous: { pointerEvents: 'box-none' },
});
