import { searchHostScript } from '../generated/searchHostScript';
import { searchWorkerScript } from '../generated/searchWorkerScript';

/** iOS starts no worker in a page without an origin. Nothing is fetched from this one, and `.invalid` never resolves. */
export const HOST_PAGE_URL = 'https://hindcast.invalid/';

/** Its own script and its workers, which inherit the policy, and nothing else. iOS before 15.5 reads `child-src`. */
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; worker-src blob:; child-src blob:; frame-src 'none'; base-uri 'none'; form-action 'none'";

/** A script of its own, so that it also reports one that an old WebView cannot parse. */
const REPORT_ERRORS = `onerror = function () { ReactNativeWebView.postMessage('{"kind":"failed"}'); };`;

/** The whole of what the hidden WebView loads. */
export const HOST_PAGE_HTML = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<script>${REPORT_ERRORS}</script>
<script id="worker" type="text/plain">${searchWorkerScript}</script>
<script>${searchHostScript}</script>`;
