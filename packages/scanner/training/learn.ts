// Fits the network by gradient descent (Adam with weight decay), a scene at a time.
import type { Evidence } from '../src/detect/evidence';
import { judge, type Layer, type Network, type Workings } from '../src/detect/judge';
import type { Random } from '../testing/random';
import { evidenceOf, type Example } from './examples';

const SIDE_UNITS = 24;
const OUTLINE_UNITS = 40;
const EPOCHS = 26;
const SCENES_PER_STEP = 16;
const LEARNING_RATE = 0.006;
const WEIGHT_DECAY = 0.01;
/** Real photos never measure quite like generated ones, so no single number may be trusted. */
const JITTER = 0.1;
/** Outlines this much less worthy than the best are wanted e times less. */
const TEMPERATURE = 0.02;
const REGRET_WEIGHT = 4;
const RISK_WEIGHT = 3;
/** Each visit to a scene takes this many of the worthiest, of the last favourites, and at random. */
const PICKS = { worthiest: 3, favourites: 10, random: 12 };

const LAYERS = ['side', 'outline', 'verdict'] as const;

export function learn(scenes: Example[][], random: Random): Network {
  const { sides, whole } = evidenceOf(scenes[0][0]);
  const build = (weight: (inputs: number) => number): Network => {
    const layer = (outputs: number, inputs: number): Layer =>
      Array.from({ length: outputs }, () =>
        Array.from({ length: inputs + 1 }, () => weight(inputs)),
      );
    return {
      side: layer(SIDE_UNITS, sides[0].length),
      outline: layer(OUTLINE_UNITS, 2 * SIDE_UNITS + whole.length),
      verdict: layer(2, OUTLINE_UNITS),
    };
  };
  const network = build((inputs) => random.between(-2, 2) / Math.sqrt(inputs));
  const [slopes, momentum, variance] = [0, 0, 1e-3].map((start) => build(() => start));
  const merits = scenes.map((examples) => examples.map((_, index) => -index));
  const noise = Array.from({ length: 65_521 }, () => random.between(-JITTER, JITTER));
  let drawn = 0;
  const jitter = (): number => noise[(drawn = (drawn + 1) % noise.length)];

  const visits = EPOCHS * scenes.length;
  for (let visit = 1; visit <= visits; visit++) {
    const scene = random.whole(0, scenes.length - 1);
    const picked = pick(scenes[scene], merits[scene], random);
    const examples = picked.map((index) => scenes[scene][index]);
    const evidence = examples.map((example) => evidenceOf(example, jitter));
    const workings = evidence.map((item) => judge(network, item));
    errorsOf(examples, workings).forEach((errors, index) => {
      merits[scene][picked[index]] = 1000 + workings[index].merit;
      if (Math.abs(errors[0]) + Math.abs(errors[1]) < 0.002) return;
      backPropagate(network, slopes, evidence[index], workings[index], errors);
    });
    if (visit % SCENES_PER_STEP === 0) {
      const rate = (LEARNING_RATE * (1 + Math.cos((Math.PI * visit) / visits))) / 2;
      descend(network, slopes, momentum, variance, rate);
    }
  }
  return network;
}

function pick(examples: Example[], merits: number[], random: Random): number[] {
  const best = (value: (index: number) => number, count: number): number[] =>
    [...examples.keys()].sort((a, b) => value(b) - value(a)).slice(0, count);
  const picked = new Set([
    0,
    ...best((index) => examples[index].worth, PICKS.worthiest),
    ...best((index) => merits[index], PICKS.favourites),
    ...Array.from({ length: PICKS.random }, () => random.whole(0, examples.length - 1)),
  ]);
  return [...picked];
}

/** The loss's slope by each outline's merit and risk: ranking, expected regret and risk terms. */
function errorsOf(examples: Example[], workings: Workings[]): number[][] {
  const chosen = softmax(workings.map(({ merit }) => merit));
  const wanted = softmax(examples.map(({ worth }) => worth / TEMPERATURE));
  const expected = examples.reduce((sum, { worth }, index) => sum + worth * chosen[index], 0);
  return examples.map(({ worth, losesContent }, index) => {
    const regret = chosen[index] * (expected - worth);
    const feared = 1 / (1 + Math.exp(-workings[index].risk));
    // The risk matters most for the outlines that would be chosen.
    const attention = (chosen[index] + 1 / examples.length) / 2;
    return [
      chosen[index] - wanted[index] + REGRET_WEIGHT * regret,
      RISK_WEIGHT * attention * (feared - Number(losesContent)),
    ];
  });
}

function softmax(values: number[]): number[] {
  const most = Math.max(...values);
  const powers = values.map((value) => Math.exp(value - most));
  const total = powers.reduce((sum, power) => sum + power, 0);
  return powers.map((power) => power / total);
}

function backPropagate(
  network: Network,
  slopes: Network,
  evidence: Evidence,
  { sides, pooled, hidden }: Workings,
  errors: number[],
): void {
  const through = (name: keyof Network, inputs: number[], outputErrors: number[]): number[] => {
    const inputErrors = name === 'side' ? [] : inputs.map(() => 0);
    outputErrors.forEach((error, unit) => {
      if (error === 0) return;
      const [weights, slope] = [network[name][unit], slopes[name][unit]];
      slope[0] += error;
      for (let index = 0; index < inputs.length; index++) slope[index + 1] += error * inputs[index];
      for (let index = 0; index < inputErrors.length; index++)
        inputErrors[index] += error * weights[index + 1];
    });
    return inputErrors;
  };
  const hiddenErrors = through('verdict', hidden, errors).map((error, unit) =>
    hidden[unit] > 0 ? error : 0,
  );
  const pooledErrors = through('outline', pooled, hiddenErrors);
  sides.forEach((outputs, side) => {
    const sideErrors = outputs.map((output, unit) => {
      if (output === 0) return 0;
      const isLargest = output === pooled[SIDE_UNITS + unit];
      return pooledErrors[unit] / 4 + (isLargest ? pooledErrors[SIDE_UNITS + unit] : 0);
    });
    through('side', evidence.sides[side], sideErrors);
  });
}

function descend(
  network: Network,
  slopes: Network,
  momentum: Network,
  variance: Network,
  rate: number,
): void {
  for (const name of LAYERS) {
    network[name].forEach((weights, unit) => {
      const [slope, mean, spread] = [slopes, momentum, variance].map((part) => part[name][unit]);
      for (let index = 0; index < weights.length; index++) {
        mean[index] += 0.1 * (slope[index] - mean[index]);
        spread[index] += 0.01 * (slope[index] ** 2 - spread[index]);
        const step = mean[index] / (Math.sqrt(spread[index]) + 1e-6);
        weights[index] -= rate * (step + WEIGHT_DECAY * weights[index]);
        slope[index] = 0;
      }
    });
  }
}
