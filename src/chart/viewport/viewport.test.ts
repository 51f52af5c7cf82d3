import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  candleAtX,
  FEWEST_CANDLES,
  glideFrom,
  isRunningOut,
  panBy,
  shiftBetween,
  stripAround,
  viewAround,
  xOfCandle,
  zoomBy,
} from './viewport';

const WIDTH = 324;
const between = (min, max) => fc.integer({ min: 0, max: 1e6 }).map((n) => min + ((max - min) * n) / 1e6);
const share = between(0, 1);
const setting = fc
  .tuple(fc.nat(2000), fc.integer({ min: 1, max: 200_000 }), share, share)
  .map(([from, span, place, zoom]) => {
    const period = { from, span };
    return { period, view: viewAround(from + place * span, span ** zoom, period) };
  });

function expectInside(inner, outer) {
  expect(inner.from).toBeGreaterThanOrEqual(outer.from - 1e-6);
  expect(inner.from + inner.span).toBeLessThanOrEqual(outer.from + outer.span + 1e-6);
}

test('no pan or zoom leaves the period or passes the closest zoom', () => {
  fc.assert(
    fc.property(setting, between(-50, 50), fc.double(), share, ({ period, view }, screens, factor, at) => {
      const moved = zoomBy(panBy(view, screens, period), factor, period, at);
      expectInside(moved, period);
      expect(moved.span).toBeGreaterThanOrEqual(Math.min(FEWEST_CANDLES, period.span));
    }),
  );
});

test('zooming in keeps what is between the fingers there', () => {
  fc.assert(
    fc.property(setting, between(1, 50), share, ({ period, view }, factor, at) => {
      const zoomed = zoomBy(view, factor, period, at);
      expect(zoomed.from + at * zoomed.span).toBeCloseTo(view.from + at * view.span, 5);
    }),
  );
});

test('a finger anywhere finds a candle of the period that is on screen, and a candle is found where it is drawn', () => {
  fc.assert(
    fc.property(setting, between(-100, 500), ({ period, view }, x) => {
      const candle = candleAtX(x, view, WIDTH);
      const drawnAt = xOfCandle(candle, view, WIDTH);
      expectInside({ from: candle, span: 1 }, period);
      expectInside({ from: drawnAt, span: 0 }, { from: 0, span: WIDTH });
      expect(Math.abs(drawnAt - Math.min(WIDTH, Math.max(0, x)))).toBeLessThanOrEqual(WIDTH / view.span + 1e-6);
      expect(candleAtX(drawnAt, view, WIDTH)).toBeCloseTo(candle);
    }),
  );
});

test('a moved strip shows each candle where a fresh one would', () => {
  fc.assert(
    fc.property(setting, between(-2, 2), between(0.3, 3), ({ period, view }, screens, factor) => {
      const live = zoomBy(panBy(view, screens, period), factor, period);
      const { translateX, scaleX } = shiftBetween(view, live, WIDTH);
      const candle = Math.round(live.from);
      const moved = WIDTH / 2 + (xOfCandle(candle, view, WIDTH) - WIDTH / 2) * scaleX + translateX;
      expect(moved).toBeCloseTo(xOfCandle(candle, live, WIDTH), 4);
    }),
  );
});

test('a strip is redrawn before the view leaves it', () => {
  fc.assert(
    fc.property(
      setting,
      between(-1, 1),
      between(0.6, 1.6),
      between(1.5, 3),
      ({ period, view }, by, factor, screens) => {
        const live = zoomBy(panBy(view, by, period), factor, period);
        fc.pre(!isRunningOut(live, view, screens));
        expectInside(live, stripAround(view, screens, period));
      },
    ),
  );
});

test('a glide follows the flick, is cut short by the end of the period, and does not follow a slow release', () => {
  const period = { from: 0, span: 10_000 };
  expect(glideFrom({ from: 5000, span: 100 }, 5, period)).toEqual({ from: 4850, durationMs: 900 });
  expect(glideFrom({ from: 9850, span: 100 }, -5, period)).toEqual({ from: 9900, durationMs: 300 });
  expect(glideFrom({ from: 5000, span: 100 }, 0.1, period)).toEqual({ from: 5000, durationMs: 0 });
});
