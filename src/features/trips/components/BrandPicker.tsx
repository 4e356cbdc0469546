import type { ReactNode } from 'react';

import type { Brand } from '@/api/types';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { PickerModal } from '@/components/PickerModal';
import { useFollowedBrands } from '@/features/brands/brandStore';
import { BrandAvatar } from '@/features/brands/components/BrandAvatar';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CataloguePlaceholder } from '@/features/catalogue/components/CataloguePlaceholder';
import { getId } from '@/features/catalogue/utils/recordKeys';
import { useLocalization } from '@/i18n';
import { moveToFront } from '@/utils/collections';
import { playToggleHaptic } from '@/utils/feedback';

import type { TripBrand } from '../tripStore';
import {
  getSelectableBrands,
  getTripOffers,
  isOnChecklist,
  type TripDay,
} from '../utils/tripContent';
import { OfferCountBadge } from './OfferCountBadge';

interface Props {
  trip: TripDay;
  onChange: (brands: TripBrand[]) => void;
  onClose: () => void;
}

export function BrandPicker({ trip, onChange, onClose }: Props): ReactNode {
  const { t, sortByName } = useLocalization();
  const catalogue = useCatalogue();
  const followedIds = new Set(useFollowedBrands().map(({ brandId }) => brandId));
  const brands = sortByName(getSelectableBrands(catalogue, trip.centreId));
  const offers = getTripOffers(catalogue, trip);

  function toggleBrand({ id, name }: Brand): void {
    playToggleHaptic();
    onChange(
      isOnChecklist(trip.brands, id)
        ? trip.brands.filter(({ brandId }) => brandId !== id)
        : [...trip.brands, { brandId: id, brandName: name, checked: false }],
    );
  }

  return (
    <PickerModal
      title={t('trips.addBrands')}
      searchPlaceholder={t('trips.brandSearch')}
      items={moveToFront(brands, (brand) => followedIds.has(brand.id))}
      getKey={getId}
      getSearchTexts={(brand) => [brand.name]}
      renderRow={(brand) => (
        <ChoiceRow
          role="checkbox"
          leading={<BrandAvatar brand={brand} />}
          title={brand.name}
          titleBadge={<OfferCountBadge offers={offers} brandId={brand.id} />}
          subtitle={followedIds.has(brand.id) ? t('brands.following') : undefined}
          isChecked={isOnChecklist(trip.brands, brand.id)}
          onPress={() => toggleBrand(brand)}
        />
      )}
      placeholder={<CataloguePlaceholder shape="avatarRow" />}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    />
  );
}
