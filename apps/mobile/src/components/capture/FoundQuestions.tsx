// The questions found on a page, as unseen buttons for a keyboard or a screen reader. Reading the
// page this early also lets the first tap answer at once.
import type { Rect } from '@mistake-journal/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Batch } from '../../features/capture/batch';
import { layoutOf } from '../../features/capture/pageWork';
import { isPage, type Page } from '../../features/capture/plan';
import type { Picking } from '../../features/capture/usePicking';
import { centreOf, holds } from '../../features/covers/shapes';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { logged } from '../../lib/log';
import { placedAt } from '../covers/ShapeOutline';

interface Props {
  draft: OpenDraft<Batch>;
  page: Page;
  picking: Picking;
}

export function FoundQuestions({ draft, page, picking }: Props): ReactNode {
  const [blocks, setBlocks] = useState<readonly Rect[]>([]);
  const next = draft.state.photos.at(picking.index + 1);
  useEffect(() => {
    // A tap meets any failure again, and reports it.
    layoutOf(draft, page).then(
      (layout) => setBlocks(layout.blocks),
      logged('Reading a page failed'),
    );
    if (next && isPage(next)) layoutOf(draft, next).catch(logged('Reading ahead failed'));
  }, [draft, page, next]);

  return blocks.map((block, index) =>
    picking.markup.frames.some(({ rect }) => holds(rect, centreOf(block))) ? null : (
      <Pressable
        key={index}
        role="button"
        aria-label={`Box block ${index + 1} of ${blocks.length}`}
        onPress={() => picking.addBox(block)}
        style={placedAt(block)}
      />
    ),
  );
}
