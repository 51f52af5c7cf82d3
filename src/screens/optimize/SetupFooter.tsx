import type { Setup } from '../../optimizer/setup';

import { useStore } from '@nanostores/react';
import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { MAX_COMBINATIONS } from '../../engine/search/grid';
import { formatNumber } from '../../format/numbers';
import { formatSize } from '../../optimizer/wording';
import { useApp } from '../../state/context';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles } from '../../ui/theme';
import { useNavigator } from '../shared/routes';
import { TaskStatus } from '../shared/TaskStatus';
import { SearchStatus } from './SearchStatus';

/** Gives a function that opens the results of a search that has ended. If the user has moved on, it offers to instead. */
function useShowResults() {
  const { prompts } = useApp();
  const navigator = useNavigator();
  const open = () => navigator.navigate('OptimizeResults', undefined, { pop: true });
  return () => {
    // Not `isFocused`: the user may have left the screen that started the search, and opened another like it.
    const { routes, index } = navigator.getState();
    if (routes[index].name === 'OptimizeSetup') open();
    else if (routes[index].name === 'OptimizeResults')
      prompts.toast({ message: 'These are now the new search’s results' });
    else prompts.toast({ message: 'The search has finished', action: { label: 'View', run: open } });
  };
}

/** The live count and Start, or the search under way. */
export function SetupFooter({ setup }: { setup: Setup }) {
  const styles = useStyles();
  const { draft, optimizer } = useApp();
  const progress = useStore(optimizer.$progress);
  const showResults = useShowResults();
  const { combinations, obstacle } = setup;

  useEffect(() => optimizer.dropStaleFailure(draft.$draft.get().strategy), [optimizer, draft, setup]);

  function start() {
    Keyboard.dismiss();
    void optimizer.start(draft.$draft.get(), showResults);
  }

  return (
    <View style={styles.footer}>
      {progress ? (
        <SearchStatus progress={progress} />
      ) : (
        <TaskStatus task={optimizer.task}>
          <View style={styles.controls}>
            <View role="status" aria-live="polite" style={layout.fill}>
              <Text variant="title" color={obstacle && combinations !== null ? 'loss' : 'strong'} figures>
                {combinations === null ? 'Nothing to search yet' : formatSize(combinations, 'combination')}
              </Text>
              <Text variant="small" color={obstacle ? 'loss' : 'muted'}>
                {obstacle ?? `Up to ${formatNumber(MAX_COMBINATIONS)} in one search`}
              </Text>
            </View>
            <Button
              kind="primary"
              label="Start"
              disabled={obstacle !== undefined}
              onPress={start}
              style={styles.start}
            />
          </View>
        </TaskStatus>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  footer: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8, borderTopWidth: 1, borderColor: colors.divider },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  start: { minWidth: '36%' },
}));
