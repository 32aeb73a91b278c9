import { selectionAsync } from 'expo-haptics';

export function hapticTick(): void {
  // A phone with no vibration motor rejects, and nothing is lost.
  selectionAsync().catch(() => undefined);
}
