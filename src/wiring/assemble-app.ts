import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { BackHandler, Platform } from 'react-native';
import * as z from 'zod/mini';

import { createActivity } from '@/core/activity/activity';
import { showToast } from '@/core/components/toast';
import type { CoreModule } from '@/core/core-module';
import { createPacedClient } from '@/core/http/paced-client';
import { text } from '@/core/i18n/en';
import { devicePosition } from '@/core/location/device-position';
import { createLocator } from '@/core/location/locator';
import { createRefreshEngine } from '@/core/refresh/engine';
import { createSettings } from '@/core/settings/settings';
import { createShelf } from '@/core/storage/shelf';
import { createStored } from '@/core/storage/stored';
import { createSteadyClock } from '@/core/time/steady-clock';
import { SECOND } from '@/core/time/units';
import {
  type BusModule,
  createBusModule,
} from '@/features/bus/data/bus-module';
import {
  createRailModule,
  type RailModule,
} from '@/features/rail/data/rail-module';
import {
  type AgencySettings,
  readAgencySettings,
} from '@/transit/data/wmata/agency-settings';
import { createWmataApi } from '@/transit/data/wmata/wmata-api';

export interface App {
  readonly core: CoreModule;
  readonly bus: BusModule;
  readonly rail: RailModule;
}

function devServerHost(): string | undefined {
  const address = Constants.expoConfig?.hostUri ?? globalThis.location?.host;
  return address?.replace(/:\d+$/, '');
}

function buildSettings(): AgencySettings {
  const settings = readAgencySettings({
    apiKey: process.env.EXPO_PUBLIC_WMATA_API_KEY,
    baseUrl: process.env.EXPO_PUBLIC_WMATA_BASE_URL,
    devHost: __DEV__ ? devServerHost() : undefined,
  });
  if (settings.isErr()) throw new Error(settings.error);
  return settings.value;
}

/** Builds the one object graph. */
export function assembleApp(): App {
  const { baseUrl, apiKey, isDemo } = buildSettings();
  const clock = createSteadyClock();
  const shelf = createShelf({
    store: AsyncStorage,
    source: isDemo ? 'demo' : 'agency',
    onWriteFailed: (retry) =>
      showToast(text.storage.notSaved, {
        label: text.action.tryAgain,
        onPress: () => load().then(retry),
      }),
  });

  const settings = createSettings(shelf);
  const lastTab = createStored(
    shelf({ name: 'last-tab', kind: 'cache', schema: z.string() }),
    ''
  );
  const rateMs = (): number => settings.get().updateRateSec * SECOND;
  const activity = createActivity({
    clock,
    autoCloses: () => settings.get().autoCloseEnabled,
    onAutoClose: () => Platform.OS === 'android' && BackHandler.exitApp(),
  });

  const client = createPacedClient({
    baseUrl,
    headers: { api_key: apiKey },
    clock,
    rateMs,
  });
  const refresh = createRefreshEngine({
    clock,
    shelf,
    activity,
    rateMs,
    cancelCalls: client.cancelAll,
  });
  settings.store.subscribe(refresh.rateChanged);

  const api = createWmataApi(client);
  const bus = createBusModule({ api, shelf, refresh });
  const rail = createRailModule({ api, shelf, refresh });
  const locator = createLocator(devicePosition);

  function load(): Promise<unknown> {
    return Promise.all(
      [settings, lastTab, bus, rail].map((part) => part.load())
    );
  }

  return {
    core: { activity, locator, refresh, settings, lastTab, load, isDemo },
    bus,
    rail,
  };
}
