// One account's sync and media routes, in memory. It passes the real server's contract tests.
import pLimit from 'p-limit';
import { admitPush, changeKey, countRecords, groupChanges, imagesInUse, LIMITS } from '../src';
import { pullQuerySchema, pushRequestSchema, planWrites } from '../src';
import type { Change, PullAnswer, PushAnswer, User } from '../src';

export interface StandInRequest {
  method: string;
  path: string;
  query?: Record<string, string>;
  /** Parsed JSON, or `{file, path}` for an upload. */
  body?: unknown;
}

export interface StandInAnswer {
  status: number;
  body?: unknown;
}

interface Data {
  records: Map<string, { change: Change; stamp: number }>;
  images: Map<string, { jpeg: Uint8Array; isRemoved: boolean }>;
  receipts: string[];
  stamp: number;
}

const asSent = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));
const ok = (body: object): StandInAnswer => ({ status: 200, body: asSent(body) });

export function refusal(status: number, code: string, message = code): StandInAnswer {
  return { status, body: { error: { code, message } } };
}

function copyOf({ records, images, receipts, stamp }: Data): Data {
  return { records: new Map(records), images: new Map(images), receipts: [...receipts], stamp };
}

export class StandInServer {
  private data: Data;
  private writes = 0;
  private readonly inTurn = pLimit(1);

  constructor(
    readonly user: User,
    private readonly pageRecords = 200,
  ) {
    const stamp = user.createdAt;
    const profile = { change: { kind: 'users', record: user }, stamp } as const;
    const records = new Map([[changeKey('users', user.id), profile]]);
    this.data = { records, images: new Map(), receipts: [], stamp };
  }

  answer(request: StandInRequest): Promise<StandInAnswer> {
    return this.inTurn(() => this.route(request));
  }

  /** Gives back the way to restore it. */
  backUp(): () => void {
    const backup = copyOf(this.data);
    return () => {
      this.data = copyOf(backup);
    };
  }

  changes(): Change[] {
    return Array.from(this.data.records.values(), ({ change }) => change);
  }

  /** The images that are in reach. */
  images(): Map<string, Uint8Array> {
    const kept = [...this.data.images].filter(([, { isRemoved }]) => !isRemoved);
    return new Map(kept.map(([path, { jpeg }]) => [path, jpeg]));
  }

  private async route({ method, path, query, body }: StandInRequest): Promise<StandInAnswer> {
    const route = `${method.toUpperCase()} ${path}`;
    const image = path.slice('/media/'.length);
    if (route === 'POST /sync/push') return this.push(body);
    if (route === 'GET /sync/pull') return this.pull(query);
    if (route === 'POST /media') return this.upload(body);
    if (route === 'POST /media/missing') return this.missing(body as { paths: string[] });
    if (route.startsWith('DELETE /media/')) return this.remove(image);
    const jpeg = route.startsWith('GET /media/') && this.images().get(image);
    return jpeg ? { status: 200, body: jpeg } : refusal(404, 'not_found');
  }

  private receipt(): string {
    this.writes += 1;
    this.data.receipts.push(`r${this.writes}`);
    return `r${this.writes}`;
  }

  private async push(body: unknown): Promise<StandInAnswer> {
    const { data: push } = pushRequestSchema.safeParse(body);
    if (!push) return refusal(400, 'bad_request');
    if (countRecords(push) > LIMITS.pushRecords) return refusal(413, 'too_large');
    const { admitted, rejected } = admitPush(push, this.user, Date.now());
    const { data } = this;
    const writes = await planWrites(admitted, {
      find: async (keys) => keys.flatMap((key) => data.records.get(key)?.change ?? []),
      logsOf: async (ids) =>
        groupChanges(this.changes()).reviewLogs.filter((log) => ids.includes(log.questionId)),
    });
    for (const { change } of writes) {
      data.stamp = Math.max(Date.now(), data.stamp + 1);
      const stored = { change: asSent(change), stamp: data.stamp };
      data.records.set(changeKey(change.kind, change.record.id), stored);
      imagesInUse(change.record).forEach((path) => this.keep(path));
    }
    return ok({ rejected, receipt: this.receipt() } satisfies PushAnswer);
  }

  private pull(query = {}): StandInAnswer {
    const { data: asked } = pullQuerySchema.safeParse(query);
    if (!asked) return refusal(400, 'bad_request');
    const { records, receipts, stamp } = this.data;
    const isRestored = asked.receipts.some((receipt) => !receipts.includes(receipt));
    const page = [...records.values()]
      .filter((stored) => !isRestored && stored.stamp > asked.since)
      .sort((a, b) => a.stamp - b.stamp)
      .slice(0, this.pageRecords);
    const cursor = isRestored ? 0 : (page.at(-1)?.stamp ?? asked.since);
    return ok({
      ...groupChanges(page.map(({ change }) => change)),
      cursor,
      hasMore: cursor < stamp,
      serverTime: Date.now(),
      receipt: receipts.at(-1),
      restored: isRestored || undefined,
    } satisfies PullAnswer);
  }

  private upload(body: unknown): StandInAnswer {
    const { file, path = `${this.writes}.jpg` } = body as { file: Uint8Array; path?: string };
    if (file[0] !== 0xff || file[1] !== 0xd8) return refusal(415, 'not_jpeg');
    if (file.at(-2) !== 0xff || file.at(-1) !== 0xd9) return refusal(400, 'bad_image');
    this.keep(path, file);
    return ok({ path, receipt: this.receipt() });
  }

  private keep(path: string, upload?: Uint8Array): void {
    const jpeg = this.data.images.get(path)?.jpeg ?? upload;
    if (jpeg) this.data.images.set(path, { jpeg, isRemoved: false });
  }

  private missing({ paths }: { paths: string[] }): StandInAnswer {
    const images = this.images();
    const missing = paths.filter((path) => !images.has(path));
    return ok({ missing, receipt: this.data.receipts.at(-1) });
  }

  private remove(path: string): StandInAnswer {
    const image = this.data.images.get(path);
    if (!image) return refusal(404, 'not_found');
    const used = this.changes().flatMap(({ record }) => imagesInUse(record));
    if (used.includes(path)) return refusal(409, 'image_in_use');
    this.data.images.set(path, { ...image, isRemoved: true });
    this.receipt();
    return { status: 204 };
  }
}
