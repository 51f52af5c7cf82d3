import type { ComponentRef, ComponentType, RefObject } from 'react';
import type { PageEvents } from '../optimizer/bridge';
import type { SearchWorkers } from '../optimizer/workers';

import { useStore } from '@nanostores/react';
import { atom } from 'nanostores';
import { createRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { createBridgedWorkers } from '../optimizer/bridge';
import { HOST_PAGE_HTML, HOST_PAGE_URL } from '../optimizer/hostPage';

interface Page extends PageEvents {
  id: number;
  view: RefObject<ComponentRef<typeof WebView> | null>;
}

const SOURCE = { html: HOST_PAGE_HTML, baseUrl: HOST_PAGE_URL };

/** The library opens whatever is not on this list in the system's browser. So all is on it, and refused below. */
const ANY_ORIGIN = ['*'];

/** iOS also asks about the page itself. */
const isHostPage = ({ url }: { url: string }) => url === HOST_PAGE_URL;

function HiddenPage({ page: { view, onMessage, onGone } }: { page: Page }) {
  return (
    <View aria-hidden collapsable={false} style={styles.hidden}>
      <WebView
        ref={view}
        source={SOURCE}
        originWhitelist={ANY_ORIGIN}
        onShouldStartLoadWithRequest={isHostPage}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onGone}
        onRenderProcessGone={onGone}
        onContentProcessDidTerminate={onGone}
        domStorageEnabled={false}
        thirdPartyCookiesEnabled={false}
        autoManageStatusBarEnabled={false}
      />
    </View>
  );
}

/**
 * Hermes has no JIT and one thread, so searches run on Web Workers in a WebView. Render `WorkerHost` once, beside the
 * app: it holds the WebView while a search runs, and nothing otherwise.
 */
export function createWebViewWorkers(): { workers: SearchWorkers; WorkerHost: ComponentType } {
  const $page = atom<Page | null>(null);
  let opened = 0;

  const workers = createBridgedWorkers((events) => {
    const page: Page = { ...events, id: ++opened, view: createRef() };
    $page.set(page);
    return {
      post: (text) => page.view.current?.postMessage(text),
      close: () => $page.get() === page && $page.set(null),
    };
  });

  function WorkerHost() {
    const page = useStore($page);
    return page && <HiddenPage key={page.id} page={page} />;
  }

  return { workers, WorkerHost };
}

const styles = StyleSheet.create({
  // It stays in the window with a size, because iOS creates no web view outside one.
  hidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
