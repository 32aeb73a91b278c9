// Exports builds for the checks to use: tsx dev/export.ts <demo | release>
import { DEMO_BUILD, RELEASE_BUILD } from './builds';
import { runExpo, standInSettings } from './expo';

const exported =
  process.argv[2] === 'release'
    ? runExpo(
        ['export', '--platform', 'all', '--output-dir', RELEASE_BUILD.folder],
        {
          EXPO_PUBLIC_WMATA_API_KEY: 'placeholder',
          EXPO_PUBLIC_WMATA_BASE_URL: '',
        }
      )
    : runExpo(
        [
          'export',
          '--platform',
          'web',
          '--output-dir',
          DEMO_BUILD.folder,
          ...process.argv.slice(3),
        ],
        standInSettings(DEMO_BUILD.agencyPort)
      );

void exported.then((code) => process.exit(code));
