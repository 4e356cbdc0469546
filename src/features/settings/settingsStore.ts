import { getLocales } from 'expo-localization';

import { isLanguage, type Language } from '@/i18n/languages';
import type { ThemePreference } from '@/services/types';
import { createPersistedStore } from '@/storage/createPersistedStore';

interface SettingsState {
  theme: ThemePreference;
  /** Null until the user chooses one. */
  language: Language | null;
  notificationsEnabled: boolean;
  /** True from an automatic restart until a start in the expected layout direction. */
  hasRestartedForDirection: boolean;
}

export const useSettingsStore = createPersistedStore<SettingsState>('user:settings', {
  theme: 'system',
  language: null,
  notificationsEnabled: true,
  hasRestartedForDirection: false,
});

/** Returns the chosen language, else the first supported device language, else English. */
export function getLanguage(): Language {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return useSettingsStore.getState().language ?? deviceLanguages.find(isLanguage) ?? 'en';
}

export function setNotificationsEnabled(notificationsEnabled: boolean): void {
  useSettingsStore.setState({ notificationsEnabled });
}
