import type { ReactNode } from 'react';

import type { Offer } from '@/api/types';
import { Badge } from '@/components/Badge';
import { useLocalization } from '@/i18n';

export function OfferCountBadge({
  offers,
  brandId,
}: {
  offers: Offer[];
  brandId: string;
}): ReactNode {
  const { t } = useLocalization();
  const count = offers.filter((offer) => offer.brandId === brandId).length;
  return count > 0 && <Badge tone="discount" label={t('offers.count', { count })} />;
}
