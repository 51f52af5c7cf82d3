/** How many combinations a worker is handed at a time. */
export const BATCH_SIZE = 16;

/**
 * Shares `order` out as one unbroken stretch for each worker, since neighbours in it reuse each other's series. A phone's
 * cores differ in speed, so a worker that falls idle takes over the far half of the longest stretch that is left.
 * Gives a function that deals a worker its next batch, which may be empty.
 */
export function dealStretches(
  order: readonly number[],
  workers: number,
): (worker: number, isIdle: boolean) => number[] {
  const edge = (worker: number) => Math.ceil((worker * order.length) / workers);
  const stretches = Array.from({ length: workers }, (_, worker) => order.slice(edge(worker), edge(worker + 1)));
  return (worker, isIdle) => {
    if (isIdle && stretches[worker].length === 0) {
      const longest = stretches.reduce((most, stretch) => (stretch.length > most.length ? stretch : most));
      stretches[worker] = longest.splice(longest.length >> 1);
    }
    return stretches[worker].splice(0, BATCH_SIZE);
  };
}
