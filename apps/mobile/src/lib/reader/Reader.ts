// One worker of the reader: started by the first job, started again if lost, and ended when idle.
import { isFileAt, isPictureAt, readMessage, WORKER_FILE } from '@mistake-journal/reader/messages';
import {
  writeMessage,
  type JobRequest,
  type WorkerMessage,
} from '@mistake-journal/reader/messages';
import { log } from '../log';
import { createQueue, type Enqueue, type JobOptions } from '../scanner/queue';
import { openLink } from './link';
import type { Link } from './link.types';
import { shippedFileUri } from './shippedFiles';

/** Long enough to go from one page of a batch to the next without loading the models again. */
const IDLE_MS = 45_000;
/** A worker that says nothing for this long has hung. */
const SILENCE_MS = 180_000;
const TRIES = 2;

interface RunningJob {
  hear(message: WorkerMessage): void;
  fail(cause: unknown): void;
}

function addressesIn({ args }: JobRequest): string[] {
  return args.flatMap((arg) => (isPictureAt(arg) ? arg.picture : isFileAt(arg) ? arg.file : []));
}

export class Reader {
  private readonly enqueue: Enqueue = createQueue(async () => this.end(), IDLE_MS);
  private link?: Link;
  private running?: RunningJob;

  run(request: JobRequest, options?: JobOptions): Promise<unknown> {
    return this.enqueue(async () => {
      for (let tries = 1; ; tries += 1) {
        try {
          return await this.ask(request);
        } catch (cause) {
          log.warn('The page reader failed', cause);
          this.end();
          if (tries === TRIES) throw new Error('The page reader could not run.', { cause });
        }
      }
    }, options);
  }

  private end(): void {
    this.link?.close();
    this.link = undefined;
  }

  private async open(): Promise<Link> {
    const link = openLink(await shippedFileUri(WORKER_FILE), {
      onMessage: (text) => link === this.link && this.running?.hear(readMessage(text)),
      onLost: () => {
        if (link !== this.link) return;
        this.end();
        this.running?.fail(new Error('The worker was lost.'));
      },
    });
    return link;
  }

  private async ask(request: JobRequest): Promise<unknown> {
    const link = (this.link ??= await this.open());
    let silence: ReturnType<typeof setTimeout> | undefined;
    // The worker opens files that others made, so it gets no address but its job's own.
    const deliver = async (name: string): Promise<void> =>
      link.deliver(name, addressesIn(request).includes(name) ? name : await shippedFileUri(name));

    return new Promise((resolve, fail) => {
      function listen(): void {
        clearTimeout(silence);
        silence = setTimeout(() => fail(new Error('The worker hung.')), SILENCE_MS);
      }
      const hear = (message: WorkerMessage): void => {
        if ('failure' in message) return fail(new Error(message.failure));
        if (!('wants' in message)) return resolve(message.result);
        // A download may take as long as the connection needs.
        clearTimeout(silence);
        deliver(message.wants).then(() => this.running === job && listen(), fail);
      };
      const job = { hear, fail };
      this.running = job;
      listen();
      link.send(writeMessage(request)).catch(fail);
    }).finally(() => {
      clearTimeout(silence);
      this.running = undefined;
    });
  }
}
