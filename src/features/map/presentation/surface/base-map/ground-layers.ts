import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';

import { byZoom, ofKind } from './expressions';
import type { Palette } from './palette';

const GROWTH = 1.6;
const ROAD_WIDTHS = {
  minor: { 11: 0, 12: 0.9, 14: 3.5, 15: 5.5, 18: 34 },
  major: { 9: 0.5, 12: 2, 14: 5.5, 15: 9, 18: 52 },
  circle: { 11: 0, 12: 1, 14: 3.5, 15: 6.5, 18: 40 },
};

type Road = keyof typeof ROAD_WIDTHS;

function fill(kind: string, colour: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: 'city',
    filter: ofKind(kind),
    paint: { 'fill-color': colour },
  };
}

function stroke(
  kind: string,
  colour: string,
  paint: LineLayerSpecification['paint']
): LayerSpecification {
  return {
    id: `${kind}-line`,
    type: 'line',
    source: 'city',
    filter: ofKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, ...paint },
  };
}

export function groundLayers(palette: Palette): LayerSpecification[] {
  const road = (kind: Road): LayerSpecification =>
    stroke(kind, palette.street, {
      'line-width': byZoom(ROAD_WIDTHS[kind], GROWTH),
    });
  const casing = (kind: Road): LayerSpecification => ({
    ...stroke(kind, palette.casing, {
      'line-gap-width': byZoom(ROAD_WIDTHS[kind], GROWTH),
      'line-width': byZoom({
        [kind === 'major' ? 9 : 11]: 0,
        13: 0.8,
        18: 1.4,
      }),
    }),
    id: `${kind}-casing`,
  });

  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': palette.land },
    },
    fill('park', palette.park),
    fill('water', palette.water),
    stroke('river', palette.water, {
      'line-width': byZoom({ 9: 2.5, 11: 6, 18: 760 }, 2),
    }),
    stroke('creek', palette.water, {
      'line-width': byZoom({ 10: 0.3, 14: 3.5, 18: 44 }, GROWTH),
    }),
    fill('island', palette.park),
    stroke('beltway', palette.street, {
      'line-width': 2.5,
      'line-opacity': byZoom({ 11: 1, 12: 0 }),
    }),
    stroke('boundary', palette.boundary, {
      'line-width': 1.2,
      'line-dasharray': [3, 3],
    }),
    casing('minor'),
    casing('major'),
    casing('circle'),
    road('minor'),
    road('major'),
    fill('green', palette.park),
    road('circle'),
    fill('building', palette.building),
    stroke('building', palette.boundary, {
      'line-width': byZoom({ 13: 0, 15: 0.5, 18: 1 }),
    }),
  ];
}
