import type { BacktestDetail } from '../engine/backtest';
import type { Health } from '../storage/document';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Run, RunLabels } from '../storage/run';
import type { Removal } from '../storage/runStore';
import type { Prompts } from './prompts';

import { atom, computed } from 'nanostores';

import { formatDate } from '../format/dates';
import { formatCount } from '../format/numbers';
import { isSameTag, mergeTags, tagsInUse } from '../storage/labels';
import { MAX_RUNS, openRunStore } from '../storage/runStore';
import { explain } from './prompts';

/** A result that could not be saved. It stays until the app closes, and can be saved later. */
export interface UnsavedRun {
  run: Run;
  detail: BacktestDetail;
  reason: string;
}

const ALL_STARRED = `History is full and all ${MAX_RUNS} runs are starred. Unstar or delete one, then save this run.`;
const DECLINED = `History is full at ${MAX_RUNS} runs. Delete one, or save this run in place of the oldest.`;

export type History = ReturnType<typeof createHistory>;

export function createHistory(storage: KeyValueStore, prompts: Prompts) {
  const $runs = atom<Run[]>([]);
  const $health = atom<Health>('sound');
  const $unsaved = atom<UnsavedRun[]>([]);
  const $tags = computed($runs, tagsInUse);
  /** The detail last used, which a Result, its trades and its exports all ask for. */
  let recent: { id: string; detail: BacktestDetail } | undefined;

  const store = openRunStore(storage, ({ data, health }) => {
    $runs.set(data.runs);
    $health.set(health);
  });

  const unsavedBut = (ids: readonly string[]) => $unsaved.get().filter(({ run }) => !ids.includes(run.id));

  /** Resolves to why the run was not saved, if it was not. */
  async function saveOrSayWhy(run: Run, detail: BacktestDetail): Promise<string | undefined> {
    let outcome = await store.save(run, detail);
    while (outcome.state === 'full') {
      const { id, name, createdAt } = outcome.oldest;
      const agreed = await prompts.ask({
        title: 'History is full',
        message: `It keeps ${MAX_RUNS} runs. Saving this one removes the oldest without a star: “${name}”, from ${formatDate(Date.parse(createdAt))}.`,
        yes: 'Remove and save',
        no: 'Don’t save',
      });
      if (!agreed) return DECLINED;
      outcome = await store.save(run, detail, id);
    }
    return outcome.state === 'allStarred' ? ALL_STARRED : undefined;
  }

  function offerUndo(removal: Removal, dropped: UnsavedRun[], message: string) {
    const undo = () => {
      $unsaved.set([...dropped, ...$unsaved.get()]);
      // A failed undo keeps the offer open: the runs are still there to restore.
      if (removal.length > 0) store.restore(removal).catch((error: unknown) => offerUndo(removal, [], explain(error)));
    };
    prompts.toast({ message, action: { label: 'Undo', run: undo }, onExpire: () => void store.release(removal) });
  }

  async function relabel(change: (run: Run) => Partial<RunLabels> | null): Promise<void> {
    if ($runs.get().some(change)) await store.relabel(change);
    if ($unsaved.get().some(({ run }) => change(run))) {
      $unsaved.set($unsaved.get().map((unsaved) => ({ ...unsaved, run: { ...unsaved.run, ...change(unsaved.run) } })));
    }
  }

  const knownDetail = (id: string) =>
    recent?.id === id ? recent.detail : $unsaved.get().find(({ run }) => run.id === id)?.detail;

  return {
    $runs,
    $health,
    $unsaved,
    $tags,
    /** Every run that can be opened, the unsaved ones first. */
    $all: computed([$unsaved, $runs], (unsaved, runs) => [
      ...unsaved.map(({ run }) => run).filter((run) => !runs.some(({ id }) => id === run.id)),
      ...runs,
    ]),
    load: store.load,
    knownDetail,

    readCurves: async (run: Run) => knownDetail(run.id)?.curves ?? store.readCurves(run),

    async readDetail(run: Run): Promise<BacktestDetail> {
      const detail = knownDetail(run.id) ?? (await store.readDetail(run));
      recent = { id: run.id, detail };
      return detail;
    },

    /** Saves a run, asking first if another must go. Failing that it keeps it as unsaved, and resolves to the reason. */
    async save(run: Run, detail: BacktestDetail): Promise<string | undefined> {
      recent = { id: run.id, detail };
      const reason = await saveOrSayWhy(run, detail).catch(explain);
      $unsaved.set([...(reason ? [{ run, detail, reason }] : []), ...unsavedBut([run.id])]);
      return reason;
    },

    async remove(ids: readonly string[]) {
      const dropped = $unsaved.get().filter(({ run }) => ids.includes(run.id));
      const saved = ids.filter((id) => !dropped.some(({ run }) => run.id === id));
      const announce = (removal: Removal) => {
        $unsaved.set(unsavedBut(ids));
        const count = removal.length + dropped.length;
        if (count > 0) offerUndo(removal, dropped, `${formatCount(count, 'run')} deleted`);
      };
      return prompts.attempt((saved.length > 0 ? store.remove(saved) : Promise.resolve([])).then(announce));
    },

    /** Rejects when it cannot be saved, as `replaceTag` does, for the sheet to say so beside the text. */
    setLabels: (id: string, labels: Partial<RunLabels>) => relabel((run) => (run.id === id ? labels : null)),

    toggleStar: (id: string) => prompts.attempt(relabel((run) => (run.id === id ? { starred: !run.starred } : null))),

    /** Renames a tag in every run, merging it with one that has the new name. With no new name it is removed. */
    replaceTag(from: string, to: string | null) {
      const others = $tags.get().flatMap(({ tag }) => (isSameTag(tag, from) ? [] : tag));
      const swap = (tags: string[]) => tags.flatMap((tag) => (isSameTag(tag, from) ? (to ?? []) : tag));
      return relabel(({ tags }) =>
        tags.some((tag) => isSameTag(tag, from)) ? { tags: mergeTags(swap(tags), others) } : null,
      );
    },
  };
}
