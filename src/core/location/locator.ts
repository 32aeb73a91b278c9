import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE, SECOND } from '../time/units';
import type { Point } from './geo';

const FIX_TIME_OUT_MS = 10 * SECOND;
/** A fix vaguer than this cannot tell one block from the next. */
const PRECISE_WITHIN_M = 250;

/** The time that it takes to walk that far. */
const FIX_HOLDS_FOR_MS = 3 * MINUTE;

export type Whereabouts =
  | { readonly status: 'locating' | 'denied' | 'servicesOff' | 'noFix' }
  | {
      readonly status: 'found';
      readonly point: Point;
      readonly isApproximate: boolean;
    };

export interface PositionSource {
  readonly isAllowed: (options: { readonly ask: boolean }) => Promise<boolean>;
  readonly isSwitchedOn: () => Promise<boolean>;
  readonly fix: () => Promise<Point & { readonly accuracyM: number }>;
}

/** Where the rider is. It lives in memory only. */
export interface Locator {
  readonly store: StoreApi<Whereabouts>;
  /** `ask` allows the system's permission prompt. */
  readonly locate: (options: { readonly ask: boolean }) => Promise<Whereabouts>;
}

const LOCATING: Whereabouts = { status: 'locating' };

export function createLocator(source: PositionSource): Locator {
  const store = createStore<Whereabouts>(() => LOCATING);
  let search: Promise<Whereabouts> | undefined;

  let fixedAt = 0;

  async function find(ask: boolean): Promise<Whereabouts> {
    const hasFix = (): boolean => store.getState().status === 'found';
    if (hasFix() && Math.abs(Date.now() - fixedAt) > FIX_HOLDS_FOR_MS) {
      store.setState(LOCATING, true);
    }
    // iOS reports the permission as denied while location services are off.
    if (!(await source.isSwitchedOn())) return { status: 'servicesOff' };
    if (!(await source.isAllowed({ ask }))) return { status: 'denied' };
    if (!hasFix()) store.setState(LOCATING, true);
    let timer: ReturnType<typeof setTimeout>;
    const { accuracyM, ...point } = await Promise.race([
      source.fix(),
      new Promise<never>((_, giveUp) => {
        timer = setTimeout(giveUp, FIX_TIME_OUT_MS);
      }),
    ]).finally(() => clearTimeout(timer));
    fixedAt = Date.now();
    const isApproximate = accuracyM > PRECISE_WITHIN_M;
    return { status: 'found', point, isApproximate };
  }

  return {
    store,
    locate: ({ ask }) =>
      (search ??= find(ask)
        .catch((): Whereabouts => ({ status: 'noFix' }))
        .then((found) => {
          search = undefined;
          store.setState(found, true);
          return found;
        })),
  };
}
