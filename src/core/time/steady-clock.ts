import { SECOND } from './units';

/** Epoch milliseconds that never run backwards. Use it for every age. */
export interface SteadyClock {
  readonly now: () => number;
  /** How far the phone's clock has been set back since launch. */
  readonly setBackMs: () => number;
}

export function createSteadyClock(): SteadyClock {
  let lastWall = Date.now();
  let lastUptime = performance.now();
  let setBack = 0;

  // Uptime alone will not do: it stands still while a phone sleeps.
  function now(): number {
    const wall = Date.now();
    const uptime = performance.now();
    const lost = Math.ceil(uptime - lastUptime - (wall - lastWall));
    if (wall < lastWall || lost > SECOND) setBack += lost;
    lastWall = wall;
    lastUptime = uptime;
    return wall + setBack;
  }

  return { now, setBackMs: () => now() - lastWall };
}
