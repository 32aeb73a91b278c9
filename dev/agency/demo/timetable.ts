/** Trips that follow one another for ever. Times are in seconds. */
export interface Service {
  readonly id: string;
  readonly headway: number;
  readonly phase: number;
  /** The most that a trip runs early or late. */
  readonly drift: number;
  /** How long a trip stays listed after it arrives. */
  readonly dwell: number;
  /** How far ahead trips are listed. */
  readonly horizon: number;
}

export interface Due {
  /** Names one trip of the service at every stop and at any time. */
  readonly trip: number;
  readonly secondsAway: number;
}

/** A number from 0 up to 1 that looks random and depends only on the parts. */
export function chance(...parts: readonly (string | number)[]): number {
  let hash = 0x811c9dc5;
  for (const character of `${parts.join()}.`) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** The trips listed at a stop `offset` seconds along the way, soonest first. */
export function tripsDue(service: Service, offset: number, now: number): Due[] {
  const { id, headway, phase, drift, dwell, horizon } = service;
  const time = now / 1000 - phase - offset;
  const first = Math.ceil((time - dwell - drift) / headway);
  const last = Math.floor((time + horizon + drift) / headway);
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const trip = first + index;
    const lateness = (chance(id, trip) * 2 - 1) * drift;
    return { trip, secondsAway: trip * headway + lateness - time };
  }).filter(({ secondsAway }) => secondsAway > -dwell && secondsAway < horizon);
}

export const soonestFirst = (a: Due, b: Due): number =>
  a.secondsAway - b.secondsAway;
