import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useDayAndTime } from '../activity/hooks';
import { useCore } from '../core-module';
import { type Feed, WHOLE } from './feed';
import type { Watch } from './poller';
import { type Freshness, summarise, type Summary } from './reading';

/** A single-key feed that is the screen's main content. */
export const AS_CONTENT: Watch = { onScreen: [WHOLE] };
/** A single-key feed that can wait for the screen's main content. */
export const AS_EXTRA: Watch = { onScreen: [], offScreen: [WHOLE] };

/** Keeps the keys fresh while this screen has the focus. */
export function useWatch<Data>(feed: Feed<Data>, watch: Watch | null): void {
  const wanted = JSON.stringify(watch);
  useFocusEffect(
    useCallback(() => {
      const keys: Watch | null = JSON.parse(wanted);
      return keys ? feed.watch(keys) : undefined;
    }, [feed, wanted])
  );
}

export function useFeedData<Data>(
  feed: Feed<Data>,
  key = WHOLE
): Data | undefined {
  return useStore(feed.store, (all) => all.get(key)?.snapshot?.data);
}

/** Subscribes to both a feed and the clock. */
export function useFeedAndClock<Data>(
  feed: Feed<Data>
): (listener: () => void) => () => void {
  const { onTick } = useCore().activity;
  return useCallback(
    (listener: () => void) => {
      const stops = [feed.store.subscribe(listener), onTick(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [feed, onTick]
  );
}

/** A plain value that follows both a feed and the clock. */
export function useFeedValue<
  Data,
  Value extends string | number | boolean | undefined,
>(feed: Feed<Data>, read: () => Value): Value {
  return useSyncExternalStore(useFeedAndClock(feed), read);
}

export interface ShownReading<Data> {
  readonly data: Data | undefined;
  readonly freshness: Freshness;
  /** When the data was received. Set only while it is not live. */
  readonly asOf: string | undefined;
}

export function useReading<Data>(
  feed: Feed<Data>,
  key = WHOLE
): ShownReading<Data> {
  return { data: useFeedData(feed, key), ...useFreshness(feed, key) };
}

/** A reading without its data, for what need not redraw with each reply. */
export function useFreshness<Data>(
  feed: Feed<Data>,
  key: string
): Omit<ShownReading<Data>, 'data'> {
  const freshness = useFeedValue(feed, () => feed.freshness(key));
  const oldSince = useStore(feed.store, (all) =>
    freshness === 'live' ? undefined : all.get(key)?.snapshot?.fetchedAt
  );
  return { freshness, asOf: useDayAndTime(oldSince) };
}

export function useSummary<Data>(
  feed: Feed<Data>,
  keys: readonly string[]
): Summary {
  return useFeedValue(feed, () => summarise(keys.map(feed.freshness)));
}
