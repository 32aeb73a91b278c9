import * as z from 'zod/mini';

import { listOf } from '@/core/good-rows';

// Each model is a schema, so that stored copies are checked when read back.
type Model<Schema extends z.ZodMiniType> = Readonly<z.infer<Schema>>;

const place = { name: z.string(), lat: z.number(), lon: z.number() };
const strings = z.array(z.string());
const maybeString = z.nullable(z.string());
const isoTime = z.nullable(z.iso.datetime({ offset: true }));

export const busStop = z.object({
  stopId: z.string(),
  ...place,
  routes: strings,
});
export type BusStop = Model<typeof busStop>;

const busPrediction = z.object({
  routeId: z.string(),
  directionText: z.string(),
  minutes: z.int32(),
  vehicleId: z.string(),
});
export type BusPrediction = Model<typeof busPrediction>;

export const stopArrivals = z.object({
  stopName: z.string(),
  /** Soonest first. */
  predictions: listOf(busPrediction),
});
export type StopArrivals = Model<typeof stopArrivals>;

export const station = z.object({
  code: z.string(),
  /** The other platform of a two-level station. */
  together: maybeString,
  ...place,
  shortName: z.string(),
  lineCodes: strings,
});
export type Station = Model<typeof station>;

export const entrance = z.object({
  id: z.string(),
  ...place,
  stationCodes: strings,
  isElevator: z.boolean(),
  /** The agency's words. A bundled entrance has none. */
  description: z.string(),
  corner: maybeString,
});
export type Entrance = Model<typeof entrance>;

export const trainPrediction = z.object({
  stationCode: z.string(),
  line: z.string(),
  group: z.string(),
  service: z.enum(['regular', 'last', 'noPassengers']),
  destinationCode: maybeString,
  destinationName: z.string(),
  cars: maybeString,
  status: z.enum(['boarding', 'arriving', 'minutes', 'unknown']),
  minutes: z.nullable(z.int32()),
});
export type TrainPrediction = Model<typeof trainPrediction>;

export const incident = z.object({
  id: z.string(),
  mode: z.enum(['rail', 'bus']),
  type: z.string(),
  /** Routes, line codes or, now and then, a station's name. */
  affected: strings,
  description: z.string(),
  updatedAt: isoTime,
});
export type Incident = Model<typeof incident>;

export const outage = z.object({
  stationCode: z.string(),
  unitName: z.string(),
  unitType: z.enum(['ELEVATOR', 'ESCALATOR']),
  location: z.string(),
  symptom: z.string(),
  outSince: isoTime,
  /** The end of a Washington day, written with Washington's offset. */
  estimatedReturn: isoTime,
});
export type Outage = Model<typeof outage>;

export const LINE_CODES = ['RD', 'BL', 'OR', 'SV', 'GR', 'YL'] as const;
export type LineCode = (typeof LINE_CODES)[number];

export function isLineCode(code: string): code is LineCode {
  return LINE_CODES.some((line) => line === code);
}
