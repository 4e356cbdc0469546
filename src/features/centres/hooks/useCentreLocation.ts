import type { Centre } from '@/api/types';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { getAllTranslations } from '@/features/catalogue/utils/selectors';
import { useLocalization } from '@/i18n';

/** Returns the centre's town, followed by its nearest big city if that is a different one. */
export function useCentreLocation({ city, nearestCity }: Centre): string[] {
  const { t } = useLocalization();
  const catalogue = useCatalogue();
  const { translateText } = useFeedText();
  if (!nearestCity) return [translateText(city)];

  // "Roma" and "Rome" name one city, which shows in a shared translation.
  const nearestCityNames = getAllTranslations(catalogue, nearestCity);
  const isSameCity = getAllTranslations(catalogue, city).some((name) =>
    nearestCityNames.includes(name),
  );
  if (isSameCity) return [translateText(nearestCity)];
  return [translateText(city), t('centres.near', { city: translateText(nearestCity) })];
}
