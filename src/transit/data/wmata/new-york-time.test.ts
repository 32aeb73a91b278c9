import fc from 'fast-check';

import { withNewYorkOffset } from './new-york-time';

const wallTime = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/New_York',
  dateStyle: 'short',
  timeStyle: 'medium',
});

test.each([
  ['2027-03-14T01:59:59', '-05:00'],
  ['2027-03-14T03:00:00', '-04:00'],
  ['2027-11-07T01:30:00', '-04:00'],
  ['2027-11-07T02:00:00', '-05:00'],
])('around a change of the clocks, %s is at %s', (wall, offset) => {
  expect(withNewYorkOffset(wall)).toBe(wall + offset);
});

test('any moment comes back, and never later than it was', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.4e9, max: 2.1e9 }), (seconds) => {
      const wall = wallTime.format(seconds * 1000);
      const read = Date.parse(withNewYorkOffset(wall.replace(' ', 'T')));
      expect(wallTime.format(read)).toBe(wall);
      expect(read).toBeLessThanOrEqual(seconds * 1000);
    }),
    { numRuns: 1000 }
  );
});

test.each(['', 'soon', '2027-02-30T10:00:00', '2027-01-07T24:00:00'])(
  '%j is no time',
  (sent) => {
    expect(withNewYorkOffset(sent)).toBeNull();
  }
);

test('any text gives null or a real moment', () => {
  const nearlyTime = fc.stringMatching(
    /^\d{4}-[01]\d-[0-3]\dT[0-2]\d:[0-6]\d:[0-6]\d$/
  );
  fc.assert(
    fc.property(fc.oneof(nearlyTime, fc.string()), (sent) => {
      expect(new Date(withNewYorkOffset(sent)).getTime()).not.toBeNaN();
    }),
    { numRuns: 500 }
  );
});
