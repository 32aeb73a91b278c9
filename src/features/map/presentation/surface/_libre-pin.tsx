import { type Map as MapLibre, Marker } from 'maplibre-gl';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { PinFace } from '@/transit/presentation/pin-face';
import { PIN_LOOKS } from '@/transit/presentation/pin-looks';

import type { Pin } from './contract';

const BUTTON = {
  display: 'block',
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
  pointerEvents: 'auto',
} as const;

interface Props extends Pin {
  readonly map: MapLibre;
  readonly onPress: (id: string) => void;
}

function newMarker(): Marker {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  return new Marker({ element });
}

export const LibrePin = memo(function LibrePin({
  map,
  id,
  kind,
  label,
  lat,
  lon,
  onPress,
}: Props): ReactNode {
  const [marker] = useState(newMarker);

  useEffect(() => {
    marker.setLngLat([lon, lat]);
    marker
      .getElement()
      .style.setProperty('z-index', String(PIN_LOOKS[kind].level));
  }, [marker, lat, lon, kind]);

  useEffect(() => {
    // MapLibre would name the holder too, and the button inside is the control.
    const holder = marker.addTo(map).getElement();
    holder.removeAttribute('role');
    holder.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [marker, map]);

  // The sheet lists the same places, so the keyboard skips the pins.
  return createPortal(
    <button
      type="button"
      tabIndex={-1}
      aria-label={label}
      data-testid={`pin-${id}`}
      style={BUTTON}
      onClick={() => onPress(id)}
    >
      <PinFace kind={kind} />
    </button>,
    marker.getElement()
  );
});
