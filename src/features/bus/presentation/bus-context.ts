import { useStore } from 'zustand';

import { useFavourites } from '@/core/favourites/actions';
import { moduleContext } from '@/core/module-context';
import { AS_CONTENT, useWatch } from '@/core/refresh/hooks';
import type { BusStop } from '@/transit/domain/models';

import type { BusModule } from '../data/bus-module';
import { shownRoutes, type StopChoices } from '../domain/saved-stop';

export const [BusContext, useBus] = moduleContext<BusModule>('bus');

/** Every known stop. The list is read, or fetched, only once it is wanted. */
export function useStops({ wanted } = { wanted: true }): readonly BusStop[] {
  const { list, store } = useBus().directory;
  useWatch(list, wanted ? AS_CONTENT : null);
  return useStore(store, ({ stops }) => stops);
}

export function useStopChoices(stopId: string): Omit<StopChoices, 'stopId'> {
  const { choices } = useBus();
  return useStore(choices.store, () => choices.of(stopId));
}

/** The routes that show on the rider's cards. */
export function useSavedRoutes(): string[] {
  const { favourites, choices } = useBus();
  useStore(choices.store);
  return useFavourites(favourites).flatMap(({ stopId, routes }) =>
    shownRoutes(routes, choices.of(stopId))
  );
}
