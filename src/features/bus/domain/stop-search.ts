import { nearestFirst, type Point } from '@/core/location/geo';
import type { BusStop } from '@/transit/domain/models';
import { searchWords } from '@/transit/domain/name-search';

/** A shorter number is a street, not the start of a stop number. */
const STOP_NUMBER = /^\d{3,}$/;
const ROUTE_BEGUN = /^[A-Z]\d/;

/**
 * The stops that match a stop number, street or route. Whole words come before
 * words only begun, and within each the nearest come first.
 */
export function searchStops(
  stops: readonly BusStop[],
  typed: string,
  origin: Point
): BusStop[] {
  const words = searchWords(typed).map((each) => {
    const code = each.word.toUpperCase();
    return {
      ...each,
      code,
      isStopNumber: STOP_NUMBER.test(code),
      isRoute: ROUTE_BEGUN.test(code),
    };
  });
  if (words.length === 0) return [];
  const needed = words.filter(({ isNeeded }) => isNeeded);
  const asOne = needed.map(({ code }) => code).join('');
  const byCode: BusStop[] = [];
  const whole: BusStop[] = [];
  const butForExtras: BusStop[] = [];
  const begun: BusStop[] = [];

  for (const stop of stops) {
    const { stopId, name, routes } = stop;
    if (stopId === asOne || routes.includes(asOne)) {
      byCode.push(stop);
    } else if (
      needed.every(
        (word) =>
          word.begun.test(name) ||
          (word.isStopNumber && stopId.startsWith(word.code)) ||
          (word.isRoute && routes.some((route) => route.startsWith(word.code)))
      )
    ) {
      const hasAll = (some: typeof words): boolean =>
        some.every(
          (word) => word.whole.test(name) || routes.includes(word.code)
        );
      (!hasAll(needed) ? begun : hasAll(words) ? whole : butForExtras).push(
        stop
      );
    }
  }
  const bestFirst = byCode.length > 0 ? [byCode] : [whole, butForExtras, begun];
  return bestFirst.flatMap((tier) => nearestFirst(tier, origin));
}
