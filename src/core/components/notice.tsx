import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flow } from '../theme/flow';
import { themedStyles } from '../theme/theme';
import { gap, radius } from '../theme/tokens';
import { Ruled } from './card';
import { Glyph, type Icon } from './glyph';
import { Words } from './words';

interface Props {
  readonly tone: 'caution' | 'danger' | 'quiet';
  readonly icon?: Icon;

  readonly children: string;
}

/** A tinted line that qualifies the data around it. */
export function Notice({ tone, icon = Info, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Glyph icon={icon} tone={tone} />
      <Words
        look="noteStrong"
        tone={tone}

        style={flow.fill}
      >
        {children}
      </Words>
    </View>
  );
}

interface RemarkProps {
  readonly icon?: Icon;
  readonly first?: boolean;
  readonly children: string;
}

/** A card's row that says why there is nothing to list. */
export function Remark({
  icon = Info,
  first,
  children,
}: RemarkProps): ReactNode {
  const styles = useStyles();
  return (
    <Ruled first={first} style={styles.remark}>
      <Glyph icon={icon} tone="quiet" />
      <Words tone="quiet" style={flow.fill}>
        {children}
      </Words>
    </Ruled>
  );
}

const LINE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: gap.s,
} as const;

const useStyles = themedStyles((colours) => ({
  notice: {
    ...LINE,
    paddingHorizontal: gap.m,
    paddingVertical: gap.s,
    borderRadius: radius.slab,
  },
  remark: { ...LINE, paddingVertical: gap.gutter },
  caution: { backgroundColor: colours.cautionFill },
  danger: { backgroundColor: colours.dangerFill },
  quiet: { backgroundColor: colours.wash },
}));
