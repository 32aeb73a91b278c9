import { useMemo } from 'react';

import { useCountsAsDisplayed } from '@/core/activity/hooks';
import { useFeedValue, useReading } from '@/core/refresh/hooks';
import type { Station } from '@/transit/domain/models';

import { cutForCard, stationBoard, type TrainRow } from '../domain/board';
import { estimate, minutesElapsed } from '../domain/estimate';
import { isTerminal } from '../domain/stations';
import { useNetwork, useRail } from './rail-context';

export interface Board {
  readonly rows: readonly TrainRow[];
  /** When the rows were received. Set only while they are estimates. */
  readonly estimatedFrom: string | undefined;
  /** What to say if there are no rows. */
  readonly whyEmpty: 'loading' | 'none' | 'terminal' | 'tooOld';
}

/** A station's trains as of this minute: live, or else estimated. */
export function useBoard(station: Station, view: 'card' | 'detail'): Board {
  const { trains } = useRail();
  const network = useNetwork();
  const { data, freshness, asOf } = useReading(trains, station.code);
  const isLive = freshness === 'live';
  const elapsed = useFeedValue(trains, () =>
    isLive ? 0 : minutesElapsed(trains.ageMs(station.code))
  );

  const rows = useMemo(() => {
    const received = stationBoard(station, data ?? [], network);
    const current = isLive ? received : estimate(received, elapsed);
    return view === 'card' ? cutForCard(current) : current;
  }, [station, data, network, isLive, elapsed, view]);
  useCountsAsDisplayed(rows.length > 0);

  function whyEmpty(): Board['whyEmpty'] {
    if (!data) return freshness === 'updating' ? 'loading' : 'tooOld';
    const hadNone = data.every(({ service }) => service === 'noPassengers');
    if (hadNone && isTerminal(station.code) && elapsed < Infinity)
      return 'terminal';
    return isLive ? 'none' : 'tooOld';
  }

  return {
    rows,
    estimatedFrom: rows.length > 0 ? asOf : undefined,
    whyEmpty: whyEmpty(),
  };
}
