import { View } from 'react-native';

import { Text } from './Text';
import { GUTTER, makeStyles, RADIUS } from './theme';

/** Keeps the place of something that is loading. */
export function Placeholder({ height, label }: { height: number; label: string }) {
  return (
    <View aria-busy style={[useStyles().placeholder, { height }]}>
      <Text variant="small" figures>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  placeholder: {
    marginHorizontal: GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.grid,
  },
}));
