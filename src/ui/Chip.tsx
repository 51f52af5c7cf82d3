import type { IconProps } from './Icon';

import { View } from 'react-native';

import { layout } from './Frame';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, RADIUS, TOUCH_SIZE } from './theme';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconProps['icon'];
  name?: string;
}

/** A small switch or choice. It looks 32 points high and is 44 to the touch. */
export function Chip({ label, onPress, selected = false, role = 'checkbox', icon, name }: ChipProps) {
  const styles = useStyles();
  const isButton = role === 'button';
  const color = selected ? 'accent' : isButton ? 'body' : 'muted';
  return (
    <Touch
      role={role}
      aria-checked={isButton ? undefined : selected}
      aria-label={name ?? label}
      onPress={() => onPress()}
      style={styles.touch}
    >
      <View style={[styles.chip, isButton && styles.button, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={11} color={color} />}
        <Text color={color} weight="medium" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

interface ChipGroupProps<T> {
  name: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** One choice out of a few. */
export function ChipGroup<T>({ name, options, value, onChange }: ChipGroupProps<T>) {
  return (
    <View role="radiogroup" aria-label={name} style={[layout.row, useStyles().group]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { flexWrap: 'wrap', flexShrink: 1, columnGap: 2 },
  touch: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
  },
  label: { fontSize: 13, flexShrink: 1 },
  button: { backgroundColor: colors.field },
  selected: { backgroundColor: colors.accentTint },
}));
