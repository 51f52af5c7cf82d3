import type { ReadableAtom } from 'nanostores';
import type { SharedValue } from 'react-native-reanimated';

import { atom } from 'nanostores';
import { useCallback, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The candle under the crosshair, or null while it is hidden. */
export interface Crosshair {
  /** On the UI thread, for the line. */
  candle: SharedValue<number | null>;
  /** On the JavaScript thread, where the candles are, for the few texts that read them. */
  $candle: ReadableAtom<number | null>;
}

export function useCrosshair(): Crosshair {
  const candle = useSharedValue<number | null>(null);
  const [$candle] = useState(() => atom<number | null>(null));
  const sent = useSharedValue<number | null>(null);
  const isSending = useSharedValue(false);

  const receive = useCallback(
    (next: number | null) => {
      $candle.set(next);
      isSending.set(false);
    },
    [$candle, isSending],
  );

  // One message at a time, so a busy JavaScript thread skips candles and does not fall behind the finger.
  useAnimatedReaction(
    () => ({ next: candle.get(), isDue: !isSending.get() && candle.get() !== sent.get() }),
    ({ next, isDue }) => {
      if (!isDue) return;
      isSending.set(true);
      sent.set(next);
      scheduleOnRN(receive, next);
    },
  );

  return useMemo(() => ({ candle, $candle }), [candle, $candle]);
}
