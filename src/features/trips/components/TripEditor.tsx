import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { StackScreen } from '@/components/StackScreen';
import { requestPermission } from '@/features/notifications/permissionStore';
import { useReminderContext } from '@/features/reminders/hooks/useReminderContext';
import { useReminderStatus } from '@/features/reminders/hooks/useReminderStatus';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { flushWrites } from '@/storage/writeValue';
import { upsertBy } from '@/utils/collections';
import { playToggleHaptic, showToast } from '@/utils/feedback';
import { haveSameJson } from '@/utils/json';

import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { saveTrip, updateTripBrand, useTrips, type TripBrand, type TripValues } from '../tripStore';
import { buildTripReminder } from '../utils/tripReminders';
import { createTripSchema, getTripValues } from '../utils/tripValues';
import { DeleteTripButton } from './DeleteTripButton';
import { TripForm } from './TripForm';

interface Props {
  /** Fixed before the first save, so that saving twice stores one trip. */
  tripId: string;
  initialValues: TripValues;
}

export function TripEditor({ tripId, initialValues }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { notifications } = useServices();
  const savedTrip = useTrips().find((trip) => trip.id === tripId);
  const form = useFormik({
    initialValues,
    validationSchema: () => createTripSchema(localization),
    onSubmit: (values) => submitTrip(values),
  });

  const savedValues = savedTrip ? getTripValues(savedTrip) : initialValues;
  const hasUnsavedChanges = !haveSameJson(form.values, savedValues);
  const { isPromptOpen, dismissPrompt, closeScreen } = useDiscardPrompt(hasUnsavedChanges);
  const reminder = buildTripReminder({ ...form.values, id: tripId }, useReminderContext());
  const reminderStatus = useReminderStatus(reminder, { isDraft: hasUnsavedChanges });

  async function submitTrip(values: TripValues): Promise<void> {
    saveTrip(tripId, values);
    if (reminder && reminder.dueAt > new Date()) requestPermission(notifications);
    closeScreen();
    if (await flushWrites()) {
      showToast(t(reminderStatus?.hasProblem ? 'trips.savedWithoutReminder' : 'trips.saved'));
    }
  }

  function toggleBrand(tripBrand: TripBrand): void {
    const toggledBrand = { ...tripBrand, checked: !tripBrand.checked };
    playToggleHaptic();
    form.setFieldValue('brands', upsertBy(form.values.brands, toggledBrand, 'brandId'));
    updateTripBrand(tripId, toggledBrand);
  }

  function handleSavePress(): void {
    Keyboard.dismiss();
    form.handleSubmit();
  }

  return (
    <StackScreen
      title={t(savedTrip ? 'trips.yourTrip' : 'trips.plan')}
      action={savedTrip && <DeleteTripButton tripId={tripId} onDeleted={closeScreen} />}
      footer={<Button label={t('trips.save')} onPress={handleSavePress} />}
    >
      <TripForm form={form} reminderStatus={reminderStatus} onToggleBrand={toggleBrand} />
      {isPromptOpen && (
        <ConfirmDialog
          title={t('trips.discardTitle')}
          message={t('trips.discardMessage')}
          confirmLabel={t('trips.discard')}
          cancelLabel={t('trips.keepEditing')}
          onConfirm={closeScreen}
          onCancel={dismissPrompt}
        />
      )}
    </StackScreen>
  );
}
