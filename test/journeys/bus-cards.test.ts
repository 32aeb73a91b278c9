import { expect, test } from '../driver';
import {
  callsTo,
  G_AND_14,
  H_AND_16,
  LIVE,
  MADISON,
  RETIRED,
  someStops,
  WHITE_HOUSE,
  wire,
} from '../support/samples';

const DUE = wire.buses(
  { Minutes: 30 },
  { Minutes: 2 },
  { Minutes: 45 },
  { Minutes: 11 },
  { Minutes: 0, RouteID: 'D80*2', DirectionText: 'South to Union Station' }
);
const D80 = 'Route D80 south to Union Station, due now';
const D10 = 'Route D10 east to Southern Avenue, in 2 minutes, then 11 and 30';

const seesCards = (app, ...stops) =>
  app.eventually(async () =>
    expect(await app.ids(/^card-\d/)).toEqual(
      stops.map(({ stopId }) => `card-${stopId}`)
    )
  );

test('a card has one spoken row for each route, soonest first', async ({
  app,
  agency,
}) => {
  agency.script('busPredictions', DUE);
  await app.open('/bus', { stops: [MADISON] });
  await app.sees(LIVE);
  await app.sees('Now');
  await app.sees('Demo data');
  expect(await app.rows(MADISON.stopId)).toEqual([D80, D10]);
});

test('a launch opens on the last tab, with saved times marked as old', async ({
  app,
  agency,
}) => {
  agency.script('busPredictions', DUE);
  await app.open('/', { stops: [MADISON], clock: true });
  await app.tab('bus');
  await app.sees(LIVE);
  await app.setVisible(false);
  await app.pass(60);

  agency.script('all', { hang: true });
  await app.relaunch();
  await app.sees('Updating…');
  await app.lacks('offline');
  await app.lacks(/^Now$/);
  expect((await app.rows(MADISON.stopId))[1]).toMatch(
    `${D10}, old times, as of`
  );
});

test('offline, bus times stand still and say when they came', async ({
  app,
  agency,
}) => {
  agency.script('busPredictions', DUE);
  await app.open('/bus', { stops: [MADISON], clock: true });
  await app.sees(LIVE);
  await app.setOnline(false);
  await app.pass(180);
  await app.sees('You’re offline');
  await app.sees(/as of .*\d:\d\d/);
  await app.lacks(LIVE);
  expect((await app.rows(MADISON.stopId))[1]).toMatch(`${D10}, old times`);
});

test('one failing stop is marked, and the header does not vouch for it', async ({
  app,
  agency,
}) => {
  await app.open('/bus', { stops: [H_AND_16, G_AND_14] });
  await app.sees(LIVE);
  agency.script('busPredictions', ({ query }) =>
    query.StopID === H_AND_16.stopId ? { status: 500 } : DUE
  );
  await app.tap(/Refresh$/);
  await app.sees('Partly updated');
  await app.sees('Service unavailable, retrying');
  expect((await app.rows(H_AND_16.stopId))[0]).toMatch('old times');
  await app.eventually(async () =>
    expect(await app.rows(G_AND_14.stopId)).toEqual([D80, D10])
  );
});

test('a nickname and hidden routes survive a relaunch and a removal', async ({
  app,
  agency,
}) => {
  agency.script('busPredictions', DUE);
  await app.open('/bus', { stops: [MADISON] });
  await app.sees(/^D80:/);
  await app.tap(/^H St NW & Madison/);
  await app.tap('Rename');
  await app.type('Nickname', '  <b>Work</b>   🚌 ');
  await app.tap('Done');
  for (const route of ['D72', 'D80', 'F19'])
    await app.tap(`Show route ${route} on your card`, 'checkbox');
  await app.tap(/^Favourite/, 'checkbox');
  await app.sees(/^Removed/);
  await app.tap(/^Favourite/, 'checkbox');

  await app.relaunch();
  await app.seesButton(`<b>Work</b> 🚌, ${MADISON.name}, Stop 1001141`);
  await app.sees('3 routes hidden');
  await app.lacks(/^D80/);
  expect(await app.rows(MADISON.stopId)).toEqual([D10]);
});

test('reordering, removal and Undo each survive a relaunch', async ({
  app,
  agency,
}) => {
  agency.script('all', { empty: true });
  await app.open('/bus', { stops: [MADISON, H_AND_16, G_AND_14] });
  await app.sees(LIVE);
  await app.moveDown(MADISON.name);
  await app.relaunch();
  await seesCards(app, H_AND_16, MADISON, G_AND_14);

  await app.hold(MADISON.name);
  await app.choose('Cancel');
  await app.hold(MADISON.name);
  await app.choose('Remove');
  await seesCards(app, H_AND_16, G_AND_14);
  await app.tap('Undo');
  await app.relaunch();
  await seesCards(app, H_AND_16, MADISON, G_AND_14);

  await app.hold(H_AND_16.name);
  await app.choose('Remove');
  await app.relaunch();
  await seesCards(app, MADISON, G_AND_14);
});

test('an alert shows with no bus due, opens in full, and is dated once old', async ({
  app,
  agency,
}) => {
  agency.script('busPredictions', { empty: true });
  agency.script(
    'busIncidents',
    wire.incidents(
      'BusIncidents',
      { RoutesAffected: ['D50', 'C99'], Description: 'Buses skip G St.' },
      { RoutesAffected: ['D5'], Description: 'Another route.' }
    )
  );
  await app.open('/bus', { stops: [G_AND_14] });
  await app.sees('No buses predicted');
  await app.tap('D50: Buses skip G St.');
  await app.sees(/^Buses skip G St\.$/);
  await app.lacks('Another route');

  agency.script('busIncidents', { status: 500 });
  await app.tap(/Refresh$/);
  await app.sees(/^D50, as of/);
});

test('a retired stop says so among good ones, and is not asked again', async ({
  app,
  agency,
}) => {
  await app.open('/bus', { stops: [RETIRED, H_AND_16], clock: true });
  await app.sees('This stop is no longer in service');
  await app.pass(95);
  await app.sees(LIVE);
  const asked = callsTo(agency, 'busPredictions').map(
    ({ query }) => query.StopID
  );
  expect(asked.filter((id) => id === RETIRED.stopId)).toHaveLength(1);
  expect(asked.filter((id) => id === H_AND_16.stopId)).toHaveLength(4);

  await app.setOnline(false);
  await app.tap(/Refresh$/);
  await app.sees('This stop is no longer in service');
  await app.setOnline(true);

  await app.relaunch();
  await seesCards(app, RETIRED, H_AND_16);
  await app.tap('Find stops near it');
  await app.sees(/\d+ near your old stop/);
});

test('20 stops cost 16 calls a minute at most, and none in the background', async ({
  app,
  agency,
}) => {
  await app.open('/bus', { stops: someStops(20), clock: true });
  await app.sees(LIVE);
  await app.pass(10, 1);
  const before = agency.requests.length;
  await app.pass(120, 1);
  expect(agency.requests.length - before).toBeGreaterThan(20);
  expect(agency.requests.length - before).toBeLessThanOrEqual(32);
  expect(agency.requests.filter(({ status }) => status === 429)).toEqual([]);

  await app.setVisible(false);
  await app.pass(5);
  const whenHidden = agency.requests.length;
  await app.pass(300, 30);
  expect(agency.requests).toHaveLength(whenHidden);
  await app.setVisible(true);
  await app.sees(LIVE);
});

test('a 21st stop is refused', async ({ app, agency }) => {
  agency.script('busStops', wire.stopsNorthOf(WHITE_HOUSE, 100));
  await app.open('/bus/nearby', { stops: someStops(20), at: WHITE_HOUSE });
  await app.tapId('stop-2000100');
  await app.sees('Favourite limit reached (20)');
});

test('returning to fresh times costs no call', async ({ app, agency }) => {
  await app.open('/bus', { stops: [MADISON] });
  await app.sees(LIVE);
  await app.tab('more');
  await app.tab('bus');
  await app.tap(/^H St NW & Madison/);
  await app.sees('Next buses');
  expect(callsTo(agency, 'busPredictions')).toHaveLength(1);
  expect(callsTo(agency, 'busStops')).toEqual([]);
});
