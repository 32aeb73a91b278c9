import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flow } from '../theme/flow';
import { themedStyles, useTheme } from '../theme/theme';
import { gap, radius, size } from '../theme/tokens';
import { type Action, WideButton } from './buttons';
import { Glyph, type Icon } from './glyph';
import { Words } from './words';

export interface EmptyStateProps {
  readonly icon: Icon;
  readonly title: string;
  readonly body: string;
  /** Something went wrong, so the picture must not look like an all-clear. */
  readonly isProblem?: boolean;
  /** The ways on, the main one first. */
  readonly actions?: readonly Action[];
}

export function EmptyState({
  icon,
  title,
  body,
  isProblem = false,
  actions = [],
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const ring = [styles.ring, isProblem && styles.problemRing];
  return (
    <View style={styles.state}>
      <View style={ring}>
        <View style={ring}>
          <View style={[styles.core, isProblem && styles.problemCore]}>
            <Glyph
              icon={icon}
              tone={isProblem ? 'caution' : 'onBrand'}
              step={isCramped ? 'l' : 'hero'}
            />
          </View>
        </View>
      </View>
      <Words
        look="subtitle"
        role="heading"
        aria-level={2}
        style={flow.centredText}
      >
        {title}
      </Words>
      <Words tone="quiet" style={[flow.centredText, styles.body]}>
        {body}
      </Words>
      {actions.map((action, index) => (
        <WideButton
          key={action.label}
          {...action}
          fill={index === 0 ? 'brand' : 'card'}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours, { isCramped }) => ({
  state: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.panel,
    gap: gap.m,
    paddingTop: isCramped ? 0 : gap.l * 2,
    paddingBottom: gap.m,
    paddingHorizontal: isCramped ? 0 : gap.l,
  },
  ring: {
    alignSelf: 'center',
    padding: isCramped ? gap.xs : gap.gutter,
    borderRadius: radius.round,
    backgroundColor: colours.halo,
  },
  core: {
    padding: isCramped ? gap.m : gap.l + gap.hair,
    borderRadius: radius.round,
    backgroundColor: colours.brand,
  },
  problemRing: { backgroundColor: colours.cautionHalo },
  problemCore: { backgroundColor: colours.cautionFill },
  body: { marginBottom: isCramped ? 0 : gap.m },
}));
