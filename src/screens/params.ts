import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OfferCollection } from '@/features/home/hooks/useOfferCollection';
import type { ResultGroup } from '@/features/search/utils/searchCatalogue';
import type { TripDay } from '@/features/trips/utils/tripContent';

export const FAVORITES_SEGMENTS = ['offers', 'centres', 'brands', 'trips'] as const;

export type TabParamList = {
  Home: undefined;
  Centres: undefined;
  TaxFree: undefined;
  Favorites: { segment: (typeof FAVORITES_SEGMENTS)[number] } | undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CentreDetail: { centreId: string };
  CentreList: { title: string; centreIds: string[] };
  OfferDetail: { offerId: string; wasNew?: boolean };
  OfferCollection: { collection: OfferCollection };
  NewOffers: undefined;
  Brand: { brandId: string };
  Calculator: { countryCode: string };
  /** Opens the trip with `tripId`, or else a new trip prefilled from a centre or a past trip. */
  Trip: { tripId?: string; centreId?: string; repeatedTripId?: string };
  TripOffers: TripDay;
  Search: undefined;
  SearchResults: { query: string; group: ResultGroup };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
