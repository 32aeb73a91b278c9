import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Ruled } from '@/core/components/card';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { spoken } from '@/core/i18n/grammar';
import { flow } from '@/core/theme/flow';
import { themedStyles, useTheme } from '@/core/theme/theme';
import { gap } from '@/core/theme/tokens';
import { spelledOut } from '@/transit/domain/street-words';
import { RouteBadge } from '@/transit/presentation/badges';

import { type ArrivalRow, splitDirection } from '../../domain/arrival-rows';
import { busText } from '../en';
import { WaitChip } from './wait-chip';

const LATER_WIDTH = 47;

interface Props extends ArrivalRow {
  /** When the times were received, if they are no longer live. */
  readonly asOf?: string;
}

export function arrivalSentence({
  routeId,
  directionText,
  next,
  later,
  asOf,
}: Props): string {
  const { heading, destination } = splitDirection(directionText);
  const { arrival } = busText;
  return spoken(
    arrival.spokenRoute(routeId, heading, spelledOut(destination)),
    next === 0 && !asOf ? arrival.dueNow : text.time.inMinutes(next),
    later.length > 0 && arrival.then(later),
    asOf && arrival.old(asOf)
  );
}

/** The part of a row that stays as its minutes change. */
const Way = memo(function Way(
  props: Pick<Props, 'routeId' | 'directionText'>
): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const { heading, destination } = splitDirection(props.directionText);
  const where = (
    <View style={hasLargeText ? styles.ownLine : flow.fill}>
      {heading && (
        <Words look="note" tone="quiet" style={styles.heading}>
          {busText.arrival.heading(heading)}
        </Words>
      )}
      <Words look="strong">{destination || busText.arrival.unsigned}</Words>
    </View>
  );

  return (
    <>
      {hasLargeText && where}
      <RouteBadge route={props.routeId} />
      {!hasLargeText && where}
    </>
  );
});

export const ArrivalLine = memo(function ArrivalLine(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <Ruled
      accessible
      role="listitem"
      aria-label={arrivalSentence(props)}
      style={styles.line}
    >
      <Way routeId={props.routeId} directionText={props.directionText} />
      <View style={styles.times}>
        <WaitChip minutes={props.next} isOld={props.asOf !== undefined} />
        <Words look="aside" tone="quiet" tabular style={styles.later}>
          {props.later.join(', ')}
        </Words>
      </View>
    </Ruled>
  );
}, isEqual);

const useStyles = themedStyles((_, { isCramped, hasLargeText, textScale }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    alignItems: hasLargeText ? 'baseline' : 'center',
    columnGap: gap.s + gap.hair,
    rowGap: gap.xs,
    paddingVertical: gap.s,
  },
  times: {
    flexDirection: isCramped ? 'column' : 'row',
    alignItems: 'center',
    columnGap: gap.s + gap.hair,
  },
  ownLine: { width: '100%' },
  heading: { marginBottom: -gap.hair },
  later: { minWidth: isCramped ? 0 : LATER_WIDTH * textScale },
}));
