// The questions found on a page, each with a faint outline and its number until it is picked.
// Fingers go through them to the canvas; they are buttons for a keyboard or a screen reader.
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { takesIn } from '../../features/capture/found';
import type { Picking } from '../../features/capture/usePicking';
import { centreOf } from '../../features/covers/rects';
import { NumberBadge, OutlineLine, placedAt } from '../covers/ShapeOutline';

export function FoundQuestions({ picking, zoom }: { picking: Picking; zoom: number }): ReactNode {
  const { findings, markup, pickAt } = picking;
  return findings?.questions.map(({ box, number, index }) =>
    markup.frames.some(({ rect }) => takesIn(rect, box)) ? null : (
      <Pressable
        key={index}
        role="button"
        aria-label={number ? `Pick question ${number}` : `Pick paragraph ${index + 1}`}
        onPress={() => pickAt(centreOf(box))}
        style={placedAt(box)}
      >
        <OutlineLine isFaint zoom={zoom} />
        <NumberBadge isFaint text={number ?? '+'} zoom={zoom} />
      </Pressable>
    ),
  );
}
