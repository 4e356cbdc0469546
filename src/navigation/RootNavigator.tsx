import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BrandScreen } from '@/screens/BrandScreen';
import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { CentreDetailScreen } from '@/screens/CentreDetailScreen';
import { CentreListScreen } from '@/screens/CentreListScreen';
import { NewOffersScreen } from '@/screens/NewOffersScreen';
import { OfferCollectionScreen } from '@/screens/OfferCollectionScreen';
import { OfferDetailScreen } from '@/screens/OfferDetailScreen';
import type { StackParamList } from '@/screens/params';
import { SearchResultsScreen } from '@/screens/SearchResultsScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TripOffersScreen } from '@/screens/TripOffersScreen';
import { TripScreen } from '@/screens/TripScreen';
import { useAppTheme } from '@/theme';

import { linking } from './linking';
import { TabNavigator } from './TabNavigator';
import { useNotificationRouting } from './useNotificationRouting';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const { colors, isDark, isRtl } = useAppTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(navigationRef, isReady);

  const theme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.alert,
    },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CentreDetail" component={CentreDetailScreen} />
        <Stack.Screen name="CentreList" component={CentreListScreen} />
        <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
        <Stack.Screen name="OfferCollection" component={OfferCollectionScreen} />
        <Stack.Screen name="NewOffers" component={NewOffersScreen} />
        <Stack.Screen name="Brand" component={BrandScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Trip" component={TripScreen} getId={({ params }) => params.tripId} />
        <Stack.Screen name="TripOffers" component={TripOffersScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="SearchResults" component={SearchResultsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
