import type { ReactNode } from 'react';

import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { layout } from './Frame';

interface OverlayStack {
  ids: readonly string[];
  change(update: (ids: readonly string[]) => readonly string[]): void;
}

const StackContext = createContext<OverlayStack>({ ids: [], change: () => undefined });

/** Holds sheets and dialogs over its children, and hides from screen readers whatever lies under the top one. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [ids, change] = useState<readonly string[]>([]);
  return (
    <StackContext value={useMemo(() => ({ ids, change }), [ids])}>
      <Portal.Host>
        <View aria-hidden={ids.length > 0} collapsable={false} style={layout.fill}>
          {children}
        </View>
      </Portal.Host>
    </StackContext>
  );
}

/** Takes over Android's Back for as long as `onBack` is given. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

/** A modal layer over the whole app. It is outside the navigator, so pass it callbacks and not navigation hooks. */
export function Overlay({ name, onBack, children }: { name: string; onBack?(): void; children: ReactNode }) {
  const id = useId();
  const { ids, change } = useContext(StackContext);
  const isCovered = ids.includes(id) && ids[ids.length - 1] !== id;
  useBackButton(isCovered ? undefined : onBack);
  useEffect(() => {
    change((open) => [...open, id]);
    return () => change((open) => open.filter((other) => other !== id));
  }, [change, id]);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={name}
        aria-hidden={isCovered}
        onAccessibilityEscape={onBack}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
