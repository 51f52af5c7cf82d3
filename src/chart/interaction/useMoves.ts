import type { ChartData } from '../viewport/chartData';
import type { Camera } from './useCamera';

import { useMemo, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { viewOfTrade } from '../viewport/framing';
import { viewAround, zoomBy } from '../viewport/viewport';

/** What buttons and taps do to the camera, and the trade that they last led to. */
export function useMoves(data: ChartData, { view, jumpTo }: Camera) {
  const [chosenTrade, setChosenTrade] = useState<number>();
  const moves = useMemo(
    () => ({
      showAll: () => scheduleOnUI(jumpTo, data.period),
      zoom: (factor: number) => scheduleOnUI(jumpTo, zoomBy(view(), factor, data.period)),
      showCandles: (first: number, last: number) =>
        scheduleOnUI(
          jumpTo,
          viewAround((first + last + 1) / 2, Math.max(3 * (last - first), view().span / 12), data.period),
        ),
      showTrade: (trade: number) => {
        setChosenTrade(trade);
        scheduleOnUI(jumpTo, viewOfTrade(data, trade, view()));
      },
    }),
    [data, view, jumpTo],
  );
  return { chosenTrade, moves };
}
