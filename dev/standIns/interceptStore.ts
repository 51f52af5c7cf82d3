import type { KeyValueStore } from '../../src/storage/keyValueStore';

/** `store`, with `before` run ahead of each call. It can delay the call, or fail it by throwing. */
export function interceptStore(store: KeyValueStore, before: (method: keyof KeyValueStore) => unknown): KeyValueStore {
  const after = async <T>(method: keyof KeyValueStore, call: () => Promise<T>) => {
    await before(method);
    return call();
  };
  return {
    getMany: (keys) => after('getMany', () => store.getMany(keys)),
    getAllKeys: () => after('getAllKeys', () => store.getAllKeys()),
    setMany: (entries) => after('setMany', () => store.setMany(entries)),
    removeMany: (keys) => after('removeMany', () => store.removeMany(keys)),
  };
}
