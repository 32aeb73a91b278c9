import fc from 'fast-check';

import { metresBetween, movedBy } from '@/core/location/geo';
import { DOWNTOWN } from '@/transit/domain/service-area';

import { tidyNickname } from './saved-stop';
import { areaToFetch, isPlausibleList, newsIn } from './stop-list';
import { searchStops } from './stop-search';
import { placeAmongTwins } from './twins';

const stop = (stopId, name, north, east = 0) => ({
  stopId,
  name,
  routes: ['D50'],
  ...movedBy(DOWNTOWN, { north, east }),
});
const STOPS = [
  stop('1001677', 'U St NW & 14 St NW', 2000),
  stop('1001691', '14th St NW & U St NW', 1900),
  stop('1002500', '14 St NW & Upshur St NW', 100),
  stop('3000140', '114 Av & U St', 50),
];
const found = (typed) =>
  searchStops(STOPS, typed, DOWNTOWN).map(({ stopId }) => stopId);

test('case, spaces, punctuation and order do not change a search', () => {
  const filler = fc.stringMatching(/^[ .,&+/()-]{1,3}$/);
  const words = fc
    .tuple(
      fc.constantFrom('14', '14th'),
      fc.constant('u'),
      fc.constantFrom('', 'and', 'st', 'street', 'nw', 'bus stop')
    )
    .chain((each) => fc.shuffledSubarray(each, { minLength: 3 }));
  const typed = fc
    .tuple(words, filler)
    .map(([each, between]) => between + each.join(between));
  fc.assert(
    fc.property(fc.mixedCase(typed), (messy) => {
      expect(found(messy)).toEqual(['1001691', '1001677', '1002500']);
    })
  );
});

test('a stop number is found whole, spaced out or begun', () => {
  expect(found('#100 1677')).toEqual(['1001677']);
  expect(found('10016')).toEqual(['1001691', '1001677']);
});

test('no text breaks a search or overfills a nickname', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary', size: 'medium' }), fc.string()),
      (typed) => {
        expect(found(typed).length).toBeLessThanOrEqual(STOPS.length);
        expect([...tidyNickname(typed)].length).toBeLessThanOrEqual(40);
        expect(tidyNickname(typed).isWellFormed()).toBe(true);
      }
    )
  );
});

test('twins are ranked along the way that they are spread', () => {
  const all = [
    stop('1', 'K St', 0),
    stop('2', 'K St', 5, 30),
    stop('3', 'K St', 5000),
  ];
  expect(all.map((each) => placeAmongTwins(each, all))).toEqual([
    { axis: 'east', rank: 1, of: 2 },
    { axis: 'east', rank: 0, of: 2 },
    undefined,
  ]);
});

test('an area is rounded to 0.005°, and there is none near the rider', () => {
  const metres = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(fc.record({ east: metres, north: metres }), (offset) => {
      const centre = movedBy(DOWNTOWN, offset);
      expect(areaToFetch(centre, [])).toMatch(/^38\.\d\d[05],-77\.\d\d[05]$/);
      expect(areaToFetch(centre, [DOWNTOWN]) === undefined).toBe(
        metresBetween(centre, DOWNTOWN) <= 805
      );
    })
  );
});

test('an empty or much shorter list is not believed', () => {
  expect(isPlausibleList([])).toBe(false);
  expect(isPlausibleList(STOPS.slice(2), STOPS)).toBe(false);
  expect(isPlausibleList(STOPS.slice(1), STOPS)).toBe(true);
});

test('an area’s news is its new and changed stops', () => {
  const news = [{ ...STOPS[1], routes: ['C1'] }, stop('9', 'New St', 0)];
  expect(newsIn([STOPS[0], ...news], STOPS)).toEqual(news);
});
