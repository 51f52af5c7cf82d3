import type { Services } from '../services';

import { openCandleCache, withPriorityOver } from '../storage/candleCache';
import { createDraft } from './draft';
import { createHistory } from './history';
import { createMarkets } from './markets';
import { createOptimizer } from './optimizer';
import { createPriceTask } from './priceTask';
import { createPrompts } from './prompts';
import { createRunner } from './runner';
import { createSettings } from './settings';

export type AppState = ReturnType<typeof createAppState>;

/** Every store and action of one running app. */
export function createAppState(services: Services) {
  const { prices: source, now } = services;
  const cache = openCandleCache(services.storage);
  const storage = withPriorityOver(cache, services.storage);
  const prompts = createPrompts();
  const settings = createSettings(storage, source, prompts);
  const draft = createDraft(storage, prompts);
  const history = createHistory(storage, prompts);
  const markets = createMarkets({ source, cache, now });
  const runner = createRunner(history, markets, now);
  const createTask = () => createPriceTask({ source, cache, now });

  return {
    services,
    cache,
    prompts,
    settings,
    draft,
    history,
    markets,
    runner,
    optimizer: createOptimizer(services, runner, createTask),
    createTask,
    /** Reads what is stored. It never rejects: each store reports its own health. */
    load: () => Promise.all([settings.load(), draft.load(), history.load()]),
  };
}
