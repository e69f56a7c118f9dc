// Weighs an outline's evidence with a small network, trained on generated scenes alone.
import type { Evidence } from './evidence';

/** For each output, its bias and then a weight for each input. */
export type Layer = number[][];

export interface Network {
  /** Reads each of the four sides alike. */
  side: Layer;
  /** Reads the sides' means, their maxima, and the evidence about the whole. */
  outline: Layer;
  /** Gives the merit and the risk. */
  verdict: Layer;
}

export interface Verdict {
  /** Ranks the outlines of one photo. */
  merit: number;
  /** The log-odds that cropping here loses content. */
  risk: number;
}

/** Every layer's output, which training needs too. */
export interface Workings extends Verdict {
  sides: number[][];
  pooled: number[];
  hidden: number[];
}

export function judge(network: Network, evidence: Evidence): Workings {
  const sides = evidence.sides.map((side) => apply(network.side, side, 0));
  const [a, b, c, d] = sides;
  const pooled = a
    .map((_, unit) => (a[unit] + b[unit] + c[unit] + d[unit]) / 4)
    .concat(
      a.map((_, unit) => Math.max(a[unit], b[unit], c[unit], d[unit])),
      evidence.whole,
    );
  const hidden = apply(network.outline, pooled, 0);
  const [merit, risk] = apply(network.verdict, hidden, -Infinity);
  return { sides, pooled, hidden, merit, risk };
}

function apply(layer: Layer, inputs: number[], floor: number): number[] {
  const count = inputs.length;
  return layer.map((weights) => {
    let sum = weights[0];
    let at = 0;
    // Four at a time: without a JIT, the loop itself costs as much as a multiplication.
    while (at + 4 <= count) {
      sum += inputs[at++] * weights[at] + inputs[at++] * weights[at];
      sum += inputs[at++] * weights[at] + inputs[at++] * weights[at];
    }
    while (at < count) sum += inputs[at++] * weights[at];
    return sum > floor ? sum : floor;
  });
}
