/** The part of AsyncStorage that the app uses. `setMany` and `removeMany` are each atomic. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Up to Android 11, SQLite takes at most 999 keys in one statement. */
const KEYS_PER_REMOVAL = 500;

/** Removes any number of keys, though not atomically. */
export async function removeAll(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  for (let at = 0; at < keys.length; at += KEYS_PER_REMOVAL)
    await store.removeMany(keys.slice(at, at + KEYS_PER_REMOVAL));
}

/** Runs tasks one after another, whether or not they succeed. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
