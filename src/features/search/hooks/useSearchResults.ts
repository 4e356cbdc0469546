import { useMemo } from 'react';

import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useTodayDate } from '@/utils/clockStore';

import { searchCatalogue, type SearchResults } from '../utils/searchCatalogue';

export function useSearchResults(query: string): SearchResults {
  const catalogue = useCatalogue();
  const todayDate = useTodayDate();
  return useMemo(() => searchCatalogue(catalogue, query, todayDate), [catalogue, query, todayDate]);
}
