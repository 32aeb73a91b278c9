import { stationBoard } from '@/features/rail/domain/board';
import {
  mergeEntrances,
  mergeStations,
  networkOf,
} from '@/features/rail/domain/network';
import {
  entrancesOf,
  namesOf,
  platformsOf,
} from '@/features/rail/domain/stations';
import { BUNDLED_RAIL } from '@/transit/data/bundled';
import { incidentsOn } from '@/transit/domain/incidents';

import { heard, withRecordings } from './through-client';

const network = networkOf(BUNDLED_RAIL);
const trainsIn = (file) =>
  heard(`rail-predictions/${file}`, (api) => api.trains(['A01']));
const stationsIn = (file) => heard(`stations/${file}`, (api) => api.stations());
const entrancesIn = (file) =>
  heard(`entrances/${file}`, (api) => api.entrances());
const incidentsIn = (file) =>
  heard(`rail-incidents/${file}`, (api) => api.railIncidents());
const boardsOf = (trains) =>
  network.stations.map((station) =>
    stationBoard(
      station,
      trains.filter((train) =>
        platformsOf(station).includes(train.stationCode)
      ),
      network
    )
  );

withRecordings('recorded rail replies', () => {
  test.each([
    ['2016-02-A01', 4, 0, 0, 63],
    ['2021-12-all', 454, 18, 9, 7083],
    ['2021-12-multi', 11, 0, 1, 131],
    ['2023-03-A15-terminal', 2, 0, 0, 30],
    ['2026-08-N06', 6, 0, 0, 124],
    ['2026-10-K01', 6, 0, 0, 62],
    ['2026-10-all-last-trains', 105, 6, 11, 986],
    ['2026-11-all-trimmed', 161, 12, 4, 932],
  ])('predictions %s', async (file, count, boarding, arriving, allMinutes) => {
    const trains = await trainsIn(file);
    expect(trains).toHaveLength(count);
    expect(trains.filter(({ status }) => status === 'boarding')).toHaveLength(
      boarding
    );
    expect(trains.filter(({ status }) => status === 'arriving')).toHaveLength(
      arriving
    );
    expect(trains.reduce((sum, { minutes }) => sum + minutes, 0)).toBe(
      allMinutes
    );

    const signs = boardsOf(trains)
      .flat()
      .map(({ destination }) => destination);
    expect(
      signs.filter(
        (sign) => !['', 'Train'].includes(sign) && !network.stationNamed(sign)
      )
    ).toEqual([]);
  });

  test('each last train has a direction, and none is shown twice', async () => {
    const boards = boardsOf(await trainsIn('2026-10-all-last-trains'));
    const last = boards.flat().filter(({ service }) => service === 'last');
    expect(last.length).toBeGreaterThan(30);
    expect(
      last.filter((row) => !row.destination && row.toward.length === 0)
    ).toEqual([]);
    for (const board of boards) {
      const timed = board
        .filter((row) => row.line !== 'No')
        .map((row) => `${row.line} ${row.group} ${row.minutes}`);
      expect(timed).toEqual([...new Set(timed)]);
    }
  });

  test.each([
    ['2023-03-all', 101, 'A01 C01 RD'],
    ['2024-08-all', 102, 'A01 C01 RD'],
    ['2025-11-BL', 28, 'C01 A01 BL,OR,SV'],
    ['2025-11-GR', 21, 'E01 null GR,YL'],
    ['2025-11-OR', 26, 'C01 A01 BL,OR,SV'],
    ['2025-11-RD', 27, 'A01 C01 RD'],
    ['2025-11-SV', 34, 'C01 A01 BL,OR,SV'],
    ['2025-11-YL', 18, 'C07 null BL,YL'],
  ])('stations %s', async (file, count, first) => {
    const sent = await stationsIn(file);
    expect(sent).toHaveLength(count);
    expect(`${sent[0].code} ${sent[0].together} ${sent[0].lineCodes}`).toBe(
      first
    );
    expect(mergeStations(network.stations, sent)).toEqual(network.stations);
  });

  test.each([
    ['2021-12-all', 246, 71, 'East Building Entrance (Hyatt) to Red Lines'],
    ['2023-03-all', 272, 78, '11th St NW & G St NW'],
  ])('entrances %s', async (file, count, elevators, name) => {
    const sent = await entrancesIn(file);
    expect(sent).toHaveLength(count);
    expect(sent.filter(({ isElevator }) => isElevator)).toHaveLength(elevators);
    expect(sent[0]).toMatchObject({ name, stationCodes: ['A01', 'C01'] });
  });

  test('two weekly refreshes keep Silver at New Carrollton, and 275 entrances', async () => {
    let { stations, entrances } = network;
    for (let week = 0; week < 2; week += 1) {
      stations = mergeStations(stations, await stationsIn('2024-08-all'));
      entrances = mergeEntrances(
        entrances,
        await entrancesIn('2023-03-all'),
        stations
      );
    }
    expect(stations.find(({ code }) => code === 'D13').lineCodes).toContain(
      'SV'
    );
    expect(entrances).toHaveLength(275);
    expect(entrancesOf(network.stationAt('C11'), entrances)).toHaveLength(3);
  });

  test.each([
    ['2021-12-all', 49, 8, 'A07X01', '2021-08-30T04:02:00-04:00', '2023-07-31'],
    ['2023-03-A01', 1, 0, 'A01W01', '2023-01-04T04:27:00-05:00', '2023-05-05'],
    ['2023-03-all', 34, 2, 'A01W01', '2023-01-04T04:27:00-05:00', '2023-05-05'],
    [
      '2026-06-escalators-rebuilt',
      21,
      0,
      'A08N06',
      '2026-06-11T10:49:00-04:00',
      '2026-06-13',
    ],
  ])(
    'outages %s',
    async (file, count, elevators, unitName, outSince, returnDay) => {
      const sent = await heard(`outages/${file}`, (api) => api.outages());
      expect(sent).toHaveLength(count);
      expect(
        sent.filter(({ unitType }) => unitType === 'ELEVATOR')
      ).toHaveLength(elevators);
      expect(sent[0]).toMatchObject({
        unitName,
        outSince,
        estimatedReturn: `${returnDay}T23:59:59-04:00`,
      });
    }
  );

  test.each([
    ['2016-02', 3, 'Delay RD 2016-02-17T23:09:26-05:00'],
    ['2022-05', 4, 'Alert GR,YL 2022-05-16T04:25:26-04:00'],
    ['2023-03', 1, 'Alert YL 2023-03-08T05:23:33-05:00'],
    ['2026-08', 5, 'Alert GR 2026-08-09T05:33:57-04:00'],
    ['2026-10-empty', 0, undefined],
  ])('incidents %s', async (file, count, newest) => {
    const incidents = await incidentsIn(file);
    expect(incidents).toHaveLength(count);
    expect(
      incidents.map(
        (each) => `${each.type} ${each.affected} ${each.updatedAt}`
      )[0]
    ).toBe(newest);
  });

  test('an incident on "l\'enfant plaza;" reaches that station alone', async () => {
    const incidents = await incidentsIn('2022-05');
    const at = (code) =>
      incidentsOn(incidents, namesOf(network.stationAt(code))).flatMap(
        ({ affected }) => affected
      );
    expect(at('D03')).toContain("L'Enfant Plaza");
    expect(at('A03')).toEqual(['RD']);
  });
});
