import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { expect, test } from '../driver';
import { networkListeners } from '../support/handset';
import { callsTo, LIVE, MADISON, someStops, wire } from '../support/samples';

const gapsOf = (calls) =>
  calls
    .slice(1)
    .map(({ at }, index) => Math.round((at - calls[index].at) / 1000));
const pull = () =>
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

test('back-off doubles to 120 s, slows only what failed, and ends on success', async ({
  app,
  agency,
}) => {
  agency.script('busPredictions', { status: 503 });
  await app.open('/bus', { stops: [MADISON], settings: { updateRateSec: 15 } });
  await app.pass(300);
  agency.script('busPredictions', undefined);
  await app.pass(62);
  expect(gapsOf(callsTo(agency, 'busPredictions'))).toEqual([
    30, 60, 120, 120, 15, 15,
  ]);
  expect(gapsOf(callsTo(agency, 'busIncidents'))).toEqual(Array(6).fill(60));
});

test('with no answer, calls keep the set rate from start to start', async ({
  app,
  agency,
}) => {
  agency.script('busPredictions', { hang: true });
  await app.open('/bus', { stops: [MADISON] });
  await app.pass(9);
  await app.lacks('offline');
  await app.pass(83);
  expect(gapsOf(callsTo(agency, 'busPredictions'))).toEqual([30, 30, 30]);
});

test('a pull skips the back-off, and pulls within 5 s count as one', async ({
  app,
  agency,
}) => {
  agency.script('busPredictions', { status: 500 });
  await app.open('/bus', { stops: [MADISON] });
  for (let second = 0; second < 7; second += 1) {
    pull();
    await app.pass(1);
  }
  expect(callsTo(agency, 'busPredictions')).toHaveLength(3);
});

for (const [retryAfter, seconds] of [
  ['45', 45],
  ['86400', 120],
  ['soon', 60],
]) {
  test(`Retry-After ${retryAfter} holds every call, pulls too, for ${seconds} s`, async ({
    app,
    agency,
  }) => {
    agency.script('all', {
      status: 429,
      headers: { 'Retry-After': retryAfter },
    });
    await app.open('/bus', { stops: [MADISON], stations: ['A03'] });
    const refused = agency.requests.length;
    agency.script('all', undefined);
    pull();
    await app.tab('rail');
    await app.pass(seconds - 2);
    await app.sees('Service unavailable, retrying');
    expect(agency.requests).toHaveLength(refused);
    await app.sees(LIVE);
  });
}

test('cards are fetched as they come near, four a second, those in view first', async ({
  app,
  agency,
}) => {
  const stops = someStops(20);
  const asked = () =>
    callsTo(agency, 'busPredictions').map(({ query }) =>
      stops.findIndex(({ stopId }) => stopId === query.StopID)
    );
  await app.open('/bus', { stops });
  await app.pass(3, 0.1);
  expect(asked().slice(0, 4).sort()).toEqual([0, 1, 2, 3]);
  expect(asked().sort()).toEqual([0, 1, 2, 3, 4, 5, 6]);

  for (const y of [1000, 2000, 3200]) {
    fireEvent.scroll(screen.getByTestId('card-list'), {
      nativeEvent: { contentOffset: { y } },
    });
    await app.pass(0.3, 0.1);
  }
  await app.pass(5, 0.1);
  expect(new Set(asked()).size).toBe(20);
  expect(asked()).toHaveLength(20);
  expect(
    agency.requests
      .slice(4)
      .filter(({ at }, index) => at - agency.requests[index].at < 900)
  ).toEqual([]);
});

test('a change of network costs no call while the times are live', async ({
  app,
  agency,
}) => {
  await app.open('/bus', { stops: [MADISON] });
  for (const type of ['WIFI', 'CELLULAR', 'WIFI']) {
    networkListeners.forEach((listener) =>
      listener({ type, isConnected: true })
    );
    await app.pass(2);
  }
  expect(callsTo(agency, 'busPredictions')).toHaveLength(1);
});

test('a clock set back neither grows an estimate nor freshens old data', async ({
  app,
  agency,
}) => {
  agency.script('railPredictions', wire.trains({ Min: '9' }));
  await app.open('/', { stations: ['A03'] });
  await app.setOnline(false);
  await app.pass(180);
  jest.setSystemTime(Date.now() - 170_000);
  await app.pass(61);
  expect(await app.rows()).toEqual([
    'Red Line to Glenmont, in 5 minutes, 8 cars, estimated',
  ]);

  await app.setVisible(false);
  await app.relaunch();
  await app.sees('No recent data');
});
