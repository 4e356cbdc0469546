import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useLocalization } from '@/i18n';
import { useAppTheme } from '@/theme';
import { useClockStore } from '@/utils/clockStore';
import { getDateInZone, getInstantInZone } from '@/utils/dates';

import type { DatePickerProps } from '../types';

function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

export function DeviceDatePicker(props: DatePickerProps): ReactNode {
  const { t, language } = useLocalization();
  const { colors, isDark } = useAppTheme();
  const timeZone = useClockStore((state) => state.timeZone);

  // iOS throws if the minimum exceeds the maximum, and confirms an out-of-range initial date.
  const { minimumDate } = props;
  const maximumDate = props.maximumDate && clampDate(props.maximumDate, minimumDate);
  const initialDate = clampDate(props.initialDate, minimumDate, maximumDate);

  return (
    <DateTimePickerModal
      isVisible
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      date={getInstantInZone(initialDate, '12:00', timeZone)}
      minimumDate={minimumDate ? getInstantInZone(minimumDate, '00:00', timeZone) : undefined}
      maximumDate={maximumDate ? getInstantInZone(maximumDate, '23:59', timeZone) : undefined}
      timeZoneName={timeZone}
      locale={language}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={colors.primary}
      buttonTextColorIOS={colors.primary}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={(instant) => props.onConfirm(getDateInZone(instant, timeZone))}
      onCancel={props.onCancel}
    />
  );
}
