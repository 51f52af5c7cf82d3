import type { Run } from '../../storage/run';

import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { View } from 'react-native';

import { useApp } from '../../state/context';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles } from '../../ui/theme';
import { MAX_COMPARED, MIN_COMPARED } from '../compare/comparison';
import { useNavigator, useOpenRunInBuilder } from '../shared/routes';

/** What can be done with the selected runs. */
export function SelectionBar({ runs, onDone }: { runs: readonly Run[]; onDone(): void }) {
  const styles = useStyles();
  const { history } = useApp();
  const navigator = useNavigator();
  const openInBuilder = useOpenRunInBuilder();
  const runIds = runs.map(({ id }) => id);
  const canCompare = runs.length >= MIN_COMPARED && runs.length <= MAX_COMPARED;

  function edit() {
    onDone();
    openInBuilder(runs[0]);
  }

  return (
    <View style={styles.bar}>
      <Text variant="small" align="center">
        {runs.length} selected{!canCompare && ` · select ${MIN_COMPARED} to ${MAX_COMPARED} runs to compare`}
      </Text>
      <View style={styles.buttons}>
        <Button
          icon={faTrash}
          color="loss"
          label="Delete"
          disabled={runs.length === 0}
          onPress={async () => (await history.remove(runIds)) && onDone()}
        />
        {runs.length === 1 ? (
          <Button label="Open in Builder" onPress={edit} style={layout.fill} />
        ) : (
          <Button
            kind="primary"
            label="Compare"
            disabled={!canCompare}
            onPress={() => navigator.navigate('Compare', { runIds })}
            style={layout.fill}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8, borderTopWidth: 1, borderColor: colors.divider },
  buttons: { flexDirection: 'row', gap: 10 },
}));
