import { memo, type ReactNode } from 'react';

import type { Brand } from '@/api/types';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/i18n';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { describeCategories } from '../utils/brandAppearance';
import { BrandAvatar } from './BrandAvatar';
import { FollowButton } from './FollowButton';

interface Props {
  brand: Brand;
  /** Defaults to the brand's categories. */
  subtitle?: string;
  newOfferCount?: number;
}

export const BrandRow = memo(function BrandRow({
  brand,
  subtitle,
  newOfferCount = 0,
}: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const openScreen = useOpenScreen();

  return (
    <ListRow
      leading={<BrandAvatar brand={brand} />}
      title={brand.name}
      titleBadge={
        newOfferCount > 0 && (
          <Badge tone="primary" label={t('brands.newCount', { count: newOfferCount })} />
        )
      }
      subtitle={subtitle ?? describeCategories(brand, localization)}
      action={<FollowButton brand={brand} />}
      onPress={() => openScreen('Brand', { brandId: brand.id })}
    />
  );
});
