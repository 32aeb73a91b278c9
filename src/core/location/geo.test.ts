import fc from 'fast-check';

import { distanceText } from './distance-text';
import { metresBetween, movedBy, nearestFirst } from './geo';

const ORIGIN = { lat: 38.8977, lon: -77.0365 };
const metres = fc.integer({ min: -1200, max: 1200 });
const place = fc
  .record({ east: metres, north: metres })
  .map((offset) => movedBy(ORIGIN, offset));

test('a quarter of a meridian, and a degree along the 60th parallel', () => {
  expect(metresBetween({ lat: 0, lon: 5 }, { lat: 90, lon: 5 })).toBeCloseTo(
    10_007_543,
    -1
  );
  expect(metresBetween({ lat: 60, lon: 0 }, { lat: 60, lon: 1 })).toBeCloseTo(
    55_597,
    -1
  );
});

test('nearestFirst keeps exactly what is in reach, in order', () => {
  fc.assert(
    fc.property(fc.array(place), (places) => {
      const away = (each) => metresBetween(ORIGIN, each);
      expect(nearestFirst(places, ORIGIN, 805).map(away)).toEqual(
        places
          .map(away)
          .filter((far) => far <= 805)
          .sort((a, b) => a - b)
      );
    })
  );
});

test.each([
  [0, 0, '0 ft'],
  [0, 271, '890 ft N'],
  [-100, -100, '460 ft SW'],
  [-305, 0, '0.2 mi W'],
  [20_000, 0, '12 mi E'],
])('%d m east and %d m north reads "%s"', (east, north, words) => {
  expect(distanceText(ORIGIN, movedBy(ORIGIN, { east, north }))).toBe(words);
});
