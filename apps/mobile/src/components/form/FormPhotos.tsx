// The form's photos: the ways to add them, their tiles, and the selected one with its tools.
import { LIMITS } from '@mistake-journal/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { requireRoom } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftPhotos } from '../../features/drafts/useDraft';
import { isAnswerPhoto } from '../../features/form/formPhotos';
import { themedStyles } from '../../theme/useTheme';
import { PhotoSources } from '../drafts/PhotoSources';
import { PhotoTile } from '../drafts/PhotoTile';
import { Hint } from '../Text';
import { FormScanner } from './FormScanner';
import { SelectedPhoto } from './SelectedPhoto';

interface Props {
  draft: OpenDraft;
  /** Leaves out the answer photos that the form opened with. */
  hidesAnswers?: boolean;
}

export const FormPhotos = memo(function FormPhotos({ draft, hidesAnswers }: Props): ReactNode {
  const styles = useStyles();
  const photos = useDraftPhotos(draft);
  const [selectedKey, select] = useState<string>();
  const [isScanning, setScanning] = useState(false);
  const [answerKeys] = useState(() => photos.filter(isAnswerPhoto).map(({ key }) => key));
  const shown = photos.filter(({ key }) => !(hidesAnswers && answerKeys.includes(key)));
  const selected = shown.find(({ key }) => key === selectedKey) ?? shown[0];

  const showFirst = ([first]: string[]): void => select((last) => first ?? last);

  return (
    <View style={styles.section}>
      <PhotoSources
        draft={draft}
        isScan={false}
        camera={{ icon: Camera, label: 'Camera' }}
        library={{ icon: Images, label: 'Choose photos' }}
        more={[{ icon: ScanLine, label: 'Scan', onPress: () => setScanning(requireRoom(draft)) }]}
        onAdded={showFirst}
      />
      {selected && (
        <>
          <Hint>
            {photos.length} of {LIMITS.imagesPerQuestion} images
          </Hint>
          <View role="radiogroup" aria-label="Images" style={styles.tiles}>
            {photos.map(
              (photo, index) =>
                shown.includes(photo) && (
                  <PhotoTile
                    key={photo.key}
                    photo={photo}
                    label={`Image ${index + 1}`}
                    badge={photo.image?.role === 'answer' ? 'A' : String(index + 1)}
                    isSelected={photo === selected}
                    onSelect={select}
                  />
                ),
            )}
          </View>
          <SelectedPhoto draft={draft} photo={selected} shown={shown} onSelect={select} />
        </>
      )}
      {isScanning && (
        <FormScanner draft={draft} onScanned={select} onClose={() => setScanning(false)} />
      )}
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
}));
