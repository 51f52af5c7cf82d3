import type { Run } from '../../storage/run';

import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge';

/** A run's marks and tags. */
export function RunBadges({ run, isUnsaved }: { run: Run; isUnsaved?: boolean }) {
  if (!isUnsaved && !run.origin && !run.sinceParent && run.tags.length === 0) return null;
  return (
    <View style={styles.badges}>
      {isUnsaved && <Badge label="Unsaved" color="warning" />}
      {run.origin && <Badge label="Optimized" color="warning" />}
      {run.sinceParent && <Badge label="Re-run" color="strong" />}
      {run.tags.map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 3 } });
