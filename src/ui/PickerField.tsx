import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { ChoiceField } from './ChoiceField';
import { layout } from './Frame';
import { Sheet } from './Sheet';
import { FONTS, useTheme } from './theme';
import { useEcho } from './useEcho';

interface PickerFieldProps<T extends string> {
  label: string;
  value: T;
  options: readonly { value: T; label: string; disabled?: boolean }[];
  invalid?: boolean;
  onChange(value: T): void;
}

const IS_WHEEL = Platform.OS === 'ios';

function PlatformPicker<T extends string>({ label, value, options, onChange }: PickerFieldProps<T>) {
  const { colors } = useTheme();
  // The wheel ignores `enabled`. Refusing the value turns it back.
  const [shown, choose] = useEcho(
    value,
    (next) => options.find((option) => option.value === next)?.disabled || onChange(next),
  );
  return (
    <Picker<T>
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={shown}
      onValueChange={choose}
      style={IS_WHEEL ? undefined : [styles.unseen, { backgroundColor: colors.field }]}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
          enabled={!option.disabled}
          color={option.disabled ? `${colors.muted}80` : colors.strong}
          style={{ backgroundColor: colors.field, fontFamily: FONTS.regular }}
        />
      ))}
    </Picker>
  );
}

/** The platform's picker behind a field. On iOS it is a tall wheel, so there it opens in a sheet. */
export function PickerField<T extends string>(props: PickerFieldProps<T>) {
  const { label, value, options, invalid } = props;
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const picker = <PlatformPicker {...props} />;
  return (
    <View style={layout.fill}>
      <ChoiceField
        label={label}
        value={options.find((option) => option.value === value)?.label ?? ''}
        invalid={invalid}
        onPress={IS_WHEEL ? () => setOpen(true) : undefined}
      />
      {!IS_WHEEL && picker}
      {isOpen && (
        <Sheet
          title={label}
          onClose={close}
          dragByHandleOnly
          footer={<Button kind="primary" label="Done" onPress={close} />}
        >
          {picker}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android's screen reader passes over a view with no opacity at all.
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: Platform.OS === 'android' ? 0.01 : 0 },
  wheelItem: { fontFamily: FONTS.medium, fontSize: 20 },
});
