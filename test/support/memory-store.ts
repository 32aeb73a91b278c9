/** Key-value storage whose reads and writes a test can hold up or fail. */
export function memoryStore(entries = []) {
  const store = {
    items: new Map(entries),
    beforeRead: undefined,
    beforeWrite: undefined,
    async getItem(key) {
      await store.beforeRead?.(key);
      return store.items.get(key) ?? null;
    },
    async setItem(key, value) {
      await store.beforeWrite?.(key, value);
      store.items.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach((key) => store.items.delete(key));
    },
  };
  return store;
}
