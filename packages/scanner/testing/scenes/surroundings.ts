// The desk under a page, and the things that lie beside it and over it.
import type { Point } from '@mistake-journal/shared';
import { frameOf } from '../../src/detect/shapes';
import { box, oval, placed, stroke, type Rgb } from './canvas';
import { anyColour, grey, magnitude, paperColour, scaled, textured, warmed } from './materials';
import { fillPage } from './pageContent';
import { dropShadow } from './papers';
import { draw, pageBox, type Stage } from './stage';

export function drawDesk(stage: Stage, colour: Rgb, roughness: number): void {
  const { random, canvas, tall } = stage;
  const surface = textured(random, colour, roughness);
  if (random.chance(0.45)) {
    canvas.fill([frameOf(canvas)], surface);
  } else {
    drawRoom(stage);
    const reach = (): number => (random.chance(0.25) ? 2.5 : magnitude(random, 0.06, 1.6));
    const top = box(-reach(), -reach(), 1 + reach(), tall + reach());
    const desk = placed(top, [0.5, tall / 2], random.between(-1, 1) * random.pick([0.05, 0.4]));
    const lip = placed(desk, [0, 0], 0, [random.between(-0.06, 0.06), random.between(0, 0.1)]);
    draw(stage, [lip], random.chance(0.5) ? scaled(colour, 0.6) : anyColour(random));
    draw(stage, [desk], surface);
  }
  if (random.chance(0.12)) drawSeams(stage);
  else if (random.chance(0.15)) drawFolds(stage);
  if (random.chance(0.15)) {
    const reach = (): number => magnitude(random, 0.05, 0.7);
    const mat = box(-reach(), -reach(), 1 + reach(), tall + reach());
    draw(
      stage,
      [placed(mat, [0.5, 0.5], random.between(-0.2, 0.2))],
      textured(random, anyColour(random)),
    );
  }
  for (let count = random.pick([0, 0, 1, 3, 6]); count > 0; count--) drawNeighbour(stage);
}

/** Floor, chairs and legs beyond the desk's edge. */
function drawRoom({ random, canvas }: Stage): void {
  canvas.fill([frameOf(canvas)], textured(random, anyColour(random)));
  for (let count = random.whole(1, 7); count > 0; count--) {
    const [x, y] = [random.between(0, canvas.width), random.between(0, canvas.height)];
    const [wide, high] = [magnitude(random, 8, 200), magnitude(random, 30, 250)];
    const shape = random.chance(0.6)
      ? box(x - wide, y - high, x + wide, y + high)
      : oval([x, y], wide, high);
    const brush = { blur: random.pick([0, 0, 3]) };
    canvas.fill(
      [placed(shape, [x, y], random.between(0, 3))],
      textured(random, anyColour(random)),
      brush,
    );
  }
}

/** The light and shade of a crumpled cloth. */
function drawFolds({ random, canvas }: Stage): void {
  for (let count = random.whole(6, 16); count > 0; count--) {
    const [x, y] = [random.between(0, canvas.width), random.between(0, canvas.height)];
    const fold = oval([x, y], magnitude(random, 20, 110), magnitude(random, 1.5, 10));
    const brush = { opacity: random.between(0.04, 0.22), blur: random.pick([0, 2, 4]) };
    canvas.fill(
      [placed(fold, [x, y], random.between(0, 3))],
      grey(random.pick([0, 0, 255])),
      brush,
    );
  }
}

/** Planks, tiles, or a striped or checked cloth. */
function drawSeams(stage: Stage): void {
  const { random } = stage;
  const pitch = magnitude(random, 0.08, 0.9);
  const thickness = random.chance(0.7) ? magnitude(random, 0.003, 0.02) : pitch / 2;
  const angle = random.between(0, Math.PI);
  const colour = anyColour(random);
  for (const turn of random.chance(0.5) ? [0] : [0, Math.PI / 2]) {
    const seams: Point[][] = [];
    for (let x = -2; x < 3; x += pitch) {
      seams.push(placed(box(x, -2, x + thickness, 3), [0.5, 0.5], angle + turn));
    }
    draw(stage, seams, colour, { opacity: random.between(0.15, 0.8) });
  }
}

function spotNear({ random, tall }: Stage, least: number, most: number): Point {
  const away = random.between(least, most);
  const [u, v] = [random.between(-away, 1 + away), random.between(-away, tall + away)];
  return random.pick<Point>([
    [-away, v],
    [1 + away, v],
    [u, -away],
    [u, tall + away],
  ]);
}

/** A phone, a keyboard, a mug, another book or another sheet. */
function drawNeighbour(stage: Stage): void {
  const { random } = stage;
  const angle = random.between(0, 2 * Math.PI);
  const kind = random.between(0, 1);
  if (kind < 0.15) {
    const [x, y] = spotNear(stage, 0.7, 1.3);
    const size = random.between(0.5, 1);
    const project = ([u, v]: Point): Point =>
      stage.project(placed([[x + (u - 0.5) * size, y + (v - 0.7) * size]], [x, y], angle)[0]);
    const other = { ...stage, project };
    draw(other, [pageBox(stage)], random.chance(0.5) ? paperColour(random) : anyColour(random));
    fillPage(other, false);
    return;
  }
  const [x, y] = spotNear(stage, 0.15, 0.9);
  const [wide, high] = [magnitude(random, 0.06, 0.4), magnitude(random, 0.06, 0.3)];
  const body = kind < 0.45 ? oval([x, y], high) : box(x - wide, y - high, x + wide, y + high);
  const outline = placed(body, [x, y], angle);
  dropShadow(stage, outline, 0.08);
  draw(
    stage,
    [outline],
    textured(random, random.chance(0.25) ? paperColour(random) : anyColour(random)),
  );
  const details: Point[][] = kind < 0.45 ? [oval([x, y], high * 0.75)] : [];
  for (let u = x - wide + 0.01; kind > 0.8 && u < x + wide - 0.06; u += 0.07) {
    for (let v = y - high + 0.01; v < y + high - 0.06; v += 0.07) {
      details.push(placed(box(u, v, u + 0.058, v + 0.058), [x, y], angle));
    }
  }
  draw(stage, details, anyColour(random));
}

/** Pens, thumbs, cables and rubbers across the page's edge. */
export function drawIntruders(stage: Stage): void {
  const { random, tall } = stage;
  for (let count = random.pick([0, 0, 0, 1, 1, 2, 4]); count > 0; count--) {
    const [x, y] = spotNear(stage, -0.06, 0.06);
    const kind = random.pick(['pen', 'pen', 'thumb', 'cable', 'lump'] as const);
    let angle = random.between(0, 2 * Math.PI);
    let shapes: Point[][] = [
      oval([x, y], magnitude(random, 0.04, 0.22), magnitude(random, 0.04, 0.2)),
    ];
    let colour = random.chance(0.2) ? paperColour(random) : anyColour(random);
    if (kind === 'pen') {
      shapes = [box(x - random.between(0.1, 0.4), y, x + 0.3, y + random.between(0.025, 0.06))];
    } else if (kind === 'thumb') {
      angle = Math.atan2(y - tall / 2, x - 0.5) + random.between(-0.6, 0.6);
      shapes = [oval([x + 0.06, y], 0.17, 0.05), oval([x + 0.4, y + 0.08], 0.3, 0.17)];
      colour = warmed(grey(random.between(70, 185)), random.between(0.3, 0.55));
    } else if (kind === 'cable') {
      const [pace, swing] = [random.between(0.1, 0.4), random.between(0.05, 0.3)];
      const path = Array.from({ length: 40 }, (_, index): Point => [
        x + index / 10 - 2,
        y + swing * Math.sin(pace * (index - 20)),
      ]);
      shapes = stroke(path, random.between(0.008, 0.025));
      colour = grey(random.between(15, 60));
    }
    const turned = shapes.map((shape) => placed(shape, [x, y], angle));
    draw(stage, turned, grey(0), { opacity: random.between(0.2, 0.7), blur: 8 });
    draw(stage, turned, textured(random, colour, 0.5));
  }
}
