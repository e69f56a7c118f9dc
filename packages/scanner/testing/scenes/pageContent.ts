// Fills a page with print, handwriting, tables, figures and the panels that mimic a page's edge.
import type { Point } from '@mistake-journal/shared';
import { box, oval, stroke, type Rgb } from './canvas';
import { anyColour, grey, magnitude, noise, scaled, textured, tinted } from './materials';
import { draw, type Stage } from './stage';

interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Hand {
  /** The height of a letter. */
  size: number;
  weight: number;
  leading: number;
  isPrint: boolean;
}

const PENS: Rgb[] = [grey(30), grey(70), grey(150), [40, 60, 170], [90, 110, 200], [220, 60, 60]];

/** Returns points on everything that a crop must keep, in pixels. */
export function fillPage(stage: Stage, isRuled: boolean): Point[] {
  const { random, tall } = stage;
  const margin = (): number => random.between(random.pick([0.015, 0.05, 0.05]), 0.13);
  const area = { left: margin(), top: margin(), right: 1 - margin(), bottom: tall - margin() };
  if (isRuled) rulePage(stage, area);
  else if (random.chance(0.3)) decorate(stage, area);
  if (random.chance(0.3))
    area.bottom = area.top + (area.bottom - area.top) * random.between(0.2, 1);

  const isPrint = random.chance(isRuled ? 0.1 : 0.8);
  const size = isPrint ? magnitude(random, 0.008, 0.03) : magnitude(random, 0.016, 0.045);
  const weight = size * random.between(0.06, 0.14);
  const hand = { size, weight, leading: size * random.between(1.4, 2.6), isPrint };
  const middle = (area.left + area.right) / 2;
  const columns = random.chance(isPrint ? 0.35 : 0.1)
    ? [
        { ...area, right: middle - 0.02 },
        { ...area, left: middle + 0.02 },
      ]
    : [area];

  const ink: Point[][] = [];
  const pen: Point[][] = [];
  const pictures: Point[][] = [];
  const isSlides = isPrint && random.chance(0.1);
  for (const column of columns) {
    for (let top = column.top; top < column.bottom - 0.04;) {
      const part = {
        ...column,
        top,
        bottom: Math.min(column.bottom, top + magnitude(random, isSlides ? 0.35 : 0.06, 0.6)),
      };
      const kind = random.between(0, 1);
      if (isSlides) ink.push(...drawSlide(stage, part, hand, pictures));
      else if (kind < 0.07) ink.push(...writeHeading(stage, part));
      else if (kind < 0.55) ink.push(...writeLines(stage, part, hand));
      else if (kind < 0.66) ink.push(...drawTable(stage, part, hand));
      else if (kind < 0.74) ink.push(...drawDiagram(stage, part, hand));
      else if (kind < 0.83 && isPrint) pictures.push(drawPicture(stage, part));
      else if (kind < 0.93) {
        const answer = { size: 0.03, weight: 0.0025, leading: 0.055, isPrint: false };
        pen.push(...writeLines(stage, part, answer));
      }
      top = part.bottom + random.between(0, isSlides ? 0.2 : 0.05);
    }
  }
  const inkColour = isPrint ? grey(random.between(15, 120)) : random.pick(PENS);
  draw(stage, ink, inkColour, { darken: true });
  draw(stage, pen, random.pick(PENS), { darken: true });
  const marks = [...ink, ...pen].map((polygon) => polygon[0]);
  return [...marks, ...pictures.flat()].map((point) => stage.project(point));
}

function writeLines({ random }: Stage, area: Area, hand: Hand): Point[][] {
  const { size, weight, leading, isPrint } = hand;
  const marks: Point[][] = [];
  const raggedness = random.pick(isPrint ? [0, 0.1, 0.7] : [0.3, 0.8]);
  const strokes = random.whole(2, 4);
  for (let top = area.top; top + size < area.bottom; top += leading) {
    const end = area.right - (area.right - area.left) * random.between(0, raggedness);
    const slope = isPrint ? 0 : random.between(-0.02, 0.02);
    for (let x = area.left; x + size < end; x += size * (0.5 + strokes / 8)) {
      if (random.chance(0.15)) continue;
      const y = top + slope * (x - area.left);
      const spot = (): Point =>
        isPrint
          ? [x + random.pick([0, 0.35, 0.7]) * size, y + random.pick([0, 0.5, 1]) * size]
          : [x + random.between(0, 0.8) * size, y + random.between(0, 1) * size];
      marks.push(...stroke(Array.from({ length: strokes + 1 }, spot), weight));
    }
  }
  return marks;
}

function writeHeading(stage: Stage, area: Area): Point[][] {
  const size = magnitude(stage.random, 0.035, 0.13);
  const weight = size * stage.random.between(0.1, 0.28);
  return writeLines(stage, area, { size, weight, leading: size * 1.7, isPrint: true });
}

/** A ruled box with wide margins of its own: the likeliest thing to be taken for a page. */
function drawSlide(stage: Stage, area: Area, hand: Hand, pictures: Point[][]): Point[][] {
  const { random } = stage;
  const inset = (by: number): Area => {
    const across = by * (area.right - area.left);
    const down = by * (area.bottom - area.top);
    return {
      left: area.left + across,
      top: area.top + down / 2,
      right: area.right - across,
      bottom: area.bottom - down,
    };
  };
  const margin = random.between(0, 0.12);
  const frame = grid(inset(margin), 1, 1, magnitude(random, 0.0012, 0.005));
  if (random.chance(0.5)) return [...frame, ...writeLines(stage, inset(margin + 0.1), hand)];
  pictures.push(drawPicture(stage, inset(margin + 0.15)));
  return frame;
}

function grid(area: Area, across: number, down: number, weight: number): Point[][] {
  const { left, top, right, bottom } = area;
  const lines: Point[][] = [];
  for (let row = 0; down > 0 && row <= down; row++) {
    const y = top + ((bottom - top) * row) / down;
    lines.push(box(left, y, right, y + weight));
  }
  for (let column = 0; across > 0 && column <= across; column++) {
    const x = left + ((right - left) * column) / across;
    lines.push(box(x, top, x + weight, bottom));
  }
  return lines;
}

function drawTable(stage: Stage, area: Area, hand: Hand): Point[][] {
  const { random } = stage;
  const table = {
    ...area,
    right: area.right - (area.right - area.left) * random.pick([0, 0, 0.4]),
  };
  if (hand.isPrint && random.chance(0.5)) {
    const bottom = random.chance(0.6) ? table.bottom : table.top + 0.035;
    const tint = tinted(random, grey(random.between(150, 238)), random.pick([0, 0.12]));
    draw(stage, [box(table.left, table.top, table.right, bottom)], tint, { darken: true });
  }
  if (hand.isPrint && random.chance(0.35))
    draw(stage, [box(table.left, table.top, table.right, table.top + 0.04)], anyColour(random));
  const rows = random.chance(0.4) ? 1 : Math.ceil((table.bottom - table.top) / 0.05);
  const rules = grid(
    table,
    rows === 1 ? 1 : random.whole(2, 6),
    rows,
    magnitude(random, 0.001, 0.005),
  );
  const inner = { ...table, left: table.left + 0.02, top: table.top + 0.015 };
  return [...rules, ...(random.chance(0.8) ? writeLines(stage, inner, hand) : [])];
}

function drawDiagram({ random }: Stage, area: Area, { weight }: Hand): Point[][] {
  const spot = (): Point => [
    random.between(area.left, area.right),
    random.between(area.top, area.bottom),
  ];
  const radius = Math.min(area.right - area.left, area.bottom - area.top) / 2;
  const ring = oval([area.left + radius, area.top + radius], radius);
  const shape = Array.from({ length: random.whole(3, 5) }, spot);
  return [...stroke([...shape, shape[0]], weight), ...stroke([...ring, ring[0]], weight)];
}

function drawPicture(stage: Stage, { left, top, right, bottom }: Area): Point[] {
  const { random } = stage;
  const from = left + (right - left) * random.pick([0, 0, 0.3, 0.6]);
  const frame = box(from, top, Math.min(right, from + random.between(0.2, 0.9)), bottom);
  const colour = random.chance(0.5) ? anyColour(random) : grey(random.between(40, 200));
  const blobs = noise(random, magnitude(random, 6, 40));
  const paint = random.chance(0.5)
    ? textured(random, colour, 2)
    : (x: number, y: number) => scaled(colour, blobs(x, y) > 0.1 ? 1.5 : 0.6);
  draw(stage, [frame], paint, { darken: true });
  return frame;
}

function rulePage(stage: Stage, area: Area): void {
  const { random, tall } = stage;
  const ruled = random.chance(0.5) ? area : { ...area, left: 0, right: 1 };
  const rows = Math.round(tall / random.between(0.025, 0.05));
  const columns = random.chance(0.25) ? Math.round(rows / tall) : 0;
  const colour = tinted(random, grey(random.between(130, 215)), 0.12);
  draw(stage, grid(ruled, columns, rows, 0.0015), colour, { darken: true });
  const heavy = grid(area, random.whole(0, 1), random.whole(0, 1), 0.003);
  draw(stage, heavy, random.pick(PENS), { darken: true, opacity: 0.7 });
}

/** A textbook's banner, side strip, frame or tinted ground. */
function decorate(stage: Stage, { left, top, right, bottom }: Area): void {
  const { random, tall } = stage;
  const pale = tinted(random, grey(random.between(185, 235)), 0.1);
  const panel = { left: left - 0.02, top: top - 0.02, right: right + 0.02, bottom: bottom + 0.02 };
  const [shapes, colour] = random.pick<[Point[][], Rgb]>([
    [[box(0, 0, 1, top - 0.01)], random.chance(0.5) ? pale : anyColour(random)],
    [[box(left, top / 3, right, top - 0.005)], anyColour(random)],
    [[box(right + 0.01, 0, 1, tall * random.pick([0.2, 1]))], pale],
    [grid(panel, 1, 1, magnitude(random, 0.002, 0.012)), anyColour(random)],
    [[box(panel.left, random.between(0.02, 0.4), panel.right, panel.bottom)], pale],
  ]);
  draw(stage, shapes, colour, { darken: true });
}
