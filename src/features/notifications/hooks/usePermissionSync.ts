import { useEffect } from 'react';

import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useForegroundCount } from '@/utils/clockStore';

import { refreshPermission } from '../permissionStore';

/** Follows changes made in system settings, and keeps the channel names in the app's language. */
export function usePermissionSync(): void {
  const { notifications } = useServices();
  const { language } = useLocalization();
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    refreshPermission(notifications);
  }, [notifications, language, foregroundCount]);
}
