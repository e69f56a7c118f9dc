// The five filters, as Skia shaders that read each pixel of the photo once.
import type { ScanFilter } from '@mistake-journal/shared';

/** Each body has `colour`, the photo divided by its paper: 1 where blank, 0 where black. */
const EVENED: Record<Exclude<ScanFilter, 'original'>, string> = {
  clean: 'return half4(half3(toned(dot(colour, GREY))), 1);',
  colour: 'return half4(toned(colour), 1);',
  // A steep ramp, not a cut: edges stay smooth, and pencil and grey figures stay visible.
  bw: 'return half4(half3(smoothstep(0.5, 0.97, (dot(colour, GREY) - black) * gain)), 1);',
  // Ink lets its own colour through, so in the brightest channel only the print under it is dark.
  'no-pen': `
    half brightest = max(colour.r, colour.b);
    half tint = max(colour.r - colour.g - max(colour.g - colour.b, 0) * 2, colour.b - colour.g);
    half pen = smoothstep(0.03, 0.1, tint);
    half under = brightest + 3 * tint * smoothstep(0.25, 0.45, brightest);
    return half4(half3(toned(mix(dot(colour, GREY), under, pen))), 1);`,
};

/** One sample sees 2×2 pixels. A photo that shrinks further needs more, or thin lines break up. */
function sampling(samplesPerSide: number): string {
  if (samplesPerSide === 1) return 'photo.eval(at)';
  const offsets = Array.from({ length: samplesPerSide }, (_, index) =>
    ((index + 0.5) / samplesPerSide - 0.5).toFixed(4),
  );
  const samples = offsets.flatMap((y) => offsets.map((x) => `photo.eval(at + float2(${x}, ${y}))`));
  return `(${samples.join(' + ')}) / ${samples.length}`;
}

export function shaderSource(filter: ScanFilter, samplesPerSide: number): string {
  const onWhite = `
    half4 seen = ${sampling(samplesPerSide)};
    half3 colour = seen.rgb + (1 - seen.a);`;
  if (filter === 'original') {
    return `uniform shader photo;
      half4 main(float2 at) { ${onWhite} return half4(colour, 1); }`;
  }
  return `
    uniform shader photo;
    uniform shader paper;
    uniform half black;
    uniform half gain;
    uniform half depth;
    const half3 GREY = half3(0.25, 0.55, 0.2);
    ${['half', 'half3']
      .map(
        (type) => `${type} toned(${type} value) {
          ${type} level = saturate((value - black) * gain);
          return level * (1 - depth + depth * level);
        }`,
      )
      .join('\n')}
    half4 main(float2 at) {
      ${onWhite}
      colour /= paper.eval(at).rgb;
      ${EVENED[filter]}
    }`;
}
