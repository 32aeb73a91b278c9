import type { TrainRow } from '../wire';
import {
  type Call,
  CALLS,
  type Group,
  isTerminal,
  OUT_OF_SERVICE,
} from './rail-timetable';
import { platform } from './stations';
import { chance, type Due, soonestFirst, tripsDue } from './timetable';

type Train = Call & Due;
interface Sign {
  readonly Destination: string;
  readonly DestinationCode: string | null;
  readonly DestinationName: string;
}

const ROWS_PER_GROUP = 3;
const ARRIVING_SECONDS = 35;
const BLANK_SPELL_MS = 5 * 60_000;
const SIGN_NAMES: Readonly<Record<string, string>> = {
  E01: 'Mt Vernon Sq',
  G05: 'Largo',
  J03: 'Franconia',
  K08: 'Vienna',
};
/** Spellings that some platforms send in place of a name and a code. */
const SHORT_FORMS: Readonly<Record<string, readonly string[]>> = {
  A15: ['Shady Grv'],
  D13: ['NewCrlton', 'New Crlton'],
  E01: ['Mt Vern Sq'],
};

const uncoded = (text: string): Sign => ({
  Destination: text,
  DestinationCode: null,
  DestinationName: text,
});

function signOf({ line, code, destination }: Train): Sign {
  if (line === OUT_OF_SERVICE) return uncoded('No Passenger');
  const spellings = [undefined, ...(SHORT_FORMS[destination] ?? [])];
  const shortForm = spellings[Number(code.slice(1)) % spellings.length];
  if (shortForm && !isTerminal(code)) return uncoded(shortForm);
  const { Name } = platform(destination);
  const text = SIGN_NAMES[destination] ?? Name;
  return {
    Destination: isTerminal(code) ? text.toUpperCase() : text,
    DestinationCode: destination,
    DestinationName: Name,
  };
}

function carsOf({ line, code, service, trip }: Train): string | null {
  if (isTerminal(code)) return null;
  const draw = chance('cars', service.id, trip);
  if (line === OUT_OF_SERVICE || draw < 0.06) return '-';
  return draw < 0.4 ? '6' : '8';
}

function minutesOf({ secondsAway }: Train): string {
  if (secondsAway <= 0) return 'BRD';
  if (secondsAway <= ARRIVING_SECONDS) return 'ARR';
  return String(Math.round(secondsAway / 60));
}

/** A terminal lists a departure on either track or both, or goes blank. */
function groupsOf(train: Train, now: number): readonly Group[] {
  const { code, group, service, trip } = train;
  if (!isTerminal(code)) return [group];
  if (chance('blank', code, Math.floor(now / BLANK_SPELL_MS)) < 0.1) return [];
  if (chance('both', service.id, trip) < 0.35) return ['1', '2'];
  return trip % 2 === 0 ? ['1'] : ['2'];
}

export function railPredictions(now: number): TrainRow[] {
  const listed = new Map<string, number>();
  return CALLS.flatMap((call) =>
    tripsDue(call.service, call.offset, now).map((due) => ({ ...call, ...due }))
  )
    .flatMap((train) =>
      groupsOf(train, now).map((group) => ({ ...train, group }))
    )
    .sort(soonestFirst)
    .filter(({ code, group }) => {
      const place = (listed.get(code + group) ?? 0) + 1;
      listed.set(code + group, place);
      return place <= ROWS_PER_GROUP;
    })
    .map((train) => ({
      Car: carsOf(train),
      ...signOf(train),
      Group: train.group,
      Line: train.line,
      LocationCode: train.code,
      LocationName: platform(train.code).Name,
      Min: minutesOf(train),
    }));
}
