// How long a request may go quiet before it counts as dead.

const QUIET_MS = 30_000;
// The system reports an upload as sent once it is in a buffer, from where it drains unseen.
const SLOW_BYTES_PER_MS = 4;
const SMALL_BODY_BYTES = 10_000;

export class Patience {
  private stalledUploads = 0;

  /** `sent` is the size of the request's body, as far as it is known. */
  quietMs(sent: number): number {
    if (sent <= SMALL_BODY_BYTES) return QUIET_MS;
    return (QUIET_MS + sent / SLOW_BYTES_PER_MS) * 2 ** this.stalledUploads;
  }

  /** The link may be slower still, so the next try waits longer: any that moves bytes finishes. */
  noticeStall(sent: number): void {
    if (sent > SMALL_BODY_BYTES) this.stalledUploads += 1;
  }

  noticeAnswer(sent: number, tookMs: number): void {
    if (sent > SMALL_BODY_BYTES && tookMs < QUIET_MS) this.stalledUploads = 0;
  }
}
