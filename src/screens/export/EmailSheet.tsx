import type { Run } from '../../storage/run';

export function EmailSheet(_props: { run: Run; onClose(): void }) {
  return null;
}
