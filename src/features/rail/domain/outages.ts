import type { Outage, Station } from '@/transit/domain/models';

import { platformsOf } from './stations';

/** Never seen in the outage feed, so its silence proves nothing about them. */
const UNREPORTED = 'C11 N07 N08 N09 N10 N11 N12'.split(' ');

export function mayGoUnreported({ code }: Station): boolean {
  return UNREPORTED.includes(code);
}

export function isElevator({ unitType }: Outage): boolean {
  return unitType === 'ELEVATOR';
}

export interface StationOutages {
  readonly station: Station;
  readonly outages: readonly Outage[];
}

/** The stations with something out, those with an elevator out first. */
export function outagesByStation(
  stations: readonly Station[],
  all: readonly Outage[]
): StationOutages[] {
  const weight = ({ outages }: StationOutages): number =>
    Number(outages.some(isElevator));
  return stations
    .map((station) => ({ station, outages: outagesAt(station, all) }))
    .filter(({ outages }) => outages.length > 0)
    .sort((a, b) => weight(b) - weight(a));
}

/** Elevators first. */
export function outagesAt(
  station: Station,
  outages: readonly Outage[]
): Outage[] {
  return outages
    .filter(({ stationCode }) => platformsOf(station).includes(stationCode))
    .sort((a, b) => Number(isElevator(b)) - Number(isElevator(a)));
}
