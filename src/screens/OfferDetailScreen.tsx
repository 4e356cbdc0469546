import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { HeroScreen } from '@/components/HeroScreen';
import { BrandHero } from '@/features/brands/components/BrandHero';
import { BrandRow } from '@/features/brands/components/BrandRow';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { MissingRecordScreen } from '@/features/catalogue/components/MissingRecordScreen';
import { useRefreshControl } from '@/features/catalogue/hooks/useRefreshControl';
import { findOffer, getCentreOffers } from '@/features/catalogue/utils/selectors';
import { CentreRow } from '@/features/centres/components/CentreRow';
import { OfferActions } from '@/features/offers/components/OfferActions';
import { OfferDatesCard } from '@/features/offers/components/OfferDatesCard';
import { OfferReminderSheet } from '@/features/offers/components/OfferReminderSheet';
import { OfferRow } from '@/features/offers/components/OfferRow';
import { useOfferView } from '@/features/offers/hooks/useOfferView';
import { useSavedOffer } from '@/features/offers/savedOfferStore';
import { buildOfferReminder } from '@/features/offers/utils/offerReminders';
import { getCurrentOffers, sortByEndDate } from '@/features/offers/utils/offerState';
import { ReminderBanner } from '@/features/reminders/components/ReminderBanner';
import { useReminderContext } from '@/features/reminders/hooks/useReminderContext';
import { useReminderStatus } from '@/features/reminders/hooks/useReminderStatus';
import { useLocalization } from '@/i18n';
import { layout, spacing } from '@/theme';
import { useTodayDate } from '@/utils/clockStore';
import { openWebPage } from '@/utils/openWebPage';

import type { ScreenProps } from './params';

function OfferDetail({ offer, wasNew }: { offer: Offer; wasNew: boolean }): ReactNode {
  const { t } = useLocalization();
  const catalogue = useCatalogue();
  const todayDate = useTodayDate();
  const refreshControl = useRefreshControl();
  const { brand, centreName, title, discountText, isNew } = useOfferView(offer);
  const savedOffer = useSavedOffer(offer.id);
  const reminderContext = useReminderContext();
  const reminderStatus = useReminderStatus(
    savedOffer ? buildOfferReminder(savedOffer, reminderContext) : null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const centre = catalogue.centres.get(offer.centreId);
  const centreOffers = getCurrentOffers(getCentreOffers(catalogue, offer.centreId), todayDate);
  const otherOffers = centreOffers.filter((item) => item.id !== offer.id);

  return (
    <View style={layout.fill}>
      <HeroScreen
        title={title}
        hero={<BrandHero brand={brand} headline={discountText} imageUrl={offer.imageUrl} />}
        heroStatusBarStyle="light"
        items={sortByEndDate(otherOffers, todayDate)}
        renderItem={(item) => <OfferRow offer={item} omittedName="centre" />}
        refreshControl={refreshControl}
        footer={
          <Button
            role="link"
            icon="open-outline"
            label={t('offers.openSource')}
            onPress={() => openWebPage(offer.sourceUrl)}
          />
        }
      >
        <View style={styles.brandRow}>
          <BrandRow brand={brand} subtitle={centre ? undefined : centreName} />
        </View>
        <View style={layout.wrap}>
          <AppText role="heading" variant="title" style={layout.shrink}>
            {title}
          </AppText>
          {(isNew || wasNew) && <Badge tone="primary" label={t('offers.new')} />}
        </View>
        <CatalogueBanner />
        <OfferDatesCard offer={offer} />
        <OfferActions
          offer={offer}
          hasReminder={reminderStatus !== null}
          onReminderPress={() => setIsSheetOpen(true)}
        />
        {reminderStatus && <ReminderBanner status={reminderStatus} />}
        {centre && <CentreRow centre={centre} />}
        {otherOffers.length > 0 && (
          <AppText role="heading" variant="section" style={styles.listTitle}>
            {t('offers.moreFromCentre')}
          </AppText>
        )}
      </HeroScreen>
      {isSheetOpen && <OfferReminderSheet offer={offer} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

export function OfferDetailScreen({ route }: ScreenProps<'OfferDetail'>): ReactNode {
  const { offerId, wasNew = false } = route.params;
  const savedOffer = useSavedOffer(offerId);
  const offer = findOffer(useCatalogue(), offerId) ?? savedOffer?.snapshot;
  return offer ? <OfferDetail offer={offer} wasNew={wasNew} /> : <MissingRecordScreen />;
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, because it sits on the background instead of in a card.
  brandRow: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  listTitle: { marginTop: spacing.sm },
});
