import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { examPage, photographed, testSheet } from '@mistake-journal/scanner/testing';
import sharp from 'sharp';
import { paper } from '../../testing/paper';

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

test('--questions gives the turn, and each question with its outline in the photo', async () => {
  const exam = await paper({ first: 7, count: 3 });
  const shot = await photographed(exam, { width: 1800, height: 1350, roll: 92, desk: 'dark' });
  const sideways = join(folder, 'sideways.jpg');
  writeFileSync(sideways, shot.jpeg);
  const [{ rotation, questions }] = scan('--questions', '--out', out, sideways).lines;

  expect(rotation).toBe(270);
  expect(questions.map(({ number }) => number)).toEqual(['7', '8', '9']);
  expect(questions[1].text).toContain('parabola has its vertex');
  questions.forEach(({ outline }, at) => {
    const [{ x, y }] = exam.questions[at].parts;
    const [across, down] = shot.locate([x, y]);
    expect(Math.hypot(outline[0][0] - across * 1800, outline[0][1] - down * 1350)).toBeLessThan(35);
  });
  const { width, height } = await sharp(join(out, 'sideways.jpg')).metadata();
  expect(height).toBeGreaterThan(width);
}, 180_000);

test('--hide-writing leaves plain paper where the answer was, and the print', async () => {
  const { png, width, height, questions } = await examPage({ seed: 3, width: 1000, questions: 1 });
  const written = join(folder, 'written.png');
  writeFileSync(written, png);
  expect(scan('--whole', '--hide-writing', '--out', out, written).status).toBe(0);
  const greys = await sharp(join(out, 'written.jpg')).greyscale().raw().toBuffer();
  const inkIn = (rect) =>
    greys.filter((grey, at) => {
      const [x, y] = [(at % width) / width - rect.x, at / width / height - rect.y];
      return grey < 205 && x > 0 && x < rect.width && y > 0 && y < rect.height;
    }).length;
  expect(inkIn(questions[0].answer)).toBeLessThan(10);
  expect(inkIn(questions[0].printed)).toBeGreaterThan(2000);
}, 180_000);

test('an unknown filter is refused with the list of filters', () => {
  const { status, stderr } = scan('--filter', 'sepia', page);
  expect(status).toBe(2);
  expect(stderr).toContain('clean, colour, bw, original');
});
