// A draft that is being worked on. Every change is written to the device at once.
import type { ImageFiles } from '../../lib/imageFiles.types';
import type { Journal } from '../../storage/Journal';
import { showProblem } from '../../lib/toast';
import { DRAFT_NOTES, filesOfDraft, type Draft, type DraftKind, type KeptDraft } from './draft';
import { removeUnused } from './unusedFiles';

export class OpenDraft<D extends Draft = Draft> {
  /** The journal's files. Whatever is written through this is removed at the end unless saved. */
  readonly files: ImageFiles;
  private readonly ownFiles: Set<string>;
  private readonly listeners = new Set<() => void>();
  private readonly jobs = new Set<Promise<unknown>>();
  private readonly ending = new AbortController();
  private writing?: Promise<void>;
  private isStale = false;
  private hasComplained = false;

  constructor(
    readonly journal: Journal,
    readonly kind: Omit<DraftKind<D>, 'fresh'>,
    public state: D,
  ) {
    const { files } = journal;
    this.ownFiles = new Set(filesOfDraft(state));
    this.files = {
      ...files,
      write: (folder, name, bytes) => files.write(folder, this.own(name), bytes),
      adopt: (folder, name, uri) => files.adopt(folder, this.own(name), uri),
    };
  }

  /** Aborted once the draft has been saved or discarded. */
  get signal(): AbortSignal {
    return this.ending.signal;
  }

  get summary(): string | undefined {
    return this.kind.summarise(this.state);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  update(fields: Partial<D>): void {
    if (this.signal.aborted) return;
    this.state = { ...this.state, ...fields };
    if (fields.photos) filesOfDraft(this.state).forEach((name) => this.own(name));
    this.listeners.forEach((listener) => listener());
    void this.write();
  }

  /** Notes work that `whenIdle` waits for. */
  track<Result>(job: Promise<Result>): Promise<Result> {
    const ended: Promise<unknown> = job.catch(() => {}).then(() => this.jobs.delete(ended));
    this.jobs.add(ended);
    return job;
  }

  /** Resolves once no photo is being worked on and the last change is stored. */
  async whenIdle(): Promise<void> {
    while (this.jobs.size > 0 || this.writing) await Promise.all([...this.jobs, this.writing]);
  }

  /** After a save or a discard: forgets the draft, then removes the files that nothing uses. */
  async finish(): Promise<void> {
    this.ending.abort();
    await this.write();
    const isOwn = (name: string): boolean => !this.state.borrowed?.includes(name);
    this.whenIdle()
      .then(() => removeUnused(this.journal, [...this.ownFiles].filter(isOwn)))
      .catch(() => {}); // The sweep at a later start finds them.
  }

  private own(name: string): string {
    this.ownFiles.add(name);
    return name;
  }

  private kept(): KeptDraft<D> | undefined {
    const { state, summary } = this;
    const isWorthKeeping = !this.signal.aborted && (summary !== undefined || state.picking);
    return isWorthKeeping ? { draft: state, summary, touchedAt: Date.now() } : undefined;
  }

  /** One write at a time; changes made meanwhile go into the next. */
  private write(): Promise<void> {
    this.isStale = true;
    this.writing ??= this.writeUntilFresh();
    return this.writing;
  }

  private async writeUntilFresh(): Promise<void> {
    while (this.isStale) {
      this.isStale = false;
      await this.journal.writeNote(DRAFT_NOTES + this.state.id, this.kept()).then(
        () => (this.hasComplained = false),
        (error: unknown) => {
          if (!this.hasComplained) showProblem(error);
          this.hasComplained = true;
        },
      );
    }
    this.writing = undefined;
  }
}
