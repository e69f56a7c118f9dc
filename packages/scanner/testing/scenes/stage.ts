// A pinhole camera over a desk. Desk units are page widths, from the page's top left corner.
import type { Point, Size } from '@mistake-journal/shared';
import type { Random } from '../random';
import { box, type Brush, type Canvas, type Paint } from './canvas';

export type Framing = 'whole' | 'off-frame' | 'close-up' | 'screenshot';

/** Takes a point on the desk, or on a surface above it, to pixels. */
export type Projection = (point: Point, lift?: number) => Point;

export interface Stage {
  random: Random;
  canvas: Canvas;
  project: Projection;
  /** The page's height. */
  tall: number;
}

const DEGREE = Math.PI / 180;
/** How much of the frame a whole page spans: little, most, or all of it. */
const WHOLE_PAGE_SIZES: [number, number][] = [
  [0.35, 0.7],
  [0.55, 0.85],
  [0.8, 1],
  [0.8, 1],
  [0.96, 1],
];

export function aimCamera(random: Random, framing: Framing, size: Size, page: Point[]): Projection {
  const isFlat = framing === 'screenshot';
  const mostTilt = isFlat ? 0 : random.pick(framing === 'whole' ? [10, 25, 40, 58] : [8, 15, 30]);
  const tilt = random.between(-0.2, 1) * mostTilt * DEGREE;
  const pan = random.between(-0.4, 0.4) * mostTilt * DEGREE;
  const mostRoll = isFlat ? 0 : random.pick(framing === 'whole' ? [3, 8, 20, 45] : [2, 6, 16]);
  const quarters = isFlat ? 0 : random.pick([0, 0, 0, 0, 1, 2, 3]);
  const roll = (random.between(-mostRoll, mostRoll) + 90 * quarters) * DEGREE;
  const middle = [(page[0][0] + page[2][0]) / 2, (page[0][1] + page[2][1]) / 2];
  const distance = random.between(1.1, 2.6) * Math.max(page[2][0] - page[0][0], page[2][1]);

  const view: Projection = ([u, v], lift = 0) => {
    const x = (u - middle[0]) * Math.cos(roll) - (v - middle[1]) * Math.sin(roll);
    const y = (u - middle[0]) * Math.sin(roll) + (v - middle[1]) * Math.cos(roll);
    const away = -y * Math.sin(tilt) - lift * Math.cos(tilt);
    const depth = Math.max(0.15, distance + away * Math.cos(pan) + x * Math.sin(pan));
    const right = x * Math.cos(pan) - away * Math.sin(pan);
    return [right / depth, (y * Math.cos(tilt) - lift * Math.sin(tilt)) / depth];
  };

  const seen = page.map((corner) => view(corner));
  const axes = [size.width, size.height].map((room, axis) => {
    const values = seen.map((point) => point[axis]);
    return { room, low: Math.min(...values), span: Math.max(...values) - Math.min(...values) };
  });
  const fits = axes.map(({ room, span }) => room / span);
  const [inside, covering] = [Math.min(...fits), Math.max(...fits)];
  const zoom = {
    whole: inside * random.between(...random.pick(WHOLE_PAGE_SIZES)),
    'off-frame': inside * random.between(0.92, 1.5),
    'close-up': covering * random.between(1.02, random.pick([1.3, 1.8, 2.8])),
    screenshot: covering * random.between(1, 1.8),
  }[framing];
  const [left, top] = axes.map(({ room, low, span }) => {
    const share = (random.between(0, 1) + random.between(0, 1)) / 2;
    const slip = framing === 'off-frame' ? random.between(-0.1, 0.1) * room : 0;
    return (room - span * zoom) * share + slip - low * zoom;
  });
  return (point, lift) => {
    const [x, y] = view(point, lift);
    return [left + x * zoom, top + y * zoom];
  };
}

/** Paints polygons given in desk units, with long sides split so that they can bend. */
export function draw(stage: Stage, polygons: Point[][], paint: Paint, brush?: Brush): void {
  const projected = polygons.map((polygon) => split(polygon).map((point) => stage.project(point)));
  stage.canvas.fill(projected, paint, brush);
}

function split(polygon: Point[]): Point[] {
  const points: Point[] = [];
  polygon.forEach(([x0, y0], index) => {
    const [x1, y1] = polygon[(index + 1) % polygon.length];
    const parts = Math.ceil((Math.abs(x1 - x0) + Math.abs(y1 - y0)) / 0.05);
    for (let part = 0; part < parts; part++) {
      points.push([x0 + ((x1 - x0) * part) / parts, y0 + ((y1 - y0) * part) / parts]);
    }
  });
  return points;
}

export function pageBox({ tall }: Pick<Stage, 'tall'>, margin = 0): Point[] {
  return box(-margin, -margin, 1 + margin, tall + margin);
}
