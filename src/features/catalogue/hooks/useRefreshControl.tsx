import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useAppTheme } from '@/theme';

import { refreshCatalogue } from '../catalogueStore';

/** Returns the pull-to-refresh control of a list that shows catalogue data. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { api } = useServices();
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshCatalogue(api);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
