import type { Run } from '../../storage/run';

import { faDatabase } from '@fortawesome/free-solid-svg-icons/faDatabase';
import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import { formatDateTime } from '../../format/dates';
import { useApp } from '../../state/context';
import { rangeOf } from '../../storage/run';
import { layout } from '../../ui/Frame';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles } from '../../ui/theme';

/** Says that a run was made on cached prices. With nothing to download, the app cannot tell whether it was offline. */
export function DataBanner({ run }: { run: Run }) {
  const styles = useStyles();
  if (run.pricesFrom === 'source') return null;
  const isStale = run.pricesFrom === 'staleCache';
  return (
    <View style={[styles.banner, isStale && styles.stale]}>
      <Icon icon={faDatabase} size={11} color={isStale ? 'warning' : 'muted'} />
      <Text variant="small" color="body" style={layout.fill}>
        Data as of {formatDateTime(rangeOf(run).to)}
        {isStale ? '. Newer prices could not be loaded.' : ', from this device'}
      </Text>
    </View>
  );
}

export function UnsavedNotice({ runId }: { runId: string }) {
  const { history, prompts } = useApp();
  const unsaved = useStore(history.$unsaved).find(({ run }) => run.id === runId);
  if (!unsaved) return null;
  const save = async () =>
    prompts.toast({ message: (await history.save(unsaved.run, unsaved.detail)) ?? 'Saved to History' });
  return (
    <Notice
      tone="warning"
      title="Unsaved"
      message={`${unsaved.reason} It stays here until the app closes.`}
      actions={[{ label: 'Save to History', run: save }]}
      style={layout.card}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.grid,
  },
  stale: { backgroundColor: colors.warningTint },
}));
