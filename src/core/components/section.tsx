import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '../theme/tokens';
import { Words } from './words';

interface Props {
  readonly title: string;
  readonly aside?: ReactNode;
  readonly children: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <Words
          look="control"
          tone="quiet"
          role="heading"
          aria-level={2}
          style={styles.fits}
        >
          {title}
        </Words>
        <View style={styles.fits}>{aside}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: gap.s, paddingTop: gap.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.s,
    paddingHorizontal: gap.xs,
  },
  fits: { maxWidth: '100%' },
});
