import { useStore } from 'zustand';

import { useFavourites } from '@/core/favourites/actions';
import { moduleContext } from '@/core/module-context';
import { AS_EXTRA, useWatch } from '@/core/refresh/hooks';
import type { Station } from '@/transit/domain/models';

import type { RailModule } from '../data/rail-module';
import type { RailNetwork } from '../domain/network';

export const [RailContext, useRail] = moduleContext<RailModule>('rail');

export function useNetwork(): RailNetwork {
  return useStore(useRail().tables.network);
}

/** Lets the weekly refresh of stations and entrances run on this screen. */
export function useTableRefresh({ wanted } = { wanted: true }): void {
  const { stations, entrances } = useRail().tables;
  useWatch(stations, wanted ? AS_EXTRA : null);
  useWatch(entrances, wanted ? AS_EXTRA : null);
}

export function useSavedStations(): Station[] {
  const { stationAt } = useNetwork();
  return useFavourites(useRail().favourites).flatMap(
    ({ stationCode }) => stationAt(stationCode) ?? []
  );
}
