import type { Run } from '../../storage/run';

export function ShareSheet(_props: { run: Run; onClose(): void }) {
  return null;
}
