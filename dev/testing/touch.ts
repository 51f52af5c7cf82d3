// Real touch input through the Chrome DevTools Protocol: the browser scrolls, cancels and times it as a phone's does.
import type { Page } from '@playwright/test';

import { setTimeout as delay } from 'node:timers/promises';

interface Point {
  x: number;
  y: number;
}

export type Fingers = Awaited<ReturnType<typeof fingersOn>>;

/** Long enough for a finger to count as having stopped. */
const REST_MS = 200;

/** Far enough for a finger to count as moving. */
const SET_OFF_POINTS = 20;

function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let touching: Point[] = [];

  async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[], timeMs?: number) {
    touching = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: timeMs && timeMs / 1000 });
  }

  /** Where the fingers are at each of `steps` even steps to `targets`. */
  function route(targets: Point[], steps: number): Point[][] {
    return Array.from({ length: steps }, (_, step) =>
      touching.map((point, finger) => between(point, targets[finger], (step + 1) / steps)),
    );
  }

  const press = (...points: Point[]) => send('touchStart', points);

  async function move(targets: Point[], steps = 12) {
    for (const points of route(targets, steps)) await send('touchMove', points);
  }

  /** Presses and sets off at once, so that a slow machine cannot turn the start of a drag into a long press. */
  async function grab(from: Point, toward: Point, timeMs?: number) {
    const share = SET_OFF_POINTS / Math.hypot(toward.x - from.x, toward.y - from.y);
    await Promise.all([send('touchStart', [from], timeMs), send('touchMove', [between(from, toward, share)], timeMs)]);
  }

  /** Comes to rest first, so that nothing glides on. */
  async function lift() {
    await delay(REST_MS);
    await send('touchEnd', []);
  }

  return {
    press,
    grab,
    move,
    lift,

    /** Moves once a frame as a touch screen does, without waiting for the page to keep up. */
    async stream(to: Point, frames: number) {
      const sent = route([to], frames).map((points, frame) =>
        delay((frame * 1000) / 60).then(() => send('touchMove', points)),
      );
      await Promise.all(sent);
    },

    async tap(point: Point) {
      await Promise.all([press(point), send('touchEnd', [])]);
    },

    async drag(from: Point, to: Point) {
      await grab(from, to);
      await move([to]);
      await lift();
    },

    /** A drag that lifts at full speed. It carries its own clock, so the speed is the same on any machine. */
    async flick(from: Point, to: Point) {
      let time = Date.now();
      await grab(from, to, time);
      for (const points of route([to], 8)) await send('touchMove', points, (time += 12));
      await send('touchEnd', [], time);
    },

    /** Two fingers side by side, going from one distance to another. */
    async pinch({ x, y }: Point, fromGap: number, toGap: number) {
      const apart = (gap: number) => [-1, 1].map((side) => ({ x: x + (side * gap) / 2, y }));
      await press(...apart(fromGap));
      await move(apart(toGap));
      await lift();
    },
  };
}
