import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/utils/feedback';

import { clearCatalogue, refreshCatalogue, useCatalogueStore } from '../catalogueStore';
import { useLastUpdatedText } from '../hooks/useLastUpdatedText';
import { clearViewedCentres } from '../viewedCentreStore';

export function CacheSection(): ReactNode {
  const { t } = useLocalization();
  const { api } = useServices();
  const lastUpdatedText = useLastUpdatedText();
  const isRefreshing = useCatalogueStore((state) => state.pendingRefresh !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleRefresh(): Promise<void> {
    const hasSucceeded = await refreshCatalogue(api);
    showToast(t(hasSucceeded ? 'settings.updated' : 'catalogue.unreachableMessage'));
  }

  function handleClear(): void {
    setIsConfirming(false);
    clearViewedCentres();
    clearCatalogue().then(
      () => showToast(t('settings.cleared')),
      () => showToast(t('settings.clearFailed')),
    );
  }

  return (
    <Section title={t('settings.offlineData')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="cloud-download-outline" />}
          title={t('settings.updateNow')}
          subtitle={isRefreshing ? t('settings.updating') : lastUpdatedText}
          onPress={handleRefresh}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" />}
          title={t('settings.clearCache')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.clearTitle')}
          message={t('settings.clearMessage')}
          confirmLabel={t('settings.clearConfirm')}
          onConfirm={handleClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
