// The quick pass's answer photos: the correction or the worked solution, instead of typing it.
import { LIMITS, TOO_MANY_IMAGES, type Question } from '@mistake-journal/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { removePhoto } from '../../features/drafts/photoEdits';
import { useDraftPhotos } from '../../features/drafts/useDraft';
import { PhotoSources } from '../drafts/PhotoSources';
import { Preparing } from '../drafts/Preparing';
import { ProblemLine } from '../Field';
import { IconButton } from '../IconButton';
import { ImageStack } from '../images/ImageStack';
import { fill, Row } from '../layout';

const TALLEST = 160;
const SOURCES = {
  camera: { icon: Camera, label: 'Photograph the answer' },
  library: { icon: Images, label: 'Choose its photo' },
};

export function AnswerPhotos(props: { draft: OpenDraft; question: Question }): ReactNode {
  const { draft, question } = props;
  const photos = useDraftPhotos(draft);
  const isCrowded = question.imagePaths.length + photos.length > LIMITS.imagesPerQuestion;
  return (
    <>
      <PhotoSources draft={draft} isScan {...SOURCES} />
      <ProblemLine problem={isCrowded ? TOO_MANY_IMAGES : undefined} />
      {photos.map((photo, index) => (
        <Row key={photo.key} gap="xs">
          <View style={fill}>
            {photo.image ? (
              <ImageStack
                images={[{ ...photo.image, role: 'answer' }]}
                isCovered={false}
                tallest={TALLEST}
              />
            ) : (
              !photo.problem && <Preparing message="Preparing…" />
            )}
          </View>
          <IconButton
            icon={Trash}
            label={`Remove answer photo ${index + 1}`}
            onPress={() => removePhoto(draft, photo, 'Answer photo removed.')}
          />
        </Row>
      ))}
    </>
  );
}
