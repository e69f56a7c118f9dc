import { expect, test } from 'vitest';
import { fixedColours, palettes } from './tokens';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]): number {
  const [light, dark] = pair.map(luminance).sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(palettes))(
  'text keeps a contrast of 4.5 in the %s theme',
  (_name, palette) => {
    const { ground, surface, text, textSoft, placeholder } = palette;
    const pairs = [
      [placeholder, surface],
      ...fixedColours.heroGradient.map((stop) => [fixedColours.onAccent, stop]),
      ...Object.values(palette.tones).flatMap(({ face, onFace, wash, ink }) => [
        [onFace, face],
        ...[ground, surface, wash].flatMap((fill) =>
          [ink, text, textSoft].map((words) => [words, fill]),
        ),
      ]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
