import type { ReactNode } from 'react';

import { FormScrollView } from '@/components/FormScrollView';
import { ScreenState } from '@/components/ScreenState';
import { Section } from '@/components/Section';
import { useLocalization } from '@/i18n';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { useSearchResults } from '../hooks/useSearchResults';
import type { ResultGroup } from '../utils/searchCatalogue';
import { ResultRow } from './ResultRow';

const GROUPS: ResultGroup[] = ['countries', 'cities', 'centres', 'brands', 'offers'];
const PREVIEW_COUNT = 4;

interface Props {
  query: string;
  onClear: () => void;
}

export function ResultGroups({ query, onClear }: Props): ReactNode {
  const { t } = useLocalization();
  const openScreen = useOpenScreen();
  const results = useSearchResults(query);
  const resultCount = GROUPS.reduce((total, group) => total + results[group].length, 0);
  useAnnouncement(t('search.resultCount', { count: resultCount }));

  if (resultCount === 0) {
    return (
      <ScreenState
        icon="search"
        title={t('common.noMatchTitle', { query })}
        message={t('search.noMatchMessage')}
        action={{ label: t('search.startOver'), onPress: onClear }}
      />
    );
  }

  return (
    <FormScrollView>
      {GROUPS.filter((group) => results[group].length > 0).map((group) => {
        const total = results[group].length;
        const seeAllAction = {
          label: t('common.seeAllCount', { total }),
          onPress: () => openScreen('SearchResults', { query, group }),
        };
        return (
          <Section
            key={group}
            title={t(`search.${group}`)}
            action={total > PREVIEW_COUNT ? seeAllAction : undefined}
          >
            {results[group].slice(0, PREVIEW_COUNT).map((result) => (
              <ResultRow key={result.id} group={group} result={result} />
            ))}
          </Section>
        );
      })}
    </FormScrollView>
  );
}
