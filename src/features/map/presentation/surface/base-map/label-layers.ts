import type { SymbolLayerSpecification } from 'maplibre-gl';

import { byZoom, ofKind } from './expressions';
import type { Palette } from './palette';

/** In rising priority: a later layer's label wins a contested spot. */
export function labelLayers(
  palette: Palette,
  fonts: { readonly regular: string; readonly strong: string }
): SymbolLayerSpecification[] {
  const label = (
    kind: string,
    colour: string,
    [minzoom, maxzoom = 24]: readonly [number, number?],
    layout?: SymbolLayerSpecification['layout']
  ): SymbolLayerSpecification => ({
    id: `${kind}-label`,
    type: 'symbol',
    source: 'city',
    filter: ofKind(kind),
    minzoom,
    maxzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': byZoom({ 14: 10.5, 18: 14 }),
      'text-max-width': 7,
      ...layout,
    },
    paint: {
      'text-color': colour,
      'text-halo-color': palette.halo,
      'text-halo-width': 1,
    },
  });
  const alongStreet: SymbolLayerSpecification['layout'] = {
    'symbol-placement': 'line',
    'symbol-spacing': 220,
    'text-size': byZoom({ 14: 9.5, 18: 13 }),
    'text-max-angle': 25,
  };

  return [
    label('minor', palette.text, [14], alongStreet),
    label('major', palette.text, [12.5], alongStreet),
    label('small-park', palette.parkText, [14]),
    label('large-park', palette.parkText, [12]),
    label('water-name', palette.waterText, [12]),
    label('neighbourhood', palette.text, [11, 15.5], {
      'text-font': [fonts.strong],
      'text-size': byZoom({ 11: 9, 15: 11 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
    }),
    label('landmark', palette.text, [12], { 'text-font': [fonts.strong] }),
    label('city-name', palette.text, [0, 11], {
      'text-font': [fonts.strong],
      'text-size': 15,
    }),
  ];
}
