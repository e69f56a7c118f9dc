// What every browser test is given: a server, a fresh account, devices and a watched console.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer, type TestAccount, type TestServer } from '@mistake-journal/api/testing';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import sharp from 'sharp';
import { WEB_BUILD } from '../../scripts/lib/paths';
import { seedAccount, signInByLink, type Seed } from './accounts';
import { chromiumOptions } from './chromium';

/** The browser's own note of a request that met no network, which tests bring about on purpose. */
const NO_NETWORK = /Failed to load resource: net::ERR_/;
/** Said by Chromium where it draws without a graphics card. */
const SOFTWARE_GRAPHICS = /GPU stall due to ReadPixels|fallback to software WebGL/;
const NO_SERVICE_WORKER = /Service Worker registration blocked by Playwright/;

interface WorkerFixtures {
  /** Extra settings for the server. */
  serverEnv: Record<string, string>;
  /** A test that stops it must start it again. */
  server: TestServer;
  cameraFile: string;
}

interface TestFixtures {
  account: TestAccount;
  /** Pushes records and images to the account. Devices get them by syncing. */
  seed(records: Seed): Promise<void>;
  /** Signs `page` in to the account, which leaves it on Today. */
  openApp(): Promise<void>;
  /** Another browser, with storage of its own, signed in to the same account. */
  secondDevice(options?: BrowserContextOptions): Promise<Page>;
  /** Allows the camera, and has it show this picture from the next time that it is opened. */
  showToCamera(picture: Uint8Array | string): Promise<void>;
  /** Errors and warnings fail a test unless they were allowed here. */
  consoleWatch: { allow(pattern: RegExp): void; watch(context: BrowserContext): void };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverEnv }, use) => {
      const server = await startTestServer({ env: serverEnv, webFolder: WEB_BUILD });
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  cameraFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'mistake-journal-camera-'));
      const file = join(folder, 'picture.mjpeg');
      const create = { width: 640, height: 480, channels: 3, background: 'grey' } as const;
      await sharp({ create }).jpeg().toFile(file);
      await use(file);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ cameraFile }, use) => use(chromiumOptions(cameraFile)), { scope: 'worker' }],
  baseURL: ({ server }, use) => use(server.url),

  account: async ({ server }, use) => use(await server.signIn()),
  seed: ({ account }, use) => use((records) => seedAccount(account, records)),
  openApp: ({ page, server, account }, use) => use(() => signInByLink(page, server, account.name)),

  secondDevice: async ({ browser, server, account, consoleWatch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      consoleWatch.watch(context);
      const page = await context.newPage();
      await signInByLink(page, server, account.name);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  showToCamera: ({ context, cameraFile }, use) =>
    use(async (picture) => {
      // Chromium's fake camera shows black for a picture with an odd side.
      const { width, height } = (await sharp(picture).metadata()).autoOrient;
      const even = { left: 0, top: 0, width: width & ~1, height: height & ~1 };
      await sharp(picture).autoOrient().extract(even).jpeg({ quality: 92 }).toFile(cameraFile);
      await context.grantPermissions(['camera']);
    }),

  consoleWatch: [
    async ({ context }, use) => {
      const allowed = [NO_NETWORK, SOFTWARE_GRAPHICS, NO_SERVICE_WORKER];
      const complaints: string[] = [];
      const watch = (watched: BrowserContext): void => {
        watched.on('weberror', (thrown) => complaints.push(`Uncaught: ${thrown.error().stack}`));
        watched.on('console', (message) => {
          if (message.type() !== 'error' && message.type() !== 'warning') return;
          complaints.push(`${message.text()} (${message.location().url})`);
        });
      };
      watch(context);
      await use({ watch, allow: (pattern) => void allowed.push(pattern) });
      const unexpected = complaints.filter(
        (text) => !allowed.some((pattern) => pattern.test(text)),
      );
      expect(unexpected, 'the console stays clean').toEqual([]);
    },
    { auto: true },
  ],
});
