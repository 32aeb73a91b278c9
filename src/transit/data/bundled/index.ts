import type { Entrance, Station } from '../../domain/models';
import entranceRows from './entrances.json';
import runs from './runs.json';
import stationRows from './stations.json';

const stations: readonly Station[] = stationRows;

const entrances = entranceRows.map(
  ({ station, ...facts }, index): Entrance => ({
    ...facts,
    id: `bundled-${index}`,
    stationCodes: [station],
    description: '',
  })
);

/** The rail network as it was when this version was built. */
export const BUNDLED_RAIL = { stations, entrances, runs } as const;
