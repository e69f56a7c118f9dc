// The sync and media routes, as calls. Each fails with an ApiProblem.
import { PATHS_PER_CHECK } from '@mistake-journal/shared';
import type { MissingImagesAnswer, PullAnswer, PushAnswer } from '@mistake-journal/shared';
import type { PushRequest, UploadAnswer } from '@mistake-journal/shared';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { ApiProblem } from '../../lib/api';
import { Patience } from './Patience';

const RETRIED_STATUSES = [401, 408, 429];

/** Whether the server said no to this very request, so that repeating it would not help. */
export function isRefusal(error: unknown): error is ApiProblem {
  const status = error instanceof ApiProblem ? (error.status ?? 0) : 0;
  return status >= 400 && status < 500 && !RETRIED_STATUSES.includes(status);
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiProblem && error.status === undefined;
}

// A hotel's sign-in page answers 200 to anything, and must never count as an acknowledgement.
const notOurServer = (): ApiProblem => new ApiProblem('Something else answered for the server.');

export class SyncServer {
  private readonly underWay = new Set<AbortController>();
  private readonly patience = new Patience();
  private isClosed = false;

  constructor(private readonly client: AxiosInstance) {}

  push(changes: PushRequest): Promise<PushAnswer> {
    return this.ask({ method: 'post', url: '/sync/push', data: changes }, 'rejected');
  }

  pull(since: number, receipts: string[]): Promise<PullAnswer> {
    const params = { since, receipts: receipts.join(',') || undefined };
    return this.ask({ url: '/sync/pull', params }, 'cursor');
  }

  upload(path: string, file: Blob): Promise<UploadAnswer> {
    const form = new FormData();
    form.append('path', path);
    form.append('file', file);
    return this.ask({ method: 'post', url: '/media', data: form }, 'receipt');
  }

  async missingImages(paths: string[]): Promise<MissingImagesAnswer> {
    const data = { paths: paths.slice(0, PATHS_PER_CHECK) };
    const first = await this.ask<MissingImagesAnswer>(
      { method: 'post', url: '/media/missing', data },
      'missing',
    );
    if (paths.length <= PATHS_PER_CHECK) return first;
    const rest = await this.missingImages(paths.slice(PATHS_PER_CHECK));
    return { ...rest, missing: [...first.missing, ...rest.missing] };
  }

  /** Null when the server does not have it. */
  async download(path: string): Promise<Uint8Array | null> {
    const { status, data } = await this.send({
      url: `/media/${path}`,
      responseType: 'arraybuffer',
      validateStatus: (code) => code === 200 || code === 404,
    });
    if (status === 404) return null;
    const bytes = new Uint8Array(data);
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw notOurServer();
    return bytes;
  }

  async removeImage(path: string): Promise<void> {
    const { status } = await this.send({ method: 'delete', url: `/media/${path}` });
    if (status !== 204) throw notOurServer();
  }

  /** Cancels what is under way and refuses more. */
  close(): void {
    this.isClosed = true;
    this.underWay.forEach((request) => request.abort());
  }

  private async ask<Answer>(request: AxiosRequestConfig, field: keyof Answer): Promise<Answer> {
    const { data } = await this.send(request);
    if (data?.[field] === undefined) throw notOurServer();
    return data;
  }

  private async send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    if (this.isClosed) throw new ApiProblem('Sync has stopped.');
    const controller = new AbortController();
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    const startedAt = Date.now();
    let sent = 0;
    const giveUp = (): void => {
      this.patience.noticeStall(sent);
      controller.abort();
    };
    const stillMoving = (): void => {
      clearTimeout(watchdog);
      if (this.underWay.has(controller)) {
        watchdog = setTimeout(giveUp, this.patience.quietMs(sent));
      }
    };
    this.underWay.add(controller);
    stillMoving();
    try {
      const response = await this.client.request({
        ...request,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress({ loaded, total }) {
          sent = total ?? loaded;
          stillMoving();
        },
        onDownloadProgress: stillMoving,
      });
      this.patience.noticeAnswer(sent, Date.now() - startedAt);
      return response;
    } finally {
      this.underWay.delete(controller);
      clearTimeout(watchdog);
    }
  }
}
