import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

import type { Brand, BrandCategory } from '@/api/types';
import type { Localization } from '@/i18n';
import { brandColors } from '@/theme';
import { pickByHash } from '@/utils/collections';

type CategoryIconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const CATEGORY_ICONS: Record<BrandCategory, CategoryIconName> = {
  accessories: 'sunglasses',
  bags: 'purse',
  beauty: 'lipstick',
  fashion: 'hanger',
  food: 'candy',
  home: 'pot-steam',
  jewellery: 'ring',
  kids: 'teddy-bear',
  lingerie: 'lingerie',
  luxury: 'diamond-stone',
  outdoor: 'image-filter-hdr',
  shoes: 'shoe-formal',
  sportswear: 'shoe-sneaker',
};

const MAX_INITIAL_COUNT = 3;

/** Omits categories that a later server version may add. */
export function getBrandCategories(brand: Brand): BrandCategory[] {
  return brand.categories?.filter((category) => category in CATEGORY_ICONS) ?? [];
}

export function describeCategories(brand: Brand, { t, joinLabels }: Localization): string {
  return joinLabels(getBrandCategories(brand).map((category) => t(`categories.${category}`)));
}

export function getBrandIcon(brand: Brand): CategoryIconName {
  const [category] = getBrandCategories(brand);
  return category ? CATEGORY_ICONS[category] : 'tag';
}

export function getBrandColor(brandId: string): string {
  return pickByHash(brandColors, brandId);
}

export function getBrandInitials(brandName: string): string {
  return brandName
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? [])
    .slice(0, MAX_INITIAL_COUNT)
    .join('')
    .toUpperCase();
}
