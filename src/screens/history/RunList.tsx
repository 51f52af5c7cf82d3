import type { Run } from '../../storage/run';
import type { RunFilter } from './filterRuns';

import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { useStore } from '@nanostores/react';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { useApp } from '../../state/context';
import { IconButton } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { KEEP_OFFSET, layout, useFrame } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles } from '../../ui/theme';
import { ManageTagsSheet } from '../labels/ManageTagsSheet';
import { filterRuns, NO_FILTER } from './filterRuns';
import { Filters } from './Filters';
import { RunRow } from './RunRow';

const SORTS = [
  { value: 'date', label: 'Date' },
  { value: 'totalPnl', label: 'P/L' },
  { value: 'score', label: 'Score' },
] as const;

const ROOMY_POINTS = 370;

interface RunListProps {
  runs: readonly Run[];
  currentId: string | undefined;
  /** Undefined unless runs are being selected. */
  selectedIds: readonly string[] | undefined;
  onOpen(id: string): void;
  onSelect(id: string): void;
  onStartSelecting(): void;
}

/** The runs with their filters and order. */
export function RunList({ runs, currentId, selectedIds, onStartSelecting, ...handlers }: RunListProps) {
  const styles = useStyles();
  const { history } = useApp();
  const { width, isWide } = useFrame();
  const unsaved = useStore(history.$unsaved);
  const tags = useStore(history.$tags).map(({ tag }) => tag);
  const [chosen, setChosen] = useState(NO_FILTER);
  const [isManagingTags, setManagingTags] = useState(false);
  // A tag that is gone has no chip left to switch it off with.
  const filter = { ...chosen, tags: chosen.tags.filter((tag) => tags.includes(tag)) };
  const change = (patch: Partial<RunFilter>) => setChosen({ ...filter, ...patch });
  const clear = { label: 'Clear filters', run: () => change({ ...NO_FILTER, sort: filter.sort }) };

  return (
    <View style={layout.fill}>
      <Filters filter={filter} tags={tags} onChange={change} />
      <FlashList
        data={filterRuns(runs, filter)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_OFFSET}
        renderItem={({ item }) => (
          <RunRow
            {...handlers}
            run={item}
            isUnsaved={unsaved.some(({ run }) => run === item)}
            isCurrent={item.id === currentId}
            isSelected={selectedIds?.includes(item.id)}
            isNarrow={isWide || width < ROOMY_POINTS}
          />
        )}
        ListHeaderComponent={
          <View style={styles.tools}>
            <Text variant="caption">Sort</Text>
            <View style={[layout.fill, styles.sorts]}>
              <ChipGroup name="Sort by" options={SORTS} value={filter.sort} onChange={(sort) => change({ sort })} />
            </View>
            <IconButton icon={faTags} label="Manage tags" onPress={() => setManagingTags(true)} />
            <IconButton
              icon={faListCheck}
              label="Select runs"
              disabled={selectedIds !== undefined}
              onPress={onStartSelecting}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={faMagnifyingGlass}
            title="No run matches"
            message="A run has to pass the search and every filter that is on."
            action={clear}
          />
        }
      />
      {isManagingTags && <ManageTagsSheet onClose={() => setManagingTags(false)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 2,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  sorts: { marginLeft: 10 },
}));
