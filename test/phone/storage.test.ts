import { screen } from '@testing-library/react-native';

import { expect, test } from '../driver';
import { asyncStorage, handset } from '../support/handset';
import { H_AND_16, LIVE, MADISON, WHITE_HOUSE } from '../support/samples';
import release1 from './stored-by-1.0.json';

const STOPS = 'curbclock.favourite-stops';
const NOT_SAVED = 'That change could not be saved on this phone.';
const storedIds = () =>
  JSON.parse(asyncStorage.items.get(STOPS)).value.map(({ stopId }) => stopId);
const fail = () => Promise.reject(new Error('Disk error'));

// Never edit the sample: every later version must open it as it is.
test('what release 1.0 stored opens whole', async ({ app }) => {
  handset.isOnline = false;
  jest.setSystemTime(Date.parse('2027-01-07T16:41:30-05:00'));
  Object.entries(release1).forEach(([key, value]) =>
    asyncStorage.items.set(key, JSON.stringify(value))
  );
  await app.open('/', { at: WHITE_HOUSE });
  expect(await app.ids(/^card-\d/)).toEqual(['card-1001141', 'card-1003702']);
  await app.sees('Work');
  await app.sees('1 route hidden');
  await app.sees('The northern of two stops here');
  await app.sees(/^D10, as of 1:39 PM: Buses skip/);
  expect(await app.rows()).toEqual([
    'Route D10 east to Southern Avenue, in 2 minutes, old times, as of 1:39 PM',
  ]);

  await app.tap('Add a stop');
  await app.sees('2 within half a mile');
  await app.sees('East to Southern Av');

  await app.tab('rail');
  expect(await app.ids(/^card-[A-Z]/)).toEqual(['card-A03', 'card-A01']);
  expect(await app.rows()).toEqual([
    'Red Line to Glenmont, in 4 minutes, 8 cars, estimated',
  ]);
  await app.tap('Dupont Circle');
  await app.sees('Elevator A03X01');
  await app.sees('Trains share a track');
  await app.sees('Q St Door');

  await app.tab('more');
  await app.tap(/^Settings/);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    '60 seconds'
  );
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(
    [...asyncStorage.items.keys()].filter((key) => key.endsWith('damaged'))
  ).toEqual([]);
});

test('while storage is slow, nothing is written and no empty state is drawn', async ({
  app,
}) => {
  asyncStorage.beforeRead = () =>
    new Promise((resolve) => setTimeout(resolve, 8000));
  asyncStorage.beforeWrite = jest.fn();
  await app.open('/bus', { stops: [MADISON] });
  await app.pass(3);
  await app.lacks('No favourite');
  expect(asyncStorage.beforeWrite).not.toHaveBeenCalled();
  await app.pass(5);
  await app.sees(MADISON.name);
});

test('one corrupt favourite costs only itself', async ({ app }) => {
  await app.open('/bus', {
    stops: [MADISON, null, { stopId: 7 }, MADISON, H_AND_16],
  });
  expect(await app.ids(/^card-\d/)).toEqual(['card-1001141', 'card-1003702']);
});

test('unparseable values are set aside, and the app goes on', async ({
  app,
}) => {
  const raw = Object.fromEntries(
    Object.keys(release1).map((key) => [key, '{"version":1,"val'])
  );
  await app.open('/bus/nearby', { at: WHITE_HOUSE, raw });
  await app.tapId('stop-1001141');
  expect(storedIds()).toEqual(['1001141']);
  expect(asyncStorage.items.get(`${STOPS}.damaged`)).toBe('{"version":1,"val');
});

test('a stored stop list with no readable row is fetched again', async ({
  app,
}) => {
  const list = {
    version: 1,
    source: 'demo',
    value: [['all', Date.now(), [7]]],
  };
  await app.open('/bus/nearby', {
    at: WHITE_HOUSE,
    raw: { 'curbclock.cache.stop-list': JSON.stringify(list) },
  });
  await app.sees('67 within half a mile');
});

test('what a later version stored is never overwritten', async ({ app }) => {
  const later = '{"version":2,"value":{"stops":[]}}';
  await app.open('/bus', { at: WHITE_HOUSE, raw: { [STOPS]: later } });
  await app.sees('Update Curbclock to see your favourites');
  await app.relaunch('/bus/nearby');
  await app.tapId('stop-1001141');
  await app.sees(NOT_SAVED);
  expect(asyncStorage.items.get(STOPS)).toBe(later);
});

test('after a failed read, old and new favourites are both kept', async ({
  app,
}) => {
  asyncStorage.beforeRead = fail;
  await app.open('/bus/nearby', {
    at: WHITE_HOUSE,
    stops: [H_AND_16],
    choices: [{ stopId: '1003702', nickname: 'Home' }],
  });
  await app.tapId('stop-1001141');
  await app.sees(NOT_SAVED);
  expect(storedIds()).toEqual(['1003702']);

  asyncStorage.beforeRead = undefined;
  await app.tap('Try again');
  expect(storedIds()).toEqual(['1003702', '1001141']);
  await app.tap('Back');
  await app.sees('Home');
});

test('on a full disk, caches make way for a favourite', async ({ app }) => {
  await app.open('/bus/nearby', { at: WHITE_HOUSE });
  await app.sees('67 within half a mile');
  const used = () => [...asyncStorage.items.values()].join('').length;
  const room = used();
  asyncStorage.beforeWrite = (_, value) =>
    used() + value.length > room && fail();
  await app.tapId('stop-1001141');
  await app.lacks(NOT_SAVED);
  expect(storedIds()).toEqual(['1001141']);
});

test('a failed write is told, can be retried, and stops no times', async ({
  app,
}) => {
  asyncStorage.beforeWrite = fail;
  await app.open('/bus/nearby', { at: WHITE_HOUSE });
  await app.tapId('stop-1001141');
  await app.tap('Back');
  await app.sees(LIVE);
  await app.sees(NOT_SAVED);
  asyncStorage.beforeWrite = undefined;
  await app.tap('Try again');
  expect(storedIds()).toEqual(['1001141']);
});
