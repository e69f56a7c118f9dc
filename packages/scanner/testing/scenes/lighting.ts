// Shadows and glare, then what a lens and a sensor do to the picture.
import type { Point } from '@mistake-journal/shared';
import type { Pixels } from '../../src/pixels';
import type { Random } from '../random';
import { box, oval, placed, type Canvas } from './canvas';
import { grey, magnitude, noise, tinted, warmed } from './materials';

/** The shadow of a phone, a hand or a shelf, reaching in from outside the frame. */
export function castShadow(random: Random, canvas: Canvas): void {
  const { width, height } = canvas;
  const [x, y] = [random.between(0.1, 0.9) * width, random.between(0.1, 0.9) * height];
  const half = random.between(30, 150);
  const shapes = random.pick<Point[][]>([
    [box(x, y - 900, x + 900, y + 900)],
    [box(x, y, x + 900, y + 900)],
    [box(x, y - half, x + 900, y + half)],
    [box(x, y - half, x + 900, y + half), oval([x + 3 * half, y + half], half)],
    [oval([x + 200, y], 250, half), oval([x + 60, y + half], 130, half / 4)],
    [box(x, y - 900, x + 900, y + 900), box(x - 900, y - 900, x - 2 * half, y + 900)],
  ]);
  const angle =
    (random.whole(0, 3) * Math.PI) / 2 + random.between(-1, 1) * random.pick([0.08, 0.8]);
  const level = random.between(random.pick([55, 130, 160]), 225);
  const tint = tinted(
    random,
    warmed(grey(level), random.between(-0.2, 0.35) * (1 - level / 300)),
    0.04,
  );
  const turned = shapes.map((shape) => placed(shape, [x, y], angle));
  canvas.fill(turned, tint, { darken: true, blur: magnitude(random, 1.5, 40) });
}

export function castGlare(random: Random, canvas: Canvas): void {
  const centre: Point = [random.between(0, canvas.width), random.between(0, canvas.height)];
  const spot = oval(centre, magnitude(random, 30, 160), magnitude(random, 30, 160));
  canvas.fill([spot], grey(250), { opacity: random.between(0.15, 0.7), blur: 70 });
}

/** `flaws` runs from 0, a screenshot, to 1, a phone's photo in any light. */
export function develop(random: Random, canvas: Canvas, flaws: number): Pixels {
  const { width, height, rgb } = canvas;
  const metered = Float32Array.from({ length: 500 }, () => rgb[random.whole(0, rgb.length - 1)]);
  const highlight = Math.max(90, metered.sort()[480]);
  const exposure = 1 + flaws * (random.between(random.pick([110, 180, 200]), 260) / highlight - 1);
  const warmth = flaws * random.between(-1, 1) * random.pick([0.06, 0.25]);
  const cast = tinted(random, warmed(grey(exposure), warmth), flaws * random.pick([0.01, 0.07]));
  const [falloff, drift] = [noise(random, magnitude(random, 200, 700)), noise(random, 400)];
  const unevenness = flaws * magnitude(random, 0.03, 0.35);
  const colourDrift = flaws * magnitude(random, 0.005, 0.08);
  const vignette = flaws * random.between(0, 0.5);
  const grain = flaws * magnitude(random, 0.7, 5);
  // Above zero the picture is soft; below, it has a phone's sharpening halo.
  const softness = flaws * random.between(-0.1, 0.2);

  const speckles = Float32Array.from({ length: 8191 }, () => random.between(-grain, grain));
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  const stride = width * 3;
  for (let y = 0, at = 0; y < height; y++) {
    const [up, down] = [y > 0 ? stride : 0, y < height - 1 ? stride : 0];
    let [light, yellowing] = [1, 0];
    for (let x = 0; x < width; x++, at++) {
      const left = x > 0 ? 3 : 0;
      const right = x < width - 1 ? 3 : 0;
      if (x % 4 === 0) {
        const fromCentre = (x / width - 0.5) ** 2 + (y / height - 0.5) ** 2;
        light = 1 + unevenness * falloff(x, y) - vignette * fromCentre;
        yellowing = colourDrift * drift(x, y);
      }
      const speckle = speckles[at % 8191];
      for (let channel = 0, from = at * 3; channel < 3; channel++, from++) {
        const around = rgb[from - left] + rgb[from + right] + rgb[from - up] + rgb[from + down];
        const value = rgb[from] + softness * (around - 4 * rgb[from]);
        const gain = light * cast[channel] * (1 + yellowing * (1 - channel));
        data[at * 4 + channel] = value * gain + speckle + speckles[from % 8191] / 3;
      }
    }
  }
  return { width, height, data: new Uint8Array(data.buffer) };
}
