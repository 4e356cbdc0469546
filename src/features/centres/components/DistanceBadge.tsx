import type { ReactNode } from 'react';

import type { Centre } from '@/api/types';
import { Badge } from '@/components/Badge';
import { useLocalization } from '@/i18n';

import { usePosition } from '../nearMeStore';
import { getDistanceKm } from '../utils/distance';

export function DistanceBadge({ centre }: { centre: Centre }): ReactNode {
  const { t, formatOneDecimal } = useLocalization();
  const position = usePosition();
  if (!position) return null;

  const distance = formatOneDecimal(getDistanceKm(position, centre));
  return <Badge icon="navigate" label={t('centres.distance', { distance })} />;
}
