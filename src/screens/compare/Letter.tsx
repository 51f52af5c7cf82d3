import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';
import { LETTERS } from './comparison';

/** A compared run's letter, in the colour of its curve. */
export function Letter({ index }: { index: number }) {
  return (
    <View style={[styles.letter, { backgroundColor: useTheme().series[index] }]}>
      <Text variant="small" weight="bold" color="background">
        {LETTERS[index]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  letter: { minWidth: 20, minHeight: 20, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
});
