// The four filters, as Skia shaders that read each pixel of the photo once.
import type { ScanFilter } from '@mistake-journal/shared';

/** Each body has the pixel as `seen`, the `blank` paper there, and `colour`, their ratio. */
const EVENED: Record<Exclude<ScanFilter, 'original'>, string> = {
  clean: 'return half4(half3(toned(dot(colour, GREY))), 1);',
  colour: 'return half4(toned(colour), 1);',
  // A steep ramp, not a cut: edges stay smooth, and pencil and grey figures stay visible.
  bw: 'return half4(half3(saturate((dot(colour, GREY) - black) * gain * 1.6 - 0.57)), 1);',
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
    half4 sampled = ${sampling(samplesPerSide)};
    half3 seen = sampled.rgb + (1 - sampled.a);`;
  if (filter === 'original') {
    return `uniform shader photo;
      half4 main(float2 at) { ${onWhite} return half4(seen, 1); }`;
  }
  return `
    uniform shader photo;
    uniform shader paper;
    uniform half black;
    uniform half gain;
    uniform half depth;
    const half3 GREY = half3(0.25, 0.63, 0.12);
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
      half3 blank = paper.eval(at).rgb;
      half3 colour = seen / blank;
      ${EVENED[filter]}
    }`;
}
