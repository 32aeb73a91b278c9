import { expect, test } from '../driver';
import {
  callsTo,
  hasRecordings,
  LIVE,
  recording,
  RECORDINGS,
  WHITE_HOUSE,
} from '../support/samples';

const replayed = hasRecordings ? test : test.skip;
const SEARCH = 'Street, route or stop number';

replayed(
  'recorded: stop 1001141 is found nearby, saved, and kept',
  async ({ app, agency }) => {
    agency.replay(RECORDINGS);
    await app.open('/bus/nearby', { at: WHITE_HOUSE, clock: true });
    await app.sees('67 within half a mile');
    await app.tapId('stop-1001141');
    await app.tap('Back');
    await app.sees(LIVE);
    const rows = await app.rows('1001141');
    expect(rows).toHaveLength(7);
    expect(rows[0]).toBe(
      'Route D10 east to Southern Avenue, in 2 minutes, then 11 and 30'
    );
    expect(agency.requests.filter(({ url }) => /38\.|77\./.test(url))).toEqual(
      []
    );

    agency.script('all', { drop: true });
    await app.relaunch();
    await app.sees('H St NW & Madison Pl NW');
    await app.sees(/as of/);
    expect(await app.rows('1001141')).toHaveLength(7);

    await app.tap('Add a stop');
    await app.sees('67 within half a mile');
    expect(callsTo(agency, 'busStops')).toHaveLength(1);
  }
);

replayed(
  'recorded: the four stops at 14th and U come first, and differ',
  async ({ app, agency }) => {
    agency.replay(RECORDINGS);
    await app.open('/bus/nearby');
    await app.type(SEARCH, '14th and U');
    await app.sees(/\d+ stops found/);
    expect((await app.ids(/^stop-/)).slice(0, 4).sort()).toEqual(
      ['1001677', '1001691', '1001696', '1001702'].map((id) => `stop-${id}`)
    );
    const withoutNumbers = (await app.labels(/^stop-/))
      .slice(0, 4)
      .map((label) => label.replace(/Stop \d+/, ''));
    expect(new Set(withoutNumbers).size).toBe(4);
  }
);

replayed(
  'recorded: Metro Center, Dupont Circle and Glenmont read well',
  async ({ app, agency }) => {
    agency.script('railPredictions', {
      json: recording('rail-predictions/2026-11-all-trimmed'),
    });
    await app.open('/', { stations: ['A01', 'A03', 'B11'] });
    await app.sees(LIVE);
    const lines = (await app.rows('A01')).map((row) => row.split(' ')[0]);
    expect([...new Set(lines)].sort()).toEqual([
      'Blue',
      'Orange',
      'Red',
      'Silver',
    ]);
    await app.lacks(/No Passenger|Not in service/);
    expect((await app.rows('A03')).join()).toMatch('to Shady Grove');
    expect(
      (await app.rows('B11')).filter((row) => row.includes('in 2 minutes'))
    ).toHaveLength(1);
  }
);
