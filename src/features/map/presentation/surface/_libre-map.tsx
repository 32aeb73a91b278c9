import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';

import { useTheme } from '@/core/theme/theme';

import type { Viewpoint } from '../../domain/viewpoint';
import { LibrePin } from './_libre-pin';
import { styleFor, withCircle } from './_libre-style';
import { GLIDE_MS, type SurfaceProps } from './contract';

/** Metres to a pixel on the equator at zoom 0. */
const WORLD_SCALE = 78_271.517;

const scaleAtZoomZero = (lat: number): number =>
  WORLD_SCALE * Math.cos((lat * Math.PI) / 180);

function toCamera({ centre, scale }: Viewpoint): {
  center: [number, number];
  zoom: number;
} {
  return {
    center: [centre.lon, centre.lat],
    zoom: Math.log2(scaleAtZoomZero(centre.lat) / scale),
  };
}

function viewpointOf(map: MapLibre): Viewpoint {
  const { lat, lng } = map.getCenter();
  return {
    centre: { lat, lon: lng },
    scale: scaleAtZoomZero(lat) / 2 ** map.getZoom(),
  };
}

export function LibreMap(props: SurfaceProps): ReactNode {
  const { goal, pins, circle, rail, clear, onPinPress } = props;
  const { scheme } = useTheme();
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const base = useMemo(() => styleFor(scheme, rail), [scheme, rail]);
  const style = useMemo(() => withCircle(base, circle), [base, circle]);

  const onMoveStart = useEffectEvent(props.onMoveStart);
  const onRest = useEffectEvent(props.onRest);
  const onGroundPress = useEffectEvent(props.onGroundPress);
  const create = useEffectEvent((container: HTMLElement) => {
    try {
      return new MapLibre({
        container,
        style,
        ...toCamera(goal),
        minZoom: 8.2,
        maxZoom: 18.5,
        maxPitch: 0,
        attributionControl: false,
        dragRotate: false,
      });
    } catch {
      return void props.onFail();
    }
  });

  useEffect(() => {
    const made = holder.current ? create(holder.current) : undefined;
    if (!made) return;
    made.touchZoomRotate.disableRotation();
    made.keyboard.disableRotation();
    made.on('movestart', () => onMoveStart());
    made.on('moveend', () => {
      // A glide cut short by the next one is no rest.
      queueMicrotask(() => made.isMoving() || onRest(viewpointOf(made)));
    });
    made.on('click', ({ originalEvent }) => {
      if (originalEvent.target === made.getCanvas()) onGroundPress();
    });
    void made.once('style.load', () => setMap(made));
    return () => made.remove();
  }, []);

  useEffect(() => void map?.setStyle(style), [map, style]);

  useEffect(() => {
    const bottom = Math.max(0, window.innerHeight - clear.height);
    map?.setPadding({ top: 0, right: 0, left: clear.left, bottom });
  }, [map, clear.left, clear.height]);

  useEffect(
    () => void map?.easeTo({ ...toCamera(goal), duration: GLIDE_MS }),
    [map, goal]
  );

  return (
    <>
      <div
        ref={holder}
        data-testid="map"
        style={{ position: 'absolute', inset: 0, zIndex: 0 }}
      />
      {map &&
        pins.map((pin) => (
          <LibrePin key={pin.id} {...pin} map={map} onPress={onPinPress} />
        ))}
    </>
  );
}

// Metro does not bundle the worker, so set-up copies it to public/.
setWorkerUrl('/maplibre-gl-worker.mjs');
