// What the optimizer's tests and its benchmark share.
import type { Page } from '@playwright/test';
import type { ParamRange } from '../../src/engine/search/grid';
import type { SearchWorkers, WorkerListener } from '../../src/optimizer/workers';

import { testerFor } from '../../src/optimizer/job';
import { button, field } from './drive';

export function rangeOf(param: string, min: number, max: number, step: number, ...linked: string[]): ParamRange {
  return { param, min, max, step, linked };
}

/** Workers that test nothing until they are told to. */
export function createManualWorkers() {
  const started: { listener: WorkerListener; isStopped: boolean; deliver(count?: number): void }[] = [];
  const workers: SearchWorkers = {
    start(job, order, listener) {
      const [test, left] = [testerFor(job), [...order]];
      const deliver = (count = Infinity) => listener.onTrials(left.splice(0, count).map(test));
      const search = { listener, isStopped: false, deliver };
      started.push(search);
      return () => void (search.isStopped = true);
    },
  };
  return { workers, started };
}

export function checkbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** On the setup screen, checks these parameters with their min, max and step. Null unchecks one. */
export async function setRanges(page: Page, ranges: Record<string, readonly (number | string)[] | null>) {
  for (const [name, range] of Object.entries(ranges)) {
    await checkbox(page, name).setChecked(range !== null);
    for (const [k, value] of (range ?? []).entries()) {
      await field(page, `${name} ${['Min', 'Max', 'Step'][k]}`).fill(String(value));
    }
  }
}

export function resultsHeading(page: Page) {
  return page.getByRole('heading', { name: 'Optimize results' });
}

export async function startSearch(page: Page) {
  await button(page, 'Start').click();
  await resultsHeading(page).waitFor({ timeout: 90_000 });
}

export function tableRow(page: Page, rank: number) {
  return button(page, new RegExp(`^Rank ${rank}:`));
}
