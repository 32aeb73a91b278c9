import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Watch } from '../refresh/poller';
import { gap, motion, size } from '../theme/tokens';
import { cardsInView } from './cards-in-view';

/** What a card list reports of itself. */
export interface ListProbe {
  readonly onScroll: (offset: number) => void;
  readonly onCardHeight: (id: string, height: number) => void;
}

interface Measures {
  readonly offset: number;
  readonly heights: Readonly<Record<string, number>>;
}

/** Which cards should poll, as of the moment that the list last rested. */
export function useCardsInView(
  ids: readonly string[]
): readonly [Watch, ListProbe] {
  const { height } = useWindowDimensions();
  const [rested, setRested] = useState<Measures>({ offset: 0, heights: {} });
  const latest = useRef(rested);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const probe = useMemo((): ListProbe => {
    function note(change: Partial<Measures>): void {
      const next = { ...latest.current, ...change };
      if (isEqual(next, latest.current)) return;
      latest.current = next;
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setRested(next), motion.restMs);
    }
    return {
      onScroll: (offset) => note({ offset }),
      onCardHeight(id, cardHeight) {
        // A browser measures the cards of a hidden tab as nothing.
        if (cardHeight === 0) return;
        note({ heights: { ...latest.current.heights, [id]: cardHeight } });
      },
    };
  }, []);

  const watch = cardsInView({
    ids,
    heightOf: (id) => (rested.heights[id] ?? size.typicalCard) + gap.m,
    from: rested.offset,
    to: rested.offset + height - size.tabBar * 2,
  });
  return [watch, probe];
}
