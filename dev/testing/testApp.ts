import type { SearchOrigin } from '../../src/engine/search/origin';
import type { Services } from '../../src/services';
import type { Run } from '../../src/storage/run';

import { DEFAULT_PRESET } from '../../src/engine/presets';
import { createAppState } from '../../src/state/appState';
import { createFakePriceSource } from '../fakePriceSource';
import { createMemoryStore } from '../standIns/memoryStore';
import { TEST_NOW } from './rules';

/** The app's stores and actions with no screens, on sample prices and memory storage. Hand in any other service used. */
export async function startTestApp(services: Partial<Services> = {}) {
  const storage = createMemoryStore();
  const now = services.now ?? (() => TEST_NOW);
  const app = createAppState({ prices: createFakePriceSource(now), storage, now, ...services } as Services);
  await app.load();

  /** Runs a rule as the Builder does. */
  async function run(strategy = DEFAULT_PRESET.strategy, origin: SearchOrigin | null = null): Promise<Run> {
    const task = app.createTask();
    let finished: Run | undefined;
    await app.runner.run(task, { strategy, origin }, (done) => (finished = done));
    if (!finished) throw new Error(JSON.stringify(task.$status.get()));
    return finished;
  }

  return { ...app, storage, run };
}
