import { expect, test } from '../driver';
import { callsTo, LIVE, TWENTY_STATIONS, wire } from '../support/samples';

test('20 stations share one call a cycle, with both codes of each pair', async ({
  app,
  agency,
}) => {
  await app.open('/', { stations: TWENTY_STATIONS, clock: true });
  await app.sees(LIVE);
  await app.pass(60);
  const calls = callsTo(agency, 'railPredictions');
  expect(calls.map(({ codes }) => codes.length)).toEqual([24, 24, 24]);

  await app.tap('Add Station');
  await app.type('Station name', 'vienna');
  await app.tapId('station-K08');
  await app.sees('Favourite limit reached (20)');
});

test('when the shared call draws a 400, all stations are asked for', async ({
  app,
  agency,
}) => {
  agency.script('railPredictions', ({ codes }) =>
    codes[0] === 'All'
      ? wire.trains({
          LocationCode: 'C01',
          Line: 'OR',
          DestinationName: 'NewCrlton',
          Min: '5',
        })
      : { status: 400 }
  );
  await app.open('/', { stations: TWENTY_STATIONS });
  await app.sees(LIVE);
  await app.sees('No trains');
  expect(await app.rows('A01')).toEqual([
    'Orange Line to New Carrollton, in 5 minutes, 8 cars',
  ]);
});

test('estimates count down after a cold start in a tunnel, then run out', async ({
  app,
  agency,
}) => {
  const seesRow = (time) =>
    app.eventually(async () =>
      expect(await app.rows('A03')).toEqual([
        `Red Line to Glenmont, ${time}, 8 cars, estimated`,
      ])
    );
  agency.script('railPredictions', wire.trains({ Min: '6' }));
  await app.open('/', { stations: ['A03'], clock: true });
  await app.sees(LIVE);
  await app.setVisible(false);
  await app.pass(180, 60);

  agency.script('all', { drop: true });
  await app.relaunch();
  await app.sees('Estimated (offline)');
  await seesRow('in 3 minutes');
  await app.pass(180);
  await seesRow('arriving');
  await app.pass(60);
  await app.sees('No recent data');
});

test('the badge names what is out on either platform, and outlasts a failed feed', async ({
  app,
  agency,
}) => {
  agency.script(
    'outages',
    wire.outages(
      { StationCode: 'A01', UnitType: 'ESCALATOR' },
      { StationCode: 'C01' }
    )
  );
  await app.open('/', { stations: ['A01', 'A03'] });
  await app.sees('1 elevator out · 1 escalator out');
  agency.script('outages', { status: 500 });
  await app.tap(/Refresh$/);
  await app.sees(/1 elevator out · 1 escalator out · as of/);
  await app.sees('Outage status unavailable');

  agency.script('outages', { hang: true });
  await app.setVisible(false);
  await app.setVisible(true);
  await app.sees('Outage status unavailable');
});

test('the picker’s chevron shows a station without saving it', async ({
  app,
  agency,
}) => {
  agency.script(
    'railPredictions',
    wire.trains({
      LocationCode: 'F03',
      Line: 'No',
      DestinationName: 'No Passenger',
      Min: '2',
    })
  );
  agency.script(
    'outages',
    wire.outages({
      StationCode: 'F03',
      EstimatedReturnToService: '2020-03-04T23:59:59',
    })
  );
  agency.script(
    'railIncidents',
    wire.incidents(
      'Incidents',
      { LinesAffected: 'GR;' },
      { LinesAffected: 'RD;' }
    )
  );
  await app.open('/rail/add');
  await app.type('Station name', 'lenfant');
  await app.tap(/^Details for L.Enfant Plaza/);
  await app.sees('Not in service');
  await app.sees('Elevator F03X01');
  await app.sees('Between street and mezzanine');
  await app.sees('Estimated return of Mar 4, 2020 has passed');
  await app.eventually(async () =>
    expect(await app.ids('incident')).toHaveLength(1)
  );
  await app.relaunch();
  await app.sees('No favourite stations yet');
});

test('the entrance map opens on the station, and its callout tells of the elevator', async ({
  app,
}) => {
  await app.open('/rail/station/c01', { stations: ['A01'] });
  await app.sees(/^Elevator C01/);
  await app.pass(3);
  await app.tap('Show entrances on map');
  await app.seesButton('Details for Metro Center');
  await app.tap(/, Elevator/);
  await app.sees('1 elevator out');
  await app.tap(/^Details for .*, Metro Center$/);
  await app.sees('Next trains');
});

test('a first launch with no network has every station and its entrances', async ({
  app,
  agency,
}) => {
  agency.script('all', { drop: true });
  await app.open('/rail/add');
  await app.sees('98 stations');
  await app.type('Station name', 'potomac yard');
  await app.tap('Details for Potomac Yard');
  await app.sees('Outage status unavailable');
  await app.sees('may not cover Potomac Yard');
  await app.lacks('No outages reported');
  expect((await app.ids('entrance')).length).toBeGreaterThan(0);
});
