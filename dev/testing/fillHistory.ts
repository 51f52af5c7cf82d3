import type { Run } from '../../src/storage/run';
import type { startTestApp } from './testApp';

/** Saves copies of a run, named "Run 2" onwards, until the history holds `count`. */
export async function fillHistory({ history }: Awaited<ReturnType<typeof startTestApp>>, run: Run, count: number) {
  const detail = await history.readDetail(run);
  for (let number = history.$runs.get().length + 1; number <= count; number++) {
    await history.save({ ...run, id: `copy-${number}`, name: `Run ${number}` }, detail);
  }
}
