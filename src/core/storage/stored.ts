import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Slot, SlotStatus } from './shelf';

export interface StoredState<Value> {
  readonly status: SlotStatus;
  readonly value: Value;
}

/** A store whose value outlives the app. */
export interface Stored<Value> {
  readonly store: StoreApi<StoredState<Value>>;
  readonly load: () => Promise<void>;
  readonly get: () => Value;
  readonly set: (value: Value) => void;
}

export function createStored<Value>(
  slot: Slot<Value>,
  initial: Value
): Stored<Value> {
  const store = createStore<StoredState<Value>>(() => ({
    status: 'loading',
    value: initial,
  }));
  const get = (): Value => store.getState().value;

  return {
    store,
    get,
    async load() {
      const { status, value = get() } = await slot.read();
      store.setState({ status, value });
    },
    set(value) {
      store.setState({ value });
      slot.write(value);
    },
  };
}
