import type { SearchRow } from '../../engine/search/search';
import type { Filters } from '../../optimizer/filters';
import type { SearchOutcome } from '../../optimizer/outcome';

import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENOUGH_TRADES } from '../../engine/advice';
import { applyFilters, initialFilters } from '../../optimizer/filters';
import { createLandscape } from '../../optimizer/landscape';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { KEEP_OFFSET, layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { InfoButton } from '../shared/Info';
import { MapSection } from './MapSection';
import { OverfitSection } from './OverfitSection';
import { TableHead, TableRow } from './ResultsTable';
import { RowSheet } from './RowSheet';
import { SearchNotices } from './SearchNotices';

const HEAD = 'head';
const STICKY = [0];

/** One scrolling page: the warning, the map, then the ranked table. */
export function Results({ outcome }: { outcome: SearchOutcome }) {
  const { grid, axes, results } = outcome;
  const [filters, setFilters] = useState(() => initialFilters(results));
  const [picked, setPicked] = useState<SearchRow>();
  const landscape = useMemo(() => createLandscape(grid, results), [grid, results]);
  const { shown, hiddenNote } = useMemo(() => applyFilters(results, filters), [results, filters]);
  const items = useMemo(() => (shown.length > 0 ? ([HEAD, ...shown] as const) : []), [shown]);

  const chip = (filter: keyof Filters, label: string) => (
    <Chip
      label={label}
      selected={filters[filter]}
      onPress={() => setFilters({ ...filters, [filter]: !filters[filter] })}
    />
  );

  return (
    <>
      <FlashList<SearchRow | typeof HEAD>
        data={items}
        keyExtractor={(item) => (item === HEAD ? HEAD : String(item.index))}
        getItemType={(item) => (item === HEAD ? HEAD : 'row')}
        renderItem={({ item, index }) =>
          item === HEAD ? (
            <TableHead axes={axes} />
          ) : (
            <TableRow axes={axes} row={item} rank={index} onPick={setPicked} />
          )
        }
        stickyHeaderIndices={shown.length > 0 ? STICKY : undefined}
        maintainVisibleContentPosition={KEEP_OFFSET}
        ListHeaderComponent={
          <>
            <SearchNotices outcome={outcome} />
            <OverfitSection outcome={outcome} />
            {results.length > 1 && (
              <MapSection axes={axes} landscape={landscape} winner={shown[0] ?? results[0]} onPick={setPicked} />
            )}
            <View style={styles.filters}>
              {chip('enoughTrades', `${ENOUGH_TRADES}+ trades`)}
              {chip('profitable', 'Profitable')}
              <Text variant="small" align="right" style={layout.fill}>
                By score
              </Text>
              <InfoButton topic="score" about="the score" />
            </View>
            {hiddenNote !== null && (
              <Text role="status" variant="small" color="body" style={layout.inset}>
                {hiddenNote}
              </Text>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={faFilter}
            title="No setting passes these filters"
            message="Try other ranges or another rule, or look at the rows anyway."
            action={{ label: 'Show all rows', run: () => setFilters({ enoughTrades: false, profitable: false }) }}
          />
        }
      />
      {picked && <RowSheet outcome={outcome} landscape={landscape} row={picked} onClose={() => setPicked(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', alignItems: 'center', columnGap: 4, marginTop: 6, paddingLeft: GUTTER },
});
