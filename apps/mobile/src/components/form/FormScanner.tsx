// The form's Scan: shoot or pick, then crop each photo in turn. A photo is in the draft from the
// moment it arrives, so nothing is lost by going back, or if the app ends in the crop editor.
import { useState, type ReactNode } from 'react';
import type { DraftPhoto } from '../../features/drafts/draft';
import { addPhotos, pickInto, requireRoom } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { removePhoto } from '../../features/drafts/photoEdits';
import { useDraftPhotos } from '../../features/drafts/useDraft';
import { showProblem } from '../../lib/toast';
import { CameraStage } from '../camera/CameraStage';
import { LastShot } from '../camera/LastShot';
import { PhotoTrouble } from '../drafts/PhotoTrouble';
import { Preparing } from '../drafts/Preparing';
import { Overlay } from '../Overlay';
import { PhotoScreen } from '../PhotoScreen';
import { ScanPhoto } from './ScanPhoto';

const TITLE = 'Scan';

interface Props {
  draft: OpenDraft;
  onScanned: (key: string) => void;
  onClose: () => void;
}

export function FormScanner({ draft, onScanned, onClose }: Props): ReactNode {
  const photos = useDraftPhotos(draft);
  // Whatever arrives from here on is to be scanned, such as each part of a long screenshot.
  const [done, setDone] = useState(() => photos.map(({ key }) => key));
  const [earlier] = useState(done);
  const [isCropping, setCropping] = useState(false);
  const isWaiting = ({ key, cutFrom }: DraftPhoto): boolean =>
    !done.includes(key) && !(cutFrom && earlier.includes(cutFrom));
  const waiting = photos.filter(isWaiting);
  const [photo] = waiting;
  const last = waiting.at(-1);
  const isAtCamera = !isCropping || !photo || Boolean(photo.problem);
  const crop = (keys: string[]): void => setCropping(keys.length > 0);
  const back = isAtCamera ? onClose : () => setCropping(false);

  function next(): void {
    onScanned(photo.key);
    if (waiting.length === 1) onClose();
    else setDone([...done, photo.key]);
  }

  function content(): ReactNode {
    if (isAtCamera) {
      return (
        <CameraStage
          title={TITLE}
          onLeave={onClose}
          mayShoot={() => requireRoom(draft)}
          onShot={(uri) => crop(addPhotos(draft, [{ uri, name: 'The photo' }], false))}
          onLibrary={() => void pickInto(draft, 'library', false).then(crop, showProblem)}
          done={photo && { label: 'Crop', onPress: () => setCropping(true) }}
          banners={<PhotoTrouble draft={draft} />}
        >
          {last && (
            <LastShot
              key={last.key}
              photo={last}
              onRetake={() => removePhoto(draft, last, 'Photo removed. Take it again.')}
            />
          )}
        </CameraStage>
      );
    }
    if (!photo.image) {
      return (
        <PhotoScreen title={TITLE} leave="back" onLeave={back}>
          <Preparing message="Preparing your photo…" />
        </PhotoScreen>
      );
    }
    return (
      <ScanPhoto
        key={photo.key}
        isEmbedded
        {...{ draft, photo }}
        image={photo.image}
        onDone={next}
        onCancel={back}
      />
    );
  }

  return (
    <Overlay
      label={isAtCamera ? TITLE : `${TITLE}, image ${photos.indexOf(photo) + 1}`}
      onClose={back}
    >
      {content()}
    </Overlay>
  );
}
