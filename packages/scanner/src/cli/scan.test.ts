import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { photographed, testSheet } from '../../testing';

const folder = mkdtempSync(join(tmpdir(), 'scan-'));
const [page, notes, out] = ['page.jpg', 'notes.jpg', 'out'].map((name) => join(folder, name));
let photo;

function scan(...args) {
  const program = ['--import', 'tsx', join(import.meta.dirname, 'scan.ts')];
  const { stdout, stderr, status } = spawnSync(process.execPath, [...program, ...args], {
    encoding: 'utf8',
  });
  return {
    status,
    stderr,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

beforeAll(async () => {
  photo = await photographed(await testSheet(), { width: 600, height: 800, desk: 'dark' });
  writeFileSync(page, photo.jpeg);
  writeFileSync(notes, 'Not a photo at all');
});
afterAll(() => rmSync(folder, { recursive: true }));

test('prints a line for each photo, and a bad file costs only itself', () => {
  const { lines, status } = scan('--out', out, notes, page);
  expect(status).toBe(1);
  expect(lines[0]).toEqual({
    file: notes,
    error: expect.stringContaining('“notes.jpg” is not an image'),
  });
  expect(Object.keys(lines[1])).toEqual(['file', 'corners', 'detectMs', 'totalMs']);
  lines[1].corners.forEach(([x, y], at) => {
    expect(Math.hypot(x - photo.corners[at][0] * 600, y - photo.corners[at][1] * 800)).toBeLessThan(
      10,
    );
  });
  expect(readdirSync(out)).toEqual(['page.jpg']);
});

test('--whole finds no corners, and a result never replaces its photo', () => {
  expect(scan('--whole', '--out', folder, page).lines[0].corners).toBeNull();
  expect(readFileSync(page).equals(photo.jpeg)).toBe(true);
  expect(readdirSync(folder)).toContain('page-2.jpg');
});

test('an unknown filter is refused with the list of filters', () => {
  const { status, stderr } = scan('--filter', 'sepia', page);
  expect(status).toBe(2);
  expect(stderr).toContain('clean, colour, bw, original');
});
