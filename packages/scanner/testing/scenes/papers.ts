// The thing photographed: a loose sheet, the top of a stack, a spiral pad or an open book.
import type { Point } from '@mistake-journal/shared';
import type { Random } from '../random';
import { box, oval, placed, stroke, type Rgb } from './canvas';
import { anyColour, grey, magnitude, noise, scaled, textured, tinted } from './materials';
import { fillPage } from './pageContent';
import { draw, pageBox, type Stage } from './stage';

export type Binding = 'sheet' | 'stack' | 'pad' | 'book';

export interface DrawnPage {
  /** In pixels, in the page's own order. */
  corners: Point[];
  content: Point[];
}

/** The page, then the one that faces it on the left, if any. */
export function drawPapers(
  stage: Stage,
  binding: Binding,
  paper: Rgb,
  isOpen: boolean,
): DrawnPage[] {
  const { random } = stage;
  const isBound = binding === 'pad' || binding === 'book';
  if (isBound && random.chance(0.7)) drawCover(stage, paper, isOpen);
  if (binding !== 'sheet') drawLeaves(stage, paper, isBound);

  const gap = binding === 'pad' ? random.between(0.005, 0.05) : 0;
  const sides = isOpen ? [-1, 1] : [1];
  const pages = sides.map((side) => {
    const bend = curl(random, stage.tall, binding === 'book');
    const project = ([u, v]: Point): Point =>
      side > 0
        ? stage.project([u, v], bend(u, v))
        : stage.project([u - 1 - gap, v], bend(1 - u, v));
    const colour = side > 0 ? paper : scaled(paper, random.between(0.85, 1.04));
    return drawPage({ ...stage, project }, colour, binding, side);
  });
  if (binding === 'pad') drawSpiral(stage, gap);
  return pages.reverse();
}

/** How high the paper stands off the desk, by distance from the spine. */
function curl(random: Random, tall: number, isBook: boolean): (u: number, v: number) => number {
  const amount = random.pick([0, 0.01, 0.03, 0.06]);
  const waves = noise(random, random.between(0.4, 1));
  const arch = isBook ? random.between(0.02, 0.12) : 0;
  const fold = random.chance(0.15) ? random.between(-0.1, 0.1) : 0;
  const roll = !isBook && random.chance(0.3) ? random.between(0.02, 0.07) : 0;
  const [bearing, pace, phase] = [
    random.between(-0.5, 0.5),
    random.between(3, 8),
    random.between(0, 7),
  ];
  return (u, v) =>
    roll * (1 + Math.sin(phase + pace * (u + bearing * v))) +
    amount * waves(u, v) +
    arch * (1 - Math.exp(-8 * u)) * (1 - 0.7 * u) +
    fold * Math.abs(v - tall / 2);
}

function drawPage(stage: Stage, paper: Rgb, binding: Binding, side: number): DrawnPage {
  const { random, tall } = stage;
  const outline = pageBox(stage);
  dropShadow(stage, outline, 0.012);
  draw(stage, [outline], textured(random, paper, random.pick([0.03, 0.1, 0.2])));
  if (binding === 'book') {
    const reach = magnitude(random, 0.01, 0.12);
    const opacity = random.between(0.02, 0.14);
    for (const share of [1, 0.7, 0.45, 0.25, 0.1]) {
      const from = side > 0 ? 0 : 1 - reach * share;
      draw(stage, [box(from, 0, from + reach * share, tall)], grey(0), { opacity, blur: 2 });
    }
  } else if (random.chance(0.2)) {
    const crease = random.pick([0.33, 0.5, 0.5]);
    const half = random.chance(0.5) ? box(0, 0, 1, tall * crease) : box(0, 0, crease, tall);
    draw(stage, [half], grey(0), { opacity: random.between(0.02, 0.14) });
  }
  const isRuled = random.chance(binding === 'pad' ? 0.7 : 0.12);
  const content = side < 0 && random.chance(0.3) ? [] : fillPage(stage, isRuled);
  return { corners: outline.map((corner) => stage.project(corner)), content };
}

export function dropShadow(stage: Stage, outline: Point[], reach: number): void {
  const { random } = stage;
  const length = reach * random.between(0, 1) ** 2;
  const by: Point = [random.between(-length, length), random.between(-length, length)];
  const brush = { opacity: random.between(0, 0.6), blur: random.pick([0, 2, 2, 5]) };
  draw(stage, [placed(outline, [0, 0], 0, by)], grey(0), brush);
}

function drawCover(stage: Stage, paper: Rgb, isOpen: boolean): void {
  const { random, tall } = stage;
  const rim = magnitude(random, 0.008, 0.07);
  const right = 1 + rim * random.between(0.5, 2.5);
  const cover = box(isOpen ? -right : -0.03, -rim, right, tall + rim * random.between(0.5, 1.5));
  const isClear = random.chance(0.35);
  const colour = isClear ? scaled(paper, random.between(0.55, 0.9)) : anyColour(random);
  dropShadow(stage, cover, 0.04);
  const turned = placed(cover, [0, tall / 2], random.between(-0.015, 0.015));
  draw(stage, [turned], textured(random, colour), { opacity: isClear ? 0.8 : 1 });
}

function drawLeaves(stage: Stage, paper: Rgb, isBound: boolean): void {
  const { random, tall } = stage;
  const spread = isBound ? magnitude(random, 0.002, 0.012) : magnitude(random, 0.01, 0.08);
  const drift: Point = [random.between(0, spread), random.between(-spread, spread)];
  for (let leaf = random.whole(1, 3); leaf > 0; leaf--) {
    const angle = isBound ? 0 : random.between(-2, 2) * spread;
    const by: Point = isBound
      ? [drift[0] * leaf, drift[1] * leaf]
      : [random.between(-spread, spread), random.between(-spread, spread)];
    const outline = placed(pageBox(stage), [0.5, tall / 2], angle, by);
    dropShadow(stage, outline, isBound ? 0.03 : 0.01);
    draw(
      stage,
      [outline],
      tinted(random, scaled(paper, random.between(isBound ? 0.7 : 0.9, 1)), 0.02),
    );
  }
}

function drawSpiral(stage: Stage, gap: number): void {
  const { random, tall } = stage;
  const pitch = magnitude(random, 0.02, 0.06);
  const reach = random.between(0.012, 0.05);
  const slant = random.between(-0.6, 0.6) * pitch;
  const thickness = pitch * random.between(0.12, 0.4);
  const isDouble = random.chance(0.4);
  const holes: Point[][] = [];
  const wire: Point[][] = [];
  for (let v = pitch; v < tall - pitch / 2; v += pitch) {
    holes.push(oval([reach, v], pitch * 0.22));
    const loop: Point[] = [
      [reach, v],
      [-gap / 2, v + slant],
      [-gap - reach, v + slant],
    ];
    const twin = loop.map(([x, y]): Point => [x, y + pitch / 3]);
    wire.push(
      ...(isDouble
        ? [loop, twin].flatMap((path) => stroke(path, thickness / 2))
        : stroke(loop, thickness)),
    );
  }
  draw(stage, holes, grey(random.between(20, 120)));
  draw(stage, wire, grey(0), { opacity: random.between(0, 0.6), blur: 4 });
  draw(stage, wire, random.chance(0.7) ? grey(random.between(15, 150)) : anyColour(random));
}
