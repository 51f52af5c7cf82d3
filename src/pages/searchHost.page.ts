// The hidden WebView's script. It joins the bridge to a pool of Web Workers, which end with the page.
import type { FromPage } from '../optimizer/bridgeMessages';

import { jobReader } from '../optimizer/bridgeMessages';
import { createWorkerPool } from './searchPool';

declare const ReactNativeWebView: { postMessage(text: string): void };

const reply = (message: FromPage) => ReactNativeWebView.postMessage(JSON.stringify(message));
const pool = createWorkerPool((document.getElementById('worker') as HTMLScriptElement).text);

const read = jobReader((job, order) =>
  pool.start(job, order, {
    onTrials: (trials) => reply({ kind: 'trials', trials }),
    onFailure: () => reply({ kind: 'failed' }),
  }),
);

// iOS sends to the window. Android sends to the document, in an event that does not bubble but can be captured.
addEventListener('message', ({ data }: MessageEvent<string>) => read(data), { capture: true });
addEventListener('load', () => reply({ kind: 'ready' }));
