import { useStore } from '@nanostores/react';

import { useApp } from '../../state/context';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';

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
