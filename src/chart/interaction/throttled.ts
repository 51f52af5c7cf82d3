import type { ReadableAtom } from 'nanostores';

import { atom } from 'nanostores';

/** Follows a store at once after a pause, then at most every `intervalMs`, and always ends on its last value. */
export function throttled<T>($source: ReadableAtom<T>, intervalMs: number): ReadableAtom<T> {
  const $calm = atom($source.get());
  let isWaiting = false;
  const catchUp = () => {
    isWaiting = $calm.get() !== $source.get();
    if (!isWaiting) return;
    setTimeout(catchUp, intervalMs);
    $calm.set($source.get());
  };
  $source.listen(() => isWaiting || catchUp());
  return $calm;
}
