import fc from 'fast-check';

import busRuns from './demo/bus-runs.json';
import { demoFeed as feed } from './demo/feed';

const NOON = Date.parse('2027-01-07T12:00:00-05:00');
const MINUTE = 60_000;

const atAnyTime = (check) =>
  fc.assert(
    fc.property(fc.nat(400 * 86_400), (seconds) => {
      check(NOON + seconds * 1000);
    }),
    { seed: 7, numRuns: 10, unbiased: true }
  );
const moments = (count, stepMs) =>
  Array.from({ length: count }, (_, index) => NOON + index * stepMs);
const withoutRepeats = (values) =>
  values.filter((value, index) => value !== values[index - 1]);

describe('buses', () => {
  const buses = (stop, now) => feed.busPredictions(stop, now).Predictions;

  it('serve every route of every stop at all hours, soonest first', () =>
    atAnyTime((now) => {
      for (const { StopID, Routes } of feed.busStops()) {
        const rows = buses(StopID, now);
        const minutes = rows.map((row) => row.Minutes);
        expect(new Set(rows.map((row) => row.RouteID))).toEqual(
          new Set(Routes)
        );
        expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
      }
    }));

  it('count down, arrive and are replaced', () => {
    const d80 = (now) =>
      buses('1001141', now).filter((row) => row.RouteID === 'D80');
    const { TripID, Minutes } = d80(NOON)[1];
    const seen = moments(100, 20_000).map(
      (now) => d80(now).find((row) => row.TripID === TripID)?.Minutes ?? 'gone'
    );
    expect(withoutRepeats(seen)).toEqual([
      ...Array.from({ length: Minutes + 1 }, (_, index) => Minutes - index),
      'gone',
    ]);
    expect(d80(NOON + 60 * MINUTE).length).toBeGreaterThan(3);
  });

  it('agree from one stop to the next', () =>
    atAnyTime((now) => {
      for (const { route, headsign, calls } of busRuns) {
        const [from, to = from] = calls;
        const here = buses(from.stop, now).find(
          (row) => row.RouteID === route && row.DirectionText === headsign
        );
        const there = buses(to.stop, now).find(
          (row) => row.TripID === here.TripID
        );
        const ride = (to.seconds - from.seconds) / 60;
        expect(there.VehicleID).toBe(here.VehicleID);
        // Minutes are whole, and a bus reads 0 for 15 seconds after it arrives.
        expect(Math.abs(there.Minutes - here.Minutes - ride)).toBeLessThan(
          1.25
        );
      }
    }));

  it('are named as in the real feed', () => {
    const { StopName, Predictions } = feed.busPredictions('1001141', NOON);
    expect(StopName).toBe('H St Nw+madison Pl Nw');
    expect(
      Object.fromEntries(
        Predictions.map((row) => [row.RouteID, row.DirectionText])
      )
    ).toEqual({
      D10: 'East to Southern Av',
      D20: 'East to Minnesota Av',
      D80: 'South to Union Station',
      D94: 'East to Gallery Place',
      F19: 'South to Mt Vernon',
    });
  });
});

describe('trains', () => {
  const boards = moments(45, 20_000).map(feed.railPredictions);
  const spread = moments(40, 7 * MINUTE).map(feed.railPredictions);
  const toGlenmont = (board, code) =>
    board.find(
      (row) => row.LocationCode === code && row.DestinationCode === 'B11'
    );

  it('count down, arrive, board and are replaced', () => {
    const seen = boards.map((board) => toGlenmont(board, 'A01').Min);
    expect(withoutRepeats(seen).join(' ')).toMatch(/4 3 2 1 ARR BRD [4-7]/);
  });

  it('agree from one station to the next', () => {
    const board = boards.find((each) => toGlenmont(each, 'A02').Min === 'BRD');
    const { Car } = toGlenmont(board, 'A02');
    expect(['A01', 'B01'].map((code) => toGlenmont(board, code))).toMatchObject(
      [
        { Car, Min: expect.stringMatching(/^[12]$/) },
        { Car, Min: '3' },
      ]
    );
  });

  it('list at most three to a track, and board one at a time', () => {
    const mostOnOneTrack = (rows) => {
      const counts = {};
      for (const { LocationCode, Group } of rows) {
        counts[LocationCode + Group] = (counts[LocationCode + Group] ?? 0) + 1;
      }
      return Math.max(...Object.values(counts));
    };
    for (const board of spread) {
      const boarding = board.filter((row) => row.Min === 'BRD' && row.Car);
      expect(mostOnOneTrack(board)).toBe(3);
      expect(mostOnOneTrack(boarding)).toBe(1);
    }
  });

  it.each([
    { DestinationName: 'Shady Grv', DestinationCode: null },
    { DestinationName: 'NewCrlton', DestinationCode: null },
    { DestinationName: 'No Passenger', Line: '--' },
    { Car: '-', Line: 'RD' },
    { Car: null, Destination: 'GLENMONT', LocationCode: 'A15' },
  ])('have the oddity %j', (oddity) => {
    const fields = Object.entries(oddity);
    const matches = (row) => fields.every(([key, value]) => row[key] === value);
    expect(spread.flat().some(matches)).toBe(true);
  });

  it('list only departures at a terminal: at times twice, at times none', () => {
    const lists = spread.map((board) =>
      board.filter((row) => row.LocationCode === 'B11')
    );
    expect(lists.flat().every((row) => row.DestinationCode !== 'B11')).toBe(
      true
    );
    expect(lists.some(([a, b]) => b && a.Min === b.Min)).toBe(true);
    expect(lists).toContainEqual([]);
  });
});

describe('alerts', () => {
  it.each([
    ['2027-01-07T17:30:00Z', '2027-01-07T11:56:00'],
    ['2027-07-07T05:30:00Z', '2027-07-07T00:56:00'],
  ])('at %s are stamped in New York time', (now, stamp) => {
    expect(feed.railIncidents(Date.parse(now))[1].DateUpdated).toBe(stamp);
  });

  it.each(['railIncidents', 'busIncidents', 'outages'])(
    'keep %s the same between polls',
    (endpoint) => {
      expect(feed[endpoint](NOON + 59 * MINUTE)).toEqual(feed[endpoint](NOON));
    }
  );

  it('count outage days from the date in New York', () => {
    const rows = feed.outages(Date.parse('2027-01-07T23:30:00-05:00'));
    expect(
      rows.map((row) => [
        row.StationCode,
        row.UnitType,
        row.EstimatedReturnToService,
      ])
    ).toEqual([
      ['A01', 'ESCALATOR', '2027-02-17T23:59:59'],
      ['A03', 'ESCALATOR', '2027-01-05T23:59:59'],
      ['C01', 'ELEVATOR', '2027-01-09T23:59:59'],
      ['C01', 'ESCALATOR', null],
      ['E04', 'ELEVATOR', '2027-01-08T23:59:59'],
    ]);
  });
});

it("gives entrances in the agency's form", () => {
  expect(feed.entrances()).toContainEqual(
    expect.objectContaining({
      Name: '12TH ST NW & G ST NW (ELEVATOR)',
      StationCode1: 'A01',
      StationCode2: 'C01',
      Description: expect.stringMatching(/^Elevator entrance/),
    })
  );
});
