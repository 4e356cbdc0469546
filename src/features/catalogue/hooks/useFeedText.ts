import { useMemo } from 'react';

import { useLocalization } from '@/i18n';

import { useCatalogue } from '../catalogueStore';
import { getCountryName, translateFeedText } from '../utils/selectors';

interface FeedText {
  translateText: (text: string) => string;
  translateCountry: (countryCode: string) => string;
}

export function useFeedText(): FeedText {
  const catalogue = useCatalogue();
  const { language } = useLocalization();

  return useMemo(
    () => ({
      translateText: (text) => translateFeedText(catalogue, text, language),
      translateCountry: (countryCode) =>
        translateFeedText(catalogue, getCountryName(catalogue, countryCode), language),
    }),
    [catalogue, language],
  );
}
