import { readFileSync } from 'node:fs';

import { z } from 'zod';

export const LINE_CODES = ['RD', 'BL', 'OR', 'SV', 'GR', 'YL'] as const;

const lineSchema = z.enum(LINE_CODES);
const stationSchema = z.object({
  code: z.string(),
  together: z.string().nullable(),
  name: z.string(),
  shortName: z.string(),
  lineCodes: z.array(lineSchema),
});
const runSchema = z.object({
  line: lineSchema,
  platforms: z.array(z.string()),
});

export type LineCode = z.infer<typeof lineSchema>;
export type Station = Readonly<z.infer<typeof stationSchema>>;
export type Run = Readonly<z.infer<typeof runSchema>>;

function readTable<Row>(name: string, row: z.ZodType<Row>): readonly Row[] {
  const text = readFileSync(`src/transit/data/bundled/${name}.json`, 'utf8');
  return z.array(row).parse(JSON.parse(text));
}

export const STATIONS = readTable('stations', stationSchema);
export const RUNS = readTable('runs', runSchema);

export function stationOf(platform: string | undefined): Station {
  const station = STATIONS.find(
    ({ code, together }) => code === platform || together === platform
  );
  if (!station) throw new Error(`No station has the platform ${platform}`);
  return station;
}

function countNeighbours(station: Station): number {
  const neighbours = RUNS.flatMap(({ platforms }) => {
    const stops = platforms.map(stationOf);
    return stops.filter(
      (_, index) => stops[index - 1] === station || stops[index + 1] === station
    );
  });
  return new Set(neighbours).size;
}

/** True where lines cross or part. */
export function isTransfer(station: Station): boolean {
  return countNeighbours(station) > 2;
}

export function isTerminus(station: Station): boolean {
  return countNeighbours(station) === 1;
}

export function isAirport(station: Station): boolean {
  return station.name.endsWith('Airport');
}
