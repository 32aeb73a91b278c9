import fc from 'fast-check';

import { arrivalRows } from './arrival-rows';

const route = fc.constantFrom('D10', 'D20', 'F19');
const buses = fc
  .array(
    fc.record({
      routeId: route,
      directionText: fc.constantFrom('East', 'West'),
      minutes: fc.nat(90),
    }),
    { size: 'medium' }
  )
  .map((all) => all.sort((a, b) => a.minutes - b.minutes));
const wayOf = ({ routeId, directionText }) => routeId + directionText;

test('each route and direction not hidden has one row, with its next three buses', () => {
  fc.assert(
    fc.property(buses, fc.array(route, { maxLength: 2 }), (due, hidden) => {
      const rows = arrivalRows(due, hidden);
      const shown = due.filter(({ routeId }) => !hidden.includes(routeId));
      expect(rows.map(wayOf)).toEqual([...new Set(shown.map(wayOf))]);
      for (const row of rows) {
        const own = due.filter((bus) => wayOf(bus) === wayOf(row));
        expect([row.next, ...row.later]).toEqual(
          own.slice(0, 3).map(({ minutes }) => minutes)
        );
      }
    })
  );
});
