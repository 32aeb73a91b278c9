import Constants from 'expo-constants';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, type Region } from 'react-native-maps';

import { movedBy, offsetFrom } from '@/core/location/geo';
import { useTheme } from '@/core/theme/theme';
import { radius } from '@/core/theme/tokens';

import type { Viewpoint } from '../../domain/viewpoint';
import { NativePin } from './_native-pin';
import { GLIDE_MS, type SurfaceProps } from './contract';

/** Apple Maps reports a tap on a pin as a tap on the map too, a moment later. */
const ECHO_MS = 700;

// The map runs under the sheet's round corners, and as far past the top. So
// its centre is the clear area's, however each platform treats padding, and
// the padding keeps the provider's logo in sight.
const BLEED = radius.sheet;
const PADDING = { top: BLEED, bottom: BLEED, left: 0, right: 0 };

/** On Android, mounting a map with no Google Maps key crashes the app. */
export function canDrawMap(): boolean {
  return (
    Platform.OS !== 'android' ||
    Constants.expoConfig?.extra?.hasAndroidMapsKey === true
  );
}

function toRegion({ centre, scale }: Viewpoint, width: number): Region {
  // Kept shallow, so that the width alone decides the zoom.
  const corner = movedBy(centre, {
    east: width * scale,
    north: (width * scale) / 4,
  });
  return {
    latitude: centre.lat,
    longitude: centre.lon,
    latitudeDelta: corner.lat - centre.lat,
    longitudeDelta: corner.lon - centre.lon,
  };
}

function toViewpoint(region: Region, width: number): Viewpoint {
  const centre = { lat: region.latitude, lon: region.longitude };
  const { east } = offsetFrom(centre, {
    ...centre,
    lon: centre.lon + region.longitudeDelta,
  });
  return { centre, scale: east / width };
}

export function MapSurface(props: SurfaceProps): ReactNode {
  const { goal, pins, circle, clear, onPinPress } = props;
  const { colours } = useTheme();
  const map = useRef<MapView>(null);
  const pinPressedAt = useRef(-Infinity);
  const [initialRegion] = useState(() => toRegion(goal, clear.width));
  const [isReady, setReady] = useState(false);

  const glide = useEffectEvent((to: Viewpoint) =>
    map.current?.animateToRegion(toRegion(to, clear.width), GLIDE_MS)
  );
  useEffect(() => {
    if (isReady) glide(goal);
  }, [isReady, goal]);

  const pressPin = useCallback(
    (id: string) => {
      pinPressedAt.current = performance.now();
      onPinPress(id);
    },
    [onPinPress]
  );

  return (
    <MapView
      ref={map}
      testID="map"
      style={{
        ...clear,
        position: 'absolute',
        top: -BLEED,
        height: clear.height + 2 * BLEED,
      }}
      initialRegion={initialRegion}
      mapPadding={isReady ? PADDING : undefined}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      poiClickEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeStart={props.onMoveStart}
      onRegionChangeComplete={(region) => {
        if (isReady) props.onRest(toViewpoint(region, clear.width));
      }}
      onPress={() => {
        if (performance.now() - pinPressedAt.current > ECHO_MS)
          props.onGroundPress();
      }}
    >
      {circle && (
        <Circle
          center={{ latitude: circle.centre.lat, longitude: circle.centre.lon }}
          radius={circle.metres}
          fillColor={colours.halo}
          strokeColor={colours.on}
          strokeWidth={2}
        />
      )}
      {pins.map((pin) => (
        <NativePin key={`${pin.id} ${pin.kind}`} {...pin} onPress={pressPin} />
      ))}
    </MapView>
  );
}
