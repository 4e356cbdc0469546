import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '@/api/types';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';
import { useClockStore } from '@/utils/clockStore';
import { showToast } from '@/utils/feedback';

import { useBookmark } from '../hooks/useBookmark';
import { useOfferView } from '../hooks/useOfferView';
import { validateOfferReminder } from '../utils/offerReminders';
import { ActionTile } from './ActionTile';

interface Props {
  offer: Offer;
  hasReminder: boolean;
  onReminderPress: () => void;
}

export function OfferActions({ offer, hasReminder, onReminderPress }: Props): ReactNode {
  const { t, formatDate } = useLocalization();
  const { calendar, sharing } = useServices();
  const { brand, centreName, title, discountText, state } = useOfferView(offer);
  const { isSaved, toggleBookmark } = useBookmark(offer);
  const [calendarState, setCalendarState] = useState<'idle' | 'adding' | 'added'>('idle');
  const hasEnded = state === 'ended';
  const hasTimeForReminder = useClockStore(
    (clock) => validateOfferReminder({ daysBeforeEnd: 1 }, offer, clock) === null,
  );

  const summary = t('offers.shareText', {
    brand: brand.name,
    title,
    discount: discountText,
    centre: centreName,
    date: formatDate(offer.endDate, 'longYear'),
  });

  async function addToCalendar(): Promise<void> {
    setCalendarState('adding');
    const result = await calendar
      .addAllDayEvent({
        title: t('calendar.eventTitle', { brand: brand.name, title }),
        date: offer.endDate,
        location: centreName,
        notes: `${summary}\n${offer.sourceUrl}`,
      })
      .catch(() => 'failed' as const);
    setCalendarState(result === 'added' ? 'added' : 'idle');
    showToast(t(`calendar.${result}`));
  }

  function shareOffer(): void {
    sharing
      .shareLink({ text: summary, url: offer.sourceUrl })
      .catch(() => showToast(t('offers.shareFailed')));
  }

  return (
    <View style={styles.actions}>
      <ActionTile
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'offers.saved' : 'offers.save')}
        isSelected={isSaved}
        onPress={toggleBookmark}
      />
      {(hasReminder || (!hasEnded && hasTimeForReminder)) && (
        <ActionTile
          icon={hasReminder ? 'notifications' : 'notifications-outline'}
          label={t('offerReminder.action')}
          isSelected={hasReminder}
          onPress={onReminderPress}
        />
      )}
      {!hasEnded && (
        <ActionTile
          icon={calendarState === 'added' ? 'checkmark-circle' : 'calendar-outline'}
          label={t('calendar.action')}
          isSelected={calendarState === 'added'}
          disabled={calendarState !== 'idle'}
          onPress={addToCalendar}
        />
      )}
      <ActionTile icon="share-outline" label={t('offers.share')} onPress={shareOffer} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
