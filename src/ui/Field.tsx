import type { ComponentRef, Ref } from 'react';
import type { TextInputProps } from 'react-native';

import { TextInput } from 'react-native';

import { Text } from './Text';
import { FONTS, makeStyles, MAX_FONT_SCALE, RADIUS, TOUCH_SIZE, useTheme } from './theme';
import { useEcho } from './useEcho';

export type InputRef = ComponentRef<typeof TextInput>;

/** A bare text input in the app's type and colours. */
export function Input({ style, value, onChangeText, ...props }: TextInputProps & { ref?: Ref<InputRef> }) {
  const { colors, isDark } = useTheme();
  const [shown, change] = useEcho<string>(value ?? undefined, onChangeText);
  return (
    <TextInput
      value={shown}
      onChangeText={change}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      underlineColorAndroid="transparent"
      {...props}
      style={[useFieldStyles().input, style]}
    />
  );
}

/** What is wrong with the field above it, if anything. */
export function FieldProblem({ message }: { message: string | undefined }) {
  const styles = useFieldStyles();
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="loss" style={styles.problem}>
      {message}
    </Text>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 11,
    gap: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE - 2,
    padding: 0,
    fontSize: 14,
    fontFamily: FONTS.regular,
    color: colors.strong,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  problem: { marginTop: 4 },
}));
