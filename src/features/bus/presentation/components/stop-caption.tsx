import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Words } from '@/core/components/words';
import { AsOf } from '@/core/refresh/as-of';

import { splitDirection } from '../../domain/arrival-rows';
import type { FavouriteStop } from '../../domain/saved-stop';
import { useBus } from '../bus-context';
import { busText } from '../en';

const PLACES_NAMED = 2;

interface Props {
  readonly asOf: string | undefined;
  readonly children: string;
}

/** The line under a stop's name, with the age of times that are not live. */
export function StopCaption({ asOf, children }: Props): ReactNode {
  return (
    <Words look="note" tone="quiet">
      {children}
      {asOf && ' · '}
      <AsOf time={asOf} />
    </Words>
  );
}

/** What tells a stop from its twin: where its buses go, or else where it lies. */
export function useStopHint({
  stopId,
  twin,
}: Pick<FavouriteStop, 'stopId' | 'twin'>): string | undefined {
  const { directions } = useBus();
  const seen = useStore(directions.store, () => directions.of(stopId).seen).map(
    splitDirection
  );
  const [first] = seen;
  if (!first) return twin && busText.twin(twin);
  const places = [...new Set(seen.map(({ destination }) => destination))];
  return busText.bound(
    seen.every(({ heading }) => heading === first.heading)
      ? first.heading
      : undefined,
    places.slice(0, PLACES_NAMED)
  );
}
