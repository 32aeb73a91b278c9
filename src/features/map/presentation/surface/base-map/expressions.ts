import type { ExpressionSpecification } from 'maplibre-gl';

export function ofKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

/** Eases between values keyed by whole zoom levels. */
export function byZoom(
  stops: Readonly<Record<number, number | ExpressionSpecification>>,
  base = 1
): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [
    Number(zoom),
    value,
  ]);
  return ['interpolate', ['exponential', base], ['zoom'], ...pairs];
}
