// "Add mark scheme" for the questions that have been picked and are not yet saved.
import { LIMITS } from '@mistake-journal/shared';
import type { Batch } from '../../features/capture/batch';
import { describeBox, isQuestion, type PlacedBox } from '../../features/capture/boxes';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useMarkScheme } from './MarkScheme';

export function useBatchScheme(
  draft: OpenDraft<Batch>,
  placed: PlacedBox[],
): ReturnType<typeof useMarkScheme> {
  return useMarkScheme({
    draft,
    asked: placed.filter(isQuestion).map((box) => ({
      id: box.id,
      number: box.found?.number,
      title: [describeBox(box).label, box.found?.words].filter(Boolean).join(' · '),
      room:
        LIMITS.imagesPerQuestion -
        1 -
        placed.filter(({ partOf }) => partOf.includes(box.id)).length,
    })),
    onAttach(matches) {
      const attached = Object.fromEntries(matches.map(({ id, images }) => [id, images]));
      draft.update({ schemeAnswers: { ...draft.state.schemeAnswers, ...attached } });
    },
  });
}
