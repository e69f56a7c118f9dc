// Corrects which handwriting is hidden on one image. Mount it to show it.
import {
  pathAfterAnswer,
  type Hiding,
  type ImageInfo,
  type QuestionImage,
} from '@mistake-journal/shared';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pen from 'lucide-react-native/icons/pen';
import PenOff from 'lucide-react-native/icons/pen-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCorrecting, type Correcting } from '../../features/hiding/useCorrecting';
import { useMeasured } from '../../features/images/useMeasured';
import { MarkupCanvas } from '../covers/MarkupCanvas';
import { Tools } from '../covers/ToolRow';
import type { IconButtonProps } from '../IconButton';
import { Overlay } from '../Overlay';
import { PhotoScreen } from '../PhotoScreen';
import { TaskButton } from '../TaskButton';
import { Hint } from '../Text';
import { ToggleRow } from '../ToggleRow';
import { UndoButton } from '../UndoButton';
import { useDiscardGuard } from '../useDiscardGuard';
import { WritingLayer } from './WritingLayer';

const TITLE = 'Handwriting';
export const HANDWRITING_TOOL = { icon: PenOff, label: 'Hidden writing', caption: 'Writing' };
const NO_MARKUP = { covers: [], frames: [] };

interface Props {
  image: QuestionImage;
  /** What the switch applies to, where that is more than this image. */
  scope?: string;
  /** The editor closes once this has succeeded, and stays open with the problem if it fails. */
  onSave: (image: ImageInfo, hiding: Hiding) => Promise<void> | void;
  onClose: () => void;
}

function hintFor({ isOn, picture }: Correcting, hides: boolean): string {
  if (!isOn) return 'The handwriting stays in view.';
  if (picture.stage === 'finding') return 'Looking for handwriting…';
  if (picture.stage === 'failed') return 'The handwriting could not be found. Try again later.';
  return `Tap a stroke to switch it, or brush to ${hides ? 'hide' : 'bring back'}.`;
}

export function WritingEditor(props: Props): ReactNode {
  const image = useMeasured(props.image);
  return image && <Editor {...props} image={image} />;
}

function Editor({ image, scope, onSave, onClose }: Props & { image: ImageInfo }): ReactNode {
  const [hides, setHides] = useState(true);
  const [isPreviewing, setPreviewing] = useState(false);
  const correcting = useCorrecting(image, isPreviewing ? 'blank' : 'tint');
  const { hiding, isOn, picture, canUndo } = correcting;
  const disabled = !isOn || !picture.groundwork;
  const message = 'The handwriting stays hidden as it was before.';
  const guard = useDiscardGuard({ isChanged: canUndo, message, onClose });

  async function save(): Promise<void> {
    const finished = await correcting.finished();
    if (finished !== image.hiding) await onSave(image, finished);
    onClose();
  }

  const brush = (icon: typeof Pen, label: string, does: boolean): IconButtonProps => ({
    ...{ icon, label, disabled, role: 'radio', isOn: hides === does },
    onPress: () => setHides(does),
  });
  const tools: IconButtonProps[] = [
    brush(Eraser, 'Hide', true),
    brush(Pen, 'Bring back', false),
    {
      icon: Eye,
      label: 'Preview',
      disabled,
      isOn: isPreviewing,
      onPress: () => setPreviewing(!isPreviewing),
    },
  ];
  if (picture.groundwork?.optionMarks) {
    tools.push({
      icon: ListChecks,
      label: 'Redraw the option marks alike',
      caption: 'Options',
      isOn: Boolean(hiding.redrawsOptions),
      onPress() {
        correcting.set({ redrawsOptions: !hiding.redrawsOptions });
        setPreviewing(true);
      },
    });
  }
  const footer = (
    <View style={styles.footer}>
      <Tools buttons={tools} />
      <ToggleRow
        label="Hide handwriting"
        detail={scope}
        isOn={isOn}
        onChange={(on) => correcting.set({ isOn: on })}
      />
      <TaskButton label="Done" onPress={save} />
    </View>
  );

  return (
    <Overlay label={TITLE} onClose={guard.leave}>
      <PhotoScreen
        title={TITLE}
        leave="close"
        onLeave={guard.leave}
        actions={<UndoButton disabled={!canUndo} onPress={correcting.undo} />}
        footer={footer}
      >
        <MarkupCanvas
          image={{ ...image, path: pathAfterAnswer(image), hiding: undefined }}
          label="The photo with its handwriting"
          markup={NO_MARKUP}
          tool="brush"
          onChange={({ covers: [stroke] }) => !disabled && correcting.stroke(stroke, hides)}
          onSelect={() => {}}
          under={() => <WritingLayer uri={picture.uri} />}
          fillsWidth
          bar={
            <Hint role="status" style={styles.hint}>
              {hintFor(correcting, hides)}
            </Hint>
          }
        />
      </PhotoScreen>
      {guard.question}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, paddingLeft: 8 },
  footer: { width: '100%', maxWidth: 720, alignSelf: 'center', gap: 4 },
});
