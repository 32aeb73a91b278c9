import { useStore } from 'zustand';

import { hapticTick } from '../components/haptic-tick';
import { showToast } from '../components/toast';
import { text } from '../i18n/en';
import {
  type AddOutcome,
  FAVOURITE_LIMIT,
  type Favourites,
} from './favourites';

function tell(outcome: AddOutcome, name: string): boolean {
  if (outcome === 'added') hapticTick();
  showToast(
    outcome === 'full'
      ? text.favourites.full(FAVOURITE_LIMIT)
      : text.favourites[outcome](name)
  );
  return outcome === 'added';
}

/** Adds an item and tells the rider how it went. True if it was added. */
export function saveFavourite<Item>(
  favourites: Favourites<Item>,
  item: Item,
  name: string
): boolean {
  return tell(favourites.add(item), name);
}

/** Removes an item and offers Undo. */
export function dropFavourite<Item>(
  favourites: Favourites<Item>,
  item: Item,
  name: string
): void {
  const undo = favourites.remove(item);
  showToast(text.favourites.removed(name), {
    label: text.action.undo,
    onPress: () => tell(undo(), name),
  });
}

export function toggleFavourite<Item>(
  favourites: Favourites<Item>,
  item: Item,
  name: string
): void {
  const isSaved = favourites.find(favourites.idOf(item)) !== undefined;
  (isSaved ? dropFavourite : saveFavourite)(favourites, item, name);
}

export function useFavourites<Item>(
  favourites: Favourites<Item>
): readonly Item[] {
  return useStore(favourites.store, ({ value }) => value);
}

export function useIsFavourite<Item>(
  favourites: Favourites<Item>,
  id: string
): boolean {
  return useStore(favourites.store, () => favourites.find(id) !== undefined);
}
