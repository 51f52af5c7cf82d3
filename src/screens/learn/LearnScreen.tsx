import type { FlashListRef } from '@shopify/flash-list';
import type { Listed } from '../../learn/contents';
import type { Category } from '../../learn/glossary/entry';

import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { listArticles, listGlossary, listMatches } from '../../learn/contents';
import { CATEGORIES, CATEGORY_IDS } from '../../learn/glossary/entry';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { KEEP_OFFSET, layout } from '../../ui/Frame';
import { Tabs } from '../../ui/Tabs';
import { SearchField } from '../../ui/TextField';
import { GUTTER, makeStyles } from '../../ui/theme';
import { Screen } from '../shared/Screen';
import { ListedRow } from './ListedRow';

const TABS = ['Guides', 'Glossary'] as const;
const FILTERS = [
  { value: null, label: 'All' },
  ...CATEGORY_IDS.map((value) => ({ value, label: CATEGORIES[value].short })),
];

export function LearnScreen() {
  const styles = useStyles();
  const list = useRef<FlashListRef<Listed>>(null);
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<(typeof TABS)[number]>('Guides');
  const [category, setCategory] = useState<Category | null>(null);
  const sought = useDeferredValue(query.trim());
  const rows = useMemo(
    () => (sought ? listMatches(sought) : tab === 'Guides' ? listArticles() : listGlossary(category)),
    [sought, tab, category],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [rows]);

  return (
    <Screen title="Learn">
      <SearchField
        placeholder="Search terms and guides"
        value={query}
        onChange={setQuery}
        style={[layout.card, styles.search]}
      />
      {!sought && <Tabs tabs={TABS} current={tab} onChange={setTab} />}
      {!sought && tab === 'Glossary' && (
        <View style={styles.filters}>
          <ChipGroup name="Category" options={FILTERS} value={category} onChange={setCategory} />
        </View>
      )}
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <ListedRow item={item} showsCategory={sought !== ''} />}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={faMagnifyingGlass}
            title="No term or guide matches"
            message="Try the start of a word, or an abbreviation such as “EMA” or “SL”."
            action={{ label: 'Show everything', run: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  search: { marginBottom: 4 },
  filters: { paddingHorizontal: GUTTER, paddingVertical: 3, borderBottomWidth: 1, borderColor: colors.divider },
}));
