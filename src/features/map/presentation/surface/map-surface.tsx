import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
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

import { isSameView, type Viewpoint } from '../../domain/viewpoint';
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

interface Props extends SurfaceProps {
  /** The goal, or where the rider has taken the camera since. */
  readonly wanted: Viewpoint;
}

function NativeMap(props: Props): ReactNode {
  const { goal, wanted, pins, circle, clear, onPinPress } = props;
  const { colours } = useTheme();
  const map = useRef<MapView>(null);
  const pinPressedAt = useRef(-Infinity);
  const [initialRegion] = useState(() => toRegion(wanted, clear.width));
  const shown = useRef(wanted);
  const [isReady, setReady] = useState(false);

  const glide = useEffectEvent(() => {
    // After a glide that goes nowhere, Apple Maps would not report the next pan.
    if (isSameView(wanted, shown.current)) return;
    shown.current = wanted;
    map.current?.animateToRegion(toRegion(wanted, clear.width), GLIDE_MS);
  });
  useEffect(() => {
    if (isReady) glide();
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
      // A native marker cannot be given a name. The sheet lists the same places.
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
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
        if (!isReady) return;
        shown.current = toViewpoint(region, clear.width);
        props.onRest(shown.current);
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

export function MapSurface(props: SurfaceProps): ReactNode {
  const { goal } = props;
  const [rest, setRest] = useState({ goal, view: goal });

  // On Android each return to a hidden map would start a further renderer.
  if (!useIsFocused() && Platform.OS === 'android') return null;
  return (
    <NativeMap
      {...props}
      wanted={rest.goal === goal ? rest.view : goal}
      onRest={(view) => {
        setRest({ goal, view });
        props.onRest(view);
      }}
    />
  );
}
