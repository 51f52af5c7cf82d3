import type { FromPage } from './bridgeMessages';
import type { SearchWorkers } from './workers';

import { paceSteps } from '../engine/steps';
import { writeJob } from './bridgeMessages';

export interface PageEvents {
  onMessage(text: string): void;
  /** The page could not load, or the system ended its process. */
  onGone(): void;
}

/** Loads the page of hostPage.ts. */
export type OpenPage = (events: PageEvents) => { post(text: string): void; close(): void };

/** Workers that live in a web page, which is opened for one search and closed after it. */
export function createBridgedWorkers(openPage: OpenPage): SearchWorkers {
  return {
    start(job, order, listener) {
      const signal = { aborted: false };
      const fail = () => void (signal.aborted || listener.onFailure());
      /** The job is written while the page loads, and waits here until the page can hear it. */
      let waiting: string[] | null = [];

      function onMessage(text: string) {
        if (signal.aborted) return;
        const message: FromPage = JSON.parse(text);
        if (message.kind === 'trials') return listener.onTrials(message.trials);
        // A page that is ready twice has been reloaded, and has lost the job.
        if (message.kind === 'failed' || !waiting) return fail();
        for (const held of waiting) page.post(held);
        waiting = null;
        listener.onTrials([]);
      }

      const page = openPage({ onMessage, onGone: fail });
      const post = (text: string) => (waiting ? waiting.push(text) : page.post(text));
      paceSteps(writeJob(job, order, post), { signal, onProgress: () => listener.onTrials([]) }).catch(fail);

      return () => {
        signal.aborted = true;
        page.close();
      };
    },
  };
}
