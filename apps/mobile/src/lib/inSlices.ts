// Walks a long list a little at a time, so that the screen stays alive.

const SLICE_MS = 20;
/** Reading the clock costs as much as a quick item does. */
const ITEMS_PER_LOOK = 32;

/** Stops early, without an error, once the signal is aborted. */
export async function inSlices<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  let began = performance.now();
  for (let index = 0; index < items.length; index += 1) {
    visit(items[index], index);
    if (index % ITEMS_PER_LOOK || performance.now() - began < SLICE_MS) continue;
    await new Promise((resume) => setTimeout(resume));
    if (signal?.aborted) return;
    began = performance.now();
  }
}
