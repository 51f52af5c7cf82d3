import type { ComponentType } from 'react';
import type { SearchWorkers } from '../optimizer/workers';

export function createWebViewWorkers(): { workers: SearchWorkers; WorkerHost: ComponentType } {
  return { workers: {}, WorkerHost: () => null };
}
