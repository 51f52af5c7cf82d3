import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useStore } from '@nanostores/react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../format/numbers';
import { useApp } from '../../state/context';
import { explain } from '../../state/prompts';
import { lengthProblem, splitTags } from '../../storage/labels';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FieldProblem } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { GUTTER } from '../../ui/theme';

function TagRow({ tag, count }: { tag: string; count: number }) {
  const { history, prompts } = useApp();
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();

  const replace = (to: string | null) =>
    history.replaceTag(tag, to).then(
      () => setTyped(undefined),
      (error: unknown) => setProblem(explain(error)),
    );

  async function rename() {
    const names = splitTags(typed ?? '');
    const fault = names.length === 1 ? lengthProblem('tag', names[0]) : 'Type one name, without commas.';
    setProblem(fault);
    if (!fault) await replace(names[0]);
  }

  async function remove() {
    const message = `“${tag}” will be taken off ${formatCount(count, 'run')}. No run is deleted.`;
    if (await prompts.ask({ title: 'Remove this tag?', message, yes: 'Remove tag', no: 'Keep it' }))
      await replace(null);
  }

  if (typed !== undefined) {
    return (
      <TextField
        name={`New name for ${tag}`}
        value={typed}
        problem={problem}
        autoFocus
        autoCapitalize="none"
        onChangeText={setTyped}
        onSubmitEditing={rename}
        after={<IconButton icon={faCheck} color="accent" label="Save name" onPress={rename} />}
        style={styles.field}
      />
    );
  }
  return (
    <>
      <Row
        title={tag}
        detail={formatCount(count, 'run')}
        after={
          <View style={styles.buttons}>
            <IconButton icon={faPen} size={14} label={`Rename ${tag}`} onPress={() => setTyped(tag)} />
            <IconButton icon={faTrash} size={14} label={`Remove ${tag} from all runs`} onPress={remove} />
          </View>
        }
      />
      <View style={styles.problem}>
        <FieldProblem message={problem} />
      </View>
    </>
  );
}

/** Renames or removes a tag across all runs. */
export function ManageTagsSheet({ onClose }: { onClose(): void }) {
  const tags = useStore(useApp().history.$tags);
  return (
    <Sheet title="Tags" onClose={onClose}>
      {tags.map((entry) => (
        <TagRow key={entry.tag} {...entry} />
      ))}
      {tags.length === 0 && (
        <EmptyState icon={faTag} title="No tags yet" message="Open a run and tap Tags/Notes to add one." />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, marginVertical: 6 },
  buttons: { flexDirection: 'row', marginRight: -12, marginVertical: -4 },
  problem: { marginHorizontal: GUTTER },
});
