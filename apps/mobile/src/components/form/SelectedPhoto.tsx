// The form's selected photo, large, with all that can be done to it.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crop from 'lucide-react-native/icons/crop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { readyImages, type DraftPhoto } from '../../features/drafts/draft';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { changePhoto, placePhoto, removePhoto, turnPhoto } from '../../features/drafts/photoEdits';
import { toggleAnswer } from '../../features/form/formPhotos';
import { draftHiding } from '../../features/hiding/switchHiding';
import { isMeasured } from '../../features/images/measure';
import { showProblem } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { CoverEditor } from '../covers/CoverEditor';
import { Tools } from '../covers/ToolRow';
import { Preparing } from '../drafts/Preparing';
import { HANDWRITING_TOOL, WritingEditor } from '../hiding/WritingEditor';
import { WritingTint } from '../hiding/WritingLayer';
import { CoveredImage, sizeOf } from '../images/CoveredImage';
import { ImageViewer } from '../images/ImageViewer';
import { Stepper } from '../Stepper';
import { Tappable } from '../Tappable';
import { Hint } from '../Text';
import { ScanPhoto } from './ScanPhoto';

const PREVIEW_HEIGHT = 200;
const MOVES = {
  back: { icon: ArrowLeft, label: 'Move earlier' },
  on: { icon: ArrowRight, label: 'Move later' },
};

interface Props {
  draft: OpenDraft;
  photo: DraftPhoto;
  /** The photos that the viewer may step through. */
  shown: readonly DraftPhoto[];
  onSelect: (key: string) => void;
}

export function SelectedPhoto({ draft, photo, shown, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState<'viewer' | 'crop' | 'covers' | 'writing'>();
  const { photos } = draft.state;
  const { key, image } = photo;
  const index = photos.indexOf(photo);
  const images = readyImages(shown);
  const { width, height } = (image && sizeOf(image)) ?? { width: 1, height: 1 };
  const disabled = !image || photo.isBusy;
  const close = (): void => setOpen(undefined);

  function moveTo(place: number): void {
    onSelect(key);
    placePhoto(draft, photo, place);
  }

  const opening = (view: typeof open) => () => setOpen(view);
  const turn = (): void => void turnPhoto(draft, photo).catch(showProblem);
  const remove = (): void => removePhoto(draft, photo, `Image ${index + 1} removed.`);
  const tools = [
    { icon: Crop, label: 'Crop and clean', caption: 'Crop', disabled, onPress: opening('crop') },
    { icon: RotateCw, label: 'Rotate', repeats: true, disabled, onPress: turn },
    {
      ...HANDWRITING_TOOL,
      disabled: disabled || image?.role === 'answer',
      onPress: opening('writing'),
    },
    { icon: EyeOff, label: 'Cover', disabled, onPress: opening('covers') },
    {
      icon: CircleCheck,
      label: 'Answer photo',
      caption: 'Answer',
      isOn: image?.role === 'answer',
      disabled,
      onPress: () => void toggleAnswer(draft, photo).catch(showProblem),
    },
    { icon: Trash, label: 'Remove', onPress: remove },
  ];
  return (
    <View>
      {image ? (
        <Tappable
          aria-label={`View image ${index + 1}`}
          onPress={opening('viewer')}
          style={styles.preview}
        >
          <CoveredImage
            image={image}
            isCovered
            isEditing
            style={{ maxWidth: (PREVIEW_HEIGHT * width) / height }}
          >
            {isMeasured(image) && !image.hidden && <WritingTint image={image} />}
          </CoveredImage>
        </Tappable>
      ) : (
        <View style={styles.preview}>{!photo.problem && <Preparing message="Preparing…" />}</View>
      )}
      <Tools buttons={tools} />
      {photos.length > 1 && (
        <View style={styles.order}>
          <Stepper {...MOVES} index={index} count={photos.length} onStep={moveTo}>
            <Hint>Change its place</Hint>
          </Stepper>
        </View>
      )}
      {image && open === 'viewer' && (
        <ImageViewer
          images={images}
          startAt={images.indexOf(image)}
          isCovered
          isEditing
          onClose={close}
        />
      )}
      {image && open === 'writing' && (
        <WritingEditor
          image={image}
          scope={images.length > 1 ? 'On every image of this question' : undefined}
          onSave={(edited, hiding) => draftHiding(draft, edited, hiding)}
          onClose={close}
        />
      )}
      {image && open === 'covers' && (
        <CoverEditor
          image={image}
          onSave={(covered) => changePhoto(draft, key, { image: covered })}
          onClose={close}
        />
      )}
      {image && open === 'crop' && (
        <ScanPhoto {...{ draft, photo, image }} onDone={close} onCancel={close} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ centred, colours, radii, row, spacing }) => ({
  preview: {
    ...centred,
    height: PREVIEW_HEIGHT + 2 * spacing.sm,
    padding: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colours.tones.plain.wash,
    overflow: 'hidden',
  },
  order: { ...row, justifyContent: 'center' },
}));
