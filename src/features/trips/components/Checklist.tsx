import { useState, type ReactNode } from 'react';

import { EmptyCard } from '@/components/EmptyCard';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useLocalization } from '@/i18n';

import type { TripBrand } from '../tripStore';
import { getTripOffers, type TripDay } from '../utils/tripContent';
import { BrandPicker } from './BrandPicker';
import { ChecklistRow } from './ChecklistRow';

interface Props {
  trip: TripDay;
  onChange: (brands: TripBrand[]) => void;
  onToggle: (tripBrand: TripBrand) => void;
}

export function Checklist({ trip, onChange, onToggle }: Props): ReactNode {
  const { t } = useLocalization();
  const offers = getTripOffers(useCatalogue(), trip);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { brands, centreId } = trip;
  const progress = {
    checked: brands.filter((brand) => brand.checked).length,
    total: brands.length,
  };
  const addAction = { label: t('trips.addBrands'), onPress: () => setIsPickerOpen(true) };

  return (
    <Section
      title={t('trips.brandsTitle')}
      detail={brands.length > 0 ? t('trips.progress', progress) : undefined}
      action={centreId ? addAction : undefined}
    >
      {brands.length === 0 ? (
        <EmptyCard
          icon="checkmark-done-outline"
          title={t('trips.noBrandsTitle')}
          message={t(centreId ? 'trips.noBrandsMessage' : 'trips.noBrandsNoCentre')}
        />
      ) : (
        <RowGroup>
          {brands.map((tripBrand) => (
            <ChecklistRow
              key={tripBrand.brandId}
              tripBrand={tripBrand}
              offers={offers}
              onToggle={() => onToggle(tripBrand)}
              onRemove={() => onChange(brands.filter((item) => item !== tripBrand))}
            />
          ))}
        </RowGroup>
      )}
      {isPickerOpen && (
        <BrandPicker trip={trip} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}
