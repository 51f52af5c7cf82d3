import type { IconProps } from '../../ui/Icon';
import type { Ink } from '../viewport/sheet';

import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { GUTTER, useTheme } from '../../ui/theme';
import { colorOf } from './ink';

export interface KeyEntry {
  label: string;
  ink?: Ink;
  /** Stands in for the dash of a line. */
  symbol?: IconProps;
}

/** Names the lines and marks of a pane. */
export function Key({ entries }: { entries: readonly KeyEntry[] }) {
  const theme = useTheme();
  return (
    <View style={styles.key}>
      {entries.map(({ label, ink = 'strong', symbol }) => (
        <View key={label} style={styles.entry}>
          {symbol ? (
            <Icon size={13} {...symbol} />
          ) : (
            <View style={[styles.dash, { backgroundColor: colorOf(ink, theme) }]} />
          )}
          <Text variant="small">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 11, paddingHorizontal: GUTTER, paddingVertical: 5 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dash: { width: 9, height: 2, borderRadius: 1 },
});
