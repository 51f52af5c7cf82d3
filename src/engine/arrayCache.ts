type Cached = Float64Array | Int32Array;

interface Entry {
  array: Cached;
  round: number;
}

/**
 * Keeps the arrays that the combinations of a search share, within a byte budget, dropping the least recently used.
 * A dropped array's memory is handed to the next one, because fresh pages cost about as much as computing an average.
 * So an array stays valid only until `nextRound`; outside a search, where that is never called, it stays valid.
 */
export class ArrayCache {
  /** Arrays that few combinations will want again. They give way before any in `shared`. */
  private readonly passing = new Map<string, Entry>();
  private readonly shared = new Map<string, Entry>();
  private round = 0;
  bytes = 0;

  constructor(private readonly budgetBytes: number) {}

  /** Declares that no array handed out so far is in use any more. */
  nextRound(): void {
    this.round++;
  }

  get<T extends Cached>(key: string, make: () => T, isPassing = false): T {
    const shelf = isPassing ? this.passing : this.shared;
    let entry = shelf.get(key);
    if (entry) {
      shelf.delete(key);
      entry.round = this.round;
    } else {
      entry = { array: make(), round: this.round };
      this.makeRoom(entry.array.byteLength);
      this.bytes += entry.array.byteLength;
    }
    shelf.set(key, entry);
    return entry.array as T;
  }

  /** Memory for an array that is about to be cached. It may hold old values. */
  allocate(byteLength: number): ArrayBufferLike {
    return this.makeRoom(byteLength) ?? new ArrayBuffer(byteLength);
  }

  private makeRoom(byteLength: number): ArrayBufferLike | undefined {
    let freed: ArrayBufferLike | undefined;
    for (const spareInUse of [true, false]) {
      for (const shelf of [this.passing, this.shared]) {
        for (const [key, { array, round }] of shelf) {
          if (this.bytes + byteLength <= this.budgetBytes) return freed;
          const inUse = round === this.round;
          if (inUse && spareInUse) break;
          shelf.delete(key);
          this.bytes -= array.byteLength;
          if (!inUse && array.byteLength === byteLength) freed = array.buffer;
        }
      }
    }
    return freed;
  }
}
