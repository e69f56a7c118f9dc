// Fills an account through the API, and signs a browser in to it.
import type { TestAccount, TestServer } from '@mistake-journal/api/testing';
import {
  LIMITS,
  type Exam,
  type Mark,
  type Notebook,
  type Question,
  type ReviewLog,
} from '@mistake-journal/shared';
import type { Page } from '@playwright/test';

export interface Seed {
  questions?: Question[];
  reviewLogs?: ReviewLog[];
  notebooks?: Notebook[];
  exams?: Exam[];
  marks?: Mark[];
  /** JPEGs, by the path that questions know them by. */
  images?: Record<string, Uint8Array>;
}

export async function seedAccount(
  account: TestAccount,
  { images = {}, ...kinds }: Seed,
): Promise<void> {
  for (const [path, jpeg] of Object.entries(images)) {
    const { status, body } = await account.upload(jpeg, path);
    if (status >= 300) throw new Error(`${path} was refused: ${JSON.stringify(body)}`);
  }
  for (const [kind, records] of Object.entries(kinds)) {
    for (let start = 0; start < records.length; start += LIMITS.pushRecords) {
      const batch = { [kind]: records.slice(start, start + LIMITS.pushRecords) };
      const { status, body } = await account.post('/sync/push', batch);
      if (status !== 200 || body.rejected.length) {
        throw new Error(`Some ${kind} were refused: ${JSON.stringify(body)}`);
      }
    }
  }
}

/** Follows a link like the one that `npm start` prints, and waits until it has left Sign-in. */
export async function signInByLink(page: Page, server: TestServer, name: string): Promise<void> {
  await page.goto(`${server.url}/sign-in#code=${await server.pairingCode(name)}`);
  await page.waitForURL(({ pathname }) => !pathname.startsWith('/sign-in'), { timeout: 60_000 });
}
