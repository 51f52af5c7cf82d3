// Stands a Chromium page in for the phone's hidden WebView: the same HTML, and a bridge that carries only strings.
import type { Page } from '@playwright/test';
import type { OpenPage } from '../../src/optimizer/bridge';

import { HOST_PAGE_HTML, HOST_PAGE_URL } from '../../src/optimizer/hostPage';

/** Makes a page's scripts see this many cores. One fewer workers start, and at most three. */
export const coresScript = (cores: number) =>
  `void Object.defineProperty(navigator, 'hardwareConcurrency', { value: ${cores}, configurable: true })`;

/** The same for whatever the page loads next. */
export const setCores = (page: Page, cores: number) => page.addInitScript(coresScript(cores));

/** `target` is where react-native-webview dispatches a message: the window on iOS, the document on Android. */
export function chromiumWebView(page: Page, { target = 'window', html = HOST_PAGE_HTML } = {}): OpenPage {
  return ({ onMessage, onGone }) => {
    async function load() {
      page.on('close', onGone);
      await page.exposeFunction('toApp', onMessage);
      await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => void toApp(String(text)) }');
      await page.route(HOST_PAGE_URL, (route) => route.fulfill({ contentType: 'text/html', body: html }));
      await page.goto(HOST_PAGE_URL);
    }
    let queue: Promise<unknown> = load().catch(onGone);
    return {
      post(data) {
        const script = `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
        queue = queue.then(() => page.evaluate(script)).catch(onGone);
      },
      close: () => void page.close(),
    };
  };
}
