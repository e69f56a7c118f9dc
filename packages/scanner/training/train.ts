// Trains the network on generated scenes and writes src/detect/weights.json.
import { writeFileSync } from 'node:fs';
import { seededRandom } from '../testing/random';
import { arrangeScene } from '../testing/scenes/scene';
import { examplesFrom } from './examples';
import { learn } from './learn';

/** Tests and benchmarks use seeds outside this range. */
const FIRST_SEED = 800;
const SCENES = 4000;

const scenes = Array.from({ length: SCENES }).flatMap((_, index) => {
  if (index % 500 === 0) console.log(`Scene ${index} of ${SCENES}`);
  const photograph = arrangeScene({ seed: FIRST_SEED + index });
  return [examplesFrom(photograph()), examplesFrom(photograph())];
});
console.log('Learning');
const rounded = (_: string, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value;
writeFileSync(
  new URL('../src/detect/weights.json', import.meta.url),
  JSON.stringify(learn(scenes, seededRandom(1)), rounded),
);
