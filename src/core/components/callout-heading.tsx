import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { text } from '../i18n/en';
import { flow } from '../theme/flow';
import { Glyph } from './glyph';
import { Tappable } from './tappable';
import { Words } from './words';

interface Props {
  readonly title: string;
  /** All of the heading, as one spoken sentence. */
  readonly label: string;
  readonly onOpen: () => void;
  readonly children: ReactNode;
}

/** The top of a map callout, which leads to the detail screen. */
export function CalloutHeading({
  title,
  label,
  onOpen,
  children,
}: Props): ReactNode {
  return (
    <Tappable
      label={text.favourites.details(label)}
      onPress={onOpen}
      style={[flow.row, flow.padded]}
    >
      <View style={flow.fill}>
        <Words look="heading">{title}</Words>
        {children}
      </View>
      <Glyph icon={ChevronRight} />
    </Tappable>
  );
}
