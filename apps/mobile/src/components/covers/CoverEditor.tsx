// Hides the answer on one image. Mount it to show it.
import { LIMITS, type ImageInfo, type QuestionImage } from '@mistake-journal/shared';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  coverInside,
  WHOLE_IMAGE,
  without,
  type Markup,
  type Target,
} from '../../features/covers/shapes';
import type { Tool } from '../../features/covers/touches';
import { useMeasured } from '../../features/images/useMeasured';
import { useUndoable } from '../../features/undo/useUndo';
import { Overlay } from '../Overlay';
import { PhotoScreen } from '../PhotoScreen';
import { TaskButton } from '../TaskButton';
import { Hint } from '../Text';
import { UndoButton } from '../UndoButton';
import { useDiscardGuard } from '../useDiscardGuard';
import { MarkupCanvas } from './MarkupCanvas';
import { drawingTools, Tools } from './ToolRow';

const TITLE = 'Cover the answer';

interface Props {
  image: QuestionImage;
  /** The editor closes once this has succeeded, and stays open with the problem if it fails. */
  onSave: (image: ImageInfo) => Promise<void> | void;
  onClose: () => void;
}

export function CoverEditor({ image: given, onSave, onClose }: Props): ReactNode {
  const [opened] = useState(given);
  const image = useMeasured(opened);
  const { value: covers, ...history } = useUndoable(opened.covers);
  const [selected, setSelected] = useState<Target>();
  const [tool, setTool] = useState<Tool>('cover');
  const markup = { covers, frames: [] };
  const isChanged = covers !== opened.covers;

  function change(next: Markup, target?: Target): void {
    history.change(() => next.covers);
    setSelected(target);
  }

  function addCover(): void {
    setTool('cover');
    change(
      { ...markup, covers: [...covers, coverInside(WHOLE_IMAGE)] },
      { kind: 'cover', index: covers.length },
    );
  }

  function undo(): void {
    history.undo();
    setSelected(undefined);
  }

  async function save(): Promise<void> {
    if (image && isChanged) await onSave({ ...image, covers });
    onClose();
  }

  const remove = (): void => selected && change(without(markup, selected));
  const isFull = covers.length >= LIMITS.coversPerImage;
  const message = 'The image keeps the covers that it had before.';
  const guard = useDiscardGuard({ isChanged, message, onClose });
  const footer = (
    <>
      <Tools
        buttons={[
          ...drawingTools(['cover', 'brush'], tool, setTool),
          { icon: Plus, label: 'Add a cover', caption: 'Add', disabled: isFull, onPress: addCover },
          { icon: Trash, label: 'Remove', disabled: !selected, onPress: remove },
        ]}
      />
      <TaskButton label="Done" onPress={save} />
    </>
  );
  return (
    <Overlay label={TITLE} onClose={guard.leave}>
      <PhotoScreen
        title={TITLE}
        leave="close"
        onLeave={guard.leave}
        actions={<UndoButton disabled={!history.canUndo} onPress={undo} />}
        footer={footer}
      >
        {image && (
          <MarkupCanvas
            image={image}
            label="The question"
            markup={markup}
            selected={selected}
            tool={tool}
            onChange={change}
            onSelect={setSelected}
            bar={
              <Hint style={styles.hint}>
                {tool === 'brush'
                  ? 'Paint over what should stay hidden.'
                  : 'Drag over what should stay hidden.'}
              </Hint>
            }
          />
        )}
      </PhotoScreen>
      {guard.question}
    </Overlay>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1, paddingLeft: 8 } });
