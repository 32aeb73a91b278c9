import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { STAND_IN_KEY } from '../../dev/agency';
import { demoFeed } from '../../dev/agency/demo/feed';
import { DEMO_BUILD, RELEASE_BUILD } from '../../dev/builds';

/** Which of the words a platform's code has. Hermes stores some as UTF-16. */
function foundIn(platform, words) {
  const folder = join(RELEASE_BUILD.folder, '_expo/static/js', platform);
  const code = Buffer.concat(
    readdirSync(folder).map((name) => readFileSync(join(folder, name)))
  );
  return words.filter(
    (word) => code.includes(word) || code.includes(Buffer.from(word, 'utf16le'))
  );
}

const DEV_ONLY = [
  STAND_IN_KEY,
  `127.0.0.1:${DEMO_BUILD.agencyPort}`,
  'Rate limit is exceeded',
  'Madison Pl NW',
  demoFeed.busStops()[0].StopID,
  ...demoFeed.busIncidents(Date.now()).map(({ Description }) => Description),
];
const BROWSER_MAP = ['maplibre', 'half-mile-fill', 'Tidal Basin'];

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle has the agency’s address, and nothing of the stand-in`, () => {
    expect(foundIn(platform, ['https://api.wmata.com', ...DEV_ONLY])).toEqual([
      'https://api.wmata.com',
    ]);
  });

  test(`the ${platform} bundle has the browser’s map only if it needs it`, () => {
    expect(foundIn(platform, BROWSER_MAP)).toEqual(
      platform === 'web' ? BROWSER_MAP : []
    );
  });
}

test('an export with no key fails, and says what to set', () => {
  const { status, stderr } = spawnSync(
    'npm',
    ['run', 'build:web', '--', '--output-dir', '.build/no-key'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_WMATA_API_KEY: '',
      },
    }
  );
  expect(status).toBe(1);
  expect(stderr).toMatch('Set EXPO_PUBLIC_WMATA_API_KEY');
});
