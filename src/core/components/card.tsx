import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles } from '../theme/theme';
import { gap, radius, size } from '../theme/tokens';

interface Props extends ViewProps {
  /** For prose. Rows bring their own padding. */
  readonly padded?: boolean;
}

export function Card({ padded = false, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[
        styles.body,
        styles.head,
        styles.foot,
        padded && styles.padded,
        style,
      ]}
    />
  );
}

/** A row of a card, with a hairline above unless it is the first. */
export function Ruled({
  first = false,
  style,
  ...rest
}: ViewProps & { readonly first?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[!first && styles.rule, style]} />;
}

interface SliceProps {
  readonly index: number;
  readonly count: number;
  /** False for rows that draw their own hairlines. */
  readonly ruled?: boolean;
  readonly children: ReactNode;
}

/** One row of a virtualised list that looks like a single card. */
export function CardSlice({
  index,
  count,
  ruled = true,
  children,
}: SliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.body,
        index === 0 && styles.head,
        index === count - 1 && styles.foot,
      ]}
    >
      <Ruled first={index === 0 || !ruled}>{children}</Ruled>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  body: { backgroundColor: colours.card, paddingHorizontal: gap.gutter },
  head: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  foot: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  padded: { paddingVertical: gap.gutter, gap: gap.s },
  rule: { borderTopWidth: size.line, borderTopColor: colours.wash },
}));
