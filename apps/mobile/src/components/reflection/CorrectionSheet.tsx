// Rewrites one log's reflection. Its grade and the schedule stay as they are.
import type { ReviewLog } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccount } from '../../features/account/useAccount';
import { correctReflection } from '../../features/reflection/logActions';
import { reflectionOf } from '../../features/reflection/reflection';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';
import { TaskButton } from '../TaskButton';
import { ReflectionFields } from './ReflectionFields';

interface Props {
  log: ReviewLog;
  subject?: string;
  title?: string;
  onClose: () => void;
}

export function CorrectionSheet(props: Props): ReactNode {
  const { log, subject, title = 'Correct this reflection', onClose } = props;
  const { journal } = useAccount();
  const [reflection, setReflection] = useState(() => reflectionOf(log));
  const [isLeaving, setLeaving] = useState(false);
  const isChanged = !shallowEqual(reflectionOf(reflection), reflectionOf(log));

  async function save(): Promise<void> {
    if (isChanged) await correctReflection(journal, log.id, reflection);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={isChanged ? () => setLeaving(true) : onClose}
      footer={<TaskButton label="Save" onPress={save} />}
    >
      <ReflectionFields value={reflection} onChange={setReflection} subject={subject} />
      {isLeaving && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The reflection will stay as it was."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}
