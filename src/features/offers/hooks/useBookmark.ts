import type { Offer } from '@/api/types';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useLocalization } from '@/i18n';
import { playToggleHaptic, showToast } from '@/utils/feedback';

import {
  buildSavedOffer,
  removeSavedOffer,
  upsertSavedOffer,
  useSavedOffer,
} from '../savedOfferStore';

export function useBookmark(offer: Offer): { isSaved: boolean; toggleBookmark: () => void } {
  const { t } = useLocalization();
  const catalogue = useCatalogue();
  const savedOffer = useSavedOffer(offer.id);

  function toggleBookmark(): void {
    playToggleHaptic();
    if (!savedOffer) return upsertSavedOffer(buildSavedOffer(catalogue, offer));

    removeSavedOffer(offer.id);
    showToast(t(savedOffer.reminder ? 'offers.removedWithReminder' : 'offers.removed'), {
      label: t('common.undo'),
      onPress: () => upsertSavedOffer(savedOffer),
    });
  }

  return { isSaved: savedOffer !== undefined, toggleBookmark };
}
