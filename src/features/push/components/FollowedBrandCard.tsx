import type { ReactNode } from 'react';

import type { Brand } from '@/api/types';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { upsertFollowedBrand, type FollowedBrand } from '@/features/brands/brandStore';
import { BrandRow } from '@/features/brands/components/BrandRow';
import { requestPermission } from '@/features/notifications/permissionStore';
import { useBrandOfferSummary } from '@/features/offers/hooks/useBrandOfferSummary';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';

interface Props {
  brand: Brand;
  followedBrand: FollowedBrand;
  newOfferCount: number;
}

export function FollowedBrandCard({ brand, followedBrand, newOfferCount }: Props): ReactNode {
  const { t } = useLocalization();
  const { notifications } = useServices();
  const offerSummary = useBrandOfferSummary(brand.id);

  function setNotify(notify: boolean): void {
    upsertFollowedBrand({ ...followedBrand, notify });
    if (notify) requestPermission(notifications);
  }

  return (
    <RowGroup>
      <BrandRow brand={brand} subtitle={offerSummary} newOfferCount={newOfferCount} />
      <SwitchRow
        leading={<Icon name="notifications-outline" color="onSurfaceVariant" />}
        title={t('push.notify')}
        aria-label={t('push.notifyLabel', { name: brand.name })}
        isOn={followedBrand.notify}
        onChange={setNotify}
      />
    </RowGroup>
  );
}
