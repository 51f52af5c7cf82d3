import type { BacktestDetail } from '../engine/backtest';
import type { Snapshot } from './document';
import type { KeyValueStore } from './keyValueStore';
import type { Run, RunLabels } from './run';
import type { RunList } from './runList';

import { paceSteps } from '../engine/steps';
import { openDocument, StorageError } from './document';
import { removeAll } from './keyValueStore';
import { detailKeys, packDetail, readDetail, readHead } from './runDetail';
import { RUN_LIST_FORMAT } from './runList';

export const MAX_RUNS = 100;

export type SaveOutcome = { state: 'saved' } | { state: 'allStarred' } | { state: 'full'; oldest: Run };

/** Runs that were removed, each with the place that it had. */
export type Removal = { run: Run; place: number }[];

function without({ runs, discarded }: RunList, gone: readonly Run[]): RunList {
  return {
    runs: runs.filter((run) => !gone.includes(run)),
    discarded: [...discarded, ...gone.map((run) => ({ id: run.id, trades: run.metrics.trades }))],
  };
}

/** The saved runs. Every action resolves only once it is stored, and rejects having changed nothing. */
export function openRunStore(store: KeyValueStore, publish: (now: Snapshot<RunList>) => void) {
  let latest = RUN_LIST_FORMAT.initial;
  const document = openDocument(store, RUN_LIST_FORMAT, (snapshot) => {
    latest = snapshot.data;
    publish(snapshot);
  });
  /** Removed runs that can still be restored, so their detail must stay. */
  const restorable = new Set<string>();

  /** Removes the detail of discarded runs. What a failure leaves is still listed, and goes next time. */
  async function sweep() {
    const due = latest.discarded.filter(({ id }) => !restorable.has(id));
    if (due.length === 0) return;
    const forget = (list: RunList) => ({
      data: { ...list, discarded: list.discarded.filter((it) => !due.includes(it)) },
    });
    await removeAll(
      store,
      due.flatMap(({ id, trades }) => detailKeys(id, trades)),
    )
      .then(() => document.update(forget))
      .catch(() => undefined);
  }

  return {
    load: () => document.load().then(sweep),

    readDetail: (run: Run) => readDetail(store, run.id, run.metrics.trades),

    readCurves: async (run: Run) => (await readHead(store, run.id)).curves,

    /** With a full list, this saves only if `replacing` is the id of the oldest unstarred run. */
    async save(run: Run, detail: BacktestDetail, replacing?: string): Promise<SaveOutcome> {
      const alongside = await paceSteps(packDetail(run.id, detail));
      let outcome: SaveOutcome = { state: 'saved' };
      await document.update((list) => {
        if (list.runs.some(({ id }) => id === run.id)) return null;
        let kept = list;
        if (list.runs.length >= MAX_RUNS) {
          // Age is the place in the list, which a wrong device clock cannot disturb.
          const oldest = list.runs.filter(({ starred }) => !starred).pop();
          if (!oldest || oldest.id !== replacing) {
            outcome = oldest ? { state: 'full', oldest } : { state: 'allStarred' };
            return null;
          }
          kept = without(list, [oldest]);
        }
        return { data: { ...kept, runs: [run, ...kept.runs] }, alongside };
      });
      void sweep();
      return outcome;
    },

    /** Applies `change` to every run; it gives null for those that it leaves alone. */
    relabel: (change: (run: Run) => Partial<RunLabels> | null) =>
      document.update((list) => {
        const runs = list.runs.map((run) => {
          const labels = change(run);
          return labels ? { ...run, ...labels } : run;
        });
        return { data: { ...list, runs } };
      }),

    /** Removes runs from the list. Their detail stays until `release`, or the next launch. */
    async remove(ids: readonly string[]): Promise<Removal> {
      let removal: Removal = [];
      try {
        await document.update((list) => {
          removal = list.runs.flatMap((run, place) => (ids.includes(run.id) ? { run, place } : []));
          const gone = removal.map(({ run }) => run);
          for (const { id } of gone) restorable.add(id);
          return { data: without(list, gone) };
        });
      } catch (error) {
        for (const { run } of removal) restorable.delete(run.id);
        throw error;
      }
      return removal;
    },

    async restore(removal: Removal) {
      await document.update(({ runs, discarded }) => {
        const isBack = (id: string) => removal.some(({ run }) => run.id === id);
        if (runs.some(({ id }) => isBack(id))) return null;
        if (removal.some(({ run }) => !restorable.has(run.id))) throw new StorageError('It is too late to undo that.');
        if (runs.length + removal.length > MAX_RUNS)
          throw new StorageError('History is full, so that cannot be undone.');
        const restored = [...runs];
        for (const { run, place } of removal) restored.splice(place, 0, run);
        return { data: { runs: restored, discarded: discarded.filter(({ id }) => !isBack(id)) } };
      });
      for (const { run } of removal) restorable.delete(run.id);
    },

    /** Ends the chance to restore. */
    release(removal: Removal) {
      for (const { run } of removal) restorable.delete(run.id);
      return sweep();
    },
  };
}
