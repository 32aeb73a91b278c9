import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const Marker = View;
export const Circle = View;

/** Takes MapView's props, and comes to rest wherever it is sent. */
export default function MapView({ ref, ...props }) {
  const onMapReady = useEffectEvent(props.onMapReady);
  useEffect(() => onMapReady(), []);
  useImperativeHandle(ref, () => ({
    animateToRegion: props.onRegionChangeComplete,
  }));
  return <View {...props} />;
}
