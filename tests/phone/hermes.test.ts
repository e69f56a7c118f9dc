// Phones run the scanner's analysis and the shared rules in Hermes, which must agree with Node.
import { examPage, photographed, smallCopy } from '@mistake-journal/scanner/testing';
import { A_MORNING, aJournal, aQuestion } from '@mistake-journal/shared/testing';
import { describe, expect, test } from 'vitest';
import { DETECTION_LONG_EDGE } from '../../packages/scanner/src/detect/findPage';
import { LIGHTING_LONG_EDGE } from '../../packages/scanner/src/light/lighting';
import { SKEW_LONG_EDGE } from '../../packages/scanner/src/text/findSkew';
import analyse from './support/analysis';
import { hasHermes, inHermes } from './support/hermes';
import applyRules from './support/rules';

const moduleNamed = (name) => new URL(`./support/${name}.ts`, import.meta.url);

/** The engines' sines and logarithms may differ in the last digit. */
const rounded = (value) =>
  JSON.parse(
    JSON.stringify(value, (_key, part) =>
      typeof part === 'number' ? Number(part.toFixed(6)) : part,
    ),
  );

// Hermes has no build for Linux on Arm.
describe.runIf(hasHermes)('in Hermes', { timeout: 300_000 }, () => {
  test('the scanner finds the same page, slope and light', async () => {
    const page = await examPage({ seed: 3, width: 900 });
    const { jpeg } = await photographed(page, { width: 900, height: 1200 });
    const copy = async (longEdge) => {
      const { data, ...size } = await smallCopy(jpeg, longEdge);
      return { ...size, data: Array.from(data) };
    };
    const input = {
      page: await copy(DETECTION_LONG_EDGE),
      text: await copy(SKEW_LONG_EDGE),
      light: await copy(LIGHTING_LONG_EDGE),
    };
    const inNode = analyse(input);
    expect(inNode.corners).toHaveLength(4);
    expect(rounded(await inHermes(moduleNamed('analysis'), input))).toEqual(rounded(inNode));
  });

  test('the rules give the same schedules, lists, merges and words', async () => {
    const timezone = 'Etc/GMT-9';
    const { questions, reviewLogs } = aJournal(30);
    const input = {
      questions: [...questions, aQuestion()],
      reviewLogs: reviewLogs.map((log) => ({ ...log, timezone })),
      moment: { now: A_MORNING, timezone },
      texts: [
        '＃Élève، Straße',
        '이차 방정식、二次 函数',
        'DNA הוּא חומר',
        'x² ≠ 3x + 4',
        'Unit 1 1',
      ],
    };
    const inNode = applyRules(input);
    expect(inNode.today.length).toBeGreaterThan(1);
    expect(rounded(await inHermes(moduleNamed('rules'), input))).toEqual(rounded(inNode));
  });
});
