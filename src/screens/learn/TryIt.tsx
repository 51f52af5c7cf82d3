import type { IndicatorId } from '../../engine/indicators';

import { View } from 'react-native';

import { INDICATOR_NAMES } from '../../engine/indicators';
import { INDICATOR_PAGES } from '../../learn/articles';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles } from '../../ui/theme';
import { useOpenInBuilder } from '../shared/routes';

/** The foot of an indicator's page. */
export function TryIt({ id }: { id: IndicatorId }) {
  const styles = useStyles();
  const openInBuilder = useOpenInBuilder();
  const open = () => openInBuilder(INDICATOR_PAGES[id].rule, null, `Loaded the ${INDICATOR_NAMES[id]} example`);
  return (
    <View style={[layout.row, styles.bar]}>
      <Text variant="small" style={layout.fill}>
        Opens this page’s rule in the Builder, to test on Bitcoin.
      </Text>
      <Button kind="primary" label="Try it" onPress={open} style={styles.button} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { gap: GUTTER, paddingHorizontal: GUTTER, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.divider },
  button: { minWidth: '34%' },
}));
