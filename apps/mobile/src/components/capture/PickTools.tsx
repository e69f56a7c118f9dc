// The tools under the page: three that draw, the handwriting's editor, and three for the selected box or cover.
import type { ImageRole } from '@mistake-journal/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ownerOfAnswer } from '../../features/capture/answerOwner';
import { isQuestion } from '../../features/capture/boxes';
import type { Picking } from '../../features/capture/usePicking';
import { without } from '../../features/covers/shapes';
import type { Tool } from '../../features/covers/touches';
import type { DraftPhoto } from '../../features/drafts/draft';
import { showToast } from '../../lib/toast';
import { drawingTools, Tools } from '../covers/ToolRow';
import { HANDWRITING_TOOL } from '../hiding/WritingEditor';
import { JoinSheet } from './JoinSheet';

interface Props {
  photos: DraftPhoto[];
  picking: Picking;
  tool: Tool;
  onTool: (tool: Tool) => void;
  onHandwriting: () => void;
}

export function PickTools({ photos, picking, tool, onTool, onHandwriting }: Props): ReactNode {
  const [asking, ask] = useState<ImageRole>();
  const { selected, markup, placed } = picking;
  const box = placed.find(({ id }) => selected?.kind === 'frame' && id === selected.id);
  const hasOthers = placed.some((other) => isQuestion(other) && other.id !== box?.id);

  function makeAnswer(): void {
    if (!box || !hasOthers) return showToast('Pick the question first, then box its answer.');
    if (box.role === 'answer') return ask('answer');
    const owners = isQuestion(box) ? ownerOfAnswer(placed, box)?.id : box.partOf;
    if (owners) picking.join(box.id, [owners].flat(), 'answer');
    else ask('answer');
  }

  function startJoining(): void {
    if (hasOthers) ask(box?.role);
    else showToast('Box the other part too, then join the two.');
  }

  const remove = (): void => selected && picking.change(without(markup, selected));
  const isAnswer = box?.role === 'answer';
  return (
    <>
      <Tools
        buttons={[
          ...drawingTools(['box', 'cover', 'brush'], tool, onTool),
          { ...HANDWRITING_TOOL, disabled: !picking.page, onPress: onHandwriting },
          { icon: Link, label: 'Join', disabled: !box, onPress: startJoining },
          {
            icon: CircleCheck,
            label: 'Answer',
            isOn: isAnswer,
            disabled: !box,
            onPress: makeAnswer,
          },
          { icon: Trash, label: 'Remove', disabled: !selected, onPress: remove },
        ]}
      />
      {asking && box && (
        <JoinSheet
          box={box}
          role={asking}
          placed={placed}
          photos={photos}
          onJoin={(partOf) => picking.join(box.id, partOf, asking)}
          onClose={() => ask(undefined)}
        />
      )}
    </>
  );
}
