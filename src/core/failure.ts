/** Why a call gave no data. */
export type Failure =
  /** No HTTP response, a time-out included. */
  | { readonly kind: 'offline' }
  | { readonly kind: 'serverError' }
  | { readonly kind: 'badReply' }
  | { readonly kind: 'badRequest'; readonly body: string }
  /** What was asked for does not exist, so asking again will not help. */
  | { readonly kind: 'gone' }
  /** A 401, 403 or 429. */
  | { readonly kind: 'refused'; readonly retryAt: number }
  /** Never sent, because an earlier refusal holds all calls. */
  | { readonly kind: 'held'; readonly retryAt: number }
  /** Dropped by the app itself. The rider never sees it. */
  | { readonly kind: 'cancelled' };

/** The two causes that riders are told apart, and their key in the text. */
export type Trouble = 'offline' | 'unavailable';

export function troubleOf(failure: Failure): Trouble {
  return failure.kind === 'offline' ? 'offline' : 'unavailable';
}
