import type { Station, TrainPrediction } from '@/transit/domain/models';

import type { RailNetwork } from './network';
import { isTerminal } from './stations';

const ROWS_ON_A_CARD = 6;

/** One train, as the rider sees it. */
export interface TrainRow extends Pick<
  TrainPrediction,
  'line' | 'group' | 'service' | 'cars' | 'status' | 'minutes'
> {
  /** Empty for a train signed only "LastTrain" or "No Passenger". */
  readonly destination: string;
  /** For a last train with no destination: the ends that its track leads to. */
  readonly toward: readonly string[];
}

function timeOrder({ status, minutes }: TrainRow): number {
  if (status === 'boarding') return -2;
  if (status === 'arriving') return -1;
  return minutes ?? Number.MAX_SAFE_INTEGER;
}

function endsAhead(
  { line, group, stationCode }: TrainPrediction,
  network: RailNetwork
): string[] {
  const ends = network.runs
    .filter((run) => run.line === line && run.platforms.includes(stationCode))
    .flatMap(({ platforms }) => {
      const [first, last] = [platforms[0], platforms.at(-1)];
      // At a terminal both tracks lead the one way out.
      if (isTerminal(stationCode)) return [first, last];
      return group === '1' ? [last] : group === '2' ? [first] : [];
    })
    .filter((code = '') => code !== stationCode && isTerminal(code));
  return [...new Set(ends)].flatMap(
    (code) => network.stationAt(code)?.shortName ?? []
  );
}

function toRow(train: TrainPrediction, network: RailNetwork): TrainRow {
  const { line, group, service, cars, status, minutes, destinationName } =
    train;
  const bound =
    network.stationAt(train.destinationCode) ??
    network.stationNamed(destinationName);
  const destination =
    bound?.shortName ?? (service === 'regular' ? destinationName : '');
  const toward =
    service === 'last' && !destination ? endsAhead(train, network) : [];
  return { line, group, service, cars, status, minutes, destination, toward };
}

/** Every train at a station, each once: BRD, ARR, rising minutes, unknown. */
export function stationBoard(
  station: Station,
  trains: readonly TrainPrediction[],
  network: RailNetwork
): TrainRow[] {
  const atTerminal = isTerminal(station.code);

  function isSameTrain(a: TrainRow, b: TrainRow): boolean {
    if (a.line !== b.line || a.minutes !== b.minutes) return false;
    const services = [a.service, b.service];
    return services.includes('last') && services.includes('regular')
      ? a.group === b.group || atTerminal
      : atTerminal && a.group !== b.group && a.destination === b.destination;
  }

  const board: TrainRow[] = [];
  for (const row of trains.map((train) => toRow(train, network))) {
    const index = board.findIndex((other) => isSameTrain(row, other));
    const twin = board[index];
    if (!twin) board.push(row);
    else if (twin.service !== row.service) {
      board[index] = {
        ...(row.service === 'regular' ? row : twin),
        service: 'last',
      };
    }
  }
  return board.sort((a, b) => timeOrder(a) - timeOrder(b));
}

/** A card keeps the next train to everywhere, then the soonest of the rest. */
export function cutForCard(board: readonly TrainRow[]): TrainRow[] {
  const rows = board.filter(({ service }) => service !== 'noPassengers');
  const keys = rows.map(
    (row) => `${row.line} ${row.group} ${row.destination} ${row.service}`
  );
  let room = ROWS_ON_A_CARD - new Set(keys).size;
  return rows.filter(
    (_, index) => keys.indexOf(keys[index] ?? '') === index || room-- > 0
  );
}
