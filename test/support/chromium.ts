import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { DEMO_BUILD } from '../../dev/builds';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

/** Chromium from $CHROMIUM or PATH, with the build's agency port led to `port`. */
export function launchOptionsFor(port) {
  const onPath = process.env.PATH.split(delimiter).map((dir) =>
    join(dir, 'chromium')
  );
  return {
    executablePath: process.env.CHROMIUM ?? onPath.find(existsSync),
    args: [
      '--disable-background-networking',
      `--host-resolver-rules=MAP 127.0.0.1:${DEMO_BUILD.agencyPort} 127.0.0.1:${port}`,
    ],
  };
}

/** Fills storage once, so that a reload is a relaunch. */
export function seedStorage(page, entries) {
  return page.addInitScript((seed) => {
    if (!location.host || sessionStorage.seeded) return;
    sessionStorage.seeded = true;
    for (const [key, value] of seed) localStorage.setItem(key, value);
  }, entries);
}
