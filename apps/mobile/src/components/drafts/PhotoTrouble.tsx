// Names the files that could not be used, and the photos that are worth another try.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { retryPhoto } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { replacePhoto } from '../../features/drafts/photoEdits';
import { useDraftState } from '../../features/drafts/useDraft';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';

const MOST_NOTICES = 3;

export function PhotoTrouble({ draft }: { draft: OpenDraft }): ReactNode {
  const { notices, photos } = useDraftState(draft);
  const failed = photos.filter((photo) => photo.problem);
  const names = failed.map(({ name }) => `“${name}”`).join(', ');
  const later = notices.slice(MOST_NOTICES);
  const leaveOut = (): void => failed.forEach(({ key }) => replacePhoto(draft, key, []));
  const retry = (): void => failed.forEach((photo) => retryPhoto(draft, photo));
  return (
    <>
      {notices.length > 0 && (
        <Banner
          tone="rose"
          icon={TriangleAlert}
          message={notices.slice(0, MOST_NOTICES).join('\n')}
        >
          <TextButton
            label={later.length ? `${later.length} more` : 'OK'}
            tone="rose"
            onPress={() => draft.update({ notices: later })}
          />
        </Banner>
      )}
      {failed.length > 0 && (
        <Banner
          tone="rose"
          icon={TriangleAlert}
          message={`${names} could not be prepared. ${failed[0].problem}`}
        >
          <TextButton label="Leave out" tone="rose" onPress={leaveOut} />
          <TextButton label="Try again" tone="rose" onPress={retry} />
        </Banner>
      )}
    </>
  );
}
