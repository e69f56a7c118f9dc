// From the camera button to saved questions: the camera, then picking the mistakes.
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { BATCH, type Batch } from '../../features/capture/batch';
import { keepReading } from '../../features/capture/pageReading';
import { addPhotos, requireRoom } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftState, type HeldDraft } from '../../features/drafts/useDraft';
import { useHandedOver } from '../../features/drafts/useHandedOver';
import { picker } from '../../lib/photos/picker';
import { isPdf, type PickedFile } from '../../lib/photos/types';
import { LeaveGuard } from '../drafts/LeaveGuard';
import { WithDraft } from '../drafts/WithDraft';
import { BatchCamera } from './BatchCamera';
import { KeptBatch } from './KeptBatch';
import { PdfImport } from './PdfImport';
import { PickMistakes } from './PickMistakes';

function Steps({ draft }: { draft: OpenDraft<Batch> }): ReactNode {
  const { id, step, photos, isScan } = useDraftState(draft);
  const [[pdf], setPdfs] = useState<PickedFile[]>([]);
  const hasPages = photos.length > 0;

  function pickFrom([first]: string[]): void {
    if (first) draft.update({ step: 'pick', shownPage: first });
  }
  function receive(files: PickedFile[]): void {
    const pictures = files.filter((file) => !isPdf(file));
    if (pictures.length > 0) pickFrom(addPhotos(draft, pictures, isScan));
    if (pictures.length < files.length && requireRoom(draft))
      setPdfs((waiting) => [...waiting, ...files.filter(isPdf)]);
  }
  function closePdf(): void {
    picker.release(pdf.uri);
    setPdfs((waiting) => waiting.filter((other) => other !== pdf));
  }
  const chooseFiles = (): Promise<void> => picker.chooseFiles('PDFs and photos').then(receive);
  useHandedOver(receive);
  useEffect(() => keepReading(draft), [draft]);
  // A reload then comes back to this batch without asking.
  useEffect(() => void (hasPages && router.setParams({ draft: id })), [id, hasPages]);

  return (
    <>
      {step === 'pick' && hasPages ? (
        <PickMistakes draft={draft} />
      ) : (
        <BatchCamera draft={draft} onPicked={pickFrom} onFiles={() => void chooseFiles()} />
      )}
      {pdf && (
        <PdfImport key={pdf.uri} draft={draft} file={pdf} onAdded={pickFrom} onClose={closePdf} />
      )}
      <LeaveGuard draft={draft} title="Discard these pages?" />
    </>
  );
}

function Capture({ draft, isResumed, isNamed, restart }: HeldDraft<Batch>): ReactNode {
  const [isAsking, setAsking] = useState(isResumed && !isNamed);
  return isAsking ? (
    <KeptBatch draft={draft} onCarryOn={() => setAsking(false)} onStartNew={() => restart()} />
  ) : (
    <Steps draft={draft} />
  );
}

export function CaptureScreen(): ReactNode {
  return (
    <WithDraft kind={BATCH} title="Camera">
      {(held) => <Capture {...held} />}
    </WithDraft>
  );
}
