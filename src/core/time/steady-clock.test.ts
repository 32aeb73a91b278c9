import fc from 'fast-check';

import { createSteadyClock } from './steady-clock';

jest.useFakeTimers();

test('the steady clock never runs backwards, however the phone’s is set', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(90_000), fc.integer({ min: -1e7, max: 1e7 }))),
      (steps) => {
        const clock = createSteadyClock();
        for (const [passed, jump] of steps) {
          const before = clock.now();
          jest.advanceTimersByTime(passed);
          jest.setSystemTime(Date.now() + jump);
          expect(clock.now() - before).toBeGreaterThanOrEqual(
            Math.max(0, passed - 1000)
          );
        }
      }
    )
  );
});
