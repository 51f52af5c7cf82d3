import type { IconProps } from '../../ui/Icon';
import type { ColorName } from '../../ui/theme';

import { View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touch } from '../../ui/Touch';

export const BOTTOM_BAR_HEIGHT = 56;

export interface BarItem {
  label: string;
  icon: IconProps['icon'];
  /** The colour of an item that is on. */
  active?: ColorName;
  onPress(): void;
}

/** Icons over labels along the foot of a screen: the tabs, or a Result's actions. */
export function BottomBar({ items, isTabs }: { items: readonly BarItem[]; isTabs?: boolean }) {
  const styles = useStyles();
  return (
    <View role={isTabs ? 'tablist' : 'toolbar'} style={styles.bar}>
      {items.map(({ label, icon, active, onPress }, index) => (
        <Touch
          key={index}
          role={isTabs ? 'tab' : 'button'}
          aria-selected={isTabs ? active !== undefined : undefined}
          onPress={() => onPress()}
          style={styles.item}
        >
          <Icon icon={icon} size={18} color={active} />
          <Text variant="axis" color={active} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1, borderColor: colors.divider },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    maxWidth: 160,
    minHeight: BOTTOM_BAR_HEIGHT - 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
}));
