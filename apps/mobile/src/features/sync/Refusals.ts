// What the server has refused. It stays on the device and out of the queue until a retry or restart.

export class Refusals {
  private readonly refused = new Map<string, { reason: string; stands: () => boolean }>();
  private unannounced?: string;

  /** `stands` says whether the thing is still as it was refused. */
  add(key: string, reason: string, stands: () => boolean, { isNews = true } = {}): void {
    this.refused.set(key, { reason, stands });
    if (isNews) this.unannounced ??= reason;
  }

  has(key: string): boolean {
    return this.refused.has(key);
  }

  forget(key: string): void {
    this.refused.delete(key);
  }

  /** One for each thing that is still refused. */
  reasons(): string[] {
    this.refused.forEach(({ stands }, key) => stands() || this.refused.delete(key));
    return [...this.refused.values()].map(({ reason }) => reason);
  }

  /** The first reason given since the last call, so that one toast serves a whole batch. */
  takeNews(): string | undefined {
    const reason = this.unannounced;
    this.unannounced = undefined;
    return reason;
  }

  clear(): void {
    this.refused.clear();
  }
}
