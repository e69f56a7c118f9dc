// Picks the outline to crop by, or none where the whole photo is the safer answer.
import type { Steps } from '../steps';
import { gatherEvidence } from './evidence';
import { judge, type Verdict } from './judge';
import type { Outline } from './outlines';
import { FIELD } from './regions';
import { frameOf, overlap, overlapRatio } from './shapes';
import type { Survey } from './survey';
import network from './weights.json';

/** In log-odds: no crop is made that is more likely than this to lose content. */
const MAX_RISK = -1;
/** A crop that leads the whole photo by this much may risk a little more. */
const CLEAR_LEAD = 3;
const MAX_RISK_WITH_LEAD = -0.5;
/** In log-odds: how much likelier than the whole photo a crop must be, where there is doubt. */
const LEAD_FOR_PART_OF_A_PAGE = 1;
const LEAD_ON_PAPER_COLOUR = 2;
const FINALISTS = 8;

export function* chooseOutline(survey: Survey): Steps<Outline | undefined> {
  const judged: (Verdict & { outline: Outline })[] = [];
  for (const [index, evidence] of (yield* gatherEvidence(survey)).entries()) {
    const { merit, risk } = judge(network, evidence);
    judged.push({ merit, risk, outline: survey.outlines[index] });
    if (index % 8 === 0) yield;
  }
  const [whole, ...crops] = judged;
  const finalists = crops
    .filter(
      ({ merit, risk }) =>
        risk < (merit > whole.merit + CLEAR_LEAD ? MAX_RISK_WITH_LEAD : MAX_RISK),
    )
    .sort((a, b) => b.merit - a.merit)
    .slice(0, FINALISTS);
  const [favourite] = finalists;
  if (!favourite || favourite.merit < whole.merit + leadNeeded(favourite.outline, survey)) {
    return undefined;
  }

  // The one that overlaps most with the likely ones: a lone favourite gives way to a consensus.
  const frame = frameOf(survey.planes);
  const shapes = finalists.map(({ outline }) => overlap(outline.corners, frame));
  const agreement = shapes.map((shape) =>
    finalists.reduce(
      (sum, { merit }, other) =>
        sum + Math.exp(merit - favourite.merit) * overlapRatio(shape, shapes[other]),
      0,
    ),
  );
  return finalists[agreement.indexOf(Math.max(...agreement))]?.outline;
}

/** A box with the paper's own colour all round it may well be a table or a figure. */
function leadNeeded({ borders, corners }: Outline, { planes, totalsIn }: Survey): number {
  const [all, inside] = [totalsIn(frameOf(planes)), totalsIn(corners)];
  const outside = (field: number): number => Math.max(0, all[field] - inside[field]);
  const paperAround = outside(FIELD.paper) / (outside(FIELD.area) + 1);
  const isPartial = borders.some((border) => border.isFrame);
  return Math.max(LEAD_ON_PAPER_COLOUR * paperAround ** 2, isPartial ? LEAD_FOR_PART_OF_A_PAGE : 0);
}
