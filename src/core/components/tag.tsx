import type { ReactNode } from 'react';

import { themedStyles } from '../theme/theme';
import { gap, radius } from '../theme/tokens';
import { Words } from './words';

interface Props {
  readonly small?: boolean;
  readonly children: string;
}

export function Tag({ small = false, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Words
      look={small ? 'tiny' : 'tag'}
      style={[styles.tag, small && styles.small]}
    >
      {children}
    </Words>
  );
}

const useStyles = themedStyles((colours) => ({
  tag: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: gap.s,
    paddingVertical: gap.xs - 1,
    borderRadius: radius.tag,
    backgroundColor: colours.wash,
  },
  small: { paddingHorizontal: gap.s - gap.hair, paddingVertical: gap.hair },
}));
