// Colours and textures of the things that pages lie on and among.
import type { Random } from '../random';
import type { Paint, Rgb } from './canvas';

export type Noise = (x: number, y: number) => number;

/** Spread evenly over orders of magnitude. */
export function magnitude(random: Random, low: number, high: number): number {
  return Math.exp(random.between(Math.log(low), Math.log(high)));
}

export function grey(level: number): Rgb {
  return [level, level, level];
}

export function scaled([r, g, b]: Rgb, factor: number): Rgb {
  return [r * factor, g * factor, b * factor];
}

/** Positive warmth leans to yellow and brown, negative to blue. */
export function warmed([r, g, b]: Rgb, warmth: number): Rgb {
  return [r * (1 + 0.35 * warmth), g * (1 - 0.1 * warmth), b * (1 - 0.8 * warmth)];
}

export function tinted(random: Random, colour: Rgb, amount: number): Rgb {
  return colour.map((value) => value * (1 + random.between(-amount, amount))) as Rgb;
}

export function anyColour(random: Random): Rgb {
  if (random.chance(0.35)) return tinted(random, grey(random.between(12, 60)), 0.15);
  if (random.chance(0.3)) return warmed(grey(random.between(50, 170)), random.between(0.2, 0.9));
  return tinted(random, grey(random.between(50, 225)), random.pick([0.02, 0.05, 0.2, 0.6]));
}

export function paperColour(random: Random): Rgb {
  const white = warmed(grey(random.between(205, 240)), random.between(-0.1, 0.06));
  if (random.chance(0.82)) return tinted(random, white, 0.012);
  const shade = scaled(white, random.between(0.78, 0.95));
  return tinted(random, warmed(shade, random.between(-0.25, 0.6)), 0.06);
}

/** A desk that differs from the paper by a few percent in lightness, warmth or both. */
export function paleColour(random: Random, paper: Rgb): Rgb {
  const warmth = random.chance(0.8) ? random.between(0.02, 0.2) : random.between(-0.04, 0.02);
  const lightness = random.between(0.72, warmth > 0.05 ? 1.06 : 0.98);
  return tinted(random, warmed(scaled(paper, lightness), warmth), 0.012);
}

/** Smooth value noise from -1 to 1, in blobs of about the given size, along a random direction. */
export function noise(random: Random, length: number, breadth = length): Noise {
  const table = Float32Array.from({ length: 4096 + 65 }, () => random.between(-1, 1));
  for (let index = 0; index < 65; index++) table[4096 + index] = table[index];
  const angle = random.between(0, Math.PI);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return (x, y) => {
    const u = (x * cos + y * sin) / length + 4096;
    const v = (y * cos - x * sin) / breadth + 4096;
    const at = ((u | 0) + (v | 0) * 64) & 4095;
    const s = u - (u | 0);
    const t = v - (v | 0);
    const across = s * s * (3 - 2 * s);
    const upper = table[at] + (table[at + 1] - table[at]) * across;
    const lower = table[at + 64] + (table[at + 65] - table[at + 64]) * across;
    return upper + (lower - upper) * t * t * (3 - 2 * t);
  };
}

/** Plain, grained like wood, or mottled like carpet, stone or cloth. */
export function textured(random: Random, colour: Rgb, roughness = 1): Paint {
  const kind = random.pick(['plain', 'plain', 'grain', 'grain', 'mottle'] as const);
  const size = magnitude(random, 1.5, 9);
  const fine = noise(random, kind === 'grain' ? size * random.between(10, 60) : size, size);
  const broad = noise(random, magnitude(random, 30, 250), magnitude(random, 15, 120));
  const strongest = { plain: 0.02, grain: 0.2, mottle: 0.6 }[kind];
  const fineDepth = magnitude(random, strongest / 8, strongest) * roughness;
  const broadDepth = magnitude(random, 0.02, 0.2) * roughness;
  const result = grey(0);
  return (x, y) => {
    const patch = broad(x, y);
    const factor = 1 + fine(x, y) * fineDepth * (1 + patch / 2) + patch * broadDepth;
    for (let channel = 0; channel < 3; channel++) result[channel] = colour[channel] * factor;
    return result;
  };
}
