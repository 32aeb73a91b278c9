import type { Feature, Position } from 'geojson';
import type { SourceSpecification } from 'maplibre-gl';

import { feature, source } from './geojson';

interface Place {
  readonly lat: number;
  readonly lon: number;
}

export interface RailOverlay {
  /** One for each run of a line, through its stations in order. */
  readonly lines: readonly {
    readonly code: string;
    readonly colour: string;
    readonly path: readonly Place[];
  }[];
  readonly stations: readonly (Place & { readonly name: string })[];
}

type Hop = readonly [from: Position, to: Position];

/** Left to right when heading north or east: the order with least crossing. */
const LANE_ORDER = ['RD', 'OR', 'SV', 'BL', 'YL', 'GR'];

function hops(path: readonly Place[]): Hop[] {
  const positions = path.map(({ lat, lon }) => [lon, lat]);
  return positions.flatMap((from, index): Hop[] => {
    const to = positions[index + 1];
    return to ? [[from, to]] : [];
  });
}

/** Lines that share track must list its stations in the same direction. */
function tracks(lines: RailOverlay['lines']): Feature[] {
  const codesByHop = new Map<string, Set<string>>();
  const ordered = [...lines].sort(
    (a, b) => LANE_ORDER.indexOf(a.code) - LANE_ORDER.indexOf(b.code)
  );
  for (const { code, path } of ordered) {
    for (const key of hops(path).map(String)) {
      codesByHop.set(key, new Set(codesByHop.get(key)).add(code));
    }
  }

  const drawn = new Set<string>();
  return lines.flatMap(({ code, colour, path }) => {
    const stretches: { lane: number; coordinates: Position[] }[] = [];
    for (const hop of hops(path)) {
      const codes = [...(codesByHop.get(String(hop)) ?? [])];
      const lane = codes.indexOf(code) - (codes.length - 1) / 2;
      const last = stretches.at(-1);
      if (drawn.has(`${code} ${hop}`)) continue;
      drawn.add(`${code} ${hop}`);
      if (last?.lane === lane && last.coordinates.at(-1) === hop[0]) {
        last.coordinates.push(hop[1]);
      } else {
        stretches.push({ lane, coordinates: [...hop] });
      }
    }
    return stretches.map(({ lane, coordinates }) =>
      feature(
        { type: 'LineString', coordinates },
        { kind: 'track', colour, lane }
      )
    );
  });
}

export function railSource({
  lines,
  stations,
}: RailOverlay): SourceSpecification {
  const passed = lines.flatMap(({ path }) => path.slice(1, -1));
  return source([
    ...tracks(lines),
    ...stations.map(({ name, lat, lon }) =>
      feature(
        { type: 'Point', coordinates: [lon, lat] },
        {
          kind: 'station',
          name,
          terminus: !passed.some((at) => at.lat === lat && at.lon === lon),
        }
      )
    ),
  ]);
}
