import { memo, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useCountsAsDisplayed } from '@/core/activity/hooks';
import { Words } from '@/core/components/words';
import { dotted, spoken } from '@/core/i18n/grammar';
import type { ShownReading } from '@/core/refresh/hooks';
import { flow } from '@/core/theme/flow';
import { themedStyles, useTheme } from '@/core/theme/theme';
import { gap, radius } from '@/core/theme/tokens';
import { clockTime } from '@/core/time/clock-text';
import { MINUTE } from '@/core/time/units';
import type { BusPrediction, StopArrivals } from '@/transit/domain/models';
import { RouteBadge } from '@/transit/presentation/badges';

import { useBus } from '../../bus-context';
import { arrivalSentence } from '../../components/arrival-line';
import { NoArrivals } from '../../components/arrival-list';
import { WAIT_DISC, WaitChip } from '../../components/wait-chip';
import { busText } from '../../en';

const { arrival } = busText;
/** The buses of the first frame. The rest follow once these are drawn. */
const FIRST_BUSES = 6;

interface BusProps extends BusPrediction {
  readonly dueAt: number;
  readonly asOf: string | undefined;
  /** Minutes to the bus behind, if there is one. */
  readonly gapAfter: number | undefined;
}

const Bus = memo(function Bus({
  dueAt,
  asOf,
  gapAfter,
  ...bus
}: BusProps): ReactNode {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const about = arrival.about(clockTime(dueAt));
  const sentence = arrivalSentence({
    ...bus,
    next: bus.minutes,
    later: [],
    asOf,
  });
  const words = (
    <View style={!isCramped && flow.fill}>
      <Words look="heading">{bus.directionText || arrival.unsigned}</Words>
      <Words look="note" tone="quiet">
        {dotted(about, bus.vehicleId && arrival.vehicle(bus.vehicleId))}
      </Words>
    </View>
  );

  return (
    <View
      accessible
      role="listitem"
      aria-label={spoken(sentence, about)}
      style={isCramped && flow.tightStack}
    >
      <View style={flow.row}>
        <WaitChip
          minutes={bus.minutes}
          isOld={asOf !== undefined}
          shape={isCramped ? 'chip' : 'disc'}
        />
        {!isCramped && words}
        <RouteBadge route={bus.routeId} />
      </View>
      {isCramped && words}
      {gapAfter !== undefined && (
        <View style={flow.row}>
          <View style={styles.dots}>
            <View style={styles.dot} />
            <View style={styles.dot} />
            <View style={styles.dot} />
          </View>
          {gapAfter > 0 && (
            <Words look="note" tone="quiet">
              {arrival.gap(gapAfter)}
            </Words>
          )}
        </View>
      )}
    </View>
  );
});

interface Props {
  readonly stopId: string;
  readonly reading: ShownReading<StopArrivals>;
}

/** Every predicted bus, soonest first, with the gaps between them. */
export function Timeline({ stopId, reading }: Props): ReactNode {
  const styles = useStyles();
  const buses =
    reading.freshness === 'gone' ? [] : (reading.data?.predictions ?? []);
  const minuteFetched = useStore(useBus().arrivals.store, (all) =>
    Math.floor((all.get(stopId)?.snapshot?.fetchedAt ?? 0) / MINUTE)
  );
  const drawn = useDeferredValue(Infinity, FIRST_BUSES);
  useCountsAsDisplayed(buses.length > 0 && reading.freshness === 'live');
  if (buses.length === 0) return <NoArrivals reading={reading} first />;

  return (
    <View role="list" style={styles.timeline}>
      {buses.slice(0, drawn).map((bus, index) => {
        const behind = buses[index + 1];
        return (
          <Bus
            key={index}
            {...bus}
            asOf={reading.asOf}
            dueAt={(minuteFetched + bus.minutes) * MINUTE}
            gapAfter={behind && behind.minutes - bus.minutes}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours, { textScale, isCramped }) => ({
  timeline: { paddingVertical: gap.gutter },
  dots: {
    alignItems: 'center',
    width: isCramped ? gap.m : WAIT_DISC * textScale,
    gap: gap.xs - 1,
    paddingVertical: isCramped ? gap.m : gap.xs,
  },
  dot: {
    width: gap.xs,
    height: gap.xs,
    borderRadius: radius.round,
    backgroundColor: colours.edge,
  },
}));
