import type { Entrance, Station } from '@/transit/domain/models';
import { squash } from '@/transit/domain/name-search';

import { platformsOf } from './stations';

/** One way that a line's trains run, in the direction of track group 1. */
export interface Run {
  readonly line: string;
  readonly platforms: readonly string[];
}

export interface RailTables {
  readonly stations: readonly Station[];
  readonly entrances: readonly Entrance[];
  readonly runs: readonly Run[];
}

export interface RailNetwork extends RailTables {
  /** By either of a station's platform codes. */
  readonly stationAt: (code: string | null | undefined) => Station | undefined;
  readonly stationNamed: (name: string) => Station | undefined;
}

function indexBy(
  stations: readonly Station[],
  keysOf: (station: Station) => readonly string[]
): Map<string, Station> {
  return new Map(
    stations.flatMap((station) =>
      keysOf(station).map((key) => [key, station] as const)
    )
  );
}

export function networkOf(tables: RailTables): RailNetwork {
  const byCode = indexBy(tables.stations, platformsOf);
  const byName = indexBy(tables.stations, (each) => [
    squash(each.name),
    squash(each.shortName),
  ]);
  return {
    ...tables,
    stationAt: (code) => byCode.get(code ?? ''),
    stationNamed: (name) => byName.get(squash(name)),
  };
}

/** Adds stations, names and lines. It removes none: the agency's list lags. */
export function mergeStations(
  known: readonly Station[],
  sent: readonly Station[]
): Station[] {
  const merged = [...known];
  for (const row of sent) {
    const platforms = platformsOf(row);
    const index = merged.findIndex(
      ({ code, together }) => platforms.includes(code) || together === row.code
    );
    const old = merged[index];
    if (!old) {
      merged.push(row);
      continue;
    }
    const isRenamed = ![old.name, old.shortName]
      .map(squash)
      .includes(squash(row.name));
    merged[index] = {
      ...old,
      ...(isRenamed && { name: row.name, shortName: row.shortName }),
      together:
        old.together ?? platforms.find((code) => code !== old.code) ?? null,
      lineCodes: [...new Set([...old.lineCodes, ...row.lineCodes])],
    };
  }
  return merged;
}

/** A station's entrances are replaced whole, since their IDs are unstable. */
export function mergeEntrances(
  known: readonly Entrance[],
  sent: readonly Entrance[],
  stations: readonly Station[]
): Entrance[] {
  const byCode = indexBy(stations, platformsOf);
  const stationOf = ({ stationCodes: [code = ''] }: Entrance): string =>
    byCode.get(code)?.code ?? code;
  const replaced = new Set(sent.map(stationOf));
  return [
    ...known.filter((entrance) => !replaced.has(stationOf(entrance))),
    ...sent,
  ];
}
