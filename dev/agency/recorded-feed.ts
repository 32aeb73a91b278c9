import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  type BusBoard,
  busBoard,
  type Endpoint,
  ENVELOPES,
  type Feed,
  type StopRow,
} from './wire';

/** `2026-08.json` or `2026-04-all.json`: any other suffix marks a part. */
const WHOLE_REPLY = /^[\d-]+(all)?\.json$/;

/**
 * Serves each endpoint's newest whole recording that has rows, and no rows
 * where there is none. `busStops` is read from `bus-stops/`, and so on.
 */
export function recordedFeed(folder: string): Feed {
  const subfolders = readdirSync(folder);

  function newestFirst(
    endpoint: Endpoint,
    wanted: (name: string) => boolean
  ): string[] {
    const subfolder = endpoint.replace(/[A-Z]/g, '-$&').toLowerCase();
    if (!subfolders.includes(subfolder)) return [];
    return readdirSync(join(folder, subfolder))
      .filter(wanted)
      .sort()
      .reverse()
      .map((name) => join(folder, subfolder, name));
  }

  function whole<Row>(endpoint: Endpoint): () => readonly Row[] {
    for (const path of newestFirst(endpoint, (name) =>
      WHOLE_REPLY.test(name)
    )) {
      const rows = read<Record<string, Row[]>>(path)[ENVELOPES[endpoint]];
      if (rows?.length) return () => rows;
    }
    return () => [];
  }

  const busStops = whole<StopRow>('busStops');
  return {
    railPredictions: whole('railPredictions'),
    busPredictions(stopId): BusBoard | undefined {
      const [path] = newestFirst('busPredictions', (name) =>
        name.endsWith(`-stop-${stopId}.json`)
      );
      if (path !== undefined) return read(path);
      const stop = busStops().find(({ StopID }) => StopID === stopId);
      return stop && busBoard(stop, []);
    },
    busStops,
    railIncidents: whole('railIncidents'),
    busIncidents: whole('busIncidents'),
    outages: whole('outages'),
    entrances: whole('entrances'),
    stations: whole('stations'),
  };
}

function read<Body>(path: string): Body {
  return JSON.parse(readFileSync(path, 'utf8'));
}
