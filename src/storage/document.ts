import type { Format } from './envelope';
import type { KeyValueStore } from './keyValueStore';

import { seal, unseal } from './envelope';
import { createQueue } from './keyValueStore';

/** `damaged` can be written over, since a copy is kept. `newer` and `unreadable` values are never touched. */
export type Health = 'sound' | 'damaged' | 'newer' | 'unreadable';

const REFUSALS = {
  newer: 'This was saved by a newer version of Hindcast, so it is left untouched. Update the app to change it.',
  unreadable: 'The device’s storage could not be read, so nothing was changed. Try again.',
  unwritable: 'Could not save. The device may be out of space. Nothing was changed.',
};

/** A failure whose message is written for the user. */
export class StorageError extends Error {}

export interface DocumentFormat<T> extends Format<T> {
  key: string;
  initial: T;
  serialize?(data: T): string;
  /** Whatever can still be read from a damaged value. */
  salvage?(text: string): T;
}

export interface Change<T> {
  data: T;
  /** Other values to write in the same atomic call. */
  alongside?: Record<string, string>;
}

export interface Snapshot<T> {
  data: T;
  health: Health;
}

/** One stored value. Changes queue up, and `publish` hears of one only after it has been written. */
export function openDocument<T>(store: KeyValueStore, format: DocumentFormat<T>, publish: (now: Snapshot<T>) => void) {
  const enqueue = createQueue();
  let snapshot: Snapshot<T> = { data: format.initial, health: 'unreadable' };
  /** A damaged value, until a write has copied it aside. */
  let aside: Record<string, string> = {};

  async function inspect(): Promise<Snapshot<T>> {
    const text = (await store.getMany([format.key]))[format.key] ?? null;
    if (text === null) return { data: format.initial, health: 'sound' };
    const opened = unseal(text, format);
    if (opened.state === 'whole') return { data: opened.data, health: 'sound' };
    if (opened.state === 'newer') return { data: format.initial, health: 'newer' };
    const taken = new Set(await store.getAllKeys());
    let copy = 1;
    while (taken.has(`damaged:${format.key}:${copy}`)) copy++;
    aside = { [`damaged:${format.key}:${copy}`]: text };
    return { data: format.salvage?.(text) ?? format.initial, health: 'damaged' };
  }

  async function read() {
    snapshot = await inspect().catch(() => snapshot);
    publish(snapshot);
  }

  async function write({ data, alongside }: Change<T>) {
    try {
      await store.setMany({ ...aside, ...alongside, [format.key]: (format.serialize ?? seal)(data) });
    } catch (cause) {
      throw new StorageError(REFUSALS.unwritable, { cause });
    }
    aside = {};
    publish((snapshot = { ...snapshot, data }));
  }

  return {
    load: () =>
      enqueue(async () => {
        await read();
        // If this fails, the damaged value stays where it is and the next change copies it aside.
        if (snapshot.health === 'damaged') await write(snapshot).catch(() => undefined);
      }),

    /** `change` sees the result of every earlier one. It may throw, or give null to write nothing. */
    update: (change: (data: T) => Change<T> | null) =>
      enqueue(async () => {
        if (snapshot.health === 'unreadable') await read();
        const { data, health } = snapshot;
        if (health === 'newer' || health === 'unreadable') throw new StorageError(REFUSALS[health]);
        const next = change(data);
        if (next) await write(next);
      }),
  };
}
