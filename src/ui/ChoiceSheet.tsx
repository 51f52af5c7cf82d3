import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { matcherFor } from '../format/text';
import { Badge } from './Badge';
import { Caption } from './Caption';
import { EmptyState } from './EmptyState';
import { layout } from './Frame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';
import { GUTTER } from './theme';
import { Touch } from './Touch';

export interface Choice<T> {
  value: T;
  group: string;
  name: string;
  summary: string;
  badge?: string;
  /** More words that a search should find it by. */
  keywords?: string;
  disabled?: boolean;
}

interface ChoiceSheetProps<T> {
  title: string;
  /** Shown above the list until the user searches. */
  intro?: string;
  /** Groups appear in the order of their first choice. */
  choices: readonly Choice<T>[];
  current?: T;
  onChoose(value: T): void;
  onClose(): void;
}

/** A searchable list in a sheet, under group captions, each row a name and a line of explanation. */
export function ChoiceSheet<T>({ title, intro, choices, current, onChoose, onClose }: ChoiceSheetProps<T>) {
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const found = choices.filter(({ name, summary, group, badge = '', keywords = '' }) =>
    matches(name, summary, group, badge, keywords),
  );
  const row = ({ value, name, summary, badge, disabled }: Choice<T>) => (
    <Touch
      key={name}
      disabled={disabled}
      onPress={() => onChoose(value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={layout.fill}>
        <Text variant="label" color={value === current ? 'accent' : 'strong'}>
          {name}
        </Text>
        <Text variant="small">{summary}</Text>
      </View>
      {value === current && <Icon icon={faCheck} size={13} color="accent" />}
      {badge !== undefined && <Badge label={badge} />}
    </Touch>
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      pinned={<SearchField placeholder="Search" value={query} onChange={setQuery} />}
    >
      {intro !== undefined && query === '' && (
        <Text variant="small" style={styles.intro}>
          {intro}
        </Text>
      )}
      {Array.from(new Set(found.map(({ group }) => group)), (group) => (
        <View key={group}>
          <Caption title={group} />
          {found.filter((choice) => choice.group === group).map(row)}
        </View>
      ))}
      {found.length === 0 && (
        <EmptyState
          icon={faMagnifyingGlass}
          title="Nothing matches"
          message="Try a shorter word, such as “RSI” or “stop”."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: GUTTER, paddingTop: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: GUTTER, paddingVertical: 8 },
  disabled: { opacity: 0.4 },
});
