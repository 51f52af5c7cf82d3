import type { ReactNode } from 'react';
import type { ColorName } from './theme';

import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { GUTTER, TOUCH_SIZE } from './theme';

/** The upper-case heading of a section. Children sit at its right. */
export function Caption({ title, color, children }: { title: string; color?: ColorName; children?: ReactNode }) {
  return (
    <View style={[styles.caption, !children && styles.alone]}>
      <Text role="heading" variant="caption" color={color} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    columnGap: 8,
  },
  alone: { paddingTop: 12 },
  title: { flexGrow: 1, flexShrink: 1 },
});
