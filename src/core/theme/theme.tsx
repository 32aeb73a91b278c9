import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { moduleContext } from '../module-context';
import { type Palette, PALETTES, type Scheme } from './palette';
import { useTextScale } from './text-scale';
import { size } from './tokens';

const LARGE_TEXT_FROM = 1.3;
const LARGEST_TEXT_SCALE = 2.4;

export interface Theme {
  readonly scheme: Scheme;
  readonly colours: Palette;
  readonly textScale: number;
  /** A narrow phone or large text: rows stack and decoration gives way. */
  readonly isCramped: boolean;
  /** Cramped by the text's size, and not by the phone's width alone. */
  readonly hasLargeText: boolean;
  readonly isWide: boolean;
}

const [ThemeContext, useTheme] = moduleContext<Theme>('theme');
export { useTheme };

export function SystemTheme({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textScale = Math.min(useTextScale(), LARGEST_TEXT_SCALE);
  const { width } = useWindowDimensions();
  const isCramped = width / textScale < size.roomyFrom;
  const isWide = width >= size.wideFrom;
  const theme = useMemo(
    (): Theme => ({
      scheme,
      colours: PALETTES[scheme],
      hasLargeText: isCramped && textScale > LARGE_TEXT_FROM,
      textScale,
      isCramped,
      isWide,
    }),
    [scheme, textScale, isCramped, isWide]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Makes a hook for styles that are built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette, theme: Theme) => Styles
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      built.get(theme) ?? StyleSheet.create(build(theme.colours, theme));
    built.set(theme, styles);
    return styles;
  };
}
