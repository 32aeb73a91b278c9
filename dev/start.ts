// npm start: the app for a browser and a phone, on the agency or the stand-in.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { startStandIn } from './agency';
import { runExpo, standInSettings } from './expo';

async function start(): Promise<number> {
  const args = ['start', '--web', ...process.argv.slice(2)];
  const inFile = existsSync('.env.local')
    ? parseEnv(readFileSync('.env.local', 'utf8'))
    : {};
  // In Expo's development bundles the file wins over the environment.
  const settings = { ...process.env, ...inFile };

  if (settings.EXPO_PUBLIC_WMATA_API_KEY?.trim()) {
    const source = settings.EXPO_PUBLIC_WMATA_BASE_URL || 'live WMATA data';
    console.log(`\nCurbclock is running on ${source}, with your key.\n`);
    return runExpo(args);
  }

  const inTheWay = Object.keys(inFile).filter((name) =>
    name.startsWith('EXPO_PUBLIC_WMATA_')
  );
  if (inTheWay.length > 0) {
    console.error(
      '\n.env.local has no key. Set EXPO_PUBLIC_WMATA_API_KEY there for live data,' +
        `\nor take out ${inTheWay.join(' and ')} to run on the stand-in.\n`
    );
    return 1;
  }

  // A phone reaches the stand-in as it does the dev server, over the LAN.
  const host = args.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';
  const standIn = await startStandIn({ host });
  console.log(
    `\nCurbclock is running on the stand-in agency (demo data), port ${standIn.port}.` +
      '\nFor live data, set EXPO_PUBLIC_WMATA_API_KEY in .env.local.\n'
  );
  return runExpo(args, standInSettings(standIn.port)).finally(standIn.close);
}

void start().then((code) => process.exit(code));
