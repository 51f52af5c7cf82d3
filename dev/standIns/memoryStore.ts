import type { KeyValueStore } from '../../src/storage/keyValueStore';

const MAX_VALUE_BYTES = 1_000_000;
const MAX_KEYS = 999;

/** Storage for tests. It refuses any value over 1 MB and, as older Android does, a removal of over 999 keys. */
export function createMemoryStore(values = new Map<string, string>()): KeyValueStore & { values: Map<string, string> } {
  return {
    values,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    getAllKeys: async () => Array.from(values.keys()),
    async setMany(entries) {
      const large = Object.keys(entries).find((key) => Buffer.byteLength(entries[key]) > MAX_VALUE_BYTES);
      if (large) throw new Error(`${large} is over 1 MB`);
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeMany(keys) {
      if (keys.length > MAX_KEYS) throw new Error('Too many SQL variables');
      for (const key of keys) values.delete(key);
    },
  };
}
