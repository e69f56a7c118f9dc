// What else can be done to the page on show, the crop editor among it.
import { turnedClockwise } from '@mistake-journal/scanner';
import { LIMITS } from '@mistake-journal/shared';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileCheck from 'lucide-react-native/icons/file-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Batch } from '../../features/capture/batch';
import type { Picking } from '../../features/capture/usePicking';
import { coverInside, rectOf, WHOLE_IMAGE } from '../../features/covers/shapes';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { placePhoto } from '../../features/drafts/photoEdits';
import { showProblem } from '../../lib/toast';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';
import { PageCrop } from './PageCrop';

interface Props {
  draft: OpenDraft<Batch>;
  picking: Picking;
  opened?: 'menu' | 'crop';
  onOpen: (opened: undefined) => void;
  onScheme: () => Promise<void>;
}

export function PageMenu({ draft, picking, opened, onOpen, onScheme }: Props): ReactNode {
  const { index, page, markup, selected } = picking;
  const { photos } = draft.state;
  const photo = photos[index];
  const title = `Page ${index + 1} of ${photos.length}`;
  const close = (): void => onOpen(undefined);

  if (opened === 'crop') return <PageCrop {...{ title, photo, picking }} onClose={close} />;
  if (opened !== 'menu') return null;

  function addCover(): void {
    const cover = coverInside((selected && rectOf(markup, selected)) ?? WHOLE_IMAGE);
    picking.change(
      { ...markup, covers: [...markup.covers, cover] },
      { kind: 'cover', index: markup.covers.length },
    );
  }

  function move(by: number): void {
    placePhoto(draft, photo, index + by);
    draft.update({ shownPage: photo.key });
  }

  const choices = [
    {
      label: 'Add more pages',
      icon: Camera,
      run: () => draft.update({ step: 'camera', shownPage: undefined }),
    },
    { label: 'Add mark scheme', icon: FileCheck, run: onScheme },
    {
      label: 'Box the whole page',
      icon: SquareDashed,
      isOff: !page,
      run: () => picking.addBox(WHOLE_IMAGE),
    },
    {
      label: 'Add a cover',
      icon: EyeOff,
      isOff: !page || markup.covers.length >= LIMITS.coversPerImage,
      run: addCover,
    },
    {
      label: 'Rotate',
      icon: RotateCw,
      isOff: !page,
      run: () => picking.rescan(turnedClockwise).catch(showProblem),
    },
    { label: 'Move earlier', icon: ArrowLeft, isOff: index === 0, run: () => move(-1) },
    {
      label: 'Move later',
      icon: ArrowRight,
      isOff: index === photos.length - 1,
      run: () => move(1),
    },
    { label: 'Remove this page', icon: Trash, run: picking.removePage },
  ];
  return (
    <Sheet title={title} onClose={close}>
      <View>
        {choices.map(({ label, icon, isOff, run }) => (
          <TextButton
            key={label}
            label={label}
            icon={icon}
            tone={run === picking.removePage ? 'rose' : 'plain'}
            disabled={isOff}
            onPress={() => {
              // iOS cannot open its file picker over a sheet that is closing.
              if (run === onScheme) return onScheme().then(close);
              close();
              void run();
            }}
            style={styles.choice}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: 48, justifyContent: 'flex-start', gap: 12 },
});
