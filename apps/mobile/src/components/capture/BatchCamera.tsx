// Takes page after page. Each is prepared behind the viewfinder while the next is being lined up.
import { counted } from '@mistake-journal/shared';
import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import type { Batch } from '../../features/capture/batch';
import { addPhotos, pickInto, requireRoom } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { removePhoto } from '../../features/drafts/photoEdits';
import { useDraftState } from '../../features/drafts/useDraft';
import { showProblem } from '../../lib/toast';
import { CameraStage } from '../camera/CameraStage';
import { PhotoTrouble } from '../drafts/PhotoTrouble';
import { goBack } from '../Screen';
import { Segmented } from '../Segmented';
import { TextButton } from '../TextButton';
import { LastShot } from '../camera/LastShot';

const MODES = [
  { value: false, label: 'Photo' },
  { value: true, label: 'Scan' },
];

interface Props {
  draft: OpenDraft<Batch>;
  onPicked: (keys: string[]) => void;
  onFiles: () => void;
}

export function BatchCamera({ draft, onPicked, onFiles }: Props): ReactNode {
  const { photos, isScan } = useDraftState(draft);
  const last = photos.at(-1);

  function keep(uri: string): void {
    const { state } = draft;
    const [key] = addPhotos(
      draft,
      [{ uri, name: `Page ${state.photos.length + 1}` }],
      state.isScan,
    );
    // Picking goes on at the first page that is new.
    draft.update({ step: 'camera', shownPage: state.shownPage ?? key });
  }

  return (
    <CameraStage
      title={last ? counted(photos.length, 'page') : 'Camera'}
      onLeave={goBack}
      mayShoot={() => requireRoom(draft)}
      onShot={keep}
      onLibrary={() => void pickInto(draft, 'library', isScan).then(onPicked, showProblem)}
      onFiles={onFiles}
      done={
        last && { label: `Done (${photos.length})`, onPress: () => draft.update({ step: 'pick' }) }
      }
      actions={
        <TextButton
          label="Type instead"
          icon={Keyboard}
          tone="plain"
          onPress={() => router.replace('/add')}
        />
      }
      banners={<PhotoTrouble draft={draft} />}
      controls={
        <Segmented
          label="Mode"
          options={MODES}
          value={isScan}
          onChange={(mode) => draft.update({ isScan: mode })}
        />
      }
    >
      {last && (
        <LastShot
          key={last.key}
          photo={last}
          onRetake={() => removePhoto(draft, last, `Page ${photos.length} removed. Take it again.`)}
        />
      )}
    </CameraStage>
  );
}
