import { atom } from 'nanostores';
import { afterEach, expect, test, vi } from 'vitest';

import { throttled } from './throttled';

afterEach(() => vi.useRealTimers());

test('the first change comes at once, a burst is thinned, and its last value is never lost', () => {
  vi.useFakeTimers();
  const $source = atom(0);
  const seen = [];
  throttled($source, 100).listen((value) => seen.push(value));
  for (let value = 1; value <= 8; value++) {
    $source.set(value);
    vi.advanceTimersByTime(30);
  }
  vi.runAllTimers();
  $source.set(9);
  expect(seen).toEqual([1, 4, 7, 8, 9]);
});
