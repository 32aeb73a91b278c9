import type { StyleSpecification } from 'maplibre-gl';

import { citySource } from './city-source';
import { groundLayers } from './ground-layers';
import { labelLayers } from './label-layers';
import { PALETTES } from './palette';
import { stationLayer, trackLayer } from './rail-layers';
import { type RailOverlay, railSource } from './rail-source';

export type { RailOverlay };

/** Washington, drawn with no request. `fonts` names loaded web fonts. */
export function baseMapStyle(options: {
  readonly scheme: 'light' | 'dark';
  readonly fonts: { readonly regular: string; readonly strong: string };
  readonly rail: RailOverlay | null;
}): StyleSpecification {
  const { scheme, fonts, rail } = options;
  const palette = PALETTES[scheme];
  return {
    version: 8,
    sources: { city: citySource(), ...(rail && { rail: railSource(rail) }) },
    layers: [
      ...groundLayers(palette),
      ...(rail ? [trackLayer()] : []),
      ...labelLayers(palette, fonts),
      ...(rail ? [stationLayer(palette, fonts.strong)] : []),
    ],
  };
}
