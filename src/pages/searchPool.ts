import type { Trial } from '../engine/search/trial';
import type { SearchWorkers } from '../optimizer/workers';

import { BATCH_SIZE, dealStretches } from '../optimizer/stretches';

/** Each worker has the candles and a cache of its own, and a fourth would take them past 400 MB together. */
const MOST_WORKERS = 3;

/** One core is left for the screen. iOS before 15.4 does not say how many there are. */
function countWorkers(combinations: number): number {
  const spareCores = (navigator.hardwareConcurrency || 3) - 1;
  return Math.max(1, Math.min(MOST_WORKERS, spareCores, Math.ceil(combinations / BATCH_SIZE)));
}

/** Web Workers that run `script`, the bundle of searchWorker.page.ts. */
export function createWorkerPool(script: string): SearchWorkers {
  const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
  return {
    start(job, order, listener) {
      const workers = Array.from({ length: countWorkers(order.length) }, () => new Worker(url));
      const deal = dealStretches(order, workers.length);
      workers.forEach((worker, seat) => {
        let inHand = 0;
        // A second batch waits behind the first, so that the worker never idles while this thread is busy.
        const topUp = () => {
          while (inHand <= BATCH_SIZE) {
            const batch = deal(seat, inHand === 0);
            if (batch.length === 0) return;
            inHand += batch.length;
            worker.postMessage(batch);
          }
        };
        worker.onmessage = ({ data }: MessageEvent<Trial[]>) => {
          inHand -= data.length;
          topUp();
          listener.onTrials(data);
        };
        worker.onerror = (event) => {
          event.preventDefault();
          listener.onFailure();
        };
        worker.postMessage(job);
        topUp();
      });
      return () => {
        for (const worker of workers) {
          worker.onmessage = worker.onerror = null;
          worker.terminate();
        }
      };
    },
  };
}
