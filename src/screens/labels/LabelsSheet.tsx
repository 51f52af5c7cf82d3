import type { Run } from '../../storage/run';
import type { LabelForm } from './labelForm';

import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useStore } from '@nanostores/react';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { formatNumber } from '../../format/numbers';
import { countCharacters, matcherFor } from '../../format/text';
import { useApp } from '../../state/context';
import { explain } from '../../state/prompts';
import { TEXT_LIMITS } from '../../storage/labels';
import { Button, IconButton } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Chip } from '../../ui/Chip';
import { FieldProblem } from '../../ui/Field';
import { layout } from '../../ui/Frame';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { readLabelForm } from './labelForm';

const MAX_SUGGESTIONS = 8;

/** A run's name, tags and note. Closing it in any way saves; if that cannot be done, it comes back with the text in it. */
export function LabelsSheet({ run, onClose }: { run: Run; onClose(): void }) {
  const { history } = useApp();
  const knownTags = useStore(history.$tags).map(({ tag }) => tag);
  const [form, setForm] = useState<LabelForm>({ name: run.name, tags: run.tags, typedTag: '', note: run.note });
  const [failure, setFailure] = useState<string>();
  const [isInNote, setInNote] = useState(false);
  const [openings, setOpenings] = useState(0);
  const { labels, problems } = readLabelForm(form, run, knownTags);
  const change = (patch: Partial<LabelForm>) => setForm((before) => ({ ...before, ...patch }));
  const matches = matcherFor(form.typedTag);
  const suggestions = knownTags.filter((tag) => !form.tags.includes(tag) && matches(tag)).slice(0, MAX_SUGGESTIONS);

  /** Resolves to why nothing was saved, if so. */
  async function save(): Promise<string | void> {
    if (Object.values(problems).some(Boolean)) return 'Not saved yet: fix what is marked in red.';
    const isChanged = JSON.stringify(labels) !== JSON.stringify({ name: run.name, tags: run.tags, note: run.note });
    if (isChanged) return history.setLabels(run.id, labels).catch(explain);
  }

  async function finish(isOffScreen: boolean) {
    const reason = await save();
    if (!reason) return onClose();
    setFailure(reason);
    if (isOffScreen) setOpenings(openings + 1);
  }

  // The system may close an app that is in the background.
  const saveOnLeaving = useEffectEvent((state: string) => state === 'background' && void save());
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => saveOnLeaving(state));
    return () => listener.remove();
  }, []);

  const addTyped = () => problems.tags ?? change({ tags: labels.tags, typedTag: '' });

  const footer = (
    <>
      <FieldProblem message={failure} />
      <Button kind="primary" label="Done" onPress={() => finish(false)} />
      {failure !== undefined && <Button label="Discard changes" onPress={onClose} />}
    </>
  );

  return (
    <Sheet
      key={openings}
      title="Tags and notes"
      onClose={() => finish(true)}
      footer={footer}
      dragByHandleOnly
      showsEnd={isInNote}
    >
      <Caption title="Name" />
      <TextField
        name="Name"
        value={form.name}
        placeholder={run.name}
        problem={problems.name}
        onChangeText={(name) => change({ name })}
        style={layout.inset}
      />
      <Caption title="Tags" />
      <TextField
        name="Add a tag"
        placeholder="Add a tag"
        value={form.typedTag}
        problem={problems.tags}
        autoCapitalize="none"
        submitBehavior="submit"
        onChangeText={(typedTag) => change({ typedTag })}
        onSubmitEditing={addTyped}
        after={
          form.typedTag !== '' && <IconButton icon={faPlus} color="accent" label="Add this tag" onPress={addTyped} />
        }
        style={layout.inset}
      />
      <View style={[layout.inset, styles.tags]}>
        {form.tags.map((tag) => (
          <Chip
            key={tag}
            role="button"
            selected
            icon={faXmark}
            label={tag}
            name={`Remove tag ${tag}`}
            onPress={() => change({ tags: form.tags.filter((other) => other !== tag) })}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            role="button"
            icon={faPlus}
            label={tag}
            name={`Add tag ${tag}`}
            onPress={() => change({ tags: [...form.tags, tag], typedTag: '' })}
          />
        ))}
      </View>
      <Caption title="Note">
        <Text variant="small" figures color={problems.note ? 'loss' : 'muted'}>
          {formatNumber(countCharacters(form.note))} of {formatNumber(TEXT_LIMITS.note)}
        </Text>
      </Caption>
      <TextField
        name="Note"
        multiline
        onFocusChange={setInNote}
        placeholder="What did you try, and what did you learn? Notes are never exported."
        value={form.note}
        problem={problems.note}
        onChangeText={(note) => change({ note })}
        style={layout.inset}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 2 },
});
