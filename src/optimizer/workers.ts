import type { Trial } from '../engine/search/trial';
import type { SearchJob } from './job';

export interface WorkerListener {
  /** Trials come in any order, each once. A call with none is a sign of life. */
  onTrials(trials: Trial[]): void;
  onFailure(): void;
}

/** Somewhere off the JavaScript thread to test combinations: a hidden WebView on a phone. */
export interface SearchWorkers {
  /** Starts on the combinations in `order`. Gives a function that stops the work, after which `listener` hears nothing. */
  start(job: SearchJob, order: readonly number[], listener: WorkerListener): () => void;
}
