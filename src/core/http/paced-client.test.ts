import fc from 'fast-check';
import { ok } from 'neverthrow';

import { createSteadyClock } from '../time/steady-clock';
import { createPacedClient } from './paced-client';

jest.useFakeTimers();

function newClient() {
  const sent = [];
  globalThis.fetch = async (path) => {
    sent.push({ path, at: performance.now() });
    return { status: 200, headers: new Map(), text: async () => '1' };
  };
  const { get } = createPacedClient({
    baseUrl: '',
    headers: {},
    clock: createSteadyClock(),
    rateMs: () => 30_000,
  });
  return { sent, get: (path, onScreen = true) => get(path, ok, { onScreen }) };
}

test('no second holds more than four calls, and every call goes out', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(400), { minLength: 5, maxLength: 25 }),
      async (pauses) => {
        const { sent, get } = newClient();
        for (const [index, pause] of pauses.entries()) {
          get(`/${index}`);
          await jest.advanceTimersByTimeAsync(pause);
        }
        await jest.advanceTimersByTimeAsync(10_000);
        expect(sent).toHaveLength(pauses.length);
        sent
          .slice(4)
          .forEach(({ at }, index) =>
            expect(at - sent[index].at).toBeGreaterThanOrEqual(1000)
          );
      }
    ),
    { numRuns: 25 }
  ));

test('what is on screen goes first, and two askers share a call', async () => {
  const { sent, get } = newClient();
  [...'abcdef'].forEach((path) => get(path, false));
  const shared = [get('X'), get('X')];
  await jest.advanceTimersByTimeAsync(2000);
  expect(sent.map(({ path }) => path).join('')).toBe('abcdXef');
  expect(await Promise.all(shared)).toEqual([ok(1), ok(1)]);
});

test('a clock set back does not stall the queue', async () => {
  const { sent, get } = newClient();
  [...'abcd'].forEach((path) => get(path));
  jest.setSystemTime(Date.now() - 3_600_000);
  get('e');
  await jest.advanceTimersByTimeAsync(1000);
  expect(sent).toHaveLength(5);
});
