import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useNewOffers } from '@/features/offers/hooks/useNewOffers';
import { useLocalization } from '@/i18n';
import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { CentresScreen } from '@/screens/CentresScreen';
import { FavoritesScreen } from '@/screens/FavoritesScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import type { TabParamList } from '@/screens/params';
import { getTextStyle, useAppTheme } from '@/theme';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(
  title: string,
  icon: 'home' | 'storefront' | 'receipt' | 'heart',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'onSurfaceVariant'}
      />
    ),
    // The bar has a fixed height, as the platforms' own tab bars do.
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="tabLabel"
        color={focused ? 'primary' : 'onSurfaceVariant'}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {title}
      </AppText>
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t, joinLabels } = useLocalization();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const count = useNewOffers().length;

  const badgeOptions: BottomTabNavigationOptions = {
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
    tabBarAccessibilityLabel: joinLabels([t('tabs.home'), t('brands.newCount', { count })]),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: {
          fontFamily: getTextStyle('tabLabel', false).fontFamily,
          top: -2,
          end: -12,
          fontSize: 11,
          color: colors.onDark,
          backgroundColor: colors.alert,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ ...getTabOptions(t('tabs.home'), 'home'), ...(count > 0 && badgeOptions) }}
      />
      <Tab.Screen
        name="Centres"
        component={CentresScreen}
        options={getTabOptions(t('tabs.centres'), 'storefront')}
      />
      <Tab.Screen
        name="TaxFree"
        component={CalculatorScreen}
        options={getTabOptions(t('tabs.taxFree'), 'receipt')}
      />
      <Tab.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={getTabOptions(t('tabs.favorites'), 'heart')}
      />
    </Tab.Navigator>
  );
}
