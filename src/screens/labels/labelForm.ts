import type { Run, RunLabels } from '../../storage/run';

import { tidyLine } from '../../format/text';
import { lengthProblem, MAX_TAGS, mergeTags, splitTags } from '../../storage/labels';

export interface LabelForm {
  name: string;
  tags: string[];
  /** What is in the tag field and has not been added yet. */
  typedTag: string;
  note: string;
}

export interface ReadLabels {
  labels: Omit<RunLabels, 'starred'>;
  problems: Partial<Record<'name' | 'tags' | 'note', string>>;
}

/** What the form would save. A tag that is still being typed counts, and an emptied name stays as it was. */
export function readLabelForm(form: LabelForm, run: Pick<Run, 'name'>, knownTags: readonly string[]): ReadLabels {
  const name = tidyLine(form.name) || run.name;
  const tags = mergeTags([...form.tags, ...splitTags(form.typedTag)], knownTags);
  const tooMany = tags.length > MAX_TAGS ? `A run can have ${MAX_TAGS} tags. Remove one first.` : undefined;
  return {
    labels: { name, tags, note: form.note },
    problems: {
      name: lengthProblem('name', name),
      tags: tooMany ?? tags.map((tag) => lengthProblem('tag', tag)).find(Boolean),
      note: lengthProblem('note', form.note),
    },
  };
}
