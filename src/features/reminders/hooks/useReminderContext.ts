import { useMemo } from 'react';

import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useLocalization } from '@/i18n';
import { useClockStore, useTodayDate } from '@/utils/clockStore';

import type { ReminderContext } from '../types';

export function useReminderContext(): ReminderContext {
  const catalogue = useCatalogue();
  const todayDate = useTodayDate();
  const timeZone = useClockStore((state) => state.timeZone);
  const localization = useLocalization();

  return useMemo(
    () => ({ catalogue, todayDate, timeZone, localization }),
    [catalogue, todayDate, timeZone, localization],
  );
}
