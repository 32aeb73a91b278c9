import { openSettings } from 'expo-linking';
import { Linking, Platform } from 'react-native';

/** Opens the page that has the switch: the app's own, or the phone's. */
export function openLocationSettings(scope: 'app' | 'phone'): void {
  void (scope === 'phone' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings());
}
