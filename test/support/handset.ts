import { memoryStore } from './memory-store';

const NEW_HANDSET = {
  position: undefined,
  servicesOn: true,
  permission: 'undetermined',
  /** What the rider says to the prompt. */
  answer: 'granted',
  prompts: 0,
  fixes: 0,
  isOnline: true,
  uses24hourClock: false,
  hasAndroidMapsKey: true,
};

export const handset = { ...NEW_HANDSET };
export const asyncStorage = memoryStore();
export const networkListeners = new Set();

export function resetHandset() {
  Object.assign(handset, NEW_HANDSET);
  Object.assign(asyncStorage, {
    items: new Map(),
    beforeRead: undefined,
    beforeWrite: undefined,
  });
}

const permission = async () => ({
  status: handset.permission,
  granted: handset.permission === 'granted',
  canAskAgain: handset.permission !== 'denied',
});

export const location = {
  Accuracy: { High: 4 },
  PermissionStatus: { GRANTED: 'granted' },
  hasServicesEnabledAsync: async () => handset.servicesOn,
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync() {
    handset.prompts += 1;
    handset.permission = handset.answer;
    return permission();
  },
  getLastKnownPositionAsync: async () => null,
  /** With no position it never answers, as underground. */
  getCurrentPositionAsync: () =>
    new Promise((resolve) => {
      handset.fixes += 1;
      if (handset.position)
        resolve({ coords: { accuracy: 10, ...handset.position } });
    }),
};

export const networkState = () => ({
  type: handset.isOnline ? 'CELLULAR' : 'NONE',
  isConnected: handset.isOnline,
  isInternetReachable: handset.isOnline,
});

export const network = {
  getNetworkStateAsync: async () => networkState(),
  addNetworkStateListener(listener) {
    networkListeners.add(listener);
    return { remove: () => networkListeners.delete(listener) };
  },
};
