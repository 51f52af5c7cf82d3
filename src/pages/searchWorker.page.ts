// A Web Worker. It is sent a job and then batches of its combinations, and answers with their trials.
import type { Trial } from '../engine/search/trial';
import type { SearchJob } from '../optimizer/job';

import { testerFor } from '../optimizer/job';

/** A slow batch reports along the way, so that progress moves and Cancel keeps what is done. */
const REPORT_EVERY_MS = 100;

let test: (index: number) => Trial;

function testBatch(batch: readonly number[]) {
  const trials: Trial[] = [];
  let reportedAt = performance.now();
  for (const index of batch) {
    if (performance.now() - reportedAt >= REPORT_EVERY_MS) {
      postMessage(trials.splice(0));
      reportedAt = performance.now();
    }
    trials.push(test(index));
  }
  postMessage(trials);
}

addEventListener('message', ({ data }: MessageEvent<SearchJob | number[]>) => {
  if (Array.isArray(data)) testBatch(data);
  else test = testerFor(data);
});
