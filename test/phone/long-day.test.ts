import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { appStateListeners, expect, test } from '../driver/index.native';
import { asyncStorage, networkListeners } from '../support/handset';
import { LIVE, someStops, wire } from '../support/samples';

const STEP_SEC = 5;
const HOUR_OF_STEPS = 3600 / STEP_SEC;
/** The update rate plus its grace. */
const LIVE_FOR_SEC = 45;

function countTimers() {
  jest.runAllTicks();
  return jest.getTimerCount();
}

test('an eight-hour day stays flat, and no old time looks live', async ({
  app,
  agency,
}) => {
  let second = 0;
  // Each reply is signed with the true time at which it was sent.
  agency.script('busPredictions', () =>
    wire.buses({ Minutes: 9, DirectionText: `East to T${second}` })
  );
  agency.script('railPredictions', () =>
    wire.trains({ Min: '9', DestinationName: `T${second}` })
  );

  const events = [
    ...[true, true, false].flatMap((isOn) => [
      () => app.setOnline(isOn),
      () => app.setVisible(isOn),
    ]),
    ...[-3600, -40, 300].map(
      (jump) => () => jest.setSystemTime(Date.now() + jump * 1000)
    ),
    ...[undefined, undefined, { status: 503 }].map(
      (reply) => () => agency.script('all', reply)
    ),
    ...['rail', 'bus', 'bus', 'alerts'].map((tab) => () => visit(tab)),
  ];

  async function visit(tab) {
    await app.setVisible(true);
    if (screen.queryByText('Resume')) await app.tap('Resume');
    await app.tab(tab);
  }

  async function footprint() {
    agency.script('all', undefined);
    await app.setOnline(true);
    for (const tab of ['rail', 'alerts', 'bus']) await visit(tab);
    await app.pass(125, STEP_SEC);
    await app.sees(LIVE);
    const timers = countTimers();
    await app.setVisible(false);
    await app.pass(STEP_SEC);
    const timersInBackground = countTimers();
    await app.setVisible(true);
    const listeners = appStateListeners.size + networkListeners.size;
    const bytes = [...asyncStorage.items.values()].join('').length;
    return {
      timers,
      timersInBackground,
      listeners,
      keys: asyncStorage.items.size,
      bytes,
    };
  }

  await app.open('/', { stops: someStops(3), stations: ['A03'] });
  const { bytes, ...morning } = await footprint();
  expect(morning.timersInBackground).toBe(0);

  const seen = { live: 0, old: 0 };
  for (let hour = 0; hour < 8; hour += 1) {
    for (const draw of fc.sample(fc.noBias(fc.nat(events.length * 12)), {
      seed: hour,
      numRuns: HOUR_OF_STEPS,
    })) {
      await events[draw]?.();
      second += STEP_SEC;
      await app.pass(STEP_SEC, STEP_SEC);
      if (draw >= events.length * 3) continue;
      for (const row of await app.rows()) {
        const isMarked = /old times|estimated/.test(row);
        seen[isMarked ? 'old' : 'live'] += 1;
        if (!isMarked)
          expect(second - Number(/T(\d+)/.exec(row)[1])).toBeLessThanOrEqual(
            LIVE_FOR_SEC
          );
      }
    }
    const later = await footprint();
    expect(later).toMatchObject(morning);
    expect(later.bytes).toBeLessThan(bytes * 1.05);
  }
  expect(Math.min(seen.live, seen.old)).toBeGreaterThan(200);
});
