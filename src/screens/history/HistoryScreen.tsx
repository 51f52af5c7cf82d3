import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useStore } from '@nanostores/react';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatRange } from '../../format/rule';
import { useApp } from '../../state/context';
import { MAX_RUNS } from '../../storage/runStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useFrame } from '../../ui/Frame';
import { useBackButton } from '../../ui/Overlay';
import { Panes } from '../../ui/Panes';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { ResultView } from '../result/ResultView';
import { HealthNotice } from '../shared/HealthNotice';
import { useNavigator } from '../shared/routes';
import { Screen } from '../shared/Screen';
import { RunList } from './RunList';
import { SelectionBar } from './SelectionBar';
import { toggled } from './toggled';

export function HistoryScreen() {
  const { history } = useApp();
  const navigator = useNavigator();
  const isFocused = useIsFocused();
  const { isWide } = useFrame();
  const runs = useStore(history.$all);
  const saved = useStore(history.$runs);
  const health = useStore(history.$health);
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const [currentId, setCurrentId] = useState<string>();
  const current = isWide ? (runs.find(({ id }) => id === currentId) ?? runs.at(0)) : undefined;
  // The right pane stays on its run when a newer one arrives, so that a sheet opened from it is not pulled away.
  if (current && current.id !== currentId) setCurrentId(current.id);

  const startSelecting = () => setSelectedIds([]);
  const stopSelecting = useCallback(() => setSelectedIds(undefined), []);
  const select = useCallback((id: string) => setSelectedIds((ids = []) => toggled(ids, id)), []);
  const open = useCallback(
    (runId: string) => (isWide ? setCurrentId(runId) : navigator.navigate('Result', { runId })),
    [isWide, navigator],
  );
  useBackButton(isFocused && selectedIds ? stopSelecting : undefined);

  const isOpened = health === 'sound' || health === 'damaged';
  const aside = (
    <>
      {isOpened && (
        <Text variant="small">
          {saved.length} of {MAX_RUNS}
        </Text>
      )}
      {(selectedIds || runs.length > 1) && (
        <Button
          kind="plain"
          label={selectedIds ? 'Done' : 'Compare'}
          onPress={selectedIds ? stopSelecting : startSelecting}
          style={styles.mode}
        />
      )}
    </>
  );

  const list = (
    <>
      <RunList
        runs={runs}
        currentId={current?.id}
        selectedIds={selectedIds}
        onOpen={open}
        onSelect={select}
        onStartSelecting={startSelecting}
      />
      {selectedIds && <SelectionBar runs={runs.filter(({ id }) => selectedIds.includes(id))} onDone={stopSelecting} />}
    </>
  );

  return (
    <Screen title="History" fullWidth aside={aside}>
      <HealthNotice health={health} subject="Your history" onRetry={history.load} />
      {runs.length === 0 && isOpened && (
        <EmptyState
          icon={faClockRotateLeft}
          title="No runs yet — build a rule and tap Run."
          message="Each result is kept here, to star, tag, compare and re-run."
          action={{ label: 'Open the Builder', run: () => navigator.navigate('Tabs', { screen: 'Builder' }) }}
        />
      )}
      {current ? (
        <Panes
          share={0.43}
          right={
            <>
              <Row title={current.name} after={<Text variant="small">{formatRange(current)}</Text>} />
              <ResultView key={current.id} run={current} onOpenRun={setCurrentId} />
            </>
          }
        >
          {list}
        </Panes>
      ) : (
        runs.length > 0 && list
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ mode: { marginHorizontal: -8 } });
