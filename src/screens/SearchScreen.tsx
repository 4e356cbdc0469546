import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/BackButton';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useHasCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { CataloguePlaceholder } from '@/features/catalogue/components/CataloguePlaceholder';
import { ResultGroups } from '@/features/search/components/ResultGroups';
import { Suggestions } from '@/features/search/components/Suggestions';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

export function SearchScreen(): ReactNode {
  const { t } = useLocalization();
  const hasCatalogue = useHasCatalogue();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <Screen>
      <View style={layout.header}>
        <BackButton />
        <View style={layout.fill}>
          <SearchField
            autoFocus
            query={query}
            placeholder={t('search.placeholder')}
            onChange={setQuery}
          />
        </View>
      </View>
      <CatalogueBanner style={layout.subheader} />
      {!hasCatalogue && <CataloguePlaceholder shape="avatarRow" />}
      {hasCatalogue && deferredQuery === '' && <Suggestions />}
      {hasCatalogue && deferredQuery !== '' && (
        <ResultGroups query={deferredQuery} onClear={() => setQuery('')} />
      )}
      <Footer />
    </Screen>
  );
}
