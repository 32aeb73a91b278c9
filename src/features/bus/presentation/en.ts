import { counted, listed } from '@/core/i18n/grammar';

import type { TwinPlace } from '../domain/twins';

const NUMBERS = ['one', 'two', 'three', 'four', 'five', 'six'];
const ENDS = { north: ['north', 'south'], east: ['east', 'west'] } as const;

function twin({ axis, rank, of }: TwinPlace): string {
  const fromEnd = Math.min(rank, of - 1 - rank);
  const end = ENDS[axis][fromEnd === rank ? 0 : 1];
  const among = `of ${NUMBERS[of - 1] ?? of} stops here`;
  if (fromEnd === 0)
    return `The ${end}${of === 2 ? 'ern' : 'ernmost'} ${among}`;
  return fromEnd === 1 && of > 3
    ? `Second from the ${end} ${among}`
    : `In the middle ${among}`;
}

export const busText = {
  title: 'Bus',
  addStop: 'Add a stop',
  stopMap: 'Bus stop map',
  stopNumber: (stopId: string): string => `Stop ${stopId}`,
  routeCount: (count: number): string => counted(count, 'route'),
  routes: (routes: readonly string[]): string =>
    routes.length === 0
      ? ''
      : `${routes.length === 1 ? 'Route' : 'Routes'} ${listed(routes)}`,
  hiddenRoutes: (count: number): string => `${counted(count, 'route')} hidden`,
  offline: 'You’re offline. These are the last times received.',
  twin,
  noAnswer: 'No answer for this stop, retrying',
  bound: (heading: string | undefined, places: readonly string[]): string =>
    `${heading ? `${heading} to` : 'To'} ${places.join(', ')}`,
  empty: {
    title: 'No favourite bus stops',
    body: 'Save the stops you use, and their next buses will be waiting here.',
    nearby: 'Find nearby stops',
    map: 'Choose on the map',
  },
  arrival: {
    now: 'Now',
    dueNow: 'due now',
    heading: (heading: string): string => `${heading} to`,
    unsigned: 'Destination not given',
    spokenRoute: (
      route: string,
      heading: string | undefined,
      place: string
    ): string =>
      [`Route ${route}`, heading?.toLowerCase(), place && `to ${place}`]
        .filter(Boolean)
        .join(' '),
    then: (minutes: readonly number[]): string => `then ${listed(minutes)}`,
    old: (time: string): string => `old times, as of ${time}`,
    about: (time: string): string => `About ${time}`,
    vehicle: (id: string): string => `Bus ${id}`,
    gap: (minutes: number): string => `+ ${minutes} min`,
    none: 'No buses predicted',
    noneShown: 'No buses predicted on your routes',
    noneThen: 'No recent data',
    notYet: 'No times received yet',
  },
  retired: {
    notice: 'This stop is no longer in service',
    body: 'WMATA no longer lists it. It may have moved, or been removed.',
    findNear: 'Find stops near it',
  },
  detail: {
    nextBuses: 'Next buses',
    unnamed: 'Bus stop',
    routesOnCard: 'Routes on your card',
    showRoute: (route: string): string => `Show route ${route} on your card`,
    showOnMap: 'Show on map',
    rename: 'Rename',
    nickname: 'Nickname',
    nicknameExample: 'Home, Work, School…',
    nicknameHelp: (most: number): string =>
      `Up to ${most} characters. Leave it empty to use the stop’s own name.`,
    done: 'Done',
    unknown: {
      title: 'No stop has this number',
      body: 'It may have been retired, or the link may be wrong.',
    },
  },
  nearby: {
    title: 'Nearby stops',
    search: 'Street, route or stop number',
    locating: 'Finding you…',
    around: {
      rider: (count: number): string => `${count} within half a mile`,
      downtown: (count: number): string => `${counted(count, 'stop')} downtown`,
      saved: (count: number): string => `${count} near your old stop`,
    },
    found: (count: number): string => `${counted(count, 'stop')} found`,
    showDowntown: 'Show stops downtown',
    openSettings: 'Open settings',
    openMap: 'Open map',
    approximate:
      'Your location is approximate, so these may not be the nearest stops.',
    usePrecise: 'Turn on precise location',
    denied: {
      title: 'Location is off — use the bus stop map',
      body: 'Or search above. Your position is never sent anywhere.',
    },
    servicesOff: {
      title: 'Location services are switched off',
      body: 'Turn them on in your phone’s settings, search above or use the map.',
    },
    noFix: {
      title: 'Your position could not be found',
      body: 'That is common indoors and underground. Try again, search above or use the map.',
    },
    outside: {
      title: 'You’re outside the Washington area',
      body: 'There is no Metrobus stop within half a mile. You can still search or look around.',
    },
    noneNear: {
      title: 'No stops within half a mile',
      body: 'Search above, or look farther afield on the map.',
    },
    noMatch: {
      title: 'No stops match',
      body: 'Try a corner such as “14th and U”, a route such as “D50”, or the number on the sign.',
    },
    listMissing: {
      offline: 'You’re offline',
      body: 'The stop list has to be downloaded once. After that, finding stops works offline.',
    },
  },
} as const;
