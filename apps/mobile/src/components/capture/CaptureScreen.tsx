// From the camera button to saved questions: the camera, then picking the mistakes.
import { useEffect, type ReactNode } from 'react';
import { BATCH, type Batch } from '../../features/capture/batch';
import { addPhotos } from '../../features/drafts/intake';
import { useDraftState, type HeldDraft } from '../../features/drafts/useDraft';
import { useHandedOver } from '../../features/drafts/useHandedOver';
import { showToast } from '../../lib/toast';
import { LeaveGuard } from '../drafts/LeaveGuard';
import { WithDraft } from '../drafts/WithDraft';
import { BatchCamera } from './BatchCamera';
import { PickMistakes } from './PickMistakes';

function Steps({ draft, isResumed, restart }: HeldDraft<Batch>): ReactNode {
  const { step, photos, isScan } = useDraftState(draft);
  const isPicking = step === 'pick' && photos.length > 0;

  function pickFrom([first]: string[]): void {
    if (first) draft.update({ step: 'pick', shownPage: first });
  }
  useHandedOver((handed) => pickFrom(addPhotos(draft, handed, isScan)));

  useEffect(() => {
    const action = { label: 'Start afresh', onPress: () => restart() };
    if (isResumed)
      showToast('Here are the pages that you had not saved yet.', {
        action,
        until: draft.whileShown,
      });
  }, [draft, isResumed, restart]);

  return (
    <>
      {isPicking ? (
        <PickMistakes draft={draft} />
      ) : (
        <BatchCamera draft={draft} onPicked={pickFrom} />
      )}
      <LeaveGuard draft={draft} title="Discard these pages?" />
    </>
  );
}

export function CaptureScreen(): ReactNode {
  return (
    <WithDraft kind={BATCH} title="Camera">
      {(held) => <Steps {...held} />}
    </WithDraft>
  );
}
