import * as z from 'zod/mini';

/** The format of everything stored. Raise it only with a migration. */
const FORMAT_VERSION = 1;
const PREFIX = 'curbclock.';
const CACHE_PREFIX = `${PREFIX}cache.`;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly multiRemove: (keys: string[]) => Promise<void>;
}

export type SlotStatus = 'loading' | 'ready' | 'unreadable' | 'newer';

export interface SlotSpec<Value> {
  readonly name: string;
  readonly schema: z.ZodMiniType<Value>;
  /** A cache can be fetched again, so it gives way to the rider's own data. */
  readonly kind: 'rider' | 'cache';
}

interface SlotContent<Value> {
  readonly status: SlotStatus;
  readonly value?: Value;
}

/** One versioned key. It takes writes only once it has been read. */
export interface Slot<Value> {
  readonly read: () => Promise<SlotContent<Value>>;
  readonly write: (value: Value) => void;
}

export type Shelf = <Value>(spec: SlotSpec<Value>) => Slot<Value>;

interface Options {
  readonly store: KeyValueStore;
  /** Where cached data came from. A cache from another source is ignored. */
  readonly source: string;
  readonly onWriteFailed: (retry: () => void) => void;
}

const envelope = z.object({
  version: z.number(),
  source: z.optional(z.unknown()),
  value: z.optional(z.unknown()),
});

export function createShelf({ store, source, onWriteFailed }: Options): Shelf {
  const evictable = new Set<string>();

  return <Value>({ name, schema, kind }: SlotSpec<Value>): Slot<Value> => {
    const isCache = kind === 'cache';
    const key = (isCache ? CACHE_PREFIX : PREFIX) + name;
    const stamp = { version: FORMAT_VERSION, ...(isCache && { source }) };
    let status: SlotStatus = 'loading';
    let latest: Value;
    let isQueued = false;
    let writing = Promise.resolve();
    if (isCache) evictable.add(key);

    async function put(at: string, json: string): Promise<void> {
      try {
        await store.setItem(at, json);
      } catch (error) {
        if (isCache) throw error;
        await store.multiRemove([...evictable]);
        await store.setItem(at, json);
      }
    }

    async function load(): Promise<SlotContent<Value>> {
      const raw = await store.getItem(key);
      if (raw === null) return { status: 'ready' };
      try {
        const stored = envelope.parse(JSON.parse(raw));
        if (stored.version > FORMAT_VERSION) return { status: 'newer' };
        if (isCache && stored.source !== source) return { status: 'ready' };
        return { status: 'ready', value: schema.parse(stored.value) };
      } catch {
        if (isCache) evictable.add(`${key}.damaged`);
        await put(`${key}.damaged`, raw);
        return { status: 'ready' };
      }
    }

    async function save(): Promise<void> {
      isQueued = false;
      if (status !== 'ready') throw new Error(`${key} is ${status}`);
      await put(key, JSON.stringify({ ...stamp, value: latest }));
    }

    function queueSave(): void {
      if (isQueued) return;
      isQueued = true;
      writing = writing.then(save).catch(() => {
        if (!isCache) onWriteFailed(queueSave);
      });
    }

    return {
      async read() {
        const content = await load().catch((): SlotContent<Value> => ({
          status: 'unreadable',
        }));
        status = content.status;
        return content;
      },
      write(value) {
        latest = value;
        queueSave();
      },
    };
  };
}
