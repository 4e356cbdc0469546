import { openBrowserAsync } from 'expo-web-browser';

import { i18n } from '@/i18n';

import { showToast } from './feedback';

export async function openWebPage(url: string): Promise<void> {
  try {
    await openBrowserAsync(url);
  } catch {
    showToast(i18n.t('common.pageFailed'));
  }
}
