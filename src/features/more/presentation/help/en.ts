export type Picture =
  | 'trains'
  | 'lines'
  | 'bus'
  | 'waits'
  | 'alert'
  | 'outage'
  | 'pins'
  | 'estimate'
  | 'oldBus'
  | 'paused';

interface HelpTopic {
  readonly title: string;
  readonly note: string;
  readonly parts: readonly {
    readonly heading: string;
    readonly picture?: Picture;
    readonly body: string;
  }[];
}

export const HELP_KEYS = [
  'rail',
  'bus',
  'alerts',
  'maps',
  'more',
  'offline',
  'auto-close',
] as const;
export type HelpKey = (typeof HELP_KEYS)[number];

export const helpTopics: Readonly<Record<HelpKey, HelpTopic>> = {
  rail: {
    title: 'Rail',
    note: 'Reading a card, and finding your train',
    parts: [
      {
        heading: 'Reading a card',
        picture: 'trains',
        body: 'BRD means boarding: the train is at the platform. ARR means that it is arriving. A dash means that no time is known. A six-car train does not fill the platform, so wait toward the front.',
      },
      {
        heading: 'Lines and directions',
        picture: 'lines',
        body: 'A train is signed with its colour and the station where it ends, never with north or south. Find your stop on the System Map, follow the line to its end, and look for that name.',
      },
      {
        heading: 'Changing trains',
        body: 'Metro Center, Gallery Place, L’Enfant Plaza and Fort Totten have two levels, shown together on one card. Lines part at Rosslyn, Pentagon, Stadium-Armory, East Falls Church and King St-Old Town. On shared track, check the colour before you board.',
      },
      {
        heading: 'Your stations',
        body: 'Save up to 20. Tap a card for every train, outages and entrances. Drag its handle to reorder, or press and hold to remove it.',
      },
      {
        heading: 'At the end of a line',
        body: 'Terminal stations show no predicted arrivals. Departures appear when WMATA gives them.',
      },
    ],
  },
  bus: {
    title: 'Bus',
    note: 'Stops, route letters and wait colours',
    parts: [
      {
        heading: 'Reading a card',
        picture: 'bus',
        body: 'Each row is one route going one way. The chip is the next bus, and the small numbers are the two after it.',
      },
      {
        heading: 'Wait colours',
        picture: 'waits',
        body: 'Green is soon and orange is a long wait. Grey means that the time is old.',
      },
      {
        heading: 'Which side of the street?',
        body: 'Stops across the street from each other often share a name. Each has its own seven-digit number, printed on its sign as the Stop ID. Search for that number and you have the right one.',
      },
      {
        heading: 'Route letters',
        body: 'D serves downtown and C runs crosstown. A is Arlington and Alexandria, F is Fairfax and Falls Church, M is Montgomery County and P is Prince George’s County. A route that ends in X skips some stops.',
      },
      {
        heading: 'Make a card your own',
        body: 'Save up to 20 stops. Tap a card to give it a nickname or hide routes that you never take. Drag its handle to reorder, or press and hold to remove it.',
      },
      {
        heading: 'What is not shown',
        body: 'These are predictions, not a timetable. A bus that is not reporting its position may come without being listed.',
      },
    ],
  },
  alerts: {
    title: 'Alerts',
    note: 'Delays, detours and outages',
    parts: [
      {
        heading: 'Rail and bus',
        picture: 'alert',
        body: 'The newest alert is first, and a star marks those on your stations and routes. The list refreshes every minute.',
      },
      {
        heading: 'Outages',
        picture: 'outage',
        body: 'Elevator and escalator outages are listed for your favourite stations. To check any other, tap the arrow beside it in the station list.',
      },
      {
        heading: 'Some outages go unreported',
        body: 'A unit can be out before it is reported. Reports may not cover Potomac Yard, or the Silver Line from Reston Town Center to Ashburn.',
      },
    ],
  },
  maps: {
    title: 'Maps',
    note: 'Entrances, elevators and bus stops',
    parts: [
      {
        heading: 'Pins',
        picture: 'pins',
        body: 'Tap a pin for its details. A bus stop’s card shows its next buses and lets you save it.',
      },
      {
        heading: 'The list',
        body: 'The sheet lists the stops within half a mile of the map’s centre, or the nearest station’s entrances. Drag it up to see more. The map works with location off.',
      },
      {
        heading: 'Step-free access',
        body: 'Every station has an accessible entrance, even where no elevator pin is on record.',
      },
    ],
  },
  more: {
    title: 'More',
    note: 'Settings and the system map',
    parts: [
      {
        heading: 'Update rate',
        body: 'Times refresh every 15, 30 or 60 seconds, and only while you are looking at them. To refresh now, pull the list down or tap the “Updated” line.',
      },
      {
        heading: 'System Map',
        body: 'All six lines and 98 stations, as a PDF. It is part of the app, so it opens underground too.',
      },
      {
        heading: 'Clear favourites',
        body: 'This removes your stations, stops, nicknames and saved times. They are kept nowhere else.',
      },
    ],
  },
  offline: {
    title: 'Offline estimation',
    note: 'What you see with no signal',
    parts: [
      {
        heading: 'Trains keep counting down',
        picture: 'estimate',
        body: 'Italics mean an estimate: the last time received, less the minutes since. It cannot know of a new delay. After 30 minutes a card says “No recent data”.',
      },
      {
        heading: 'Bus times don’t count down',
        picture: 'oldBus',
        body: 'Traffic is too uneven to guess at. Bus times turn grey and say when they were received.',
      },
      {
        heading: 'When the signal returns',
        body: 'New times are fetched at once. There is nothing to tap.',
      },
    ],
  },
  'auto-close': {
    title: 'Auto-close',
    note: 'How Curbclock saves your battery',
    parts: [
      {
        heading: 'After 15 idle minutes',
        picture: 'paused',
        body: 'If no times have been on screen for 15 minutes, and you have not touched it, Curbclock stops updating. On Android it also closes. One tap brings it back.',
      },
      {
        heading: 'Turning it off',
        body: 'The switch is in Settings. Either way, Curbclock does nothing while it is in the background.',
      },
    ],
  },
};

/** The words in Help's pictures. */
export const sampleText = {
  trains: ['Glenmont', 'Vienna', 'Greenbelt'],
  bus: { routeId: 'D10', directionText: 'East to Southern Av' },
  asOf: '4:39 PM',
  alert: 'D80: Buses are detouring at H St',
  outage: '1 elevator out',
  ends: (first: string, last: readonly string[]): string =>
    `${first} ↔ ${last.join(' or ')}`,
  pins: [
    ['elevator', 'Elevator entrance'],
    ['entrance', 'Other entrance'],
    ['station', 'Station, when zoomed out'],
    ['stop', 'Bus stop'],
    ['savedStop', 'Favourite bus stop'],
    ['rider', 'You'],
  ],
} as const;
