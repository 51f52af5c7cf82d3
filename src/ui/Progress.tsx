import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { formatPercent } from '../format/numbers';
import { Button } from './Button';
import { layout } from './Frame';
import { Text } from './Text';

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  done: number;
  /** Without it, Cancel is shown disabled. */
  onCancel?(): void;
}

/** Cancel appears where the starting button was, so it sits out the second half of a double tap. */
const DOUBLE_TAP_MS = 300;

export function Progress({ label, done, onCancel }: ProgressProps) {
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.progress}>
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text variant="small" color="body" style={layout.fill}>
            {label}
          </Text>
          <Text variant="small" figures>
            {formatPercent(100 * done)}
          </Text>
        </View>
        <View style={styles.track}>
          <ProgressBar aria-label={label} animatedValue={done} progress={done} />
        </View>
      </View>
      <Button label="Cancel" disabled={!onCancel || !isArmed} onPress={() => onCancel?.()} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  track: { height: 4, marginTop: 6, borderRadius: 2, overflow: 'hidden' },
});
