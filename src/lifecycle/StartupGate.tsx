import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenState } from '@/components/ScreenState';
import { getLanguage } from '@/features/settings/settingsStore';
import { applyLanguage, correctLayoutDirection } from '@/features/settings/utils/language';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import type { SystemService } from '@/services/types';
import { fontAssets } from '@/theme/fonts';
import { startClock } from '@/utils/clockStore';
import { startNetworkMonitor } from '@/utils/networkStore';

import { loadStoredData } from './loadStoredData';

type StartupStatus = 'loading' | 'ready' | 'failed';

async function startApp(system: SystemService): Promise<StartupStatus> {
  const hasLoaded = await loadStoredData();
  applyLanguage(system, getLanguage());
  if (!hasLoaded) return 'failed';

  await correctLayoutDirection(system);
  return 'ready';
}

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalization();
  const { system } = useServices();
  const [hasFonts, fontError] = useFonts(fontAssets);
  const [status, setStatus] = useState<StartupStatus>('loading');
  const isLoading = status === 'loading' || !(hasFonts || fontError);

  useEffect(() => startClock(), []);
  useEffect(() => startNetworkMonitor(), []);
  useEffect(() => {
    if (status === 'loading') startApp(system).then(setStatus);
  }, [status, system]);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'ready') return children;

  return (
    <Screen>
      <ScreenState
        icon="alert-circle-outline"
        title={t('errors.readTitle')}
        message={t('errors.readMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => setStatus('loading') }}
      />
    </Screen>
  );
}
