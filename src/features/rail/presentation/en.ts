import { counted, dotted, listed } from '@/core/i18n/grammar';

export const railText = {
  title: 'Rail',
  addStation: 'Add Station',
  empty: {
    title: 'No favourite stations yet',
    body: 'Save the stations you use, and their next trains will be waiting here.',
  },
  freshness: { offline: 'Estimated (offline)', unavailable: 'Estimated' },
  countingDown: (time: string): string =>
    `You’re offline. Counting down from ${time}.`,
  estimatedFrom: (time: string): string => `Estimated from ${time}`,
  train: {
    boarding: 'BRD',
    arriving: 'ARR',
    unknown: '—',
    unsigned: 'Train',
    last: 'Last train',
    noPassengers: 'Not in service',
    toward: (ends: readonly string[]): string => `Toward ${ends.join(' or ')}`,
    cars: (cars: string): string => `${cars} cars`,
    spoken: {
      to: (line: string, place: string): string => `${line} to ${place}`,
      boarding: 'boarding',
      arriving: 'arriving',
      unknown: 'time not known',
      estimated: 'estimated',
    },
  },
  noTrains: {
    none: 'No trains',
    terminal: 'Predictions not available at terminal stations',
    tooOld: 'No recent data',
  },
  outage: {
    section: 'Elevators and escalators',
    badge: (elevators: number, escalators: number): string =>
      dotted(
        elevators > 0 && `${counted(elevators, 'elevator')} out`,
        escalators > 0 && `${counted(escalators, 'escalator')} out`
      ),
    none: 'No outages reported',
    unavailable: 'Outage status unavailable',
    unreported: (names: readonly string[]): string =>
      `WMATA’s outage reports may not cover ${listed(names)}.`,
    unit: { ELEVATOR: 'Elevator', ESCALATOR: 'Escalator' },
    since: (day: string): string => `Out since ${day}`,
    returns: (day: string): string => `Estimated return ${day}`,
    overdue: (day: string): string => `Estimated return of ${day} has passed`,
    noReturn: 'No estimated return',
  },
  entrance: {
    section: 'Entrances',
    plain: 'Entrance',
    elevator: 'Elevator entrance',

    corner: (corner: string): string => `${corner} corner`,
    showOnMap: 'Show entrances on map',
    stepFree:
      'Every station has an accessible entrance. WMATA’s list does not mark which one it is here.',
  },
  picker: {
    title: 'Add a station',
    search: 'Station name',
    count: (count: number): string => counted(count, 'station'),
    saved: 'saved',
    noMatch: {
      title: 'No stations match',
      body: 'Try a shorter part of the name.',
    },
  },
  detail: {
    nextTrains: 'Next trains',
    unknown: {
      title: 'No station has this code',
      body: 'The link may be wrong, or out of date.',
    },
    choose: 'Choose a station',
  },
  unlisted: {
    name: (code: string): string => `Station ${code}`,
    remark: 'This station is not in the station list',
  },
} as const;
