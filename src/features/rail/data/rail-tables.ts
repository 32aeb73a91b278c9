import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { listOf } from '@/core/good-rows';
import type { RefreshEngine } from '@/core/refresh/engine';
import type { Feed } from '@/core/refresh/feed';
import { WEEK } from '@/core/time/units';
import { BUNDLED_RAIL } from '@/transit/data/bundled';
import {
  type Entrance,
  entrance,
  type Station,
  station,
} from '@/transit/domain/models';
import type { TransitApi } from '@/transit/domain/transit-api';

import {
  mergeEntrances,
  mergeStations,
  networkOf,
  type RailNetwork,
} from '../domain/network';

/** The bundled network, with the agency's weekly replies laid over it. */
export interface RailTableFeeds {
  readonly network: StoreApi<RailNetwork>;
  readonly stations: Feed<readonly Station[]>;
  readonly entrances: Feed<readonly Entrance[]>;
}

export function createRailTables(
  api: TransitApi,
  refresh: RefreshEngine
): RailTableFeeds {
  const network = createStore(() => networkOf(BUNDLED_RAIL));

  const stations = refresh.feed<readonly Station[]>({
    name: 'stations',
    schema: listOf(station),
    intervalMs: WEEK,
    load: (ask, old = []) =>
      api.stations(ask).map((sent) => mergeStations(old, sent)),
  });
  const entrances = refresh.feed<readonly Entrance[]>({
    name: 'entrances',
    schema: listOf(entrance),
    intervalMs: WEEK,
    load: (ask, old = []) =>
      api
        .entrances(ask)
        .map((sent) => mergeEntrances(old, sent, network.getState().stations)),
  });

  let merged: readonly unknown[] = [undefined, undefined];
  function merge(): void {
    const parts = [stations.data(), entrances.data()] as const;
    if (shallow(parts, merged)) return;
    merged = parts;
    const all = mergeStations(BUNDLED_RAIL.stations, parts[0] ?? []);
    network.setState(
      networkOf({
        runs: BUNDLED_RAIL.runs,
        stations: all,
        entrances: mergeEntrances(BUNDLED_RAIL.entrances, parts[1] ?? [], all),
      })
    );
  }
  stations.store.subscribe(merge);
  entrances.store.subscribe(merge);

  return { network, stations, entrances };
}
