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
import { ToolButton, ToolRow } from '../covers/ToolRow';
import { PhotoTile } from '../drafts/PhotoTile';
import { PhotoTrouble } from '../drafts/PhotoTrouble';
import { Text } from '../Text';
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

  return (
    <View style={styles.section}>
      <DashedFrame style={styles.sources}>
        <ToolRow>
          <ToolButton icon={Camera} label="Camera" tone="violet" onPress={() => pick('camera')} />
          <ToolButton
            icon={Images}
            label="Choose photos"
            tone="violet"
            onPress={() => pick('library')}
          />
          <ToolButton
            icon={ScanLine}
            label="Scan"
            tone="violet"
            onPress={() => setScanning(requireRoom(draft))}
          />
        </ToolRow>
      </DashedFrame>
      {trouble && <CameraBanner trouble={trouble} onRetry={() => pick('camera')} />}
      <PhotoTrouble draft={draft} />
      {selected && (
        <>
          <Text look="small" tone="soft">
            {photos.length} of {LIMITS.imagesPerQuestion} images
          </Text>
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
