import type { Exporter, Message } from '../../src/export/exporter';

import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import { WriteError } from '../../src/export/exporter';
import { $switches } from '../preview/switches';
import { showMessage } from './browserExporterDialog';

/** A browser can attach nothing to a mail, so this shows the message and offers its files as downloads. */
export function createBrowserExporter(): Exporter {
  /** The files of the latest export. Their addresses serve as paths. */
  let saved: { path: string; file: File }[] = [];

  function save(files: File[]): string[] {
    if ($switches.get().disk === 'full') throw new WriteError(new Error('The disk is full'));
    for (const { path } of saved) URL.revokeObjectURL(path);
    saved = files.map((file) => ({ path: URL.createObjectURL(file), file }));
    return saved.map(({ path }) => path);
  }

  const show = (title: string, { paths, ...words }: Message) =>
    showMessage({ title, ...words, attachments: saved.filter(({ path }) => paths.includes(path)) });

  return {
    write: async (files) => save(files.map(({ name, pieces }) => new File([...pieces], name))),

    async capture(view, name) {
      document.body.classList.add('capturing');
      const capturing = captureRef(view, { format: 'png', result: 'base64' });
      const picture = toByteArray(await capturing.finally(() => document.body.classList.remove('capturing')));
      return save([new File([picture.slice()], name, { type: 'image/png' })])[0];
    },

    async compose(message) {
      if ($switches.get().mail === 'none') return false;
      void show('Mail composer', message);
      return true;
    },

    share: (message) => show('Share sheet', message),
  };
}
