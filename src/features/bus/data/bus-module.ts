import * as z from 'zod/mini';

import {
  createFavourites,
  type Favourites,
} from '@/core/favourites/favourites';
import { listOf } from '@/core/good-rows';
import type { RefreshEngine } from '@/core/refresh/engine';
import type { Feed } from '@/core/refresh/feed';
import type { Shelf } from '@/core/storage/shelf';
import {
  type Incident,
  incident,
  type StopArrivals,
  stopArrivals,
} from '@/transit/domain/models';
import {
  ALERT_INTERVAL_MS,
  type TransitApi,
} from '@/transit/domain/transit-api';

import {
  allRoutes,
  type FavouriteStop,
  favouriteStop,
  type StopChoices,
  stopChoices,
} from '../domain/saved-stop';
import { createStopDirectory, type StopDirectory } from './stop-directory';
import { createStopNotes, type StopNotes } from './stop-notes';

const STOPS_WITH_DIRECTIONS = 300;
const DIRECTIONS_A_STOP = 8;

export interface BusModule {
  readonly favourites: Favourites<FavouriteStop>;
  readonly choices: StopNotes<Omit<StopChoices, 'stopId'>>;
  /** The direction texts that predictions have shown at a stop. */
  readonly directions: StopNotes<{ readonly seen: readonly string[] }>;
  readonly arrivals: Feed<StopArrivals>;
  readonly incidents: Feed<readonly Incident[]>;
  readonly directory: StopDirectory;
  /** Reads what the first screen needs. */
  readonly load: () => Promise<unknown>;
  readonly clearFavourites: () => void;
}

interface Options {
  readonly api: TransitApi;
  readonly shelf: Shelf;
  readonly refresh: RefreshEngine;
}

export function createBusModule({ api, shelf, refresh }: Options): BusModule {
  const favourites = createFavourites<FavouriteStop>(
    shelf({
      name: 'favourite-stops',
      kind: 'rider',
      schema: listOf(favouriteStop),
    }),
    (stop) => stop.stopId
  );
  const choices: BusModule['choices'] = createStopNotes<
    Omit<StopChoices, 'stopId'>
  >(
    shelf({ name: 'stop-choices', kind: 'rider', schema: listOf(stopChoices) }),
    { nickname: '', hiddenRoutes: [] }
  );
  const directions = createStopNotes<{ readonly seen: readonly string[] }>(
    shelf({
      name: 'stop-directions',
      kind: 'cache',
      schema: listOf(
        z.object({ stopId: z.string(), seen: listOf(z.string()) })
      ),
    }),
    { seen: [] },
    STOPS_WITH_DIRECTIONS
  );
  const directory = createStopDirectory(api, refresh);

  function learnFrom(stopId: string, { predictions }: StopArrivals): void {
    const known = directions.of(stopId).seen;
    const told = predictions.map((bus) => bus.directionText).filter(Boolean);
    if (told.some((direction) => !known.includes(direction))) {
      const seen = [...new Set([...told, ...known])].slice(
        0,
        DIRECTIONS_A_STOP
      );
      directions.change(stopId, { seen });
    }

    const saved = favourites.find(stopId);
    if (!saved) return;
    const routes = allRoutes(
      saved.routes,
      predictions.map((bus) => bus.routeId)
    );
    if (routes.length === saved.routes.length) return;
    favourites.set(
      favourites
        .get()
        .map((stop) => (stop === saved ? { ...stop, routes } : stop))
    );
  }

  const arrivals = refresh.feed<StopArrivals>({
    name: 'bus-arrivals',
    schema: stopArrivals,
    keeps: (stopId) => favourites.find(stopId) !== undefined,
    load: (ask) =>
      api
        .busArrivals(ask.key, ask)
        .andTee((reply) => learnFrom(ask.key, reply)),
  });
  const incidents = refresh.feed<readonly Incident[]>({
    name: 'bus-incidents',
    schema: listOf(incident),
    intervalMs: ALERT_INTERVAL_MS,
    load: api.busIncidents,
  });

  const records = [favourites, choices, directions];
  return {
    favourites,
    choices,
    directions,
    arrivals,
    incidents,
    directory,
    load: () =>
      Promise.all([
        ...records.map((record) => record.load()),
        arrivals.restore(),
        incidents.restore(),
      ]),
    clearFavourites() {
      records.forEach((record) => record.set([]));
      arrivals.clear();
      directory.areas.clear();
    },
  };
}
