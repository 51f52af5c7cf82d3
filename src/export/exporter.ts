import type { StepOptions } from '../engine/steps';

/** A text file, in pieces that are each small enough to encode and write without the screen standing still. */
export interface ExportFile {
  name: string;
  pieces: readonly string[];
}

export interface Message {
  subject: string;
  body: string;
  /** The attachments, as `write` or `capture` gave them. */
  paths: readonly string[];
}

/** What the ref of a mounted view holds. */
export interface MountedView {
  readonly nodeType: number;
}

/** Hands files to other apps on the device. It sends nothing itself. */
export interface Exporter {
  /** Saves the files as UTF-8 and resolves to their paths. Rejects with CancelledError when aborted. */
  write(files: readonly ExportFile[], options?: StepOptions): Promise<string[]>;
  /** Saves a PNG of the view and resolves to its path. */
  capture(view: MountedView, name: string): Promise<string>;
  /** Opens the mail composer. Resolves to false, having opened nothing, when there is no mail account. */
  compose(message: Message): Promise<boolean>;
  /** Opens the share sheet. Resolves to false when the user dismisses it. */
  share(message: Message): Promise<boolean>;
}

/** `write` or `capture` could not save its file. */
export class WriteError extends Error {
  constructor(cause: unknown) {
    super('A file could not be saved. The device may be out of space: free some, then try again.', { cause });
  }
}
