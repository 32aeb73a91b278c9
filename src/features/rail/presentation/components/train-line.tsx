import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Ruled } from '@/core/components/card';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { spoken } from '@/core/i18n/grammar';
import { flow } from '@/core/theme/flow';
import { themedStyles, useTheme } from '@/core/theme/theme';
import { gap, radius, size } from '@/core/theme/tokens';
import { isLineCode } from '@/transit/domain/models';
import { LineDisc } from '@/transit/presentation/badges';
import { transitText } from '@/transit/presentation/en';

import type { TrainRow } from '../../domain/board';
import { railText } from '../en';

const { train } = railText;
const TIME_WIDTH = 58;

interface Props extends TrainRow {
  readonly isEstimated?: boolean;
  readonly first?: boolean;
}

function signOf({
  service,
  destination,
  toward,
}: TrainRow): readonly [title: string, note?: string] {
  if (service === 'noPassengers') return [train.noPassengers];
  if (service === 'regular') return [destination || train.unsigned];
  if (destination) return [destination, train.last];
  return toward.length > 0 ? [train.last, train.toward(toward)] : [train.last];
}

function sentenceOf(row: Props): string {
  const [title, note] = signOf(row);
  const line = transitText.lines([row.line].filter(isLineCode));
  return spoken(
    title === row.destination
      ? train.spoken.to(line, title)
      : spoken(line, title),
    note,
    row.status === 'minutes'
      ? text.time.inMinutes(row.minutes ?? 0)
      : train.spoken[row.status],
    row.cars && train.cars(row.cars),
    row.isEstimated && train.spoken.estimated
  );
}

function Time({ status, minutes, isEstimated }: Props): ReactNode {
  const styles = useStyles();
  if (status === 'boarding' || status === 'arriving') {
    return (
      <View style={[styles.time, styles.here]}>
        <Words look="badge" tone="onSolid" italic={isEstimated}>
          {train[status]}
        </Words>
      </View>
    );
  }
  return (
    <View style={styles.time}>
      <Words look="figure" tabular italic={isEstimated}>
        {minutes ?? train.unknown}
      </Words>
      {minutes !== null && <Words look="tag">{text.time.minuteUnit}</Words>}
    </View>
  );
}

export const TrainLine = memo(function TrainLine(props: Props): ReactNode {
  const styles = useStyles();
  const { isCramped, hasLargeText } = useTheme();
  const { isEstimated: italic, service, cars } = props;
  const [title, note] = signOf(props);
  const length = cars && (
    <Words look="note" tone="quiet" italic={italic}>
      {train.cars(cars)}
    </Words>
  );
  const isNarrow = isCramped && !hasLargeText;
  const sign = (
    <View style={hasLargeText ? styles.ownLine : flow.fill}>
      <Words
        look="strong"
        tone={service === 'noPassengers' ? 'quiet' : 'text'}
        italic={italic}
      >
        {title}
      </Words>
      {note && (
        <Words look="noteStrong" tone="caution" italic={italic}>
          {note}
        </Words>
      )}
      {isNarrow && length}
    </View>
  );

  return (
    <Ruled
      accessible
      role="listitem"
      aria-label={sentenceOf(props)}
      first={props.first}
      style={styles.line}
    >
      {hasLargeText && sign}
      <LineDisc code={props.line} />
      {!hasLargeText && sign}
      {!isNarrow && length}
      <Time {...props} />
    </Ruled>
  );
}, isEqual);

const useStyles = themedStyles((colours, { hasLargeText, textScale }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: gap.s + gap.hair,
    rowGap: gap.xs,
    minHeight: size.touch,
    paddingVertical: gap.s - size.line,
  },
  ownLine: { width: '100%' },
  time: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    gap: gap.hair,
    minWidth: TIME_WIDTH * Math.min(textScale, 1.5),
    marginLeft: 'auto',
  },
  here: {
    justifyContent: 'center',
    padding: gap.xs + size.line,
    borderRadius: radius.chip,
    backgroundColor: colours.solid,
  },
}));
