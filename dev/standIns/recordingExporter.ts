import type { Exporter, Message } from '../../src/export/exporter';

import { WriteError } from '../../src/export/exporter';

/** An Exporter for tests. It records each file's path and contents, and each message and where it went. */
export function createRecordingExporter() {
  const files = new Map<string, string>();
  const composed: Message[] = [];
  const shared: Message[] = [];
  const device = { hasMailAccount: true, isDiskFull: false, userShares: true };

  function save(name: string, contents: string): string {
    if (device.isDiskFull) throw new WriteError(new Error('The disk is full'));
    files.set(`/cache/${name}`, contents);
    return `/cache/${name}`;
  }

  const exporter: Exporter = {
    write: async (written) => written.map(({ name, pieces }) => save(name, pieces.join(''))),
    capture: async (_view, name) => save(name, 'A picture'),
    async compose(message) {
      if (device.hasMailAccount) composed.push(message);
      return device.hasMailAccount;
    },
    async share(message) {
      shared.push(message);
      return device.userShares;
    },
  };
  return { ...exporter, files, composed, shared, device };
}
