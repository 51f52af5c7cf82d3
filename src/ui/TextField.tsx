import type { ReactNode } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './Button';
import { FieldProblem, Input, useFieldStyles } from './Field';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  name: string;
  problem?: string;
  onFocusChange?(isFocused: boolean): void;
  before?: ReactNode;
  after?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ name, problem, onFocusChange, before, after, style, ...input }: TextFieldProps) {
  const field = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  const focus = (is: boolean) => () => {
    setFocused(is);
    onFocusChange?.(is);
  };
  return (
    <View style={style}>
      <View style={[field.box, styles.box, isFocused && field.focused, problem !== undefined && field.invalid]}>
        {before}
        <Input
          aria-label={name}
          onFocus={focus(true)}
          onBlur={focus(false)}
          style={input.multiline && styles.multiline}
          {...input}
        />
        {after ? <View style={styles.after}>{after}</View> : null}
      </View>
      <FieldProblem message={problem} />
    </View>
  );
}

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ placeholder, value, onChange, style }: SearchFieldProps) {
  return (
    <TextField
      name={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      before={<Icon icon={faMagnifyingGlass} size={14} />}
      after={value !== '' && <IconButton icon={faXmark} size={14} label="Clear search" onPress={() => onChange('')} />}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: 10 },
  multiline: {
    minHeight: 112,
    maxHeight: 140,
    paddingTop: 10,
    paddingBottom: 10,
    lineHeight: 20,
    textAlignVertical: 'top',
  },
  after: { marginRight: -10, marginVertical: -1 },
});
