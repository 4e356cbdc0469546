import { useState, type ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useTodayDate } from '@/utils/clockStore';
import { isSameYear } from '@/utils/dates';

import { describeRelativeDate } from '../utils/tripDates';

interface Props {
  /** Empty until chosen. */
  date: string;
  error?: string;
  onChange: (date: string) => void;
}

export function DateField({ date, error, onChange }: Props): ReactNode {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { DatePicker } = useServices();
  const todayDate = useTodayDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateStyle = isSameYear(date, todayDate) ? 'longWeekday' : 'longYear';

  return (
    <>
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title={date ? formatDate(date, dateStyle) : t('trips.chooseDate')}
        subtitle={date && describeRelativeDate(date, todayDate, localization)}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          initialDate={date || todayDate}
          minimumDate={todayDate}
          onConfirm={(newDate) => {
            setIsPickerOpen(false);
            onChange(newDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
