/** Long work cut into short steps. It may yield its progress, from 0 to 1. */
export type Steps<T> = Generator<number | void, T, void>;

export interface StepOptions {
  signal?: { readonly aborted: boolean };
  onProgress?: (done: number) => void;
}

const SLICE_MS = 24;
const REPORT_EVERY_MS = 120;

export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
  }
}

/** `onProgress` a few times a second, and at the end: drawing progress can cost more than the work between reports. */
export function sparingly(onProgress: StepOptions['onProgress']): (done: number) => void {
  let reportedAt = 0;
  return (done) => {
    if (done < 1 && Math.abs(Date.now() - reportedAt) < REPORT_EVERY_MS) return;
    reportedAt = Date.now();
    onProgress?.(done);
  };
}

/** Runs every step at once: for workers, scripts and tests. */
export function finishSteps<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs the steps in short slices, letting the screen draw in between. Rejects with CancelledError when aborted. */
export async function paceSteps<T>(steps: Steps<T>, { signal, onProgress }: StepOptions = {}): Promise<T> {
  const report = sparingly(onProgress);
  let sliceStart = Date.now();
  let progress = 0;
  for (;;) {
    if (signal?.aborted) throw new CancelledError();
    const step = steps.next();
    if (step.done) return step.value;
    if (typeof step.value === 'number') progress = step.value;
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      report(progress);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  }
}
