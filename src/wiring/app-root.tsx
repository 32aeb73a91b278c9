import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { TouchRoot } from '@/core/activity/touch-root';
import { CoreContext } from '@/core/core-module';
import { SystemTheme } from '@/core/theme/theme';
import { useAppFonts } from '@/core/theme/use-app-fonts';
import { BusContext } from '@/features/bus/presentation/bus-context';
import { RailContext } from '@/features/rail/presentation/rail-context';

import { assembleApp } from './assemble-app';
import { followDevice } from './follow-device';
import { RootNavigator } from './root-navigator';

void preventAutoHideAsync();

/** Mounts each module. The splash stays until storage has been read. */
export function AppRoot(): ReactNode {
  const [app] = useState(assembleApp);
  const [isLoaded, setLoaded] = useState(false);
  const isReady = useAppFonts() && isLoaded;

  useEffect(() => {
    void app.core.load().then(() => setLoaded(true));
    return followDevice(app.core);
  }, [app]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SystemTheme>
      <CoreContext value={app.core}>
        <BusContext value={app.bus}>
          <RailContext value={app.rail}>
            <TouchRoot onTouch={app.core.activity.touch}>
              <StatusBar style="auto" />
              <ActionSheetProvider useNativeDriver={Platform.OS !== 'web'}>
                <RootNavigator />
              </ActionSheetProvider>
            </TouchRoot>
          </RailContext>
        </BusContext>
      </CoreContext>
    </SystemTheme>
  );
}
