import type { TermId } from '../../learn/glossary/entry';

import { StyleSheet, View } from 'react-native';

import { GLOSSARY } from '../../learn/glossary';
import { Caption } from '../../ui/Caption';
import { Chip } from '../../ui/Chip';
import { GUTTER } from '../../ui/theme';

const TITLE = 'Related terms';

export function RelatedTerms({ ids, onOpen }: { ids: readonly TermId[]; onOpen(id: TermId): void }) {
  return (
    <View role="group" aria-label={TITLE} style={styles.related}>
      <Caption title={TITLE} />
      <View style={styles.chips}>
        {ids.map((id) => (
          <Chip key={id} role="button" label={GLOSSARY[id].title} onPress={() => onOpen(id)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  related: { marginTop: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -8, paddingHorizontal: GUTTER },
});
