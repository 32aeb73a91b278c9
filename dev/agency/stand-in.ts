import type { Endpoint } from './wire';

export interface LoggedRequest {
  readonly endpoint: Endpoint | null;
  /** The path and the query. */
  readonly url: string;
  readonly query: Readonly<Record<string, string>>;
  /** The rail codes in the path as they were sent, `All` included. */
  readonly codes: readonly string[];
  readonly at: number;
  /** Null until answered, so for good when the call hangs or is dropped. */
  status: number | null;
}

/** With no body given, an error has the agency's and a success the usual one. */
export interface Reply {
  readonly status?: number;
  readonly json?: unknown;
  /** A raw body. */
  readonly text?: string;
  readonly headers?: Readonly<Record<string, string>>;
  /** The endpoint's envelope with no rows. */
  readonly empty?: true;
  /** Real time, whatever the clock says. */
  readonly delayMs?: number;
  /** Answers once this settles. */
  readonly after?: Promise<unknown>;
  readonly hang?: true;
  /** Destroys the socket with no response. */
  readonly drop?: true;
}

export type Script =
  Reply | ((request: LoggedRequest) => Reply | undefined) | undefined;

export interface StandIn {
  readonly url: string;
  readonly port: number;
  readonly requests: LoggedRequest[];
  /**
   * Holds until replaced, or cleared with undefined. The key and rate checks
   * come first, then the script for `all`, then the endpoint's.
   */
  script(endpoint: Endpoint | 'all', reply: Script): void;
  /** Serves a folder of recorded replies in place of the demo network. */
  replay(folder: string): void;
  /** Sets the time for the simulation, the log and the rate limit. */
  setClock(now: () => number): void;
  /** Clears scripts, replay, log, rate window and clock, and ends hung calls. */
  reset(): void;
  close(): Promise<void>;
}
