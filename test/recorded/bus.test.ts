import { nearestFirst } from '@/core/location/geo';
import { searchStops } from '@/features/bus/domain/stop-search';
import { DOWNTOWN } from '@/transit/domain/service-area';

import { heard, withRecordings } from './through-client';

const stopsIn = (name) => heard(`bus-stops/${name}`, (api) => api.allStops());

withRecordings('recorded bus replies', () => {
  test.each([
    ['2023-03-all', 9359, '3000454', 'St Barnabas Rd & Lime St', 'D12'],
    ['2023-03-near', 128, '1001372', 'Foxhall Rd NW & Macarthur Blvd NW', 'D6'],
    ['2026-04-all', 7505, '3000087', 'Tantallon Dr & Asbury Dr', 'P97'],
    ['2026-11-all-trimmed', 7, '5000499', 'Guinea Rd & Bronte Dr', 'F28'],
    [
      '2026-11-near-trimmed',
      12,
      '1001141',
      'H St NW & Madison Pl NW',
      'D10 D20 D72 D80 D94 F19',
    ],
  ])('stops %s', async (file, count, stopId, name, routes) => {
    const stops = await stopsIn(file);
    expect(stops).toHaveLength(count);
    expect(stops[0]).toMatchObject({ stopId, name, routes: routes.split(' ') });
    expect(
      stops.filter(
        (stop) => /\+|\s\s/.test(stop.name) || /[^A-Z\d,]/.test(stop.routes)
      )
    ).toEqual([]);
  });

  test.each([
    [
      '2023-03-stop-1002916',
      '16th St & Webster St',
      3,
      'S2',
      'North to Silver Spring Station',
      0,
      '5528',
    ],
    [
      '2026-08-stop-1003702',
      'H St NW & 16 St NW',
      3,
      'D72',
      'North to Mt Pleasant',
      3,
      '4601',
    ],
    [
      '2026-11-stop-1001141',
      'H St NW & Madison Pl NW',
      19,
      'D10',
      'East to Southern Av',
      2,
      '6530',
    ],
  ])(
    'predictions %s',
    async (file, name, count, routeId, directionText, minutes, vehicleId) => {
      const { stopName, predictions } = await heard(
        `bus-predictions/${file}`,
        (api) => api.busArrivals('1')
      );
      expect(stopName).toBe(name);
      expect(predictions).toHaveLength(count);
      expect(predictions[0]).toEqual({
        routeId,
        directionText,
        minutes,
        vehicleId,
      });
    }
  );

  test.each([
    ['2021-12', 6, 'Delay Q1,Q2,Q4,Q5,Q6 2021-12-10T16:47:30-05:00'],
    ['2023-03', 6, 'Alert 96 2023-03-31T22:13:54-04:00'],
    ['2023-03-empty', 0, undefined],
  ])('incidents %s', async (file, count, newest) => {
    const incidents = await heard(`bus-incidents/${file}`, (api) =>
      api.busIncidents()
    );
    expect(incidents).toHaveLength(count);
    expect(
      incidents.map(
        (each) => `${each.type} ${each.affected} ${each.updatedAt}`
      )[0]
    ).toBe(newest);
  });

  test.each([
    ['400-bad-stop', 'gone'],
    ['400-bad-station', 'badRequest'],
    ['401-invalid-key', 'refused'],
    ['429-rate-limit', 'refused'],
  ])('error %s', async (file, kind) => {
    const failure = await heard(
      `errors/${file}`,
      (api) => api.busArrivals('1'),
      parseInt(file)
    );
    expect(failure.kind).toBe(kind);
  });
});

withRecordings('the recorded stop list', () => {
  let stops;
  const found = (typed) =>
    searchStops(stops, typed, DOWNTOWN).map(({ stopId }) => stopId);
  beforeAll(async () => {
    stops = await stopsIn('2026-04-all');
  });

  test('has 67 stops within half a mile of downtown', () => {
    expect(nearestFirst(stops, DOWNTOWN, 805)).toHaveLength(67);
  });

  test.each([
    '14th and U',
    'u st & 14',
    '14 St NW+U St NW',
    'Fourteenth & U streets, N.W.',
  ])('finds a corner by %j', (typed) => {
    expect(found(typed).slice(0, 4).sort()).toEqual([
      '1001677',
      '1001691',
      '1001696',
      '1001702',
    ]);
  });

  test.each([' d50 ', 'D-50', 'route D50 bus'])(
    'finds a route by %j',
    (typed) => {
      expect(found(typed)).toHaveLength(
        stops.filter(({ routes }) => routes.includes('D50')).length
      );
    }
  );

  test.each([
    'silver spring station',
    'fort totten metro',
    'dupont circle',
    'ny ave',
    'stop id 1001677',
  ])('finds %j', (typed) => {
    expect(found(typed)).not.toEqual([]);
  });

  test('finds every 25th stop by its own name', () => {
    const sample = stops.filter((_, index) => index % 25 === 0);
    expect(
      sample.filter(({ stopId, name }) => !found(name).includes(stopId))
    ).toEqual([]);
  });
});
