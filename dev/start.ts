// npm start: the app for a browser and a phone, on the agency or the stand-in.
import { existsSync } from 'node:fs';

import { startStandIn } from './agency';
import { runExpo, standInSettings } from './expo';

async function start(): Promise<number> {
  const args = ['start', '--web', ...process.argv.slice(2)];
  if (existsSync('.env.local')) process.loadEnvFile('.env.local');

  if (process.env.EXPO_PUBLIC_WMATA_API_KEY?.trim()) {
    const source = process.env.EXPO_PUBLIC_WMATA_BASE_URL || 'live WMATA data';
    console.log(`\nCurbclock is running on ${source}, with your key.\n`);
    return runExpo(args);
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
