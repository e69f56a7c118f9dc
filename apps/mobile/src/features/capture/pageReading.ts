// Reads a batch's pages behind the screen, the one on show first. Nothing waits for it: without
// the reader a tap keeps its plain box.
import { log } from '../../lib/log';
import type { OpenDraft } from '../drafts/OpenDraft';
import { isPage, type Batch, type Page } from './batch';
import { isQuestion, placedBoxes } from './boxes';
import { flattenPage, isRead, mayFlatten, readPage, readWords, turnOf } from './pageJobs';
import { awaitedPages, settledBoxes } from './snap';

/** As long as a save waits for a box to snap, for its continuation and for its first words. */
const LONGEST_WAIT_MS = 4000;

interface Job {
  /** A job that has failed is not tried again under the same name. */
  name: string;
  /** A lane does one job at a time, so one page is flattened while another is read. */
  lane: 'turning' | 'flattening' | 'reading';
  run(): Promise<void>;
  /** It is not repeated after a success either, which may leave no trace. */
  isOnce?: boolean;
  /** It would change what a save makes. */
  isAwaited?: boolean;
}

const spentJobs = new WeakMap<OpenDraft, Set<string>>();

/** What is left to do, the most wanted first. */
function jobsOf(draft: OpenDraft<Batch>): Job[] {
  const batch = draft.state;
  const pages = batch.photos.filter(isPage).filter((page) => !page.isBusy);
  const shown = Math.max(
    0,
    pages.findIndex(({ key }) => key === batch.shownPage),
  );
  const isOpen = ({ name }: Job): boolean => !spentJobs.get(draft)?.has(name);
  const awaited = awaitedPages(batch);
  // Each new tap gives a reader that has failed another try.
  const taps = batch.boxes.filter((box) => box.tappedAt).length;

  const nextOn = (page: Page): Job | undefined => {
    const { path, recipe } = page.image;
    const turn = turnOf(draft, page);
    const isAwaited = awaited.includes(page);
    const steps: (Job | false | null)[] = [
      turn && {
        name: `turn ${path}`,
        lane: 'turning',
        run: () => draft.track(turn()),
        isAwaited: true,
      },
      mayFlatten(batch, page) && {
        name: `flatten ${page.key} ${recipe.rotation}`,
        lane: 'flattening',
        run: () => flattenPage(draft, page),
        isOnce: true,
        isAwaited,
      },
      !isRead(batch, page) && {
        name: `read ${path} ${taps}`,
        lane: 'reading',
        run: () => readPage(draft, page),
        isAwaited,
      },
    ];
    return steps.find((job): job is Job => Boolean(job && isOpen(job)));
  };
  const picked = placedBoxes(batch).filter(isQuestion);
  const words = pages.flatMap((page): Job[] => {
    const places = picked.flatMap(({ found, page: key }) =>
      key === page.key && found && found.words === undefined ? found.index : [],
    );
    const run = (): Promise<void> => readWords(draft, page, places);
    return places.length
      ? [{ name: `words ${page.key} ${places}`, lane: 'reading', run, isAwaited: true }]
      : [];
  });

  const [here, ...others] = [...pages.slice(shown), ...pages.slice(0, shown).reverse()].map(nextOn);
  const later = others.flatMap((job) => job ?? []);
  return [
    ...(here ? [here] : []),
    ...later.filter((job) => job.isAwaited),
    ...words.filter(isOpen),
    ...later,
  ];
}

/** Goes on until the returned function is called. */
export function keepReading(draft: OpenDraft<Batch>): () => void {
  const spent = new Set<string>();
  spentJobs.set(draft, spent);
  const busyLanes = new Set<Job['lane']>();
  let isWanted = true;

  function advance(): void {
    if (!isWanted || draft.signal.aborted) return;
    const boxes = settledBoxes(draft.state);
    if (boxes !== draft.state.boxes) return draft.update({ boxes });
    for (const job of jobsOf(draft)) if (!busyLanes.has(job.lane)) void perform(job);
  }

  async function perform({ name, lane, run, isOnce }: Job): Promise<void> {
    busyLanes.add(lane);
    try {
      await run();
      if (isOnce) spent.add(name);
    } catch (error) {
      spent.add(name);
      if (isWanted) log.warn('Work on a page failed', error);
    }
    busyLanes.delete(lane);
    draft.update({});
  }

  const stopListening = draft.subscribe(advance);
  advance();
  return () => {
    isWanted = false;
    stopListening();
  };
}

/** Gives the reader a moment to finish what a save would use. */
export function awaitReading(draft: OpenDraft<Batch>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, LONGEST_WAIT_MS);
    const stopListening = draft.subscribe(check);
    function end(): void {
      clearTimeout(timer);
      stopListening();
      resolve();
    }
    function check(): void {
      if (!jobsOf(draft).some((job) => job.isAwaited)) end();
    }
    check();
  });
}
