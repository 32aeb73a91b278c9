import type { LucideProps } from 'lucide-react-native';
import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { iconSize, radius, size } from '../theme/tokens';

export type Icon = ComponentType<Pick<LucideProps, 'color' | 'size' | 'fill'>>;

interface Props {
  readonly icon: Icon;
  readonly tone?: Tone;
  readonly step?: keyof typeof iconSize;
  readonly solid?: boolean;
}

/** An icon. It is decoration: the control or text beside it has the name. */
export const Glyph = memo(function Glyph({
  icon: Drawing,
  tone = 'text',
  step = 's',
  solid = false,
}: Props): ReactNode {
  const ink = useTheme().colours[tone];
  return (
    <Drawing color={ink} size={iconSize[step]} fill={solid ? ink : 'none'} />
  );
});

const INK_ON = {
  brand: 'onBrand',
  tint: 'brandInk',
  card: 'text',
  wash: 'quiet',
  solid: 'onSolid',
  chosen: 'onChosen',
  dangerFill: 'danger',
} as const satisfies Partial<Record<Tone, Tone>>;

export type DiscTone = keyof typeof INK_ON;

export function RoundGlyph({
  tone,
  ...glyph
}: Props & { readonly tone: DiscTone }): ReactNode {
  const backgroundColor = useTheme().colours[tone];
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      <Glyph {...glyph} tone={INK_ON[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
