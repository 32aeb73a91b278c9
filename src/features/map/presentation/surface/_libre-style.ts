import type { StyleSpecification } from 'maplibre-gl';

import { movedBy } from '@/core/location/geo';
import { PALETTES, type Scheme } from '@/core/theme/palette';
import { face } from '@/core/theme/tokens';
import type { RailNetwork } from '@/features/rail';
import { isLineCode } from '@/transit/domain/models';
import { LINE_COLOURS } from '@/transit/presentation/line-colours';

import { baseMapStyle, type RailOverlay } from './base-map';
import type { SurfaceProps } from './contract';

const CIRCLE_STEPS = 72;

function overlayOf({ runs, stations, stationAt }: RailNetwork): RailOverlay {
  return {
    stations: stations.map(({ shortName, lat, lon }) => ({
      name: shortName,
      lat,
      lon,
    })),
    lines: runs.flatMap(({ line, platforms }) =>
      isLineCode(line)
        ? {
            code: line,
            colour: LINE_COLOURS[line].fill,
            path: platforms.flatMap((code) => stationAt(code) ?? []),
          }
        : []
    ),
  };
}

export function styleFor(
  scheme: Scheme,
  rail: RailNetwork | undefined
): StyleSpecification {
  return baseMapStyle({
    scheme,
    fonts: { regular: face.regular, strong: face.semibold },
    rail: rail ? overlayOf(rail) : null,
  });
}

export function withCircle(
  style: StyleSpecification,
  circle: SurfaceProps['circle']
): StyleSpecification {
  if (!circle) return style;
  const ring = Array.from({ length: CIRCLE_STEPS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / CIRCLE_STEPS;
    const { lat, lon } = movedBy(circle.centre, {
      east: circle.metres * Math.cos(angle),
      north: circle.metres * Math.sin(angle),
    });
    return [lon, lat];
  });
  const { halo, on } = PALETTES.light;
  const source = 'half-mile';
  return {
    ...style,
    sources: {
      ...style.sources,
      [source]: {
        type: 'geojson',
        data: { type: 'Polygon', coordinates: [ring] },
      },
    },
    layers: [
      ...style.layers,
      {
        id: 'half-mile-fill',
        source,
        type: 'fill',
        paint: { 'fill-color': halo },
      },
      {
        id: 'half-mile-edge',
        source,
        type: 'line',
        paint: { 'line-color': on, 'line-width': 2 },
      },
    ],
  };
}
