import type { Slot } from '../storage/shelf';
import { createStoredList, type Stored } from '../storage/stored';

export const FAVOURITE_LIMIT = 20;

export type AddOutcome = 'added' | 'duplicate' | 'full';

/** An ordered, limited, stored list with no duplicates. */
export interface Favourites<Item> extends Stored<readonly Item[]> {
  readonly idOf: (item: Item) => string;
  readonly find: (id: string) => Item | undefined;
  readonly add: (item: Item) => AddOutcome;
  /** Returns the undo, which restores the item's place. */
  readonly remove: (item: Item) => () => AddOutcome;
  readonly move: (id: string, toIndex: number) => void;
}

export function createFavourites<Item>(
  slot: Slot<readonly Item[]>,
  idOf: (item: Item) => string
): Favourites<Item> {
  const list = createStoredList(slot, idOf);
  const indexOf = (id: string): number =>
    list.get().findIndex((item) => idOf(item) === id);
  const find = (id: string): Item | undefined => list.get()[indexOf(id)];
  const without = (id: string): Item[] =>
    list.get().filter((item) => idOf(item) !== id);

  function place(item: Item, index: number): void {
    const next = without(idOf(item));
    next.splice(Math.max(0, index), 0, item);
    list.set(next);
  }

  function insert(item: Item, index: number): AddOutcome {
    if (find(idOf(item)) !== undefined) return 'duplicate';
    if (list.get().length >= FAVOURITE_LIMIT) return 'full';
    place(item, index);
    return 'added';
  }

  return {
    ...list,
    idOf,
    find,
    add: (item) => insert(item, FAVOURITE_LIMIT),

    remove(item) {
      const index = indexOf(idOf(item));
      const saved = list.get()[index] ?? item;
      list.set(without(idOf(item)));
      return () => insert(saved, index);
    },
    move(id, toIndex) {
      const item = find(id);
      if (item !== undefined) place(item, toIndex);
    },
  };
}
