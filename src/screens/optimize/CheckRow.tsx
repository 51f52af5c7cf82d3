import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { RADIUS, TOUCH_SIZE, useTheme } from '../../ui/theme';
import { Touch } from '../../ui/Touch';

interface CheckRowProps {
  label: string;
  /** The name for screen readers, which must tell it from the other rows with its label. */
  name: string;
  detail?: string;
  aside?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The box is only a picture of the row's state, so it takes no touch or focus and has no voice of its own. */
const PICTURE = { 'aria-hidden': true, inert: true };

/** A check box whose whole row can be tapped. */
export function CheckRow({ label, name, detail, aside, isChecked, onChange }: CheckRowProps) {
  const { colors } = useTheme();
  return (
    <Touch
      role="checkbox"
      aria-checked={isChecked}
      aria-label={name}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View {...PICTURE} style={[styles.box, !isChecked && styles.empty, { borderColor: colors.muted }]}>
        {isChecked && <Checkbox value color={colors.accent} style={styles.box} />}
      </View>
      <View style={layout.fill}>
        <Text color={isChecked ? 'strong' : 'body'}>{label}</Text>
        {detail !== undefined && <Text variant="small">{detail}</Text>}
      </View>
      {aside !== undefined && (
        <Text variant="small" align="right" figures style={styles.aside}>
          {aside}
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  box: { width: 20, height: 20, borderRadius: RADIUS.chip, overflow: 'hidden', pointerEvents: 'none' },
  empty: { borderWidth: 1.5 },
  aside: { maxWidth: '45%' },
});
