import {
  DarkTheme,
  DefaultTheme,
  Slot,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useDeferredValue, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';

import { PausedScreen } from '@/core/activity/paused-screen';
import { ToastHost } from '@/core/components/toast';
import { useCore } from '@/core/core-module';
import { flow } from '@/core/theme/flow';
import { useTheme } from '@/core/theme/theme';

// On by default on phones. In a browser it takes hidden tabs out of the page.
enableScreens();

const NO_HEADER = { headerShown: false };

/** A stack of screens, each of which draws its own title. */
export function BareStack(): ReactNode {
  // A screen reader sends no touches, so moving about counts as one.
  const { touch } = useCore().activity;
  return <Stack screenOptions={NO_HEADER} screenListeners={{ focus: touch }} />;
}

export function RootNavigator(): ReactNode {
  const { scheme, colours } = useTheme();
  const isPaused = useStore(
    useCore().activity.store,
    (state) => state.isPaused
  );
  const hasDrawn = useDeferredValue(true, false);
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.ground } };
  }, [scheme, colours]);

  useEffect(() => void setBackgroundColorAsync(colours.ground), [colours]);

  return (
    <ThemeProvider value={navigationTheme}>
      <View
        role="main"
        aria-hidden={isPaused}
        style={[flow.fill, isPaused && flow.unseen]}
      >
        <Slot />
      </View>
      {isPaused && <PausedScreen />}
      {hasDrawn && <ToastHost />}
    </ThemeProvider>
  );
}
