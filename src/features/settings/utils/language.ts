import { i18n } from '@/i18n';
import { LANGUAGE_DETAILS, type Language } from '@/i18n/languages';
import type { SystemService } from '@/services/types';
import { flushWrites } from '@/storage/writeValue';

import { getLanguage, useSettingsStore } from '../settingsStore';

export function isRestartRequired(system: SystemService, language: Language): boolean {
  return LANGUAGE_DETAILS[language].isRtl !== system.isRtl;
}

export function applyLanguage(system: SystemService, language: Language): void {
  i18n.changeLanguage(language);
  system.setRtl(LANGUAGE_DETAILS[language].isRtl);
}

export function selectLanguage(system: SystemService, language: Language): void {
  useSettingsStore.setState({ language });
  applyLanguage(system, language);
}

/** Does nothing while a change is unsaved, because the restart would lose it. */
export async function restartApp(system: SystemService): Promise<void> {
  if (await flushWrites()) await system.restart();
}

/** Restarts once, never in a loop, if the OS started the app in the other layout direction. */
export async function correctLayoutDirection(system: SystemService): Promise<void> {
  const hasWrongDirection = isRestartRequired(system, getLanguage());
  const { hasRestartedForDirection } = useSettingsStore.getState();
  if (hasWrongDirection && !hasRestartedForDirection) {
    useSettingsStore.setState({ hasRestartedForDirection: true });
    await restartApp(system);
  } else if (!hasWrongDirection && hasRestartedForDirection) {
    useSettingsStore.setState({ hasRestartedForDirection: false });
  }
}
