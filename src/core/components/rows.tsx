import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { text } from '../i18n/en';
import { spoken } from '../i18n/grammar';
import { flow } from '../theme/flow';
import { useTheme } from '../theme/theme';
import { gap } from '../theme/tokens';
import { type DiscTone, Glyph, type Icon, RoundGlyph } from './glyph';
import { Tappable } from './tappable';
import { Words } from './words';

interface GlyphRowProps {
  readonly icon: Icon;
  readonly tone?: DiscTone;
  readonly title: string;
  readonly notes: readonly string[];
  readonly onPress?: () => void;
}

/** A round glyph, a title and notes. With `onPress` it leads somewhere. */
export function GlyphRow({
  icon,
  tone = 'tint',
  title,
  notes,
  onPress,
}: GlyphRowProps): ReactNode {
  const { hasLargeText } = useTheme();
  const content = (
    <>
      {!hasLargeText && <RoundGlyph icon={icon} tone={tone} />}
      <View style={flow.fill}>
        <Words look="heading">{title}</Words>
        {notes.filter(Boolean).map((note, index) => (
          <Words key={index} look="note" tone="quiet">
            {note}
          </Words>
        ))}
      </View>
    </>
  );
  return onPress ? (
    <Tappable
      label={spoken(title, ...notes)}
      onPress={onPress}
      style={[flow.row, flow.padded]}
    >
      {content}
      <Glyph icon={ChevronRight} tone="quiet" />
    </Tappable>
  ) : (
    <View accessible style={[flow.row, flow.padded]}>
      {content}
    </View>
  );
}

type PickRowProps = ComponentProps<typeof Tappable> & {
  readonly name: string;
  readonly onDetails: () => void;
};

/** A row that a tap saves, with a chevron that only looks. */
export function PickRow({ name, onDetails, ...pick }: PickRowProps): ReactNode {
  return (
    <View style={styles.pair}>
      <Tappable {...pick} style={[flow.fill, flow.row, flow.padded]} />
      <Tappable
        label={text.favourites.details(name)}
        onPress={onDetails}
        style={flow.target}
      >
        <Glyph icon={ChevronRight} tone="quiet" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', marginRight: -gap.m },
});
