import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { AppThemeProvider } from '@/theme';
import { darkColors, lightColors } from '@/theme/colors';

import { useSettingsStore } from '../settingsStore';

/** Applies the theme setting to the app's components, the status bar and native views. */
export function SettingsThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const theme = useSettingsStore((state) => state.theme);
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  useEffect(() => {
    system.setNativeTheme(theme);
  }, [system, theme]);

  useEffect(() => {
    setBackgroundColorAsync((isDark ? darkColors : lightColors).background);
  }, [isDark]);

  return (
    <AppThemeProvider isDark={isDark} isRtl={system.isRtl}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </AppThemeProvider>
  );
}
