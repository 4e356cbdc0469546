import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useLocalization } from '@/i18n';
import { showToast } from '@/utils/feedback';

import { deleteTrip } from '../tripStore';

interface Props {
  tripId: string;
  onDeleted: () => void;
}

export function DeleteTripButton({ tripId, onDeleted }: Props): ReactNode {
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    deleteTrip(tripId);
    showToast(t('trips.deleted'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('trips.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('trips.deleteTitle')}
          message={t('trips.deleteMessage')}
          confirmLabel={t('trips.deleteConfirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
