// Finds the lines of text on a page. The network marks a thin core along the middle of each.
import type { Pixels } from '@mistake-journal/scanner';
import type { Point } from '@mistake-journal/shared';
import type { RunModel } from '../models';
import type { LineShape } from '../reading';
import { samplePage } from './sampling';

/** The network's memory grows with the area that it sees, whatever the shape of the page. */
const AREA = 1120 * 800;
const LONG_EDGE = 1600;
const GRID = 32;
const CORE = 0.3;
const SURE = 0.55;
/** A spine has a point every so many thicknesses of its core. */
const STEP = 8;

/** The pixels of each connected core that the network is sure of. */
function coresOf(map: Float32Array, width: number): number[][] {
  const seen = new Uint8Array(map.length);
  const cores: number[][] = [];
  for (let first = 0; first < map.length; first++) {
    if (seen[first] || map[first] < CORE) continue;
    seen[first] = 1;
    const core = [first];
    let sum = 0;
    for (const at of core) {
      sum += map[at];
      const x = at % width;
      for (const next of [x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at, at - width, at + width])
        if (map[next] >= CORE && !seen[next]) {
          seen[next] = 1;
          core.push(next);
        }
    }
    if (core.length >= 8 && sum / core.length >= SURE) cores.push(core);
  }
  return cores;
}

function extent(values: number[]): [number, number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b)) + 1];
}

/** A core that runs down the page gives a spine from top to bottom. */
function shapeOf(core: number[], width: number): LineShape {
  const [xs, ys] = [core.map((at) => at % width), core.map((at) => Math.floor(at / width))];
  const [[left, right], [top, bottom]] = [extent(xs), extent(ys)];
  const upright = bottom - top > 2 * (right - left);
  const [along, across, start, end] = upright ? [ys, xs, top, bottom] : [xs, ys, left, right];
  const length = end - start;
  const thickness = core.length / length;

  const pieces = Math.max(1, Math.round(length / (STEP * thickness)));
  const sums = Array.from({ length: pieces }, () => ({ along: 0, across: 0, count: 0 }));
  along.forEach((value, index) => {
    const sum = sums[Math.floor(((value - start) / length) * pieces)];
    sum.along += value + 0.5;
    sum.across += across[index] + 0.5;
    sum.count++;
  });
  const middles = sums.map((sum): Point => [sum.along / sum.count, sum.across / sum.count]);

  // The network was taught cores that are shrunk by a share of their area over their perimeter.
  const rim = (0.65 * length * thickness) / (length + thickness);
  const tip = (at: number, [near, far = near]: Point[]): Point => [
    at,
    near[1] + ((at - near[0]) * (far[1] - near[1])) / (far[0] - near[0] || 1),
  ];
  const spine = [tip(start - rim, middles), ...middles, tip(end + rim, middles.slice().reverse())];
  return { spine: upright ? spine.map(([y, x]) => [x, y]) : spine, height: thickness + 2 * rim };
}

export async function detectLines(run: RunModel, page: Pixels, area = AREA): Promise<LineShape[]> {
  const scale = Math.min(
    1.5,
    Math.sqrt(Math.min(area, AREA) / (page.width * page.height)),
    LONG_EDGE / Math.max(page.width, page.height),
  );
  const onGrid = (length: number): number =>
    Math.max(1, Math.round((length * scale) / GRID)) * GRID;
  const size = { width: onGrid(page.width), height: onGrid(page.height) };
  const map = await run('line-detector.onnx', samplePage(page, size));
  const [scaleX, scaleY] = [page.width / size.width, page.height / size.height];
  return coresOf(map.data, size.width)
    .map((core) => shapeOf(core, size.width))
    .map(({ spine, height }) => ({
      spine: spine.map(([x, y]) => [x * scaleX, y * scaleY]),
      height: height * scaleY,
    }));
}
