import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { useCore } from '../core-module';
import { dayAndTime } from '../time/clock-text';
import { MINUTE } from '../time/units';

type Plain = string | number | boolean | undefined;

/** A value that follows the clock. It redraws only when the value changes. */
export function useTicking<Value extends Plain>(read: () => Value): Value {
  return useSyncExternalStore(useCore().activity.onTick, read);
}

/** A moment of today. Every zone's midnight falls on a quarter hour. */
export function useToday(): number {
  const step = 15 * MINUTE;
  return useTicking(() => Math.floor(Date.now() / step) * step);
}

export function useDayAndTime(at: number | undefined): string | undefined {
  const today = useToday();
  return at === undefined ? undefined : dayAndTime(at, today);
}

/** Holds auto-close off while the focused screen shows a live row. */
export function useCountsAsDisplayed(showsData: boolean): void {
  const { holdOpen } = useCore().activity;
  useFocusEffect(
    useCallback(
      () => (showsData ? holdOpen() : undefined),
      [holdOpen, showsData]
    )
  );
}
