// tsx dev/export.ts <web | demo | release> [more of Expo's options]
import { DEMO_BUILD, RELEASE_BUILD } from './builds';
import { runExpo, standInSettings } from './expo';

const [build, ...options] = process.argv.slice(2);

function exportTo(
  folder: string,
  platform: string,
  settings?: Record<string, string>
): Promise<number> {
  return runExpo(
    ['export', '--platform', platform, '--output-dir', folder, ...options],
    settings
  );
}

function run(): Promise<number> {
  if (build === 'demo') {
    return exportTo(
      DEMO_BUILD.folder,
      'web',
      standInSettings(DEMO_BUILD.agencyPort)
    );
  }
  if (build === 'release') {
    return exportTo(RELEASE_BUILD.folder, 'all', {
      EXPO_PUBLIC_WMATA_API_KEY: 'placeholder',
      EXPO_PUBLIC_WMATA_BASE_URL: '',
    });
  }
  return exportTo('dist', 'web');
}

void run().then((code) => process.exit(code));
