import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/i18n';
import { useStorageStatusStore } from '@/storage/storageStatusStore';
import { flushWrites } from '@/storage/writeValue';

import { Banner } from './Banner';
import { Footer } from './Footer';

/** Shows a banner below every screen until a failed write succeeds or a corrupt value is acknowledged. */
export function StorageErrorFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { t } = useLocalization();
  const hasFailedWrite = useStorageStatusStore((state) => state.hasFailedWrite);
  const hasCorruptValue = useStorageStatusStore((state) => state.hasCorruptValue);
  const hasBanner = hasFailedWrite || hasCorruptValue;

  const content = hasFailedWrite
    ? {
        title: t('errors.writeTitle'),
        detail: t('errors.writeMessage'),
        action: { label: t('common.tryAgain'), onPress: flushWrites },
      }
    : {
        title: t('errors.corruptTitle'),
        detail: t('errors.corruptMessage'),
        onDismiss: () => useStorageStatusStore.setState({ hasCorruptValue: false }),
      };

  return (
    <>
      <SafeAreaInsetsContext value={hasBanner ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {hasBanner && (
        <Footer>
          <Banner icon="alert-circle" tone="error" {...content} />
        </Footer>
      )}
    </>
  );
}
