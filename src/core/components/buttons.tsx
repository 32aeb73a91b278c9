import type { ReactNode } from 'react';

import { flow } from '../theme/flow';
import { themedStyles } from '../theme/theme';
import { gap, radius, size } from '../theme/tokens';
import { type DiscTone, Glyph, type Icon, RoundGlyph } from './glyph';
import { Tappable } from './tappable';
import { Words } from './words';

export interface Action {
  readonly label: string;
  readonly icon: Icon;
  readonly onPress: () => void;
}

export function RoundButton({
  icon,
  tone = 'card',
  ...control
}: Action & { readonly tone?: DiscTone }): ReactNode {
  return (
    <Tappable {...control}>
      <RoundGlyph icon={icon} tone={tone} />
    </Tappable>
  );
}

interface Props extends Action {
  readonly fill?: 'brand' | 'card' | 'wash';
  /** A lower button that shares its row with others. */
  readonly compact?: boolean;
}

export function WideButton({
  icon,
  fill = 'card',
  compact = false,
  ...control
}: Props): ReactNode {
  const styles = useStyles();
  const tone = fill === 'brand' ? 'onBrand' : 'text';
  return (
    <Tappable
      {...control}
      style={[styles.button, styles[fill], compact && styles.compact]}
    >
      <Glyph icon={icon} tone={tone} />
      <Words
        look={compact ? 'control' : 'heading'}
        tone={tone}
        style={[flow.shrink, flow.centredText]}
      >
        {control.label}
      </Words>
    </Tappable>
  );
}

const useStyles = themedStyles((colours, { isCramped, hasLargeText }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.s,
    minHeight: size.button,
    paddingHorizontal: gap.m,
    paddingVertical: gap.s,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: size.touch,
    flexGrow: 1,
    flexBasis: hasLargeText ? '100%' : isCramped ? 'auto' : '40%',
  },
  brand: { backgroundColor: colours.brand },
  card: { backgroundColor: colours.card },
  wash: { backgroundColor: colours.wash },
}));
