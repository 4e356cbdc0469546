import { reloadAppAsync } from 'expo';
import * as Updates from 'expo-updates';
import { Appearance, I18nManager, Linking } from 'react-native';

import type { SystemService } from '../types';

export const systemService: SystemService = {
  isRtl: I18nManager.isRTL,
  setRtl(isRtl) {
    // forceRTL(false) alone leaves the layout mirrored on a right-to-left phone.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  // Updates.reloadAsync rejects in development builds.
  restart: () => Updates.reloadAsync().catch(() => reloadAppAsync()),
  openSettings: () => Linking.openSettings(),
};
