import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Words } from '@/core/components/words';
import { flow } from '@/core/theme/flow';
import { themedStyles } from '@/core/theme/theme';
import { gap, radius } from '@/core/theme/tokens';

import { isLineCode } from '../domain/models';
import { transitText } from './en';
import { LINE_COLOURS } from './line-colours';

const DISC = 28;
const BADGE_WIDTH = 48;

/** A line's colour, always with its letters. */
export function LineDisc({ code }: { readonly code: string }): ReactNode {
  const styles = useStyles();
  const colours = isLineCode(code) ? LINE_COLOURS[code] : undefined;
  return (
    <View
      style={[
        flow.centre,
        styles.disc,
        colours && { backgroundColor: colours.fill },
      ]}
    >
      <Words look="tinyBold" style={colours && { color: colours.ink }}>
        {/^[A-Z]{2}$/.test(code) ? code : transitText.noLine}
      </Words>
    </View>
  );
}

export function LineDiscs({
  codes,
}: {
  readonly codes: readonly string[];
}): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={transitText.lines(codes.filter(isLineCode))}
      style={[flow.wrap, flow.shrink]}
    >
      {codes.map((code) => (
        <LineDisc key={code} code={code} />
      ))}
    </View>
  );
}

export function RouteBadge({ route }: { readonly route: string }): ReactNode {
  return (
    <Words look="badge" tone="onSolid" style={useStyles().badge}>
      {route}
    </Words>
  );
}

const useStyles = themedStyles((colours, { textScale }) => ({
  disc: {
    width: DISC * (0.3 + 0.7 * textScale),
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colours.wash,
  },
  badge: {
    minWidth: BADGE_WIDTH,
    overflow: 'hidden',
    paddingVertical: gap.xs + 1,
    paddingHorizontal: (gap.xs + 1) * textScale,
    borderRadius: radius.tag,
    textAlign: 'center',
    backgroundColor: colours.solid,
  },
}));
