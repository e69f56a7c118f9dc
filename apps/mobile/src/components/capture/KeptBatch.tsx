// Asks, before the camera opens, whether new pages belong to the batch that is still waiting.
import type { ReactNode } from 'react';
import type { Batch } from '../../features/capture/batch';
import { readyImages } from '../../features/drafts/draft';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftPhotos } from '../../features/drafts/useDraft';
import { Card } from '../Card';
import { Thumbnail } from '../images/Thumbnail';
import { Row } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { Text } from '../Text';

const MOST_SHOWN = 3;

interface Props {
  draft: OpenDraft<Batch>;
  onCarryOn: () => void;
  onStartNew: () => void;
}

export function KeptBatch({ draft, onCarryOn, onStartNew }: Props): ReactNode {
  const images = readyImages(useDraftPhotos(draft)).slice(0, MOST_SHOWN);
  const footer = (
    <>
      <RaisedButton label="Start a new batch" onPress={onStartNew} />
      <RaisedButton label="Carry on with these pages" tone="plain" onPress={onCarryOn} />
    </>
  );
  return (
    <Screen title="Pages are waiting" leave="close" footer={footer}>
      <Card>
        <Text look="strong">{draft.summary}</Text>
        <Row gap="sm">
          {images.map((image) => (
            <Thumbnail key={image.path} image={image} side={88} isEditing />
          ))}
        </Row>
      </Card>
      <Text tone="soft">
        These are not saved yet. If you start a new batch, they keep waiting for you on Today.
      </Text>
    </Screen>
  );
}
