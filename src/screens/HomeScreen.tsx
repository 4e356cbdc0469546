import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen } from '@/components/Screen';
import { useHasCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { CataloguePlaceholder } from '@/features/catalogue/components/CataloguePlaceholder';
import { useRefreshControl } from '@/features/catalogue/hooks/useRefreshControl';
import { ExploreCentresSection } from '@/features/home/components/ExploreCentresSection';
import { FavouriteCentresSection } from '@/features/home/components/FavouriteCentresSection';
import { FollowedBrandsSection } from '@/features/home/components/FollowedBrandsSection';
import { GreetingHeader } from '@/features/home/components/GreetingHeader';
import { OfferCollectionSection } from '@/features/home/components/OfferCollectionSection';
import { UpcomingTrips } from '@/features/trips/components/UpcomingTrips';
import { layout } from '@/theme';

export function HomeScreen(): ReactNode {
  const hasCatalogue = useHasCatalogue();
  const refreshControl = useRefreshControl();

  return (
    <Screen>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={layout.scrollContent}>
        <GreetingHeader />
        <CatalogueBanner />
        <FollowedBrandsSection />
        <UpcomingTrips />
        <FavouriteCentresSection />
        <OfferCollectionSection collection="endingSoon" />
        <OfferCollectionSection collection="justAdded" />
        <ExploreCentresSection />
        {!hasCatalogue && <CataloguePlaceholder shape="imageCard" isInline />}
      </ScrollView>
    </Screen>
  );
}
