// The form's photos: the ways to add them, their tiles, and the selected one with its tools.
import { LIMITS } from '@mistake-journal/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { addPhotos, pickInto, requireRoom } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftPhotos } from '../../features/drafts/useDraft';
import { useHandedOver } from '../../features/drafts/useHandedOver';
import { CameraError, type CameraTrouble } from '../../lib/photos/types';
import { showProblem } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { CameraBanner } from '../camera/CameraBanner';
import { DashedFrame } from '../Card';
import { Tools } from '../covers/ToolRow';
import { PhotoTile } from '../drafts/PhotoTile';
import { PhotoTrouble } from '../drafts/PhotoTrouble';
import { Hint } from '../Text';
import { FormScanner } from './FormScanner';
import { SelectedPhoto } from './SelectedPhoto';

export const FormPhotos = memo(function FormPhotos({ draft }: { draft: OpenDraft }): ReactNode {
  const styles = useStyles();
  const photos = useDraftPhotos(draft);
  const [selectedKey, select] = useState<string>();
  const [trouble, setTrouble] = useState<CameraTrouble>();
  const [isScanning, setScanning] = useState(false);
  const selected = photos.find(({ key }) => key === selectedKey) ?? photos[0];

  const showFirst = ([first]: string[]): void => select((last) => first ?? last);
  useHandedOver((handed) => showFirst(addPhotos(draft, handed, false)));

  function pick(from: 'library' | 'camera'): void {
    setTrouble(undefined);
    pickInto(draft, from, false).then(showFirst, (error: unknown) =>
      error instanceof CameraError ? setTrouble(error.trouble) : showProblem(error),
    );
  }

  const sources = [
    { icon: Camera, label: 'Camera', onPress: () => pick('camera') },
    { icon: Images, label: 'Choose photos', onPress: () => pick('library') },
    { icon: ScanLine, label: 'Scan', onPress: () => setScanning(requireRoom(draft)) },
  ];
  return (
    <View style={styles.section}>
      <DashedFrame style={styles.sources}>
        <Tools buttons={sources.map((source) => ({ ...source, tone: 'violet' }))} />
      </DashedFrame>
      {trouble && <CameraBanner trouble={trouble} onRetry={() => pick('camera')} />}
      <PhotoTrouble draft={draft} />
      {selected && (
        <>
          <Hint>
            {photos.length} of {LIMITS.imagesPerQuestion} images
          </Hint>
          <View role="radiogroup" aria-label="Images" style={styles.tiles}>
            {photos.map((photo, index) => (
              <PhotoTile
                key={photo.key}
                photo={photo}
                label={`Image ${index + 1}`}
                badge={photo.image?.role === 'answer' ? 'A' : String(index + 1)}
                isSelected={photo === selected}
                onSelect={select}
              />
            ))}
          </View>
          <SelectedPhoto draft={draft} photo={selected} onSelect={select} />
        </>
      )}
      {isScanning && (
        <FormScanner draft={draft} onScanned={select} onClose={() => setScanning(false)} />
      )}
    </View>
  );
});

const useStyles = themedStyles(({ radii, spacing }) => ({
  section: { gap: spacing.sm },
  sources: { paddingVertical: spacing.xs, borderRadius: radii.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
}));
