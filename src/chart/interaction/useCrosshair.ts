import type { ReadableAtom } from 'nanostores';
import type { SharedValue } from 'react-native-reanimated';
import type { Viewport } from '../viewport/viewport';

import { atom } from 'nanostores';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { candlesIn } from '../viewport/viewport';
import { throttled } from './throttled';

/** Figures that change faster than this cannot be read, and would cost a render for each frame. */
const READING_INTERVAL_MS = 80;

/** The candle under the crosshair, or null while it is hidden. */
export interface Crosshair {
  /** On the UI thread, for the line. */
  candle: SharedValue<number | null>;
  /** On the JavaScript thread, where its price is. */
  $candle: ReadableAtom<number | null>;
  /** The same at a reading pace, for texts. */
  $reading: ReadableAtom<number | null>;
}

/** It stays on its candle until a tap hides it, or until that candle has left `view`. */
export function useCrosshair(view: Viewport): Crosshair {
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

  useEffect(() => {
    const { first, last } = candlesIn(view);
    const pointed = $candle.get();
    if (pointed !== null && (pointed < first || pointed > last)) candle.set(null);
  }, [view, candle, $candle]);

  return useMemo(() => ({ candle, $candle, $reading: throttled($candle, READING_INTERVAL_MS) }), [candle, $candle]);
}
