// Runs one kind of background work a step at a time, and backs off while it fails.
import { isUnreachable } from './SyncServer';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;
// Trying without a network costs the server nothing, and a device should notice soon that it is back.
const LONGEST_OFFLINE_DELAY_MS = 6000;

/** Doubles with each failure. The spread keeps devices from returning to a server all at once. */
export function retryDelay(failures: number, error: unknown): number {
  const longest = isUnreachable(error) ? LONGEST_OFFLINE_DELAY_MS : LONGEST_DELAY_MS;
  return Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), longest) * (0.75 + Math.random() / 4);
}

export class RetryLoop {
  /** Why the last step failed, until one succeeds. */
  failure?: { error: unknown; count: number };
  private isWanted = false;
  private isRunning = false;
  private isStopped = false;
  private retry?: ReturnType<typeof setTimeout>;

  /** `step` resolves with whether there is more to do. */
  constructor(
    private readonly step: () => Promise<boolean>,
    private readonly afterStep: () => void,
  ) {}

  /** Runs now, or after the step under way, or when the back-off is over. */
  wake(): void {
    this.isWanted = true;
    if (!this.isRunning && this.retry === undefined) void this.run();
  }

  /** Like `wake`, but cuts a back-off short. */
  hurry(): void {
    clearTimeout(this.retry);
    this.retry = undefined;
    this.wake();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retry);
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    while (this.isWanted && this.retry === undefined && !this.isStopped) {
      this.isWanted = false;
      try {
        if (await this.step()) this.isWanted = true;
        this.failure = undefined;
      } catch (error) {
        this.backOff(error);
      }
      if (!this.isStopped) this.afterStep();
    }
    this.isRunning = false;
  }

  private backOff(error: unknown): void {
    if (this.isStopped) return;
    this.failure = { error, count: (this.failure?.count ?? 0) + 1 };
    this.retry = setTimeout(() => this.hurry(), retryDelay(this.failure.count, error));
  }
}
