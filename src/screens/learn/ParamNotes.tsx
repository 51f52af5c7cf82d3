import type { ParamNote } from '../../learn/glossary/entry';

import { View } from 'react-native';

import { Caption } from '../../ui/Caption';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles } from '../../ui/theme';

/** What each of a condition's fields does. */
export function ParamNotes({ params }: { params: readonly ParamNote[] }) {
  const styles = useStyles();
  return (
    <View style={styles.notes}>
      <Caption title="What you can set" />
      {params.map(({ label, meaning, values }) => (
        <View key={label} style={styles.note}>
          <View style={styles.head}>
            <Text variant="label">{label}</Text>
            <Text variant="small">{values}</Text>
          </View>
          <Text>{meaning}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  notes: { marginTop: 6, marginBottom: -8 },
  note: { marginHorizontal: GUTTER, paddingVertical: 9, gap: 1, borderTopWidth: 1, borderColor: colors.divider },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
