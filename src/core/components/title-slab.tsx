import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { text } from '../i18n/en';
import { themedStyles, useTheme } from '../theme/theme';
import { gap, radius } from '../theme/tokens';
import { RoundButton } from './buttons';
import { goBack } from './open-screen';
import { Words } from './words';

/** A title longer than this steps down a size, to stay on few lines. */
const LONG_TITLE = 19;

interface Props {
  readonly title: string;
  /** Where Back leads when the screen was opened by a link. */
  readonly parent?: string;
  readonly actions?: ReactNode;
  /** The lines under the title. */
  readonly children?: ReactNode;
}

export function TitleSlab({
  title,
  parent,
  actions,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const isInner = parent !== undefined;
  const isStacked = isInner && hasLargeText;
  const innerLook = title.length > LONG_TITLE ? 'heading' : 'subtitle';
  const words = (
    <View style={!isStacked && styles.words}>
      <Words look={isInner ? innerLook : 'title'} role="heading">
        {title}
      </Words>
      {!hasLargeText && children}
    </View>
  );

  return (
    <View style={styles.slab}>
      <View style={styles.row}>
        {isInner && (
          <RoundButton
            icon={ChevronLeft}
            label={text.action.back}
            onPress={() => goBack(parent)}
          />
        )}
        {!isStacked && words}
        {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
      </View>
      {isStacked && words}
      {hasLargeText && children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  slab: {
    gap: gap.hair,
    padding: gap.gutter,
    borderRadius: radius.slab,
    backgroundColor: colours.slab,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.m,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row', gap: gap.s },
}));
