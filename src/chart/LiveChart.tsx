import type { PriceChartProps } from './PriceChart';
import type { PriceLayout } from './usePriceLayout';
import type { ChartData } from './viewport/chartData';

import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { GUTTER } from '../ui/theme';
import { PlotTouch } from './interaction/PlotTouch';
import { useCamera } from './interaction/useCamera';
import { useCrosshair } from './interaction/useCrosshair';
import { useMoves } from './interaction/useMoves';
import { TimeAxis, ValueAxis } from './render/Axes';
import { AxisChip, TradeStepper, ZoomButtons } from './render/Buttons';
import { CrosshairLayer } from './render/CrosshairLayer';
import { useTextRoom } from './render/measures';
import { MovingStrip } from './render/MovingStrip';
import { Overview } from './render/Overview';
import { Readouts } from './render/Readouts';
import { CARET_OVERHANG, caretNear } from './viewport/carets';
import { openingView, tradesAround } from './viewport/framing';
import { sceneOf } from './viewport/scene';
import { candlesIn, clamp, FEWEST_CANDLES } from './viewport/viewport';
import { describeView } from './viewport/words';

/** Android turns each SVG into a bitmap, and some phones cannot show one over 4,096 pixels wide. */
const WIDEST_STRIP_PIXELS = 4000;

interface LiveChartProps extends Pick<PriceChartProps, 'dividerTime' | 'showTrade' | 'onOpenTrade'> {
  data: ChartData;
  layout: PriceLayout;
  /** Of the plot, without the value axis. */
  width: number;
}

/** The price chart once its data and width are known. Mount a new one for other data. */
export function LiveChart({ data, layout, width, dividerTime, showTrade, onOpenTrade }: LiveChartProps) {
  const { period } = data;
  const { heights } = layout;
  const { textScale } = useTextRoom();
  const screens = clamp(WIDEST_STRIP_PIXELS / PixelRatio.getPixelSizeForLayoutSize(width), 1.5, 3);
  const { camera, drawing } = useCamera(openingView(data), screens);
  const { view, anchor, jumps, isDraft } = drawing;
  const crosshair = useCrosshair(view);
  const { chosenTrade, moves } = useMoves(data, camera);
  const [isLog, setLog] = useState<boolean>();

  const scene = useMemo(
    () => sceneOf(data, view, { width, heights, textScale, screens, isDraft, isLog, chosenTrade, dividerTime }),
    [data, view, width, heights, textScale, screens, isDraft, isLog, chosenTrade, dividerTime],
  );
  const priceScale = scene.panes[0].scale;
  const switchScale = useCallback(() => setLog(!priceScale.isLog), [priceScale.isLog]);

  useEffect(() => {
    if (showTrade && showTrade.index < data.trades.entries.length) moves.showTrade(showTrade.index);
  }, [showTrade, data, moves]);

  // Gestures keep one handler for as long as the chart lives.
  const latest = useRef({ scene, onOpenTrade });
  useEffect(() => {
    latest.current = { scene, onOpenTrade };
  });
  const onTap = useCallback(
    (place: number, y: number) => {
      const { carets, strip } = latest.current.scene;
      const caret = caretNear(carets, ((place - strip.from) * strip.width) / strip.span, y - layout.panes[0].top);
      if (!caret) return;
      if (caret.firstCandle === caret.lastCandle) latest.current.onOpenTrade(caret.trade);
      else moves.showCandles(caret.firstCandle, caret.lastCandle);
    },
    [layout, moves],
  );

  return (
    <>
      <View style={{ height: layout.plotHeight }}>
        <PlotTouch camera={camera} crosshairCandle={crosshair.candle} period={period} width={width} onTap={onTap} />
        <View style={styles.layers}>
          <View
            accessible
            role="img"
            aria-label={describeView(data, view)}
            aria-busy={isDraft}
            style={[styles.plot, { width: width + CARET_OVERHANG }]}
          >
            <MovingStrip key={`${jumps} ${anchor.span}`} {...{ scene, camera, anchor, jumps, layout, width }} />
          </View>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {scene.panes.map(({ ticks }, index) => (
              <View key={index} style={[styles.axis, { top: layout.panes[index].top }]}>
                <ValueAxis ticks={ticks} />
              </View>
            ))}
            <View style={[styles.axis, { top: layout.axisTop }]}>
              <TimeAxis />
            </View>
          </View>
          <CrosshairLayer {...{ data, crosshair, camera, layout, priceScale, width }} />
          <Readouts data={data} layout={layout} crosshair={crosshair} restingCandle={candlesIn(view).last} />
        </View>
      </View>
      <View style={styles.row}>
        <Overview data={data} camera={camera} view={view} width={width + CARET_OVERHANG - GUTTER} />
        <AxisChip role="button" label="All" name="All of the period" onPress={moves.showAll} />
      </View>
      <View style={styles.row}>
        <TradeStepper
          count={data.trades.entries.length}
          {...tradesAround(data, view, chosenTrade)}
          onShow={moves.showTrade}
          onOpen={onOpenTrade}
        />
        <ZoomButtons canZoomIn={view.span > FEWEST_CANDLES} canZoomOut={view.span < period.span} onZoom={moves.zoom} />
        <AxisChip label="Log" name="Log scale" selected={priceScale.isLog} onPress={switchScale} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  plot: { flex: 1, overflow: 'hidden' },
  axis: { position: 'absolute', left: 0, right: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
