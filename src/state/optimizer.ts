import type { Services } from '../services';
import type { PriceTask } from './priceTask';
import type { Runner } from './runner';

export function createOptimizer(_services: Services, _runner: Runner, _createTask: () => PriceTask) {
  return {};
}
