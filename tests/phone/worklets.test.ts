// Jest and the web build run worklets as ordinary functions, so only this shows what a phone would
// have to copy to another thread.
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { expect, test } from 'vitest';
import { MOBILE } from '../../scripts/lib/paths';
import { workletsOf } from './support/worklets';

const MAY_HAVE_WORKLETS = /'worklet'|useAnimated|useDerivedValue|useFrameCallback|Gesture\./;

test('no worklet of the app captures what it cannot use', { timeout: 300_000 }, () => {
  const folder = join(MOBILE, 'src');
  const worklets = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test|\.web|\.d)\.tsx?$/.test(name))
    .map((name) => join(folder, name))
    .flatMap((file) => {
      const code = readFileSync(file, 'utf8');
      const found = MAY_HAVE_WORKLETS.test(code) ? workletsOf(code, file) : [];
      return found.map((worklet) => ({ file: relative(folder, file), ...worklet }));
    });
  expect(worklets.flatMap(({ captures }) => captures)).toContain('JPEG');
  expect(worklets.filter(({ faults }) => faults.length)).toEqual([]);
});

test.each([
  ['const twice = (x) => 2 * x;', 'twice(1)', ['twice is called, but is no worklet']],
  ['const twice = (x) => { "worklet"; return 2 * x; };', 'twice(1)', []],
  ['import { newId } from "./lib/ids";', 'newId()', ['newId is called, but is no worklet']],
  ['import { Skia } from "skia";', 'Skia.Paint()', ['Skia would copy all of it from skia']],
  ['const view = useRef();', 'view.current', ['view is a ref, of which it gets a stale copy']],
  ['const store = open();', 'store.save()', ['store has its method save called']],
  ['const x = useSharedValue(0);', 'x.set(x.get() + 1)', []],
])('after %s a worklet with %s has the faults %j', (before, body, faults) => {
  const code = `${before} export function work() { 'worklet'; return ${body}; }`;
  expect(workletsOf(code, join(MOBILE, 'src', 'sample.ts')).at(-1).faults).toEqual(faults);
});
