import type { ReactNode } from 'react';

import { StackScreen } from '@/components/StackScreen';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { CatalogueList } from '@/features/catalogue/components/CatalogueList';
import { CentreCard } from '@/features/centres/components/CentreCard';
import { useSortedCentres } from '@/features/centres/hooks/useSortedCentres';
import { layout } from '@/theme';

import type { ScreenProps } from './params';

export function CentreListScreen({ route }: ScreenProps<'CentreList'>): ReactNode {
  const { title, centreIds } = route.params;
  const catalogue = useCatalogue();
  const centres = useSortedCentres(centreIds.flatMap((id) => catalogue.centres.get(id) ?? []));

  return (
    <StackScreen title={title}>
      <CatalogueBanner style={layout.subheader} />
      <CatalogueList items={centres} renderItem={(centre) => <CentreCard centre={centre} />} />
    </StackScreen>
  );
}
