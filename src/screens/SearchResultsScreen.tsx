import type { ReactNode } from 'react';

import { StackScreen } from '@/components/StackScreen';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { CatalogueList } from '@/features/catalogue/components/CatalogueList';
import { ResultRow } from '@/features/search/components/ResultRow';
import { useSearchResults } from '@/features/search/hooks/useSearchResults';
import type { SearchResult } from '@/features/search/utils/searchCatalogue';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

import type { ScreenProps } from './params';

export function SearchResultsScreen({ route }: ScreenProps<'SearchResults'>): ReactNode {
  const { t, joinLabels } = useLocalization();
  const { query, group } = route.params;
  const results: SearchResult[] = useSearchResults(query)[group];

  return (
    <StackScreen title={joinLabels([t(`search.${group}`), query])}>
      <CatalogueBanner style={layout.subheader} />
      <CatalogueList
        items={results}
        renderItem={(result) => <ResultRow group={group} result={result} />}
      />
    </StackScreen>
  );
}
