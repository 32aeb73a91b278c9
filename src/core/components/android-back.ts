import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button. Returns the way to give it up. */
export function onAndroidBack(act: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    act();
    return true;
  });
  return () => listener.remove();
}
