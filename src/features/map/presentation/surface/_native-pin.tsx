import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { PinFace } from '@/transit/presentation/pin-face';
import { PIN_LOOKS, type PinKind } from '@/transit/presentation/pin-looks';

import type { Pin } from './contract';

const CENTRE = { x: 0.5, y: 0.5 };

const IMAGES: Readonly<Record<PinKind, number>> = {
  rider: require('@/assets/pins/rider.png'),
  stop: require('@/assets/pins/stop.png'),
  savedStop: require('@/assets/pins/saved-stop.png'),
  chosenStop: require('@/assets/pins/chosen-stop.png'),
  station: require('@/assets/pins/station.png'),
  farStation: require('@/assets/pins/far-station.png'),
  entrance: require('@/assets/pins/entrance.png'),
  chosenEntrance: require('@/assets/pins/chosen-entrance.png'),
  elevator: require('@/assets/pins/elevator.png'),
  chosenElevator: require('@/assets/pins/chosen-elevator.png'),
};

interface Props extends Pin {
  readonly onPress: (id: string) => void;
}

/**
 * Each platform's cheap marker. Google Maps would photograph a view, so it gets
 * an image; Apple Maps takes a view as it is, and loads images through a bridge
 * that the New Architecture lacks.
 */
export const NativePin = memo(function NativePin({
  id,
  kind,
  lat,
  lon,
  onPress,
}: Props): ReactNode {
  const usesImage = Platform.OS === 'android';
  return (
    <Marker
      testID={`pin-${id}`}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTRE}
      image={usesImage ? IMAGES[kind] : undefined}
      tracksViewChanges={false}
      zIndex={PIN_LOOKS[kind].level}
      onPress={() => onPress(id)}
    >
      {usesImage ? undefined : <PinFace kind={kind} />}
    </Marker>
  );
});
