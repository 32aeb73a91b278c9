import {
  G_AND_14,
  H_AND_16,
  LIVE,
  MADISON,
  RETIRED,
  WHITE_HOUSE,
  wire,
} from '../support/samples';

const LONGEST = {
  ...G_AND_14,
  name: 'Silver Spring Transit Center & Bus Bay 221 (Middle Level)',
};
const COMMUTER = {
  stops: [MADISON, H_AND_16, G_AND_14],
  stations: ['A01', 'A03', 'A15'],
  choices: [
    {
      stopId: MADISON.stopId,
      nickname: 'Work',
      hiddenRoutes: ['D72', 'D94', 'F19'],
    },
  ],
};
const HERE = { ...COMMUTER, at: WHITE_HOUSE };

/** Opens a path, then takes each step: text to wait for, or something to do. */
const scene =
  (path, { script = {}, before, ...options }, ...steps) =>
  async (tools) => {
    Object.entries(script).forEach((entry) => tools.agency.script(...entry));
    await before?.(tools);
    await tools.app.open(path, options);
    for (const step of steps) {
      await (typeof step === 'function'
        ? step(tools)
        : tools.app.text(step).waitFor());
    }
  };
const tap =
  (name) =>
  ({ app }) =>
    app.tap(name);
const segment =
  (name) =>
  ({ app }) =>
    app.segment(name);
const search =
  (typed) =>
  ({ page }) =>
    page.getByRole('searchbox').fill(typed);
const offline = ({ page }) => page.context().setOffline(true);
const scrollTo =
  (words) =>
  ({ app }) =>
    app.text(words).evaluate((node) => node.scrollIntoView());
const mapDrawn = async ({ page }) => {
  await page
    .locator('.maplibregl-marker')
    .nth(1)
    .waitFor({ state: 'attached' });
  await page.waitForTimeout(1200);
};
const pin =
  (name) =>
  ({ page }) =>
    page
      .getByTestId('map')
      .getByRole('button', { name })
      .first()
      .dispatchEvent('click');
const zoomOut =
  (times) =>
  async ({ page }) => {
    for (let step = 0; step < times; step += 1) {
      await page.locator('canvas').press('-');
      await page.waitForTimeout(700);
    }
  };

/** Every screen and state. Screenshots and the access checks both walk these. */
export const SCENES = {
  'bus-first-run': scene('/bus', {}, 'No favourite bus stops'),
  bus: scene('/bus', COMMUTER, LIVE, /^D80:/),
  'bus-loading': scene(
    '/bus',
    { ...COMMUTER, script: { all: { hang: true } } },
    'Updating…'
  ),
  'bus-offline': scene('/bus', COMMUTER, LIVE, offline, 'You’re offline'),
  'bus-unavailable': scene(
    '/bus',
    { ...COMMUTER, script: { all: { status: 503 } } },
    'Not updating'
  ),
  'bus-mixed': scene(
    '/bus',
    {
      stops: [H_AND_16, LONGEST, RETIRED],
      script: {
        busPredictions: ({ query }) =>
          ({ 1003702: { empty: true }, 1001076: { status: 500 } })[
            query.StopID
          ],
      },
    },
    'no longer in service'
  ),
  'bus-alert-open': scene(
    '/bus',
    {
      stops: [LONGEST],
      script: {
        busPredictions: wire.buses(
          ...[0, 105, 120].map((Minutes) => ({
            Minutes,
            RouteID: 'D50',
            DirectionText: 'North to Friendship Heights Station',
          }))
        ),
      },
    },
    ({ app }) => app.text(/^D50:/).tap(),
    /https:/
  ),
  'bus-remove': scene(
    '/bus',
    { stops: [MADISON] },
    LIVE,
    ({ app }) => app.hold(MADISON.name),
    'Cancel'
  ),
  'bus-storage-newer': scene(
    '/bus',
    { raw: { 'curbclock.favourite-stops': '{"version":2}' } },
    'Update Curbclock'
  ),
  nearby: scene('/bus/nearby', HERE, '67 within half a mile'),
  'nearby-search': scene(
    '/bus/nearby',
    HERE,
    search('14th and U'),
    ({ page }) => page.getByTestId('stop-1001677').tap(),
    /^Saved/
  ),
  'nearby-no-match': scene(
    '/bus/nearby',
    HERE,
    search('zzz'),
    'No stops match'
  ),
  'nearby-denied': scene('/bus/nearby', {}, 'Location is off'),
  'nearby-outside': scene(
    '/bus/nearby',
    { at: { latitude: 41.88, longitude: -87.63 } },
    'outside the Washington area'
  ),
  'nearby-approximate': scene(
    '/bus/nearby',
    { at: { ...WHITE_HOUSE, accuracy: 2000 } },
    'approximate',
    'within half a mile'
  ),
  'nearby-no-list': scene(
    '/bus/nearby',
    { ...HERE, script: { all: { drop: true } } },
    'downloaded once'
  ),
  stop: scene('/bus/stop/1001141', COMMUTER, LIVE),
  'stop-rename': scene(
    '/bus/stop/1001076',
    { stops: [LONGEST] },
    LIVE,
    tap('Rename')
  ),
  'stop-unsaved-offline': scene(
    '/bus/stop/1003702',
    {},
    LIVE,
    'Show on map',
    offline,
    /as of/
  ),
  'stop-unknown': scene('/bus/stop/42', {}, 'No stop has this number'),
  'rail-first-run': scene('/', {}, 'No favourite stations yet'),
  rail: scene('/rail', COMMUTER, LIVE, /elevator out/),
  'rail-offline': scene(
    '/rail',
    {
      stations: ['A03', 'A15'],
      script: {
        outages: { empty: true },
        railPredictions: wire.trains(
          { Min: 'ARR', DestinationName: 'Shady Grv', Group: '2' },
          { Min: '2', DestinationName: 'Grosvenor', Group: '2' },
          { Min: '14', DestinationName: 'LastTrain' },
          { Min: '---' }
        ),
      },
    },
    LIVE,
    offline,
    'Estimated (offline)'
  ),
  picker: scene('/rail/add', { stations: ['F06'] }, '98 stations'),
  station: scene('/rail/station/A01', COMMUTER, LIVE),
  'station-outages': scene(
    '/rail/station/A01',
    COMMUTER,
    /^Elevator C01/,
    scrollTo('Elevators and escalators')
  ),
  'station-long-name': scene(
    '/rail/station/N10',
    {},
    LIVE,
    'No outages reported',
    scrollTo('Elevators and escalators')
  ),
  'station-unknown': scene('/rail/station/Z99', {}, 'No station has this code'),
  alerts: scene('/alerts', { stations: ['A03'] }, LIVE),
  'alerts-bus-offline': scene(
    '/alerts',
    COMMUTER,
    segment('Bus'),
    /https:/,
    offline,
    'You’re offline'
  ),
  'alerts-outages': scene(
    '/alerts',
    { stations: ['A03', 'A01', 'C11'] },
    segment('Outages'),
    /^Elevator C01/
  ),
  'alerts-no-stations': scene(
    '/alerts',
    {},
    segment('Outages'),
    'No favourite stations yet'
  ),
  'alerts-clear': scene(
    '/alerts',
    { script: { all: { empty: true } } },
    'No current alerts'
  ),
  'alerts-failed': scene(
    '/alerts',
    { script: { all: { status: 500 } } },
    'could not be checked'
  ),
  'map-stops': scene(
    '/maps?layer=stops',
    { ...COMMUTER, at: { latitude: 38.9008, longitude: -77.0345 } },
    /stops here/,
    mapDrawn
  ),
  'map-stop-chosen': scene(
    '/maps?layer=stops',
    { stops: [H_AND_16] },
    mapDrawn,
    pin(/1001141/),
    'Add to favourites',
    mapDrawn
  ),
  'map-stops-far': scene(
    '/maps?layer=stops',
    {},
    mapDrawn,
    zoomOut(2),
    'Zoom in to see stops'
  ),
  'map-entrances': scene('/maps', {}, mapDrawn),
  'map-entrance-chosen': scene(
    '/maps?layer=entrances&focus=A01',
    COMMUTER,
    mapDrawn,
    pin('Elevator entrance, 12th St NW & G'),
    /elevator out/,
    mapDrawn
  ),
  'map-stations': scene('/maps', {}, mapDrawn, zoomOut(3), mapDrawn),
  'map-sheet': scene(
    '/maps?layer=entrances&focus=B09',
    {},
    mapDrawn,
    ({ app }) =>
      app
        .control('Expand or collapse the list')
        .tap({ position: { x: 150, y: 10 } }),
    mapDrawn
  ),
  'map-failed': scene(
    '/maps?layer=stops',
    { before: ({ app }) => app.breakMap() },
    'could not be loaded',
    /stops here/
  ),
  more: scene('/more', {}, 'System Map'),
  settings: scene('/more/settings', {}, 'Auto-close'),
  'settings-clear': scene(
    '/more/settings',
    {},
    tap('Clear favourites'),
    'Cancel'
  ),
  help: scene('/more/help', {}, 'Offline estimation'),
  ...Object.fromEntries(
    ['rail', 'bus', 'alerts', 'maps', 'more', 'offline', 'auto-close'].map(
      (topic) => [
        `help-${topic}`,
        scene(`/more/help/${topic}`, {}, ({ app }) =>
          app.control('Back').waitFor()
        ),
      ]
    )
  ),
  about: scene('/more/about', {}, 'collects nothing'),
  licences: scene('/more/licences', {}, 'Read the MIT licence'),
  'not-found': scene('/nowhere', {}, 'Back to your times'),
  paused: scene(
    '/more',
    { clock: true },
    'System Map',
    ({ app }) => app.pass(901, 901),
    'Paused to save battery'
  ),
};
