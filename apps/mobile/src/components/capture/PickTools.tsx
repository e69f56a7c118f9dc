// The tools under the page: three that draw, and three for the selected box or cover.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { questionNear, type PlacedBox } from '../../features/capture/boxes';
import type { Picking } from '../../features/capture/usePicking';
import { without } from '../../features/covers/shapes';
import type { Tool } from '../../features/covers/touches';
import type { DraftPhoto } from '../../features/drafts/draft';
import { showToast } from '../../lib/toast';
import { drawingTools, Tools } from '../covers/ToolRow';
import { JoinSheet } from './JoinSheet';

interface Props {
  photos: DraftPhoto[];
  picking: Picking;
  placed: PlacedBox[];
  tool: Tool;
  onTool: (tool: Tool) => void;
}

export function PickTools({ photos, picking, placed, tool, onTool }: Props): ReactNode {
  const [isJoining, setJoining] = useState(false);
  const { selected, markup } = picking;
  const box = placed.find(({ id }) => selected?.kind === 'frame' && id === selected.id);
  const near = box && questionNear(placed, box.id);

  function toggleAnswer(): void {
    if (!box || !near) return showToast('Box the question first, then its answer.');
    if (box.role === 'answer') return picking.join(box.id, [], 'question');
    picking.join(box.id, box.partOf.length > 0 ? box.partOf : [near.id], 'answer');
  }

  function startJoining(): void {
    if (near) setJoining(true);
    else showToast('Box the other part too, then join the two.');
  }

  const remove = (): void => selected && picking.change(without(markup, selected));
  const isAnswer = box?.role === 'answer';
  return (
    <>
      <Tools
        buttons={[
          ...drawingTools(['box', 'cover', 'brush'], tool, onTool),
          { icon: Link, label: 'Join', disabled: !box, onPress: startJoining },
          {
            icon: CircleCheck,
            label: 'Answer',
            isOn: isAnswer,
            disabled: !box,
            onPress: toggleAnswer,
          },
          { icon: Trash, label: 'Remove', disabled: !selected, onPress: remove },
        ]}
      />
      {isJoining && box && (
        <JoinSheet
          box={box}
          placed={placed}
          photos={photos}
          onJoin={(partOf) => picking.join(box.id, partOf, box.role)}
          onClose={() => setJoining(false)}
        />
      )}
    </>
  );
}
