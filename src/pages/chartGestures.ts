import type { View } from './chartView';

const HOLD_MS = 300;
/** How far a finger may wander, in pixels, and still be holding or tapping. */
const SLOP = 8;
const WHEEL_PIXELS_TO_DOUBLE = 250;

/** A mouse points and drags. A finger taps or holds for the crosshair, drags to pan, and pinches with a second. */
function followPointers(surface: HTMLElement, view: View, placeOf: (x: number) => number) {
  const pointers = new Map<number, PointerEvent>();
  let mode: 'undecided' | 'moving' | 'reading' = 'undecided';
  let hold = 0;

  surface.addEventListener('pointerdown', (event) => {
    if (event.button !== 0) return;
    surface.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, event);
    mode = event.pointerType === 'mouse' || pointers.size > 1 ? 'moving' : 'undecided';
    clearTimeout(hold);
    hold = window.setTimeout(() => {
      if (mode !== 'undecided') return;
      mode = 'reading';
      view.pointAt(placeOf(event.x));
    }, HOLD_MS);
  });

  surface.addEventListener('pointermove', (event) => {
    const before = pointers.get(event.pointerId);
    if (!before || mode === 'reading') return view.pointAt(placeOf(event.x));
    if (mode === 'undecided' && Math.abs(event.x - before.x) < SLOP) return;
    mode = 'moving';
    pointers.set(event.pointerId, event);
    const other = [...pointers.values()].find((pointer) => pointer !== event);
    if (other) {
      const reach = ({ x, y }: PointerEvent) => Math.max(SLOP, Math.hypot(x - other.x, y - other.y));
      view.zoom(reach(event) / reach(before), placeOf((before.x + other.x) / 2));
    }
    view.pan((placeOf(before.x) - placeOf(event.x)) / pointers.size);
  });

  for (const ending of ['pointerup', 'pointercancel'] as const) {
    surface.addEventListener(ending, (event) => {
      clearTimeout(hold);
      pointers.delete(event.pointerId);
      if (ending === 'pointerup' && mode === 'undecided') view.pointAt(placeOf(event.x));
    });
  }

  // A finger that holds the crosshair must not scroll the page, or bring up a menu.
  const keepFromBrowser = (event: Event) => pointers.size > 0 && mode === 'reading' && event.preventDefault();
  surface.addEventListener('touchmove', keepFromBrowser, { passive: false });
  surface.addEventListener('contextmenu', keepFromBrowser);
  surface.addEventListener('pointerleave', (event) => event.pointerType === 'mouse' && view.$cursor.set(null));
}

/** Lets mouse, touch and keyboard drive the view. `plotArea` is where the view's range is drawn. */
export function listenForGestures(surface: HTMLElement, plotArea: HTMLElement, view: View): void {
  const placeOf = (x: number) => (x - plotArea.getBoundingClientRect().left) / plotArea.clientWidth;
  followPointers(surface, view, placeOf);

  const turnWheel = (event: WheelEvent) => {
    // With nothing left to zoom out of, the wheel scrolls the page.
    if (event.deltaY > 0 && view.isWhole() && !event.ctrlKey) return;
    event.preventDefault();
    if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) view.pan(event.deltaX / plotArea.clientWidth);
    else view.zoom(2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE), placeOf(event.x));
    view.pointAt(placeOf(event.x));
  };
  surface.addEventListener('wheel', turnWheel, { passive: false });

  const keys: Record<string, (() => void) | undefined> = {
    ArrowLeft: () => view.step(-1),
    ArrowRight: () => view.step(1),
    '+': () => view.zoom(2),
    '=': () => view.zoom(2),
    '-': () => view.zoom(0.5),
  };
  surface.addEventListener('keydown', (event) => {
    if (!event.ctrlKey && !event.metaKey) keys[event.key]?.();
  });
}
