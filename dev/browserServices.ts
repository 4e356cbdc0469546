import type { SharingService, SystemService } from '@/services/types';
import { showToast } from '@/utils/feedback';

const DIRECTION_KEY = 'preview:direction';

export const browserSystemService: SystemService = {
  isRtl: localStorage.getItem(DIRECTION_KEY) === 'rtl',
  setRtl: (isRtl) => localStorage.setItem(DIRECTION_KEY, isRtl ? 'rtl' : 'ltr'),
  setNativeTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  restart: async () => window.location.assign('/'),
  openSettings: async () => showToast('A phone opens its system settings here.'),
};

export const browserSharingService: SharingService = {
  shareLink: async ({ text, url }) => showToast(`A phone shares: ${text} ${url}`),
};
