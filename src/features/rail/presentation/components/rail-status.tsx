import type { ReactNode } from 'react';

import { useDayAndTime } from '@/core/activity/hooks';
import { useFeedValue, useSummary } from '@/core/refresh/hooks';
import { TroubleNotice } from '@/core/refresh/trouble-notice';
import { UpdatedLine } from '@/core/refresh/updated-line';

import { minutesElapsed } from '../../domain/estimate';
import { railText } from '../en';
import { useRail } from '../rail-context';

interface Props {
  readonly codes: readonly string[];
}

/** When the oldest snapshot that still yields an estimate was received. */
function useEstimatingSince(codes: readonly string[]): number | undefined {
  const { trains } = useRail();
  return useFeedValue(trains, () => {
    const times = codes.flatMap((code) => {
      const snapshot = trains.store.getState().get(code)?.snapshot;
      if (!snapshot || trains.freshness(code) === 'live') return [];
      const elapsed = minutesElapsed(trains.ageMs(code));
      return snapshot.data.some(({ minutes }) => (minutes ?? -1) >= elapsed)
        ? snapshot.fetchedAt
        : [];
    });
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}

export function RailUpdatedLine({ codes }: Props): ReactNode {
  const { trains } = useRail();
  const isEstimating = useEstimatingSince(codes) !== undefined;
  return (
    <UpdatedLine
      feed={trains}
      keys={codes}
      wording={isEstimating ? railText.freshness : undefined}
    />
  );
}

export function RailBanner({ codes }: Props): ReactNode {
  const state = useSummary(useRail().trains, codes);
  const since = useDayAndTime(useEstimatingSince(codes));
  return (
    <TroubleNotice
      state={state}
      offlineText={since && railText.countingDown(since)}
    />
  );
}
