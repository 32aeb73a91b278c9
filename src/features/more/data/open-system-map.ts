import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands the bundled PDF, under a readable name, to the share sheet. */
export async function openSystemMap(fileName: string): Promise<void> {
  const asset = await Asset.fromModule(
    require('@/assets/system-map.pdf')
  ).downloadAsync();
  const copy = new File(Paths.cache, fileName);
  await new File(asset.localUri ?? asset.uri).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
