/** One bit a candle: whether something is true at its close. */
export type Signal = Int32Array;

export function both(a: Signal, b: Signal): Signal {
  const out = new Int32Array(a.length);
  for (let word = 0; word < out.length; word++) out[word] = a[word] & b[word];
  return out;
}

export function either(a: Signal, b: Signal): Signal {
  const out = new Int32Array(a.length);
  for (let word = 0; word < out.length; word++) out[word] = a[word] | b[word];
  return out;
}

/** True where `signal` is true and was not on the candle before. There is no "before" at index `first`. */
export function onset(signal: Signal, first: number): Signal {
  const out = new Int32Array(signal.length);
  let carry = 0;
  for (let word = 0; word < out.length; word++) {
    const bits = signal[word];
    out[word] = bits & ~((bits << 1) | carry);
    carry = bits >>> 31;
  }
  if (first >> 5 < out.length) out[first >> 5] &= ~(1 << first);
  return out;
}

export function isSet(signal: Signal, index: number): boolean {
  return ((signal[index >> 5] >>> index) & 1) === 1;
}

/** The first true candle from `from` on. If there is none before `until`, an index from `until` on with none before. */
export function nextSet(signal: Signal, from: number, until: number): number {
  if (from >= until) return from;
  const lastWord = (until - 1) >> 5;
  let word = from >> 5;
  let bits = signal[word] & (-1 << from);
  while (bits === 0) {
    if (word === lastWord) return until;
    bits = signal[++word];
  }
  return (word << 5) + 31 - Math.clz32(bits & -bits);
}

export function countSet(signal: Signal, from: number): number {
  let count = 0;
  for (let word = from >> 5, mask = -1 << from; word < signal.length; word++, mask = -1) {
    for (let bits = signal[word] & mask; bits !== 0; bits &= bits - 1) count++;
  }
  return count;
}
