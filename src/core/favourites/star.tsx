import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { RoundGlyph } from '../components/glyph';
import { Tappable } from '../components/tappable';
import { text } from '../i18n/en';

export function StarGlyph({
  isSaved,
  offTone = 'wash',
}: {
  readonly isSaved: boolean;
  readonly offTone?: 'wash' | 'card';
}): ReactNode {
  return (
    <RoundGlyph
      icon={Star}
      tone={isSaved ? 'brand' : offTone}
      solid={isSaved}
    />
  );
}

interface Props {
  readonly name: string;
  readonly isSaved: boolean;
  readonly onPress: () => void;
}

/** The star on a detail screen's title. */
export function StarButton({ name, isSaved, onPress }: Props): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSaved}
      label={text.favourites.toggle(name)}
      onPress={onPress}
    >
      <StarGlyph isSaved={isSaved} offTone="card" />
    </Tappable>
  );
}
