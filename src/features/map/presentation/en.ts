import { counted } from '@/core/i18n/grammar';

export const mapText = {
  title: 'Maps',
  layers: { entrances: 'Entrances', stops: 'Bus stops' },
  you: 'Your position',
  locate: 'Show my position',
  locating: 'Finding you…',
  unavailable: 'The map could not be loaded, so here it is as a list.',
  credits: {
    button: 'Map credits',
    data: 'Stops, stations and entrances: WMATA.',
    ios: 'Map: Apple Maps.',
    android: 'Map: Google Maps.',
    web: 'Map drawn by Curbclock, from US Census Bureau and Open Data DC facts.',
  },
  whereabouts: {
    denied: 'Location is off for Curbclock.',
    servicesOff: 'Location services are switched off.',
    noFix: 'Your position could not be found.',
    outside: 'You’re outside the Washington area, so this is downtown.',
    settings: 'Settings',
  },
  stops: {
    title: (count: number): string =>
      count === 0 ? 'No stops here' : `${counted(count, 'stop')} here`,
    pin: (name: string, stopId: string): string => `${name}, stop ${stopId}`,
    zoomIn: 'Zoom in to see stops',
    none: 'None within half a mile of the map’s centre. Move the map, or search.',
    search: 'Search all stops',
  },
  entrances: {
    pin: (name: string, isElevator: boolean): string =>
      `${isElevator ? 'Elevator entrance' : 'Entrance'}, ${name}`,
    otherStations: 'Other stations',
  },
} as const;
