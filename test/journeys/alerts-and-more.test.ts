import { expect, test } from '../driver';
import { callsTo, LIVE, MADISON, wire } from '../support/samples';

test('alerts refresh every minute, mark the rider’s own, and outlast a failure', async ({
  app,
  agency,
}) => {
  agency.script(
    'railIncidents',
    wire.incidents('Incidents', {
      LinesAffected: 'RD;',
      Description: '<i>Slow</i> &amp; late',
    })
  );
  await app.open('/alerts', { stations: ['A03'], clock: true });
  await app.sees('<i>Slow</i> &amp; late');
  await app.sees('Affects your stations');
  await app.pass(120);
  expect(callsTo(agency, 'railIncidents')).toHaveLength(3);

  agency.script('railIncidents', { text: 'null' });
  await app.pass(60);
  await app.sees('Service unavailable, retrying');
  await app.sees(/as of/);
  expect(await app.ids('incident')).toHaveLength(1);

  agency.script('railIncidents', { empty: true });
  await app.tap(/Refresh$/);
  await app.sees('No current alerts');
});

test('Outages with no station offers one, and comes back with it', async ({
  app,
  agency,
}) => {
  await app.open('/alerts');
  await app.segment('Outages');
  expect(callsTo(agency, 'outages')).toEqual([]);
  await app.tap('Add Station');
  await app.type('Station name', 'Metro Center station');
  await app.tapId('station-A01');
  await app.sees(/^Elevator C01/);
  await app.tab('rail');
  await app.sees(/1 elevator out/);
});

test('Clear favourites asks first, then takes nicknames too', async ({
  app,
}) => {
  await app.open('/more/settings', {
    stops: [MADISON],
    stations: ['A03'],
    choices: [{ stopId: MADISON.stopId, nickname: 'Work' }],
  });
  await app.tap('Clear favourites');
  await app.choose('Cancel');
  await app.relaunch('/bus');
  await app.sees('Work');

  await app.relaunch('/more/settings');
  await app.tap('Clear favourites');
  await app.choose('Clear all');
  await app.relaunch('/rail');
  await app.sees('No favourite stations yet');
  await app.tab('bus');
  await app.sees('No favourite bus stops');
  await app.relaunch('/bus/stop/1001141');
  await app.sees(MADISON.name);
  await app.lacks(/^Work$/);
});

test('auto-close spares live times, and can be switched off for good', async ({
  app,
}) => {
  await app.open('/bus', { stops: [MADISON], clock: true });
  await app.sees(LIVE);
  await app.pass(16 * 60, 5);
  await app.tab('more');
  await app.tap(/^Settings/);
  await app.tap('Auto-close', 'switch');
  await app.relaunch('/more');
  await app.sees('System Map');
  await app.pass(16 * 60, 60);
  await app.lacks('Paused to save battery');
});

test('Help and About are reached from More', async ({ app }) => {
  await app.open('/more');
  await app.tap(/^Help/);
  for (const [topic, heading] of Object.entries({
    Rail: 'Changing trains',
    Bus: 'Route letters',
    Alerts: 'Some outages go unreported',
    Maps: 'Step-free access',
    More: 'Clear favourites',
    'Offline estimation': 'Trains keep counting down',
    'Auto-close': 'Turning it off',
  })) {
    await app.tap(new RegExp(`^${topic}, `));
    await app.sees(heading);
    await app.tap('Back');
  }
  await app.tap('Back');
  await app.tap(/^About/);
  await app.sees('Curbclock collects nothing');
  await app.tap(/^Open-source licences/);
  await app.tap('Read the MIT licence');
  await app.sees('Permission is hereby granted');
});

for (const [link, message, wayOn, arrival] of [
  [
    '/bus/stop/42',
    'No stop has this number',
    'Find nearby stops',
    'Nearby stops',
  ],
  [
    '/bus/stop/%3Cb%3E%26x=1',
    'No stop has this number',
    'Back',
    'No favourite bus stops',
  ],
  [
    '/rail/station/constructor',
    'No station has this code',
    'Choose a station',
    '98 stations',
  ],
  [
    '/nowhere',
    'This isn’t a stop on our route',
    'Back to your times',
    'No favourite stations yet',
  ],
]) {
  test(`the link ${link} has a way on`, async ({ app }) => {
    await app.open(link);
    await app.sees(message);
    await app.tap(wayOn);
    await app.sees(arrival);
  });
}
