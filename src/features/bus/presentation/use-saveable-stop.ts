import { useMemo } from 'react';
import { useStore } from 'zustand';

import { toggleFavourite, useIsFavourite } from '@/core/favourites/actions';

import { allRoutes, type FavouriteStop } from '../domain/saved-stop';
import { placeAmongTwins } from '../domain/twins';
import { useBus } from './bus-context';
import { useStopHint } from './components/stop-caption';

interface SaveableStop {
  readonly isSaved: boolean;
  readonly hint: string | undefined;
  readonly toggle: () => void;
}

export function useSaveableStop(stop: FavouriteStop): SaveableStop {
  const { favourites, directory, arrivals } = useBus();
  const { stops } = useStore(directory.store);
  const twin = useMemo(
    () => stop.twin ?? placeAmongTwins(stop, stops),
    [stop, stops]
  );

  return {
    isSaved: useIsFavourite(favourites, stop.stopId),
    hint: useStopHint({ stopId: stop.stopId, twin }),
    toggle() {
      const due = arrivals.data(stop.stopId)?.predictions ?? [];
      const routes = allRoutes(
        stop.routes,
        due.map((bus) => bus.routeId)
      );
      toggleFavourite(favourites, { ...stop, routes, twin }, stop.name);
    },
  };
}
