import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';

import { useCore } from '../core-module';
import type { Whereabouts } from './locator';

/**
 * Locates the rider when the screen comes into view, a return from Settings
 * included. A screen prompts once at most.
 */
export function useWhereabouts({ mayAsk } = { mayAsk: true }): Whereabouts {
  const { locator, activity } = useCore();
  const hasAsked = useRef(!mayAsk);

  useFocusEffect(
    useCallback(() => {
      async function locate(): Promise<void> {
        const { status } = await locator.locate({ ask: !hasAsked.current });
        if (status !== 'servicesOff') hasAsked.current = true;
      }
      void locate();
      return activity.store.subscribe(() => {
        if (activity.isRunning()) void locate();
      });
    }, [locator, activity])
  );

  return useStore(locator.store);
}
