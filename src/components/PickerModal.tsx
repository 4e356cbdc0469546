import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { containsTerms, createSearchKey, toSearchTerms } from '@/utils/searchText';

import { AppText } from './AppText';
import { Card } from './Card';
import { EmptyCard } from './EmptyCard';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { ListSeparator } from './ListSeparator';
import { Screen } from './Screen';
import { SearchField } from './SearchField';

interface Props<Item> {
  title: string;
  searchPlaceholder: string;
  items: Item[];
  getKey: (item: Item) => string;
  getSearchTexts: (item: Item) => string[];
  renderRow: (item: Item) => ReactElement;
  /** Replaces the list while `items` is empty. */
  placeholder?: ReactElement;
  footer?: ReactNode;
  onClose: () => void;
}

/** A full-screen searchable list. It is open while mounted. */
export function PickerModal<Item>({
  title,
  searchPlaceholder,
  items,
  getKey,
  getSearchTexts,
  renderRow,
  placeholder,
  footer,
  onClose,
}: Props<Item>): ReactNode {
  const { t } = useLocalization();
  const animationType = useReducedMotion() ? 'none' : 'slide';
  const [query, setQuery] = useState('');

  const entries = useMemo(
    () => items.map((item) => ({ item, searchKey: createSearchKey(getSearchTexts(item)) })),
    [items, getSearchTexts],
  );
  const terms = toSearchTerms(query);
  const matchingItems = entries
    .filter((entry) => containsTerms(entry.searchKey, terms))
    .map((entry) => entry.item);

  return (
    <Modal
      animationType={animationType}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <View style={layout.header}>
          <AppText role="heading" variant="title" style={layout.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <View style={layout.subheader}>
          <SearchField query={query} placeholder={searchPlaceholder} onChange={setQuery} />
        </View>
        {items.length === 0 ? (
          placeholder
        ) : (
          <FlatList
            data={matchingItems}
            keyExtractor={getKey}
            renderItem={({ item }) => <Card>{renderRow(item)}</Card>}
            initialNumToRender={14}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={layout.listContent}
            ItemSeparatorComponent={ListSeparator}
            ListEmptyComponent={
              <EmptyCard
                icon="search"
                title={t('common.noMatchTitle', { query: query.trim() })}
                message={t('common.noMatchMessage')}
              />
            }
          />
        )}
        <Footer>{footer}</Footer>
      </Screen>
    </Modal>
  );
}
