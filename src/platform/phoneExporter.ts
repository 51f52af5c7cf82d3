import type { Exporter, Message } from '../export/exporter';

import { appendFile, CachesDirectoryPath, mkdir, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { CancelledError } from '../engine/steps';
import { WriteError } from '../export/exporter';

/** Hermes has it, but React Native's types leave it out. */
declare function btoa(bytes: string): string;

/** The app that is handed a file may read it much later, and never says when. So the newest exports stay. */
const EXPORTS_KEPT = 3;
/** The only composer that react-native-share opens on Android. Other mail apps are in the share sheet. */
const GMAIL = 'com.google.android.gm';
/** The code with which it refuses to compose on an iPhone that has no mail account. */
const NO_ACCOUNT = 'com.rnshare';

/** As UTF-8, in native calls. Given text, react-native-fs does this in JavaScript, at ten times the cost of making it. */
const toBase64 = (text: string) => btoa(unescape(encodeURI(text)));

const urlOf = (path: string) => `file://${path}`;

/** Gives `fill` a new folder in the internal cache, the one place that Android lets other apps read from. */
async function inNewFolder<T>(fill: (folder: string) => Promise<T>): Promise<T> {
  const root = `${CachesDirectoryPath}/exports`;
  let folder: string | undefined;
  try {
    await mkdir(root);
    const newestFirst = (await readdir(root))
      .map(Number)
      .filter(Number.isInteger)
      .sort((a, b) => b - a);
    for (const old of newestFirst.slice(EXPORTS_KEPT - 1)) await unlink(`${root}/${old}`);
    folder = `${root}/${(newestFirst[0] ?? 0) + 1}`;
    await mkdir(folder);
    return await fill(folder);
  } catch (error) {
    // A folder that cannot be removed now goes with a later export.
    if (folder) await unlink(folder).catch(() => undefined);
    throw error instanceof CancelledError ? error : new WriteError(error);
  }
}

async function compose({ subject, body, paths }: Message): Promise<boolean> {
  if (Platform.OS === 'android' && !(await Share.isPackageInstalled(GMAIL)).isInstalled) return false;
  try {
    // Its result is no guide: on iOS `success` is false even when the composer has opened.
    await Share.shareSingle({ social: Social.Email, subject, message: body, urls: paths.map(urlOf) });
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === NO_ACCOUNT) return false;
    throw error;
  }
}

async function share({ subject, body, paths }: Message): Promise<boolean> {
  // On Android `urls` lists only the apps that take several files at once, even when there is one.
  const files = paths.length === 1 ? { url: urlOf(paths[0]) } : { urls: paths.map(urlOf) };
  return (await Share.open({ subject, message: body, failOnCancel: false, ...files })).success;
}

export function createPhoneExporter(): Exporter {
  return {
    compose,
    share,

    write: (files, { signal, onProgress } = {}) =>
      inNewFolder(async (folder) => {
        const pieces = files.flatMap((file) => file.pieces.map((text) => ({ path: `${folder}/${file.name}`, text })));
        for (const [done, { path, text }] of pieces.entries()) {
          if (signal?.aborted) throw new CancelledError();
          await appendFile(path, toBase64(text), 'base64');
          onProgress?.((done + 1) / pieces.length);
        }
        return files.map(({ name }) => `${folder}/${name}`);
      }),

    async capture(view, name) {
      // view-shot's own file may land in Android's external cache, which cannot be shared, and has a random name.
      const picture = await captureRef(view, { format: 'png', result: 'base64' });
      return inNewFolder(async (folder) => {
        await appendFile(`${folder}/${name}`, picture, 'base64');
        return `${folder}/${name}`;
      });
    },
  };
}
