import type { StyleProp, ViewStyle } from 'react-native';
import type { ParamSpec } from '../engine/conditions/params';
import type { InputRef } from './Field';

import { useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { FieldProblem, Input, useFieldStyles } from './Field';
import { Text } from './Text';
import { FONTS } from './theme';

interface NumberFieldProps {
  spec: Pick<ParamSpec, 'label' | 'min' | 'whole' | 'unit'>;
  /** The name for screen readers, which must tell it from the other fields with its label. */
  name: string;
  text: string;
  problem?: string;
  onChange(text: string): void;
  onLeave?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The number pads of iOS have no minus key. */
const SIGNED_KEYBOARD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** Holds text, not a number, so that "2." and "-" can be typed. Read it with `parseNumber`. */
export function NumberField({ spec, name, text, problem, onChange, onLeave, style }: NumberFieldProps) {
  const field = useFieldStyles();
  const input = useRef<InputRef>(null);
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        style={[field.box, styles.box, isFocused && field.focused, problem !== undefined && field.invalid]}
      >
        <Text variant="small" style={styles.label}>
          {spec.label}
        </Text>
        <Input
          ref={input}
          aria-label={name}
          value={text}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onLeave?.();
          }}
          keyboardType={spec.min < 0 ? SIGNED_KEYBOARD : spec.whole ? 'number-pad' : 'decimal-pad'}
          returnKeyType="done"
          autoCorrect={false}
          selectTextOnFocus
          maxLength={40}
          style={styles.input}
        />
        {spec.unit && <Text variant="label">{spec.unit}</Text>}
      </Pressable>
      <FieldProblem message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0 },
  label: { flexShrink: 1, marginRight: 4 },
  input: { minWidth: 36, textAlign: 'right', fontFamily: FONTS.bold, fontVariant: ['tabular-nums'] },
});
