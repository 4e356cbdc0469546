import { useEffect, useState, type ReactNode } from 'react';

import type { Brand } from '@/api/types';
import { FormScrollView } from '@/components/FormScrollView';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useBrandStore } from '@/features/brands/brandStore';
import { BrandRow } from '@/features/brands/components/BrandRow';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import type { Catalogue } from '@/features/catalogue/types';
import { getBrandOffers } from '@/features/catalogue/utils/selectors';
import { CentreCarousel } from '@/features/centres/components/CentreCarousel';
import { useViewedCentreStore } from '@/features/catalogue/viewedCentreStore';
import { useLocalization } from '@/i18n';

import { getSearchIndex } from '../utils/searchIndex';

const SUGGESTED_BRAND_COUNT = 12;

/** Returns the unfollowed brands that have the most offers. */
function getSuggestedBrands(catalogue: Catalogue): Brand[] {
  const followedIds = useBrandStore.getState().followedBrands.map(({ brandId }) => brandId);
  const countOffers = (brand: Brand): number => getBrandOffers(catalogue, brand.id).length;

  return [...catalogue.brands.values()]
    .filter((brand) => !followedIds.includes(brand.id))
    .sort((first, second) => countOffers(second) - countOffers(first))
    .slice(0, SUGGESTED_BRAND_COUNT);
}

export function Suggestions(): ReactNode {
  const { t } = useLocalization();
  const catalogue = useCatalogue();
  const viewedCentres = useViewedCentreStore((state) => state.viewedCentres);
  const centres = viewedCentres.flatMap(({ centreId }) => catalogue.centres.get(centreId) ?? []);
  // Computed once, so that a row stays in the list when the user follows its brand.
  const [brands] = useState(() => getSuggestedBrands(catalogue));

  // Builds the index while the keyboard opens, instead of on the first keystroke.
  useEffect(() => {
    getSearchIndex(catalogue);
  }, [catalogue]);

  return (
    <FormScrollView>
      {centres.length > 0 && (
        <Section title={t('search.recentlyViewed')}>
          <CentreCarousel centres={centres} />
        </Section>
      )}
      {brands.length > 0 && (
        <Section title={t('search.brandsToFollow')}>
          <RowGroup>
            {brands.map((brand) => (
              <BrandRow key={brand.id} brand={brand} />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormScrollView>
  );
}
