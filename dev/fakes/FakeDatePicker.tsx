import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  getISODay,
  parseISO,
  startOfMonth,
} from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/i18n';
import type { DatePickerProps } from '@/services/types';
import { layout, radius, spacing, useAppTheme } from '@/theme';
import { toCalendarDate } from '@/utils/dates';

const DAY_WIDTH_PERCENT = 14.28;

export function FakeDatePicker({
  initialDate,
  minimumDate = '0000',
  maximumDate = '9999',
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { t, language } = useLocalization();
  const { colors } = useAppTheme();
  const [month, setMonth] = useState(startOfMonth(parseISO(initialDate)));

  function renderDay(day: Date): ReactNode {
    const date = toCalendarDate(day);
    const isDisabled = date < minimumDate || date > maximumDate;
    const backgroundColor = date === initialDate ? colors.primaryContainer : undefined;
    return (
      <Touchable
        key={date}
        aria-label={date}
        disabled={isDisabled}
        onPress={() => onConfirm(date)}
        style={[layout.centered, styles.day, { backgroundColor, opacity: isDisabled ? 0.3 : 1 }]}
      >
        <AppText variant="row">{String(day.getDate())}</AppText>
      </Touchable>
    );
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Card isPadded testID="date-picker">
          <View style={layout.spread}>
            <IconButton
              icon="chevron-back"
              label="Previous month"
              onPress={() => setMonth(addMonths(month, -1))}
            />
            <AppText variant="section">
              {month.toLocaleDateString(language, { month: 'long', year: 'numeric' })}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label="Next month"
              onPress={() => setMonth(addMonths(month, 1))}
            />
          </View>
          <View style={styles.grid}>
            <View style={{ width: `${(getISODay(month) - 1) * DAY_WIDTH_PERCENT}%` }} />
            {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
          </View>
          <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { width: `${DAY_WIDTH_PERCENT}%`, height: 44, borderRadius: radius.control },
});
