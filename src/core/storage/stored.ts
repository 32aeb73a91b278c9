import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Slot, SlotStatus } from './shelf';

export interface StoredState<Value> {
  readonly status: SlotStatus;
  readonly value: Value;
}

/** A store whose value outlives the app. */
export interface Stored<Value> {
  readonly store: StoreApi<StoredState<Value>>;
  /** Reads it, unless that has already succeeded. */
  readonly load: () => Promise<void>;
  readonly get: () => Value;
  readonly set: (value: Value) => void;
}

/** `merge` settles a change that was made while the value could not be read. */
export function createStored<Value>(
  slot: Slot<Value>,
  initial: Value,
  merge = (stored: Value, unsaved?: Value): Value => unsaved ?? stored
): Stored<Value> {
  const store = createStore<StoredState<Value>>(() => ({
    status: 'loading',
    value: initial,
  }));
  const get = (): Value => store.getState().value;
  const isReady = (): boolean => store.getState().status === 'ready';

  return {
    store,
    get,
    async load() {
      if (isReady()) return;
      const { status, value = initial } = await slot.read();
      if (isReady()) return;
      const unsaved = get() === initial ? undefined : get();
      store.setState({ status, value: merge(value, unsaved) });
      if (unsaved !== undefined && isReady()) slot.write(get());
    },
    set(value) {
      store.setState({ value });
      slot.write(value);
    },
  };
}

/** A stored list with one item for each ID. */
export function createStoredList<Item>(
  slot: Slot<readonly Item[]>,
  idOf: (item: Item) => string
): Stored<readonly Item[]> {
  return createStored(slot, [], (stored, unsaved = []) => {
    const items = [...stored, ...unsaved];
    const ids = items.map(idOf);
    return items.filter((item, index) => ids.indexOf(idOf(item)) === index);
  });
}
