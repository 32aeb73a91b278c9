import type { Station } from '@/transit/domain/models';
import { searchWords, squash } from '@/transit/domain/name-search';

/** Airport codes, campuses and former names that riders still use. */
const ALSO_KNOWN_AS: Readonly<Record<string, string>> = {
  A12: 'White Flint',
  C10: 'DCA',
  E08: 'Prince George’s Plaza PG',
  E09: 'UMD University of Maryland',
  G05: 'Largo Town Center',
  N02: 'Tysons Corner',
  N10: 'IAD',
};

function matching(stations: readonly Station[], typed: string): Station[] {
  const words = searchWords(typed);
  const run = squash(typed);

  function rank({ code, name, shortName }: Station): number {
    const names = [shortName, name, ALSO_KNOWN_AS[code] ?? ''];
    const runs = names.map(squash);
    if (runs.slice(0, 2).some((each) => each.startsWith(run))) return 0;
    if (words.every(({ begun }) => begun.test(names.join(' ')))) return 1;
    return runs.some((each) => each.includes(run)) ? 2 : Infinity;
  }

  return stations
    .map((station) => ({
      station,
      rank: rank(station),
      key: squash(station.shortName),
    }))
    .filter((match) => match.rank < Infinity)
    .sort((a, b) => a.rank - b.rank || (a.key < b.key ? -1 : 1))
    .map(({ station }) => station);
}

/** A to Z, with names that begin with what was typed ahead of the rest. */
export function searchStations(
  stations: readonly Station[],
  typed: string
): Station[] {
  if (squash(typed) === '' && /\p{L}/u.test(typed)) return [];
  const found = matching(stations, typed);
  if (found.length > 0) return found;
  const needed = searchWords(typed).filter(({ isNeeded }) => isNeeded);
  return matching(stations, needed.map(({ word }) => word).join(' '));
}
