import type { FormikProps } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { ReminderBanner } from '@/features/reminders/components/ReminderBanner';
import type { ReminderStatus } from '@/features/reminders/hooks/useReminderStatus';
import { TaxFreeLink } from '@/features/tax-free/components/TaxFreeLink';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

import type { TripBrand, TripValues } from '../tripStore';
import { CentreField } from './CentreField';
import { Checklist } from './Checklist';
import { DateField } from './DateField';
import { NotesField } from './NotesField';
import { TripOffers } from './TripOffers';

interface Props {
  form: FormikProps<TripValues>;
  reminderStatus: ReminderStatus | null;
  onToggleBrand: (tripBrand: TripBrand) => void;
}

export function TripForm({ form, reminderStatus, onToggleBrand }: Props): ReactNode {
  const { t } = useLocalization();
  const { values, errors, submitCount, setFieldValue, setValues } = form;
  const centre = useCatalogue().centres.get(values.centreId);
  const scrollRef = useRef<ScrollView>(null);
  const [isEditingNotes, setIsEditingNotes] = useState(false);

  const submitErrors = submitCount > 0 ? errors : {};
  const hasErrorAtTop = Boolean(submitErrors.centreId ?? submitErrors.date);
  const hasErrorAtEnd = Boolean(submitErrors.notes);

  useEffect(() => {
    if (hasErrorAtTop) scrollRef.current?.scrollTo({ y: 0 });
    else if (hasErrorAtEnd) scrollRef.current?.scrollToEnd();
  }, [submitCount, hasErrorAtTop, hasErrorAtEnd]);

  // The notes come last, so scrolling to the end keeps them above the keyboard.
  function revealNotes(): void {
    if (isEditingNotes) scrollRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.scrollContent}
      onLayout={revealNotes}
      onContentSizeChange={revealNotes}
    >
      <RowGroup>
        <CentreField values={values} error={submitErrors.centreId} onChange={setValues} />
        <DateField
          date={values.date}
          error={submitErrors.date}
          onChange={(date) => setFieldValue('date', date)}
        />
        <SwitchRow
          leading={<IconTile icon="notifications-outline" />}
          title={t('trips.remind')}
          subtitle={reminderStatus?.hasProblem ? undefined : reminderStatus?.label}
          isOn={values.remindDayBefore}
          onChange={(isOn) => setFieldValue('remindDayBefore', isOn)}
        />
      </RowGroup>
      {reminderStatus?.hasProblem && <ReminderBanner status={reminderStatus} />}
      <Checklist
        trip={values}
        onChange={(brands) => setFieldValue('brands', brands)}
        onToggle={onToggleBrand}
      />
      {values.centreId !== '' && values.date !== '' && <TripOffers trip={values} />}
      {centre && <TaxFreeLink countryCode={centre.countryCode} />}
      <NotesField
        notes={values.notes}
        error={errors.notes}
        onChange={(notes) => setFieldValue('notes', notes)}
        onFocusChange={setIsEditingNotes}
      />
    </ScrollView>
  );
}
