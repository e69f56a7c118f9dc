// How tests and benchmarks launch Chromium.
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findBrowser } from '../../scripts/lib/browser';

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
  // Caching the whole app for every test would cost more than most tests do.
  serviceWorkers: 'block',
};

/** With `cameraFile`, a JPEG named `.mjpeg`, the browser has a camera that shows it. */
export function chromiumOptions(cameraFile?: string): LaunchOptions {
  const camera = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${cameraFile}`,
  ];
  return { executablePath: findBrowser(), args: ['--disable-quic', ...(cameraFile ? camera : [])] };
}
