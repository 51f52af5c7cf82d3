import type { SearchRow } from '../../engine/search/search';
import type { Landscape } from '../../optimizer/landscape';

import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faTableCells } from '@fortawesome/free-solid-svg-icons/faTableCells';
import { StyleSheet, View } from 'react-native';

import { judgeNeighbours } from '../../optimizer/landscape';
import { useMoney } from '../../state/context';
import { layout } from '../../ui/Frame';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** How the settings around a row did. Good neighbours get no green tick, which would read as an all-clear. */
export function Neighbours({ landscape, row }: { landscape: Landscape; row: SearchRow }) {
  const { title, message, holdsUp } = judgeNeighbours(row, landscape.neighboursOf(row), useMoney());
  return (
    <View style={styles.verdict}>
      <Icon icon={holdsUp ? faTableCells : faCircleExclamation} size={15} color={holdsUp ? 'muted' : 'warning'} />
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        <Text variant="small">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ verdict: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
