import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n';
import { useStorageStatusStore } from '@/storage/storageStatusStore';
import { flushWrites } from '@/storage/writeValue';

import { Banner } from './Banner';
import { Footer } from './Footer';

/** Stays below every screen until an unsaved change is stored or a corrupt value is acknowledged. */
export function StorageBanner(): ReactNode {
  const { t } = useLocalization();
  const hasFailedWrite = useStorageStatusStore((state) => state.hasFailedWrite);
  const hasCorruptValue = useStorageStatusStore((state) => state.hasCorruptValue);
  if (!hasFailedWrite && !hasCorruptValue) return null;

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
    <Footer>
      <Banner icon="alert-circle" tone="error" {...content} />
    </Footer>
  );
}
