import { Asset } from 'expo-asset';

export async function openSystemMap(): Promise<void> {
  const { uri } = Asset.fromModule(require('@/assets/system-map.pdf'));
  if (!window.open(uri, '_blank')) throw new Error('The new tab was blocked.');
}
