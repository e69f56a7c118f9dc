// npm test [-- STEP…]: every check, several at a time.
import { mkdirSync, rmSync } from 'node:fs';
import { mongodProgram } from '../../apps/api/src/database/program';
import { SetupError } from '../../apps/api/src/utils/SetupError';
import { secondsSince, withHeartbeat } from '../lib/processes';
import { LANES, REPORTS, STEPS, type Outcome, type Step } from '../lib/testSteps';

function chosenSteps(names: string[]): Step[] {
  const all = STEPS.map(({ name }) => name);
  const unknown = names.find((name) => !all.includes(name));
  if (unknown)
    throw new SetupError(`There is no step "${unknown}". Choose from: ${all.join(', ')}.`);
  return STEPS.filter(({ name }) => !names.length || names.includes(name));
}

async function runStep({ name, run }: Step): Promise<Outcome> {
  const start = Date.now();
  console.log(`▸ ${name}`);
  const outcome = await run().catch((error: Error) => ({
    passed: 0,
    failed: 1,
    output: error.message,
  }));
  const { passed, failed, output } = outcome;
  if (failed) console.log(output);
  const counts = failed ? `${failed} of ${passed + failed} wrong` : `${passed} ok`;
  console.log(`${failed ? '✗' : '✓'} ${name}: ${counts} (${secondsSince(start)})`);
  return outcome;
}

export default async function test(names: string[]): Promise<void> {
  const waiting = chosenSteps(names);
  const running = new Set<string>();
  const total = { passed: 0, failed: 0 };
  const failedSteps: string[] = [];
  rmSync(REPORTS, { recursive: true, force: true });
  mkdirSync(REPORTS, { recursive: true });
  await mongodProgram();

  async function lane(steps: Step[]): Promise<void> {
    for (let step = steps.shift(); step; step = steps.shift()) {
      running.add(step.name);
      const { passed, failed } = await runStep(step);
      running.delete(step.name);
      total.passed += passed;
      total.failed += failed;
      if (failed) failedSteps.push(step.name);
    }
  }

  const alone = waiting.filter(({ runsAlone }) => runsAlone);
  const others = waiting.filter(({ runsAlone }) => !runsAlone);
  const lanes = Promise.all(Array.from({ length: LANES }, () => lane(others))).then(() =>
    lane(alone),
  );
  await withHeartbeat(() => [...running].join(', '), lanes);
  if (failedSteps.length) console.log(`\nTo repeat: npm test -- ${failedSteps.join(' ')}`);
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed ? 1 : 0;
}
