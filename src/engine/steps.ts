/** Long work cut into short steps. It may yield its progress, from 0 to 1. */
export type Steps<T> = Generator<number | void, T, void>;

export interface StepOptions {
  signal?: { readonly aborted: boolean };
  onProgress?: (done: number) => void;
}

const SLICE_MS = 24;

export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
  }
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
  let sliceStart = Date.now();
  let progress = 0;
  for (;;) {
    if (signal?.aborted) throw new CancelledError();
    const step = steps.next();
    if (step.done) return step.value;
    if (typeof step.value === 'number') progress = step.value;
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      onProgress?.(progress);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  }
}
