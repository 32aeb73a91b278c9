import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';

import { useCore } from '../core-module';
import type { Whereabouts } from './locator';

/**
 * Locates the rider when the screen comes into view, a return from Settings
 * included. Only the screen's first visit may prompt.
 */
export function useWhereabouts({ mayAsk } = { mayAsk: true }): Whereabouts {
  const { locator, activity } = useCore();
  const hasAsked = useRef(!mayAsk);

  useFocusEffect(
    useCallback(() => {
      void locator.locate({ ask: !hasAsked.current });
      hasAsked.current = true;
      return activity.store.subscribe(() => {
        if (activity.isRunning()) void locator.locate({ ask: false });
      });
    }, [locator, activity])
  );

  return useStore(locator.store);
}
