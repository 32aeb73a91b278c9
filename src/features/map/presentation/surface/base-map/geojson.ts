import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { SourceSpecification } from 'maplibre-gl';

export function feature(
  geometry: Geometry,
  properties: GeoJsonProperties
): Feature {
  return { type: 'Feature', geometry, properties };
}

export function source(features: Feature[]): SourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}
