/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `forEach`, but yields to the event loop after every time slice so that taps are handled meanwhile. */
export async function forEachInTimeSlices<Item>(
  items: readonly Item[],
  callback: (item: Item, index: number) => void,
): Promise<void> {
  let sliceStart = Date.now();
  for (const [index, item] of items.entries()) {
    callback(item, index);
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
  }
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
