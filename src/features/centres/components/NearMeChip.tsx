import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';

import { toggleNearMe, useNearMeStore } from '../nearMeStore';

export function NearMeChip(): ReactNode {
  const { t } = useLocalization();
  const { location } = useServices();
  const { position, isLocating } = useNearMeStore();

  return (
    <Chip
      label={t('nearMe.label')}
      icon={position ? 'navigate' : 'navigate-outline'}
      isBusy={isLocating}
      isSelected={position !== null}
      onPress={() => toggleNearMe(location)}
    />
  );
}
