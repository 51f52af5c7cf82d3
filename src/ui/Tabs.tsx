import { View } from 'react-native';

import { Text } from './Text';
import { makeStyles, TOUCH_SIZE } from './theme';
import { Touch } from './Touch';

interface TabsProps<T extends string> {
  tabs: readonly T[];
  current: T;
  onChange(tab: NoInfer<T>): void;
}

/** Underlined tabs within a screen. */
export function Tabs<T extends string>({ tabs, current, onChange }: TabsProps<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <Touch key={tab} role="tab" aria-selected={tab === current} onPress={() => onChange(tab)} style={styles.tab}>
          <View style={[styles.label, tab === current && styles.current]}>
            <Text variant="label" color={tab === current ? 'strong' : 'muted'}>
              {tab}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tab: { paddingHorizontal: 12 },
  label: { minHeight: TOUCH_SIZE, justifyContent: 'center', borderBottomWidth: 2, borderColor: 'transparent' },
  current: { borderColor: colors.accent },
}));
