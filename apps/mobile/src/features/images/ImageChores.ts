// Works things out about saved images in the background. What is still to do follows from the
// records, so it survives a restart, and one device does it for all.
import { MINUTE, type ImageInfo, type Question } from '@mistake-journal/shared';
import { log, logged } from '../../lib/log';
import type { JobOptions } from '../../lib/scanner/queue';
import { watched } from '../../lib/watched';
import type { OpenAccount } from '../account/OpenAccount';
import { deriveImageInfo } from '../questions/questionActions';

export interface ImageChore {
  isNeeded(image: ImageInfo): boolean;
  /** What it gives must end the need. */
  run(account: OpenAccount, image: ImageInfo, options: JobOptions): Promise<Partial<ImageInfo>>;
}

/** The device that made a change has the source photo, so the others leave it this long. */
const LEFT_TO_ITS_DEVICE_MS = 2 * MINUTE;
const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 30 * MINUTE;

/** Paths of images that a screen is waiting for. They go first. */
export const awaitedImages = new Set<string>();
/** Paths of images whose last chore failed. */
export const failedImages = watched<ReadonlySet<string>>();

interface Task {
  id: string;
  path: string;
  chore: ImageChore;
  notBefore: number;
  failures: number;
}

function markFailed(path: string, hasFailed: boolean): void {
  const paths = new Set(failedImages.get());
  if (hasFailed) failedImages.set(paths.add(path));
  else if (paths.delete(path)) failedImages.set(paths);
}

export class ImageChores {
  /** One map for each chore, as the earlier chores go first. */
  private readonly tasks: Map<string, Task>[];
  private readonly stopping = new AbortController();
  private timer?: ReturnType<typeof setTimeout>;
  private isRunning = false;

  constructor(
    private readonly account: OpenAccount,
    private readonly chores: readonly ImageChore[],
  ) {
    this.tasks = chores.map(() => new Map());
  }

  /** Gives back the way to stop. */
  start(): () => void {
    const { journal } = this.account;
    const unsubscribe = journal.subscribe(({ questions }) => questions && this.notice(questions));
    this.notice(journal.entries('questions').map(({ record }) => record));
    return () => {
      unsubscribe();
      this.stopping.abort();
      clearTimeout(this.timer);
    };
  }

  private notice(questions: readonly Question[]): void {
    const now = Date.now();
    for (const { id, deleted, imageInfo = [], updatedAt } of questions) {
      for (const image of deleted ? [] : imageInfo) {
        this.chores.forEach((chore, index) => {
          const key = `${id}/${image.path}`;
          if (!chore.isNeeded(image)) return;
          const { unsynced, isQuiet } = this.account.journal.entry('questions', id) ?? {};
          const isChangedHere = unsynced && !isQuiet;
          if (this.tasks[index].has(key) && !isChangedHere) return;
          const notBefore = isChangedHere ? now : Math.min(updatedAt, now) + LEFT_TO_ITS_DEVICE_MS;
          const task = { id, path: image.path, chore, notBefore, failures: 0 };
          this.tasks[index].set(key, task);
          if (notBefore > now)
            this.hurryIfTakenHere(task, image).catch(
              logged('A source photo could not be looked up'),
            );
        });
      }
    }
    this.plan(0);
  }

  private async hurryIfTakenHere(task: Task, { source }: ImageInfo): Promise<void> {
    if (!source || !(await this.account.images.files.uri('sources', source))) return;
    task.notBefore = 0;
    this.plan(0);
  }

  private plan(delay: number): void {
    if (this.isRunning || this.stopping.signal.aborted) return;
    clearTimeout(this.timer);
    if (this.tasks.some(({ size }) => size > 0))
      this.timer = setTimeout(() => void this.runNext(), delay);
  }

  private async runNext(): Promise<void> {
    const tasks = this.tasks.flatMap((own) => [...own.values()]);
    const ready = tasks.filter(({ notBefore }) => notBefore <= Date.now());
    const task = ready.find(({ path }) => awaitedImages.has(path)) ?? ready[0];
    if (!task) {
      const soonest = tasks.reduce((time, { notBefore }) => Math.min(time, notBefore), Infinity);
      return this.plan(soonest - Date.now());
    }
    this.isRunning = true;
    try {
      await this.account.journal.alone('chores', () => this.run(task));
      markFailed(task.path, false);
    } catch (error) {
      if (this.stopping.signal.aborted) return;
      log.warn('Work on a saved image failed', error);
      task.notBefore = Date.now() + Math.min(FIRST_RETRY_MS * 2 ** task.failures, LONGEST_RETRY_MS);
      task.failures += 1;
      markFailed(task.path, true);
    }
    this.isRunning = false;
    this.plan(0);
  }

  /** The task stays until a look finds it done, since the image can change while it runs. */
  private async run({ id, path, chore }: Task): Promise<void> {
    const { journal } = this.account;
    await journal.catchUp();
    const question = journal.entry('questions', id)?.record;
    const image = question?.imageInfo?.find((info) => info.path === path);
    if (!image || question?.deleted || !chore.isNeeded(image)) {
      return void this.tasks[this.chores.indexOf(chore)].delete(`${id}/${path}`);
    }
    const options = { isUrgent: awaitedImages.has(path), signal: this.stopping.signal };
    await deriveImageInfo(journal, id, path, await chore.run(this.account, image, options));
  }
}
