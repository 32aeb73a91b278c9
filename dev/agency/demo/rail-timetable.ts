import runs from '../../../src/transit/data/bundled/runs.json';
import { metresBetween } from '../geo';
import { platform } from './stations';
import type { Service } from './timetable';

export type Group = '1' | '2';

/** One service's stop at one platform. */
export interface Call {
  readonly service: Service;
  readonly line: string;
  readonly group: Group;
  readonly code: string;
  readonly destination: string;
  /** Seconds after the train passes downtown, negative before. */
  readonly offset: number;
}

export const OUT_OF_SERVICE = '--';

const DOWNTOWN = ['A01', 'C01', 'F01'];
const SECONDS_PER_STOP = 55;
const METRES_PER_SECOND = 21;
const USUAL = { headway: 600, phase: 0, drift: 40, dwell: 25, horizon: 2400 };
/** The phases keep trains that share a track apart. */
const LINE_TIMES: Readonly<Record<string, Partial<typeof USUAL>>> = {
  RD: { headway: 360 },
  OR: { phase: 200 },
  SV: { phase: 400 },
  GR: { phase: 300 },
  [OUT_OF_SERVICE]: { headway: 360 * 9, phase: 180, horizon: 360 },
};

/** A line's patterns take turns, so each runs that much less often. */
function timesOf(line: string, turn: number, turns: number): typeof USUAL {
  const times = { ...USUAL, ...LINE_TIMES[line] };
  return {
    ...times,
    headway: times.headway * turns,
    phase: times.phase + times.headway * turn,
  };
}

/** A train is not listed where its run ends. */
function callsAlong(
  codes: readonly string[],
  line: string,
  group: Group,
  times: typeof USUAL
): Call[] {
  const destination = codes.at(-1) ?? '';
  const service = { ...times, id: `${line}/${codes[0]}/${destination}` };
  let metres = 0;
  const stops = codes.slice(0, -1).map((code, index) => {
    metres += metresBetween(platform(codes[index - 1] ?? code), platform(code));
    return { code, at: index * SECONDS_PER_STOP + metres / METRES_PER_SECOND };
  });
  const downtownAt = stops.find(({ code }) => DOWNTOWN.includes(code))?.at ?? 0;
  return stops.map(({ code, at }) => ({
    service,
    line,
    group,
    code,
    destination,
    offset: at - downtownAt,
  }));
}

const PATTERNS = [
  ...runs,
  ...runs
    .filter(({ line }) => line === 'RD')
    .map(({ platforms }) => ({ line: OUT_OF_SERVICE, platforms })),
];

export const CALLS: readonly Call[] = PATTERNS.flatMap((pattern) => {
  const { line, platforms } = pattern;
  const siblings = PATTERNS.filter((other) => other.line === line);
  const times = timesOf(line, siblings.indexOf(pattern), siblings.length);
  return [
    ...callsAlong(platforms, line, '1', times),
    ...callsAlong([...platforms].reverse(), line, '2', times),
  ];
});

const PASSED_THROUGH = new Set(
  runs.flatMap(({ platforms }) => platforms.slice(1, -1))
);

export const isTerminal = (code: string): boolean => !PASSED_THROUGH.has(code);
