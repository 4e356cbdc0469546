const DEFAULT_STATE = { timeZone: 'Europe/Rome', languageCode: 'en', isConnected: true };

/** The phone state that the library mocks in setup.ts report. */
export const device = {
  ...DEFAULT_STATE,
  networkListeners: new Set(),
  appStateListeners: new Set(),
  storeResets: [],
};

export function resetDevice() {
  Object.assign(device, DEFAULT_STATE);
}

/** Drops every store's in-memory state, as the end of the process does. Writes nothing. */
export function resetStores() {
  for (const resetStore of device.storeResets) resetStore();
}
