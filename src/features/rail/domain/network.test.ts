import fc from 'fast-check';

import { BUNDLED_RAIL } from '@/transit/data/bundled';

import { mergeEntrances, mergeStations } from './network';
import { searchStations } from './station-search';
import { entrancesOf } from './stations';

const { stations, entrances } = BUNDLED_RAIL;
const at = (code, all = stations) =>
  all.find((station) => station.code === code);

test('all 98 stations are bundled, each with a line and an entrance', () => {
  expect(stations).toHaveLength(98);
  expect(
    stations.filter(
      (each) =>
        each.lineCodes.length === 0 || entrancesOf(each, entrances).length === 0
    )
  ).toEqual([]);
});

test('a refresh adds stations and lines, and removes none', () => {
  const merged = mergeStations(stations, [
    { ...at('D13'), lineCodes: ['BL'] },
    { ...at('D13'), code: 'Z01', name: 'Georgetown' },
  ]);
  expect(merged).toHaveLength(99);
  expect(at('D13', merged).lineCodes).toEqual(['OR', 'SV', 'BL']);
});

test('entrances sent for either platform replace the station’s, and no other', () => {
  const sent = [{ id: 'new', stationCodes: ['C01'] }];
  const merged = mergeEntrances(entrances, sent, stations);
  expect(entrancesOf(at('A01'), merged)).toEqual(sent);
  expect(entrancesOf(at('A02'), merged)).toEqual(
    entrancesOf(at('A02'), entrances)
  );
});

test.each([
  ['lenfant', 'D03'],
  ['L’Enfant', 'D03'],
  ['gallery place', 'B01'],
  ['u st', 'E03'],
  ['mount vernon square', 'E01'],
  ['pentagon station', 'C07'],
  ['union station', 'B03'],
  ['DCA', 'C10'],
  ['white flint', 'A12'],
])('%j finds %s first', (typed, code) => {
  expect(searchStations(stations, typed)[0].code).toBe(code);
});

test('every station is found whatever the case, spaces and punctuation', () => {
  const messy = fc
    .tuple(
      fc.constantFrom(...stations),
      fc.constantFrom('', ' ', '  ', '-', '. ')
    )
    .chain(([station, between]) =>
      fc.tuple(
        fc.constant(station),
        fc.mixedCase(
          fc.constant(` ${station.shortName} `.replace(/\W+/g, between))
        )
      )
    );
  fc.assert(
    fc.property(messy, ([station, typed]) => {
      expect(searchStations(stations, typed)[0]).toBe(station);
    }),
    { numRuns: 300 }
  );
});
