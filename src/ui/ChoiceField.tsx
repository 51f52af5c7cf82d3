import type { IconProps } from './Icon';

import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { StyleSheet, View } from 'react-native';

import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface ChoiceFieldProps {
  label: string;
  value: string;
  icon?: IconProps['icon'];
  invalid?: boolean;
  /** Without it the field is only a picture, for a control that lies over it. */
  onPress?(): void;
}

/** A field whose value is chosen somewhere else: in a picker or a sheet. */
export function ChoiceField({ label, value, icon = faChevronDown, invalid, onPress }: ChoiceFieldProps) {
  const field = useFieldStyles();
  const style = [field.box, styles.box, invalid && field.invalid];
  const face = (
    <>
      <View style={styles.words}>
        <Text variant="small">{label}</Text>
        <Text variant="label">{value}</Text>
      </View>
      <Icon icon={icon} size={11} color="strong" />
    </>
  );
  return onPress ? (
    <Touch aria-label={`${label}: ${value}`} onPress={onPress} style={style}>
      {face}
    </Touch>
  ) : (
    <View aria-hidden style={style}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, paddingVertical: 3 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
});
