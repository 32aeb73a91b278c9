import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';

import type { Tone } from '../theme/palette';
import { themedStyles } from '../theme/theme';
import { face, type Look, type } from '../theme/tokens';

/** Titles start large, so they grow less, as they do on both platforms. */
const TITLE_GROWTH = 0.65;

interface Props extends TextProps {
  readonly look?: Look;
  readonly tone?: Tone;
  readonly italic?: boolean;
  readonly tabular?: boolean;
}

/** All of the app's text. The theme scales it, so that boxes can follow. */
export function Words({
  look = 'body',
  tone = 'text',
  italic = false,
  tabular = false,
  style,
  ...rest
}: Props): ReactNode {
  const isBold = type[look].fontFamily === face.bold;
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[
        useLooks()[look],
        useInks()[tone],
        italic && (isBold ? styles.boldItalic : styles.italic),
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

function stylesFor<Key extends string, Value>(
  table: Readonly<Record<Key, Value>>,
  style: (value: Value) => TextStyle
): Record<Key, TextStyle> {
  const entries = Object.entries<Value>(table);
  return Object.fromEntries(
    entries.map(([key, value]) => [key, style(value)])
  ) as Record<Key, TextStyle>;
}

export const useLooks = themedStyles((_, { textScale }) =>
  stylesFor(type, ({ fontFamily, fontSize, lineHeight }) => {
    const growth = fontSize >= type.subtitle.fontSize ? TITLE_GROWTH : 1;
    const scale = 1 + (textScale - 1) * growth;
    return {
      fontFamily,
      fontSize: Math.round(fontSize * scale),
      lineHeight: Math.round(lineHeight * scale),
    };
  })
);

const useInks = themedStyles((colours) =>
  stylesFor(colours, (color) => ({ color }))
);

// On Android `fontStyle` swaps a loaded face for the system's.
const fontStyle = Platform.OS === 'web' ? 'italic' : undefined;

const styles = StyleSheet.create({
  italic: { fontFamily: face.italic, fontStyle },
  boldItalic: { fontFamily: face.boldItalic, fontStyle },
  tabular: { fontVariant: ['tabular-nums'] },
});
