import { type ReactNode, useSyncExternalStore } from 'react';

export interface TickingTextProps {
  readonly subscribe: (listener: () => void) => () => void;
  readonly read: () => string;
}

/** A few words that change every second, inside a text. */
export function TickingText({ subscribe, read }: TickingTextProps): ReactNode {
  return useSyncExternalStore(subscribe, read);
}
