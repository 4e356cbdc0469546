import type { Brand } from '@/api/types';
import type { Catalogue } from '@/features/catalogue/types';

/** Falls back to the name stored with the user's data if the catalogue lacks the brand. */
export function resolveBrand(
  catalogue: Catalogue,
  { brandId, brandName }: { brandId: string; brandName: string },
): Brand {
  return catalogue.brands.get(brandId) ?? { id: brandId, name: brandName };
}
