import { expect, test } from '../driver';
import { callsTo, LIVE, MADISON, WHITE_HOUSE, wire } from '../support/samples';

const UNAVAILABLE = 'Service unavailable, retrying';
const FALSE_ALL_CLEAR =
  /No current alerts|No outages reported|No buses predicted|No trains|No stops within|went wrong/;
const PLACE = { Lat: 38.9095, Lon: -77.0436 };

/** `good` is a reply with one row, which shows as `row`. */
const ENDPOINTS = {
  busPredictions: {
    path: '/bus',
    good: wire.buses({ Minutes: 4 }),
    row: 'Southern Av',
  },
  railPredictions: {
    path: '/rail',
    good: wire.trains({ Min: '4' }),
    row: 'Glenmont',
  },
  busStops: {
    path: '/bus/nearby',
    good: wire.stopsNorthOf(WHITE_HOUSE, 100),
    row: 'Main St & 100 St',
  },
  railIncidents: {
    path: '/alerts',
    good: wire.incidents('Incidents', {}),
    row: 'Expect a longer wait',
  },
  busIncidents: {
    path: '/alerts',
    segment: 'Bus',
    good: wire.incidents('BusIncidents', {}),
    row: 'Expect a longer wait',
  },
  outages: {
    path: '/alerts',
    segment: 'Outages',
    good: wire.outages({ StationCode: 'A03' }),
    row: 'Elevator A03X01',
  },
  stations: {
    path: '/rail/station/A03',
    good: {
      json: { Stations: [{ Code: 'A03', Name: 'Dupont Square', ...PLACE }] },
    },
    row: 'Dupont Square',
    bundled: 'Dupont Circle',
  },
  entrances: {
    path: '/rail/station/A03',
    good: {
      json: {
        Entrances: [{ StationCode1: 'A03', Name: 'NEW DOOR', ...PLACE }],
      },
    },
    row: 'New Door',
    bundled: /^Elevator entrance/,
  },
};

describe.each(Object.entries(ENDPOINTS))(
  '%s',
  (endpoint, { path, segment, good, row, bundled }) => {
    const [envelope, rows] = Object.entries(good.json).find(([, value]) =>
      Array.isArray(value)
    );
    const wrongTypes = Object.fromEntries(
      Object.keys(rows[0]).map((field) => [field, {}])
    );
    const faults = {
      HTML: { text: '<!doctype html><p>Sign in to Wi-Fi' },
      null: { text: 'null' },
      'an empty body': { text: '' },
      'a cut-off body': { text: JSON.stringify(good.json).slice(0, -9) },
      'a wrong envelope': { json: { [envelope]: 'none' } },
      'wrong types': { json: { [envelope]: [wrongTypes] } },
      'too many bytes': () => ({
        text: JSON.stringify(good.json).padEnd(20_000_001),
      }),
      'too many rows': () => ({
        json: { [envelope]: [...rows, ...Array(200_000).fill(0)] },
      }),
      'a redirect': {
        status: 302,
        text: '',
        headers: { Location: '/elsewhere' },
      },
      400: { status: 400, json: { Message: 'The request is invalid.' } },
      ...Object.fromEntries(
        [401, 403, 429, 500, 503].map((status) => [status, { status }])
      ),
      'a hang': { hang: true },
    };

    async function open(app) {
      await app.open(path, {
        stops: [MADISON],
        stations: ['A03'],
        at: WHITE_HOUSE,
      });
      if (segment) await app.segment(segment);
    }

    for (const [fault, reply] of Object.entries(faults)) {
      test(`${fault} is named, hides nothing, and passes`, async ({
        app,
        agency,
      }) => {
        agency.script(endpoint, reply);
        await open(app);
        await app.pass(reply.hang ? 12 : 2);
        await app.sees(
          bundled ?? (reply.hang ? 'You’re offline' : UNAVAILABLE)
        );
        await app.lacks(FALSE_ALL_CLEAR);
        await app.lacks(row);
        expect(callsTo(agency, null)).toEqual([]);

        agency.script(endpoint, good);
        await app.pass(120, 10);
        await app.sees(row);
      });
    }

    test('a bad row costs only itself', async ({ app, agency }) => {
      agency.script(endpoint, {
        json: { [envelope]: [null, wrongTypes, ...rows, 7] },
      });
      await open(app);
      await app.sees(row);
      await app.lacks(UNAVAILABLE);
    });
  }
);

test('a late reply never replaces a newer one', async ({ app, agency }) => {
  let release;
  agency.script('busPredictions', {
    ...wire.buses({ Minutes: 9 }),
    after: new Promise((resolve) => (release = resolve)),
  });
  await app.open('/bus', { stops: [MADISON] });
  agency.script('busPredictions', wire.buses({ Minutes: 8 }));
  await app.pass(31);
  await app.sees(LIVE);
  release();
  await app.pass(2);
  expect(callsTo(agency, 'busPredictions').map(({ status }) => status)).toEqual(
    [200, 200]
  );
  expect(await app.rows()).toEqual([
    'Route D10 east to Southern Avenue, in 8 minutes',
  ]);
});
