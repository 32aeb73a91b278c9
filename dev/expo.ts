import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { STAND_IN_KEY } from './agency';

type Settings = Readonly<Record<string, string>>;

/** The build settings that point the app at a stand-in. */
export function standInSettings(port: number): Settings {
  return {
    EXPO_PUBLIC_WMATA_API_KEY: STAND_IN_KEY,
    EXPO_PUBLIC_WMATA_BASE_URL: `http://127.0.0.1:${port}`,
  };
}

/** Runs Expo's CLI with no Expo account or service. Gives its exit code. */
export async function runExpo(
  args: readonly string[],
  settings: Settings = {}
): Promise<number> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        ...settings,
      },
    }
  );
  process.once('SIGTERM', () => expo.kill());
  const [code] = await once(expo, 'exit');
  return code ?? 1;
}
