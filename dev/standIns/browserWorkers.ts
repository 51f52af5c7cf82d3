import type { SearchWorkers } from '../../src/optimizer/workers';

export function createBrowserWorkers(): SearchWorkers {
  return {};
}
