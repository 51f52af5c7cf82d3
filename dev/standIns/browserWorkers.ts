import type { SearchWorkers } from '../../src/optimizer/workers';

import { searchWorkerScript } from '../../src/generated/searchWorkerScript';
import { createWorkerPool } from '../../src/pages/searchPool';

/** The pool and the script of the phone's hidden WebView, with no bridge in between. */
export function createBrowserWorkers(): SearchWorkers {
  return createWorkerPool(searchWorkerScript);
}
