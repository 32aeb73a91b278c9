import type { Entrance, Station } from '@/transit/domain/models';
import { searchWords, squash } from '@/transit/domain/name-search';

const TERMINALS = 'A15 B11 C15 D13 E10 F11 G05 J03 K08 N12'.split(' ');

export function platformsOf({ code, together }: Station): string[] {
  return together === null ? [code] : [code, together];
}

export function isTerminal(code: string): boolean {
  return TERMINALS.includes(code);
}

/** What an incident may name that concerns this station. */
export function namesOf({ lineCodes, name, shortName }: Station): string[] {
  return [...lineCodes, name, shortName];
}

/** Elevators first. */
export function entrancesOf(
  station: Station,
  entrances: readonly Entrance[]
): Entrance[] {
  const platforms = platformsOf(station);
  return entrances
    .filter(({ stationCodes }) =>
      stationCodes.some((code) => platforms.includes(code))
    )
    .sort((a, b) => Number(b.isElevator) - Number(a.isElevator));
}

/** A to Z, with names that begin with what was typed ahead of the rest. */
export function searchStations(
  stations: readonly Station[],
  typed: string
): Station[] {
  const words = searchWords(typed);
  const run = squash(typed);
  if (run === '' && /\p{L}/u.test(typed)) return [];

  function rank({ name, shortName }: Station): number {
    const runs = [squash(shortName), squash(name)];
    if (runs.some((each) => each.startsWith(run))) return 0;
    if (words.every(({ begun }) => begun.test(`${name} ${shortName}`)))
      return 1;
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
