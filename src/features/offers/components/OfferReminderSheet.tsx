import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Offer } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { NotificationBanner } from '@/features/notifications/components/NotificationBanner';
import { useNotificationAccess } from '@/features/notifications/hooks/useNotificationAccess';
import { requestPermission } from '@/features/notifications/permissionStore';
import { REMINDER_TIME } from '@/features/reminders/utils/reminderTiming';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { layout } from '@/theme';
import { readClock, useTodayDate } from '@/utils/clockStore';
import { addCalendarDays } from '@/utils/dates';
import { haveSameJson } from '@/utils/json';

import {
  buildSavedOffer,
  upsertSavedOffer,
  useSavedOffer,
  type OfferReminder,
} from '../savedOfferStore';
import {
  getOfferReminderDate,
  validateOfferReminder,
  type OfferReminderError,
} from '../utils/offerReminders';

const PRESETS = [{ daysBeforeEnd: 1 }, { daysBeforeEnd: 3 }];

interface Props {
  offer: Offer;
  onClose: () => void;
}

/** Setting a reminder also saves the offer, so that it stays readable when the reminder fires. */
export function OfferReminderSheet({ offer, onClose }: Props): ReactNode {
  const { t, formatDate } = useLocalization();
  const { notifications, DatePicker } = useServices();
  const catalogue = useCatalogue();
  const todayDate = useTodayDate();
  const access = useNotificationAccess('reminders');
  const savedOffer = useSavedOffer(offer.id);
  const [error, setError] = useState<OfferReminderError | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentReminder = savedOffer?.reminder;
  const customReminder =
    currentReminder && 'customDate' in currentReminder ? currentReminder : null;

  function storeReminder(reminder: OfferReminder | null): void {
    upsertSavedOffer({ ...(savedOffer ?? buildSavedOffer(catalogue, offer)), reminder });
    onClose();
  }

  function selectReminder(reminder: OfferReminder): void {
    const validationError = validateOfferReminder(reminder, offer, readClock());
    setIsPickerOpen(false);
    setError(validationError);
    if (validationError) return;

    storeReminder(reminder);
    requestPermission(notifications);
  }

  function describeReminder(reminder: OfferReminder): string {
    const date = formatDate(getOfferReminderDate(reminder, offer), 'longWeekday');
    return t('offerReminder.dateAndTime', { date, time: REMINDER_TIME });
  }

  return (
    <Sheet isModal onClose={onClose}>
      <View style={layout.row}>
        <AppText role="heading" variant="section" style={layout.fill}>
          {t('offerReminder.title')}
        </AppText>
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {(access === 'switchedOff' || access === 'denied') && <NotificationBanner blocker={access} />}
      {error && <Banner icon="alert-circle" tone="error" title={t(`offerReminder.${error}`)} />}
      <RowGroup>
        {PRESETS.map((preset) => (
          <ChoiceRow
            key={preset.daysBeforeEnd}
            role="radio"
            leading={<IconTile icon="alarm-outline" />}
            title={t('offerReminder.daysBefore', { count: preset.daysBeforeEnd })}
            subtitle={describeReminder(preset)}
            isChecked={haveSameJson(preset, currentReminder)}
            onPress={() => selectReminder(preset)}
          />
        ))}
        <ChoiceRow
          role="radio"
          leading={<IconTile icon="calendar-outline" />}
          title={t('offerReminder.customDate')}
          subtitle={customReminder ? describeReminder(customReminder) : undefined}
          isChecked={customReminder !== null}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {currentReminder && (
        <Button
          variant="destructive"
          label={t('offerReminder.remove')}
          onPress={() => storeReminder(null)}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          initialDate={customReminder?.customDate ?? addCalendarDays(todayDate, 1)}
          minimumDate={todayDate}
          maximumDate={addCalendarDays(offer.endDate, -1)}
          onConfirm={(customDate) => selectReminder({ customDate })}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
