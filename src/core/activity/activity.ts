import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SteadyClock } from '../time/steady-clock';
import { MINUTE, SECOND } from '../time/units';

const AUTO_CLOSE_MS = 15 * MINUTE;

export interface ActivityState {
  readonly inForeground: boolean;
  readonly isPaused: boolean;
}

/** Whether the app should be doing anything, and its one-second tick. */
export interface Activity {
  readonly store: StoreApi<ActivityState>;
  readonly isRunning: () => boolean;
  readonly setForeground: (inForeground: boolean) => void;
  /** Restarts the auto-close countdown. */
  readonly touch: () => void;
  /** Holds the countdown while data is displayed, until released. */
  readonly holdOpen: () => () => void;
  readonly resume: () => void;
  /** Fires each second while running, and when running starts or stops. */
  readonly onTick: (listener: () => void) => () => void;
}

interface Options {
  readonly clock: SteadyClock;
  readonly autoCloses: () => boolean;
  readonly onAutoClose: () => void;
}

export function createActivity({
  clock,
  autoCloses,
  onAutoClose,
}: Options): Activity {
  const store = createStore<ActivityState>(() => ({
    inForeground: false,
    isPaused: false,
  }));
  const listeners = new Set<() => void>();
  let ticker: ReturnType<typeof setInterval> | undefined;
  let lastDataDisplayedAt = clock.now();
  let holds = 0;

  function isRunning(): boolean {
    const { inForeground, isPaused } = store.getState();
    return inForeground && !isPaused;
  }

  function touch(): void {
    lastDataDisplayedAt = clock.now();
  }

  function tick(): void {
    listeners.forEach((listener) => listener());
    if (holds > 0) touch();
    if (autoCloses() && clock.now() - lastDataDisplayedAt >= AUTO_CLOSE_MS) {
      store.setState({ isPaused: true });
      onAutoClose();
    }
  }

  store.subscribe(() => {
    clearInterval(ticker);
    if (isRunning()) ticker = setInterval(tick, SECOND);
    touch();
    tick();
  });

  return {
    store,
    isRunning,
    touch,
    resume: () => store.setState({ isPaused: false }),
    setForeground(inForeground) {
      if (inForeground === store.getState().inForeground) return;
      store.setState({ inForeground });
    },
    holdOpen() {
      holds += 1;
      return () => void (holds -= 1);
    },
    onTick(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
