import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '@/api/types';
import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { BrandLink } from '@/features/brands/components/BrandLink';
import { resolveBrand } from '@/features/brands/utils/resolveBrand';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useLocalization } from '@/i18n';
import { layout, spacing } from '@/theme';

import type { TripBrand } from '../tripStore';
import { OfferCountBadge } from './OfferCountBadge';

interface Props {
  tripBrand: TripBrand;
  offers?: Offer[];
  /** Both handlers are absent on a past trip. */
  onToggle?: () => void;
  onRemove?: () => void;
}

export function ChecklistRow({ tripBrand, offers = [], onToggle, onRemove }: Props): ReactNode {
  const { t } = useLocalization();
  const brand = resolveBrand(useCatalogue(), tripBrand);
  const { checked } = tripBrand;

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        disabled={!onToggle}
        onPress={onToggle}
        style={[layout.row, styles.checkbox]}
      >
        <CheckMark isChecked={checked} />
        <View style={[layout.fill, layout.spread]}>
          <AppText
            variant="row"
            color={checked ? 'onSurfaceVariant' : 'onSurface'}
            style={[layout.shrink, checked && styles.checkedName]}
          >
            {brand.name}
          </AppText>
          <OfferCountBadge offers={offers} brandId={brand.id} />
        </View>
      </Touchable>
      <BrandLink brand={brand} size={32} />
      {onRemove && (
        <IconButton
          variant="plain"
          icon="close"
          color="onSurfaceVariant"
          label={t('trips.removeBrand', { name: brand.name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  checkbox: { flex: 1, minHeight: 50, paddingStart: 14, paddingVertical: spacing.sm },
  checkedName: { textDecorationLine: 'line-through' },
});
