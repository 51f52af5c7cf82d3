import type { Money } from '../format/money';
import type { Run } from '../storage/run';
import type { AppState } from './appState';

import { useStore } from '@nanostores/react';
import { createContext, useContext } from 'react';

export const AppContext = createContext<AppState | null>(null);

export function useApp(): AppState {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

/** Formats P/L in the display currency. */
export function useMoney(): Money {
  return useStore(useApp().settings.$money);
}

/** A saved or unsaved run; undefined once it has been deleted. */
export function useRun(id: string | null): Run | undefined {
  return useStore(useApp().history.$all).find((run) => run.id === id);
}
