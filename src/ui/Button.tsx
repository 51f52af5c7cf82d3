import type { StyleProp, ViewStyle } from 'react-native';
import type { IconProps } from './Icon';
import type { ColorName } from './theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, RADIUS, TOUCH_SIZE } from './theme';
import { Touch } from './Touch';

const LABEL_COLOR = { primary: 'onAccent', outline: 'strong', plain: 'accent' } as const;

interface PressProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends PressProps {
  kind?: keyof typeof LABEL_COLOR;
  icon?: IconProps['icon'];
  color?: ColorName;
  /** The name for screen readers, where the label alone would be unclear. */
  name?: string;
}

export function Button({ label, onPress, kind = 'outline', icon, color, name, disabled, style }: ButtonProps) {
  const styles = useStyles();
  const ink = color ?? LABEL_COLOR[kind];
  return (
    <Touch
      aria-label={name}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} size={13} color={ink} />}
      <Text
        variant="label"
        weight={kind === 'plain' ? 'medium' : 'bold'}
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({ label, onPress, disabled, style, ...icon }: PressProps & IconProps) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon {...icon} />
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, paddingHorizontal: 18 },
  outline: { borderWidth: 1, borderColor: colors.pressed, paddingHorizontal: 16 },
  plain: { paddingHorizontal: 8 },
  disabled: { opacity: 0.4 },
}));
