// The form's Scan: shoot or pick, then crop each photo in turn. A photo is in the draft from the
// moment it arrives, so nothing is lost if the app ends in the crop editor.
import { useState, type ReactNode } from 'react';
import { addPhotos, pickInto } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { replacePhoto } from '../../features/drafts/photoEdits';
import { useDraftPhotos } from '../../features/drafts/useDraft';
import { keepScan } from '../../features/form/formPhotos';
import { showProblem } from '../../lib/toast';
import { CameraStage } from '../camera/CameraStage';
import { PhotoTrouble } from '../drafts/PhotoTrouble';
import { Preparing } from '../drafts/Preparing';
import { Overlay } from '../Overlay';
import { PhotoScreen } from '../PhotoScreen';
import { AdjustImage } from '../scanner/AdjustImage';

const TITLE = 'Scan';

interface Props {
  draft: OpenDraft;
  onScanned: (key: string) => void;
  onClose: () => void;
}

export function FormScanner({ draft, onScanned, onClose }: Props): ReactNode {
  const photos = useDraftPhotos(draft);
  const [keys, setKeys] = useState<string[]>([]);
  const [photo, ...waiting] = photos.filter(({ key }) => keys.includes(key));

  function content(): ReactNode {
    if (!photo || photo.problem) {
      return (
        <CameraStage
          title={TITLE}
          onLeave={onClose}
          onShot={(uri) => setKeys(addPhotos(draft, [{ uri, name: 'The photo' }], false))}
          onLibrary={() => void pickInto(draft, 'library', false).then(setKeys, showProblem)}
          banners={<PhotoTrouble draft={draft} />}
        />
      );
    }
    if (!photo.image) {
      return (
        <PhotoScreen title={TITLE} leave="close" onLeave={onClose}>
          <Preparing message="Preparing your photo…" />
        </PhotoScreen>
      );
    }
    return (
      <AdjustImage
        isEmbedded
        image={photo.image}
        onDone={(scans) => {
          keepScan(draft, photo, scans);
          onScanned(photo.key);
          if (waiting.length === 0) onClose();
          else setKeys(waiting.map(({ key }) => key));
        }}
        onCancel={() => replacePhoto(draft, photo.key, [])}
      />
    );
  }

  return (
    <Overlay label={TITLE} onClose={onClose}>
      {content()}
    </Overlay>
  );
}
