import type { Entrance, Station } from '@/transit/domain/models';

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
