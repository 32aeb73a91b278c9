import * as kit from './kit';

export type GestureKit = typeof kit;

/**
 * The components that need the animation libraries. A phone has them at once;
 * a browser fetches them when they are first wanted, and has null until then.
 */
export function useGestureKit(_: {
  readonly wanted: boolean;
}): GestureKit | null {
  return kit;
}
