import type { ColorName } from './theme';

import { View } from 'react-native';

import { Text } from './Text';
import { makeStyles, RADIUS } from './theme';

/** A word that marks a row, such as a tag. */
export function Badge({ label, color = 'body' }: { label: string; color?: ColorName }) {
  return (
    <View style={useStyles().badge}>
      <Text variant="axis" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    backgroundColor: colors.field,
    borderRadius: RADIUS.chip,
    paddingHorizontal: 6,
    paddingVertical: 3,
    maxWidth: '100%',
  },
}));
