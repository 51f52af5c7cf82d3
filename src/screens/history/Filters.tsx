import type { RunFilter } from './filterRuns';

import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/Frame';
import { SearchField } from '../../ui/TextField';
import { GUTTER } from '../../ui/theme';
import { toggled } from './toggled';

interface FiltersProps {
  filter: RunFilter;
  tags: readonly string[];
  onChange(patch: Partial<RunFilter>): void;
}

export function Filters({ filter, tags, onChange }: FiltersProps) {
  return (
    <View>
      <SearchField
        placeholder="Search names, tags and notes"
        value={filter.text}
        onChange={(text) => onChange({ text })}
        style={layout.card}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label="All"
          selected={!filter.starred && filter.tags.length === 0}
          onPress={() => onChange({ starred: false, tags: [] })}
        />
        <Chip
          label="Starred"
          icon={faStar}
          selected={filter.starred}
          onPress={() => onChange({ starred: !filter.starred })}
        />
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            selected={filter.tags.includes(tag)}
            onPress={() => onChange({ tags: toggled(filter.tags, tag) })}
          />
        ))}
      </ScrollView>
      <Divider bold />
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: GUTTER, paddingVertical: 3, gap: 2 } });
