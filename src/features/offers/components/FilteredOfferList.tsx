import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import type { BrandCategory, Offer } from '@/api/types';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ScreenState } from '@/components/ScreenState';
import { getBrandCategories } from '@/features/brands/utils/brandAppearance';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { CatalogueList } from '@/features/catalogue/components/CatalogueList';
import { CountryChips } from '@/features/catalogue/components/CountryChips';
import type { Catalogue } from '@/features/catalogue/types';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { rankByFrequency } from '@/utils/collections';

import { OfferRow } from './OfferRow';

interface FilterEntry {
  offer: Offer;
  countryCode: string;
  categories: BrandCategory[];
}

function toFilterEntries(catalogue: Catalogue, offers: Offer[]): FilterEntry[] {
  return offers.flatMap((offer) => {
    const centre = catalogue.centres.get(offer.centreId);
    const brand = catalogue.brands.get(offer.brandId);
    if (!centre || !brand) return [];
    return { offer, countryCode: centre.countryCode, categories: getBrandCategories(brand) };
  });
}

export function FilteredOfferList({ offers }: { offers: Offer[] }): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const entries = useMemo(() => toFilterEntries(catalogue, offers), [catalogue, offers]);
  const [countryCode, setCountryCode] = useState<string | null>(null);
  const [category, setCategory] = useState<BrandCategory | null>(null);

  const matchingOffers = entries
    .filter((entry) => countryCode === null || entry.countryCode === countryCode)
    .filter((entry) => category === null || entry.categories.includes(category))
    .map((entry) => entry.offer);

  function clearFilters(): void {
    setCountryCode(null);
    setCategory(null);
  }

  if (offers.length === 0) {
    return (
      <ScreenState
        icon="checkmark-done-outline"
        title={t('home.noNewTitle')}
        message={t('offers.noneMessage')}
        action={{ label: t('catalogue.goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <>
      <ChipRow>
        <CountryChips
          countryCodes={rankByFrequency(entries.map((entry) => entry.countryCode))}
          selectedCode={countryCode}
          onChange={setCountryCode}
        />
      </ChipRow>
      <ChipRow>
        {rankByFrequency(entries.flatMap((entry) => entry.categories)).map((option) => (
          <Chip
            key={option}
            label={t(`categories.${option}`)}
            isSelected={option === category}
            onPress={() => setCategory(option === category ? null : option)}
          />
        ))}
      </ChipRow>
      <CatalogueBanner style={layout.subheader} />
      <CatalogueList
        key={`${countryCode}:${category}`}
        items={matchingOffers}
        renderItem={(offer) => <OfferRow offer={offer} />}
        emptyState={{
          icon: 'funnel-outline',
          title: t('offers.noMatchTitle'),
          message: t('offers.noMatchMessage'),
          action: { label: t('offers.clearFilters'), onPress: clearFilters },
        }}
      />
    </>
  );
}
