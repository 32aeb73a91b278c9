import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { STAND_IN_KEY, startStandIn } from '.';

const NOON = Date.parse('2027-01-07T12:00:00-05:00');
const TRAINS = '/StationPrediction.svc/json/GetPrediction/';
const BUSES = '/NextBusService.svc/json/jPredictions?StopID=';
const STOPS = '/Bus.svc/json/jStops';
const INCIDENTS = '/Incidents.svc/json/Incidents';
const STATIONS = '/Rail.svc/json/jStations';

let agency;
beforeAll(async () => {
  agency = await startStandIn();
});
beforeEach(() => {
  agency.reset();
  agency.setClock(() => NOON);
});
afterAll(() => agency.close());

async function call(path, options = { headers: { api_key: STAND_IN_KEY } }) {
  const response = await new Promise((resolve, reject) => {
    request(agency.url + path, options, resolve)
      .on('error', reject)
      .end();
  });
  const { statusCode: status, headers } = response;
  return { status, headers, body: await text(response) };
}
const json = async (path) => JSON.parse((await call(path)).body);
const status = async (...args) => (await call(...args)).status;
async function untilLogged() {
  while (agency.requests.length === 0) await sleep(2);
}

describe('replies', () => {
  it.each([
    [STOPS, 'Stops', 150],
    [`${STOPS}?Lat=38.8977&Lon=-77.0365&Radius=805`, 'Stops', 67],
    [INCIDENTS, 'Incidents', 3],
    ['/Incidents.svc/json/BusIncidents?Route=D80', 'BusIncidents', 1],
    [
      '/Incidents.svc/json/ElevatorIncidents?StationCode=C01',
      'ElevatorIncidents',
      2,
    ],
    ['/Rail.svc/json/jStationEntrances', 'Entrances', 275],
    [STATIONS, 'Stations', 102],
    [`${STATIONS}?LineCode=RD`, 'Stations', 27],
  ])('%s gives %s of %d rows', async (path, envelope, rows) => {
    expect((await json(path))[envelope]).toHaveLength(rows);
  });

  it('gives trains for the codes asked, and logs the call', async () => {
    const { Trains } = await json(`${TRAINS}A01%2CC01`);
    const all = (await json(`${TRAINS}All`)).Trains;
    expect(Trains).toHaveLength(12);
    expect(Trains).toEqual(
      all.filter((row) => /[AC]01/.test(row.LocationCode))
    );
    expect(agency.requests[0]).toEqual({
      endpoint: 'railPredictions',
      url: `${TRAINS}A01%2CC01`,
      query: {},
      codes: ['A01', 'C01'],
      at: NOON,
      status: 200,
    });
  });

  it('allows a preflight without logging it', async () => {
    expect(await call(STOPS, { method: 'OPTIONS' })).toMatchObject({
      status: 204,
      headers: { 'access-control-allow-headers': 'api_key' },
    });
    expect(agency.requests).toEqual([]);
  });
});

describe('refusals', () => {
  it('needs the key, in the header or the query', async () => {
    expect(await status(STOPS, {})).toBe(401);
    expect(await status(STOPS, { headers: { api_key: 'wrong' } })).toBe(401);
    expect(await status(`${STOPS}?api_key=${STAND_IN_KEY}`, {})).toBe(200);
  });

  it.each([
    [`${BUSES}9999999`, 400, '{"Message":"Stop Id not specified'],
    [`${TRAINS}A01,Z99`, 400, '{"Message":"Station Code(s) not specified'],
    [`${TRAINS}%`, 400, '{"Message":"Station Code(s) not specified'],
    [`${STOPS}?Lat=38.9`, 400, '{"Message":'],
    ['/Rail.svc/json/GetRailPredictions', 404, '{"statusCode":404'],
  ])('%s draws a %d', async (path, code, body) => {
    expect(await call(path)).toMatchObject({
      status: code,
      body: expect.stringContaining(body),
    });
  });

  it('turns away the eleventh call in a second, readably for a browser', async () => {
    for (let count = 0; count < 10; count += 1) {
      expect(await status(INCIDENTS)).toBe(200);
    }
    agency.setClock(() => NOON + 999);
    expect(await call(INCIDENTS)).toMatchObject({
      status: 429,
      headers: {
        'retry-after': '1',
        'access-control-allow-origin': '*',
        'access-control-expose-headers': 'Retry-After',
        'cache-control': 'no-cache',
      },
    });
    agency.setClock(() => NOON + 1000);
    expect(await status(INCIDENTS)).toBe(200);
  });
});

describe('scripts', () => {
  it.each([
    [{ json: null }, { status: 200, body: 'null' }],
    [
      { status: 502, text: '<html>' },
      { status: 502, body: '<html>' },
    ],
    [{ status: 403 }, { body: expect.stringContaining('call volume quota') }],
    [
      { empty: true },
      { body: expect.stringMatching(/Nw","Predictions":\[\]/) },
    ],
    [
      { status: 429, headers: { 'retry-after': '30' } },
      { headers: { 'retry-after': '30' } },
    ],
  ])('follow %j', async (reply, expected) => {
    agency.script('busPredictions', reply);
    expect(await call(`${BUSES}1001141`)).toMatchObject(expected);
  });

  it('rank the key, then all, then the endpoint, until cleared', async () => {
    agency.script('busStops', { status: 500 });
    agency.script('all', ({ query }) =>
      query.Lat ? { status: 503 } : undefined
    );
    expect(await status(`${STOPS}?Lat=1`, {})).toBe(401);
    expect(await status(`${STOPS}?Lat=1`)).toBe(503);
    expect(await status(STOPS)).toBe(500);
    agency.script('busStops', undefined);
    expect(await status(STOPS)).toBe(200);
  });

  it('delay an answer', async () => {
    agency.script('all', { delayMs: 40 });
    const answered = status(INCIDENTS);
    expect(await Promise.race([answered, sleep(20, 'waiting')])).toBe(
      'waiting'
    );
    expect(await answered).toBe(200);
  });

  it('hold an answer until a promise settles', async () => {
    let fail;
    agency.script('all', {
      after: new Promise((_, reject) => (fail = reject)),
    });
    const answered = status(INCIDENTS);
    await untilLogged();
    expect(agency.requests[0].status).toBeNull();
    fail(new Error('Settled'));
    expect(await answered).toBe(200);
  });

  it('drop a call', async () => {
    agency.script('all', { drop: true });
    await expect(call(INCIDENTS)).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(agency.requests).toMatchObject([{ status: null }]);
  });

  it('hang a call until a reset', async () => {
    agency.script('all', { hang: true });
    const hung = call(INCIDENTS);
    await untilLogged();
    agency.reset();
    await expect(hung).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(await status(INCIDENTS)).toBe(200);
    expect(agency.requests).toHaveLength(1);
  });
});

describe('replay', () => {
  const far = { StopID: '1', Name: 'K St NW+Far St', Lat: 38.91, Lon: -77 };
  const near = { StopID: '2', Name: 'K St NW+Near St', Lat: 38.9, Lon: -77 };
  const board = { StopName: 'Recorded', Predictions: [{ Minutes: 3 }] };
  const trains = [{ LocationCode: 'A01' }, { LocationCode: 'K01' }];
  const recordings = {
    'bus-stops/2023-03-all.json': { Stops: [far] },
    'bus-stops/2026-04-all.json': { Stops: [far, near] },
    'bus-stops/2026-11-all-trimmed.json': { Stops: [near] },
    'bus-predictions/2026-11-stop-1.json': board,
    'rail-predictions/2021-12-all.json': { Trains: trains },
    'rail-incidents/2026-08.json': { Incidents: [{ IncidentID: 'a' }] },
    'rail-incidents/2026-10.json': { Incidents: [] },
  };
  let folder;
  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'replies-'));
    for (const [name, body] of Object.entries(recordings)) {
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), JSON.stringify(body));
    }
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  it.each([
    [STOPS, { Stops: [far, near] }],
    [`${STOPS}?Lat=38.9&Lon=-77&Radius=2000`, { Stops: [near, far] }],
    [`${STOPS}?Lat=38.9&Lon=-77&Radius=500`, { Stops: [near] }],
    [`${BUSES}1`, board],
    [`${BUSES}2`, { StopName: 'K St Nw+near St', Predictions: [] }],
    [`${BUSES}1001141`, { Message: expect.stringContaining('Stop Id') }],
    [`${TRAINS}K01`, { Trains: [trains[1]] }],
    [INCIDENTS, { Incidents: [{ IncidentID: 'a' }] }],
    [STATIONS, { Stations: [] }],
  ])('answers %s from the recordings', async (path, body) => {
    agency.replay(folder);
    expect(await json(path)).toEqual(body);
  });

  it('refuses a folder that does not exist', () => {
    expect(() => agency.replay(join(folder, 'missing'))).toThrow('ENOENT');
  });
});
