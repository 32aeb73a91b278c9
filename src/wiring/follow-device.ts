import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';

import type { CoreModule } from '@/core/core-module';

const describe = ({
  type,
  isConnected,
  isInternetReachable,
}: NetworkState): string => [type, isConnected, isInternetReachable].join();

/** Tells the app of the foreground and the network. Returns the way to stop. */
export function followDevice({
  activity,
  refresh,
  load,
}: CoreModule): () => void {
  // On iOS the app is still in view while "inactive", as under a prompt.
  const onAppState = (state: unknown): void =>
    activity.setForeground(state !== 'background');
  onAppState(AppState.currentState);

  // Android repeats the same state at each change of signal strength.
  let network: string | undefined;
  getNetworkStateAsync().then(
    (state) => (network ??= describe(state)),
    () => undefined
  );

  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      onAppState(state);
      if (state === 'active') void load();
    }),
    addNetworkStateListener((state) => {
      const before = network;
      network = describe(state);
      if (before === undefined || before === network) return;
      refresh.networkChanged({ isLost: state.isConnected === false });
    }),
  ];

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    activity.setForeground(false);
  };
}
