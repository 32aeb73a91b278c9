import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { byZoom, ofKind } from './expressions';
import type { Palette } from './palette';

function lanes(pitch: number): ExpressionSpecification {
  return ['*', ['get', 'lane'], pitch];
}

export function trackLayer(): LayerSpecification {
  return {
    id: 'track',
    type: 'line',
    source: 'rail',
    filter: ofKind('track'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    // The lines only join stations, so they recede as the streets come up.
    paint: {
      'line-color': ['get', 'colour'],
      'line-width': byZoom({ 9: 2, 11: 3, 14: 1.5 }),
      'line-offset': byZoom({ 9: lanes(2), 11: lanes(3), 14: lanes(2.5) }),
      'line-opacity': byZoom({ 12: 1, 14: 0.5, 17: 0.25 }),
    },
  };
}

export function stationLayer(
  palette: Palette,
  font: string
): LayerSpecification {
  return {
    id: 'station-label',
    type: 'symbol',
    source: 'rail',
    filter: ofKind('station'),
    layout: {
      'symbol-sort-key': ['case', ['get', 'terminus'], 0, 1],
      'text-field': ['get', 'name'],
      'text-font': [font],
      'text-size': byZoom({ 10: 10, 15: 12 }),
      'text-anchor': 'top',
      'text-radial-offset': byZoom({ 10: 1.8, 15: 1.5 }),
      'text-max-width': 9,
      'text-padding': byZoom({ 9: 12, 14: 2 }),
    },
    paint: {
      'text-color': palette.strongText,
      'text-halo-color': palette.land,
      'text-halo-width': 1.25,
    },
  };
}
