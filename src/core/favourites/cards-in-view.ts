import type { Watch } from '../refresh/poller';

const POLLED_CARDS = 7;

export interface CardLayout {
  readonly ids: readonly string[];
  /** A card's height, the gap below it included. */
  readonly heightOf: (id: string) => number;
  /** The stretch of the list that is in view. */
  readonly from: number;
  readonly to: number;
}

/** The cards in view, then their nearest neighbours up to seven in all. */
export function cardsInView({ ids, heightOf, from, to }: CardLayout): Watch {
  let bottom = 0;
  const cards = ids.map((id) => {
    const top = bottom;
    bottom += heightOf(id);
    return { id, away: Math.max(top - to, from - bottom) };
  });
  const onScreen = cards.filter(({ away }) => away < 0).map(({ id }) => id);
  const offScreen = cards
    .filter(({ away }) => away >= 0)
    .sort((a, b) => a.away - b.away)
    .slice(0, Math.max(0, POLLED_CARDS - onScreen.length))
    .map(({ id }) => id);
  return { onScreen, offScreen };
}
