import { err, ok } from 'neverthrow';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { listOf } from '@/core/good-rows';
import type { RefreshEngine } from '@/core/refresh/engine';
import { type Feed, WHOLE } from '@/core/refresh/feed';
import { DAY, WEEK } from '@/core/time/units';
import { type BusStop, busStop } from '@/transit/domain/models';
import type { TransitApi } from '@/transit/domain/transit-api';

import {
  centreOfArea,
  isPlausibleList,
  newsIn,
  uniqueStops,
} from '../domain/stop-list';

type Stops = readonly BusStop[];

/** Every stop, kept on the phone. Nothing is read until a screen watches it. */
export interface StopDirectory {
  readonly list: Feed<Stops>;
  /** For each rounded map area, what its reply added to the list. */
  readonly areas: Feed<Stops>;
  /** The list with the areas' news laid over it. */
  readonly store: StoreApi<{ readonly stops: Stops }>;
}

export function createStopDirectory(
  api: TransitApi,
  refresh: RefreshEngine
): StopDirectory {
  const schema = listOf(busStop);
  const store = createStore((): { stops: Stops } => ({ stops: [] }));

  const list = refresh.feed<Stops>({
    name: 'stop-list',
    schema: schema.check(z.minLength(1)),
    intervalMs: WEEK,
    load: (ask, old) =>
      api
        .allStops(ask)
        .andThen((fresh) =>
          isPlausibleList(fresh, old)
            ? ok(uniqueStops(fresh))
            : err({ kind: 'badReply' } as const)
        ),
  });

  const hasNews = (area: string): boolean =>
    Boolean(areas.data(area)?.length) && areas.ageMs(area) <= list.ageMs(WHOLE);

  const areas: Feed<Stops> = refresh.feed<Stops>({
    name: 'stop-areas',
    schema,
    intervalMs: DAY,
    keeps: hasNews,
    load: (ask) =>
      api
        .stopsNear(centreOfArea(ask.key), ask)
        .map((reply) => newsIn(reply, list.data() ?? [])),
  });

  let merged: readonly (Stops | undefined)[] = [];
  function merge(): void {
    const news = [...areas.store.getState().keys()].filter(hasNews);
    const parts = [list.data(), ...news.map((area) => areas.data(area))];
    if (shallow(parts, merged)) return;
    merged = parts;
    store.setState({
      stops:
        news.length === 0
          ? (list.data() ?? [])
          : uniqueStops(parts.flatMap((part) => part ?? [])),
    });
  }
  list.store.subscribe(() => {
    void areas.restore();
    merge();
  });
  areas.store.subscribe(merge);

  return { list, areas, store };
}
