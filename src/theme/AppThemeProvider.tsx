import { createContext, use, useMemo, type ReactNode } from 'react';

import { darkColors, lightColors, type Colors } from './colors';

interface AppTheme {
  colors: Colors;
  isDark: boolean;
  isRtl: boolean;
}

const AppThemeContext = createContext<AppTheme>({
  colors: lightColors,
  isDark: false,
  isRtl: false,
});

interface Props {
  isDark: boolean;
  isRtl: boolean;
  children: ReactNode;
}

export function AppThemeProvider({ isDark, isRtl, children }: Props): ReactNode {
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, isRtl }),
    [isDark, isRtl],
  );
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}
