import { SECOND } from '../time/units';

export const LONGEST_WAIT_MS = 120 * SECOND;

export function backOffMs(baseMs: number, failuresInARow: number): number {
  return Math.min(LONGEST_WAIT_MS, baseMs * 2 ** failuresInARow);
}
