import type { ReactNode } from 'react';

import { CatalogueList } from '@/features/catalogue/components/CatalogueList';
import { useLocalization } from '@/i18n';
import type { Action } from '@/utils/feedback';

import { useFavouriteCentres } from '../favouriteCentreStore';
import { useSortedCentres } from '../hooks/useSortedCentres';
import { CentreCard } from './CentreCard';

export function FavouriteCentreList({ emptyAction }: { emptyAction: Action }): ReactNode {
  const { t } = useLocalization();
  const centres = useSortedCentres(useFavouriteCentres());

  return (
    <CatalogueList
      items={centres}
      renderItem={(centre) => <CentreCard centre={centre} />}
      emptyState={{
        icon: 'star-outline',
        title: t('favorites.noCentresTitle'),
        message: t('favorites.noCentresMessage'),
        action: emptyAction,
      }}
    />
  );
}
