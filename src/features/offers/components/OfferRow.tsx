import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { BrandAvatar } from '@/features/brands/components/BrandAvatar';
import { BrandLink } from '@/features/brands/components/BrandLink';
import { useLocalization } from '@/i18n';
import { layout, spacing } from '@/theme';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { useBookmark } from '../hooks/useBookmark';
import { useOfferView } from '../hooks/useOfferView';
import { getValidityBadge } from '../utils/timingBadge';

interface Props {
  offer: Offer;
  /** The name that the surrounding screen already shows. */
  omittedName?: 'brand' | 'centre';
  note?: string;
  /** Describes the offer's validity on this date instead of today. */
  visitDate?: string;
  /** Keeps the "New" label after the brand has been marked as seen. */
  wasNew?: boolean;
}

export const OfferRow = memo(function OfferRow({
  offer,
  omittedName,
  note,
  visitDate,
  wasNew = false,
}: Props): ReactNode {
  const localization = useLocalization();
  const { t, joinLabels } = localization;
  const openScreen = useOpenScreen();
  const { brand, centreName, title, discountText, state, timingBadge, isNew } = useOfferView(offer);
  const { isSaved, toggleBookmark } = useBookmark(offer);
  const hasEnded = state === 'ended';
  const Avatar = omittedName === 'brand' ? BrandAvatar : BrandLink;

  return (
    <Card style={styles.card}>
      <View style={[styles.avatar, hasEnded && styles.endedAvatar]}>
        <Avatar brand={brand} size={48} />
      </View>
      <Touchable
        onPress={() => openScreen('OfferDetail', { offerId: offer.id, wasNew })}
        style={[layout.textColumn, styles.body]}
      >
        <AppText variant="caption" color="onSurfaceVariant" style={styles.besideBookmark}>
          {joinLabels([
            omittedName !== 'brand' && brand.name,
            omittedName !== 'centre' && centreName,
            note,
          ])}
        </AppText>
        <AppText
          variant="row"
          color={hasEnded ? 'onSurfaceVariant' : 'onSurface'}
          style={styles.besideBookmark}
        >
          {title}
        </AppText>
        <View style={[layout.wrap, styles.badges]}>
          <Badge label={discountText} tone={hasEnded ? 'neutral' : 'discount'} />
          {(isNew || wasNew) && <Badge label={t('offers.new')} tone="primary" />}
          <Badge
            {...(visitDate ? getValidityBadge(offer, visitDate, localization) : timingBadge)}
          />
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'primary' : 'onSurfaceVariant'}
        label={t(isSaved ? 'offers.removeLabel' : 'offers.saveLabel', { title })}
        onPress={toggleBookmark}
        style={styles.bookmark}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  avatar: { margin: 14, marginEnd: spacing.md },
  endedAvatar: { opacity: 0.4 },
  body: { paddingVertical: 14, paddingEnd: spacing.sm },
  besideBookmark: { marginEnd: spacing.xxl },
  badges: { marginTop: spacing.xs },
  bookmark: { position: 'absolute', top: 2, end: 2 },
});
