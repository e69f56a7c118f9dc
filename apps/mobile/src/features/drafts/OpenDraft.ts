// A draft that is being worked on. Every change is written to the device at once.
import type { ImageFiles } from '../../lib/imageFiles.types';
import { logged } from '../../lib/log';
import type { Journal } from '../../storage/Journal';
import type { Draft, DraftKind } from './draft';
import type { DraftStore } from './DraftStore';
import { removeUnused } from './unusedFiles';

export class OpenDraft<D extends Draft = Draft> {
  readonly journal: Journal;
  /** The journal's files. Whatever is written through this is removed at the end unless saved. */
  readonly files: ImageFiles;
  private readonly ownFiles: Set<string>;
  private readonly listeners = new Set<() => void>();
  private readonly jobs = new Set<Promise<unknown>>();
  private readonly ending = new AbortController();
  private showing = new AbortController();

  constructor(
    private readonly store: DraftStore,
    readonly kind: Omit<DraftKind<D>, 'fresh'>,
    public state: D,
    ownFiles: readonly string[] = [],
  ) {
    this.journal = store.journal;
    const { files } = store.journal;
    this.ownFiles = new Set(ownFiles);
    this.ownPhotos();
    this.files = {
      ...files,
      write: (folder, name, bytes) => this.own(name).then(() => files.write(folder, name, bytes)),
      adopt: (folder, name, uri) => this.own(name).then(() => files.adopt(folder, name, uri)),
    };
  }

  /** Aborted once the draft has been saved or discarded. */
  get signal(): AbortSignal {
    return this.ending.signal;
  }

  /** Aborted as `signal` is, and also when the draft's screen goes. */
  get whileShown(): AbortSignal {
    return this.showing.signal;
  }

  get summary(): string | undefined {
    return this.kind.summarise(this.state);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  show(): void {
    this.showing = new AbortController();
  }

  hide(): void {
    this.showing.abort();
  }

  update(fields: Partial<D>): void {
    if (this.signal.aborted) return;
    this.state = { ...this.state, ...fields };
    if (fields.photos) this.ownPhotos();
    this.listeners.forEach((listener) => listener());
    void this.keep();
  }

  /** Notes work that `whenIdle` waits for. Its failure is the caller's to report. */
  track<Result>(job: Promise<Result>): Promise<Result> {
    const ended: Promise<unknown> = Promise.allSettled([job]).then(() => this.jobs.delete(ended));
    this.jobs.add(ended);
    return job;
  }

  /** Resolves once no photo is being worked on and the last change is stored. */
  async whenIdle(): Promise<void> {
    while (this.jobs.size > 0) await Promise.all(this.jobs);
  }

  /** After a save or a discard: forgets the draft, then removes the files that nothing uses. */
  async finish(): Promise<void> {
    this.ending.abort();
    this.hide();
    await this.store.keep(this.state.id, undefined);
    const isOwn = (name: string): boolean => !this.state.borrowed?.includes(name);
    this.whenIdle()
      .then(() => removeUnused(this.journal, [...this.ownFiles].filter(isOwn)))
      .catch(logged('A draft’s files were left for the next sweep'));
  }

  private keep(): Promise<void> {
    const { state, summary } = this;
    const kept = { draft: state, summary, files: [...this.ownFiles] };
    return this.track(this.store.keep(state.id, summary || state.picking ? kept : undefined));
  }

  /** Noted before the file is written, so that it is still known after a crash. */
  private async own(name: string): Promise<void> {
    this.ownFiles.add(name);
    if (!this.signal.aborted) await this.keep();
  }

  private ownPhotos(): void {
    for (const { stored, image } of this.state.photos)
      for (const name of [stored, image?.path, image?.source]) if (name) this.ownFiles.add(name);
  }
}
