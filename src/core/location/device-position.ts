import * as Location from 'expo-location';

import { SECOND } from '../time/units';
import type { PositionSource } from './locator';

const RECENT = { maxAge: 15 * SECOND, requiredAccuracy: 50 };
// The browser reads `maximumAge`, and would otherwise accept a fix of any age.
const FIX = { accuracy: Location.Accuracy.High, maximumAge: RECENT.maxAge };

export const devicePosition: PositionSource = {
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),

  async isAllowed({ ask }) {
    const current = await Location.getForegroundPermissionsAsync();
    if (current.granted || !ask || !current.canAskAgain) return current.granted;
    // In a browser `granted` is also false when the rider allowed it and no
    // fix came, which is not a refusal.
    const { status } = await Location.requestForegroundPermissionsAsync();
    return status === Location.PermissionStatus.GRANTED;
  },

  async fix() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT)) ??
      (await Location.getCurrentPositionAsync({
        ...FIX,
        mayShowUserSettingsDialog: false,
      }));
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy ?? 0,
    };
  },
};
