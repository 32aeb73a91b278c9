import runs from '../../../src/transit/data/bundled/runs.json';
import stations from '../../../src/transit/data/bundled/stations.json';
import type { StationRow } from '../wire';

function linesAt(code: string): string[] {
  const calling = runs.filter(({ platforms }) => platforms.includes(code));
  return [...new Set(calling.map(({ line }) => line))];
}

/** The agency's station list, where a two-level station has two rows. */
export const PLATFORMS: readonly StationRow[] = stations
  .flatMap(({ code, together, name, lat, lon }) =>
    (together === null ? [code] : [code, together]).map(
      (Code, level, codes) => {
        const lines = linesAt(Code);
        return {
          Code,
          Name: name,
          StationTogether1: codes[1 - level] ?? '',
          StationTogether2: '',
          LineCode1: lines[0] ?? null,
          LineCode2: lines[1] ?? null,
          LineCode3: lines[2] ?? null,
          LineCode4: lines[3] ?? null,
          Lat: lat,
          Lon: lon,
          Address: { Street: '', City: '', State: '', Zip: '' },
        };
      }
    )
  )
  .sort((a, b) => a.Code.localeCompare(b.Code));

const BY_CODE = new Map(PLATFORMS.map((row) => [row.Code, row]));

export const isPlatform = (code: string): boolean => BY_CODE.has(code);

export function platform(code: string): StationRow {
  const row = BY_CODE.get(code);
  if (row === undefined) throw new Error(`No station has the code ${code}.`);
  return row;
}
