import fc from 'fast-check';

import { BUNDLED_RAIL } from '@/transit/data/bundled';

import { cutForCard, stationBoard } from './board';
import { estimate, minutesElapsed } from './estimate';
import { networkOf } from './network';

const network = networkOf(BUNDLED_RAIL);
const TRAIN = {
  stationCode: 'C05',
  line: 'OR',
  group: '1',
  service: 'regular',
  destinationCode: null,
  destinationName: 'Vienna',
  status: 'minutes',
  minutes: 6,
};
const boardAt = (code, trains) =>
  stationBoard(
    network.stationAt(code),
    trains.map((train, cars) => ({ ...TRAIN, cars, ...train })),
    network
  );

const time = fc.oneof(
  fc.nat(40).map((minutes) => ({ minutes })),
  fc.constantFrom(
    { status: 'boarding', minutes: 0 },
    { status: 'arriving', minutes: 0 },
    { status: 'unknown', minutes: null }
  )
);
const way = fc.record({
  line: fc.constantFrom('OR', 'SV'),
  group: fc.constantFrom('1', '2'),
  destinationName: fc.constantFrom('Vienna', 'Ashburn'),
});
const boards = fc
  .array(fc.tuple(time, way), { maxLength: 18, size: 'max' })
  .map((all) =>
    boardAt(
      'C05',
      all.map(([when, where]) => ({ ...when, ...where }))
    )
  );

function expectSorted(rows) {
  const order = rows.map(
    ({ status, minutes }) =>
      ({ boarding: -2, arriving: -1, unknown: 999 })[status] ?? minutes
  );
  expect(order).toEqual([...order].sort((a, b) => a - b));
}

test('rows stay sorted: live, estimated and cut for a card', () => {
  fc.assert(
    fc.property(boards, fc.nat(45), (board, elapsed) => {
      [
        board,
        estimate(board, elapsed),
        cutForCard(estimate(board, elapsed)),
      ].forEach(expectSorted);
    })
  );
});

test('an estimate never grows, goes negative or comes back', () => {
  const age = fc.integer({ min: -600_000, max: 2_400_000 });
  fc.assert(
    fc.property(boards, age, fc.nat(600_000), (board, ageMs, more) => {
      const later = estimate(board, minutesElapsed(ageMs + more));
      for (const earlier of [board, estimate(board, minutesElapsed(ageMs))]) {
        for (const { cars, minutes } of later) {
          expect(minutes ?? 0).toBeGreaterThanOrEqual(0);
          expect(minutes ?? 0).toBeLessThanOrEqual(
            earlier.find((row) => row.cars === cars).minutes ?? 0
          );
        }
      }
    })
  );
});

test.each([
  [6, 119, 'minutes 5'],
  [6, 120, 'minutes 4'],
  [6, 360, 'arriving 0'],
  [6, 420, ''],
  [40, 1800, 'minutes 10'],
  [40, 1801, ''],
])('"%d" after %d s is %j', (minutes, seconds, shown) => {
  const rows = estimate(
    boardAt('C05', [{ minutes }]),
    minutesElapsed(seconds * 1000)
  );
  expect(rows.map((row) => `${row.status} ${row.minutes}`).join()).toBe(shown);
});

test('rows with no time go with the last timed row', () => {
  const board = boardAt('C05', [{}, { status: 'unknown', minutes: null }]);
  expect([6, 7].map((elapsed) => estimate(board, elapsed).length)).toEqual([
    2, 0,
  ]);
});

test('a card keeps the next train for every line, direction and destination', () => {
  const wayOf = ({ line, group, destination }) => line + group + destination;
  fc.assert(
    fc.property(boards, (board) => {
      const card = cutForCard(board);
      const ways = new Set(board.map(wayOf));
      ways.forEach((each) =>
        expect(card).toContain(board.find((row) => wayOf(row) === each))
      );
      expect(card).toHaveLength(Math.max(ways.size, Math.min(6, board.length)));
    })
  );
});

test('only at a terminal is a row on both tracks one train', () => {
  const both = [{ group: '1' }, { group: '2' }];
  expect([boardAt('D13', both).length, boardAt('C05', both).length]).toEqual([
    1, 2,
  ]);
});

test('a last train takes its direction from its track, or joins its named twin', () => {
  const last = { service: 'last', destinationName: 'LastTrain', group: '2' };
  expect(boardAt('C05', [last])).toMatchObject([
    { destination: '', toward: ['Vienna'] },
  ]);
  expect(boardAt('C05', [last, { group: '2' }])).toMatchObject([
    { destination: 'Vienna', service: 'last' },
  ]);
});
