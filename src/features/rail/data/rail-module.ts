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
  type Outage,
  outage,
  type TrainPrediction,
  trainPrediction,
} from '@/transit/domain/models';
import {
  ALERT_INTERVAL_MS,
  type TransitApi,
} from '@/transit/domain/transit-api';

import { platformsOf } from '../domain/stations';
import { createRailTables, type RailTableFeeds } from './rail-tables';

const favouriteStation = z.object({
  stationCode: z.string(),
  addedAt: z.catch(z.string(), ''),
});
export type FavouriteStation = Readonly<z.infer<typeof favouriteStation>>;

export function asFavourite(stationCode: string): FavouriteStation {
  return { stationCode, addedAt: new Date().toISOString() };
}

export interface RailModule {
  readonly favourites: Favourites<FavouriteStation>;
  readonly tables: RailTableFeeds;
  /** Keyed by station. Those that are watched share one call. */
  readonly trains: Feed<readonly TrainPrediction[]>;
  readonly incidents: Feed<readonly Incident[]>;
  readonly outages: Feed<readonly Outage[]>;
  /** Reads what the first screen needs. */
  readonly load: () => Promise<unknown>;
  readonly clearFavourites: () => void;
}

interface Options {
  readonly api: TransitApi;
  readonly shelf: Shelf;
  readonly refresh: RefreshEngine;
}

export function createRailModule({ api, shelf, refresh }: Options): RailModule {
  const tables = createRailTables(api, refresh);
  const favourites = createFavourites<FavouriteStation>(
    shelf({
      name: 'favourite-stations',
      kind: 'rider',
      schema: listOf(favouriteStation),
    }),
    (favourite) => favourite.stationCode
  );

  function platformsAt(code: string): string[] {
    const station = tables.network.getState().stationAt(code);
    return station ? platformsOf(station) : [];
  }

  const trains = refresh.feed<readonly TrainPrediction[]>({
    name: 'trains',
    schema: listOf(trainPrediction),
    together: true,
    keeps: (code) => favourites.find(code) !== undefined,
    load(ask) {
      const platforms = platformsAt(ask.key);
      return api
        .trains(ask.batch.flatMap(platformsAt), ask)
        .map((all) =>
          all.filter((train) => platforms.includes(train.stationCode))
        );
    },
  });
  const outages = refresh.feed<readonly Outage[]>({
    name: 'outages',
    schema: listOf(outage),
    intervalMs: ALERT_INTERVAL_MS,
    load: api.outages,
  });

  return {
    favourites,
    tables,
    trains,
    outages,
    incidents: refresh.feed<readonly Incident[]>({
      name: 'rail-incidents',
      schema: listOf(incident),
      intervalMs: ALERT_INTERVAL_MS,
      load: api.railIncidents,
    }),
    load: () =>
      Promise.all([
        favourites.load(),
        tables.stations.restore(),
        trains.restore(),
        outages.restore(),
      ]),
    clearFavourites() {
      favourites.set([]);
      trains.clear();
    },
  };
}
