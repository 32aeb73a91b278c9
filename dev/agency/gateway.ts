export const STAND_IN_KEY = 'curbclock-stand-in-key';

const CALLS_PER_WINDOW = 10;
const WINDOW_MS = 1000;

/** Gives the status that turns a call away, or undefined to let it through. */
export type Gateway = (key: unknown, now: number) => 401 | 429 | undefined;

/** Only calls that are let through count against the limit. */
export function createGateway(): Gateway {
  let admitted: number[] = [];
  return (key, now) => {
    if (key !== STAND_IN_KEY) return 401;
    admitted = admitted.filter((at) => at <= now && at > now - WINDOW_MS);
    if (admitted.length >= CALLS_PER_WINDOW) return 429;
    admitted.push(now);
    return undefined;
  };
}
