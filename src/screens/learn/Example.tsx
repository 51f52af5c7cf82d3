import { View } from 'react-native';

import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { makeStyles, RADIUS } from '../../ui/theme';

export function Example({ text }: { text: string }) {
  return (
    <View style={[layout.card, useStyles().example]}>
      <Text variant="caption">Example</Text>
      <Text color="strong">{text}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  example: { padding: 12, gap: 4, borderRadius: RADIUS.field, backgroundColor: colors.field },
}));
