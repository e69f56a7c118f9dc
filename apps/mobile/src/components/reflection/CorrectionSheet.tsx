// Rewrites one log's reflection. Its grade and the schedule stay as they are.
import type { ReviewLog } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { useCorrection } from '../../features/reflection/useCorrection';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';
import { TaskButton } from '../TaskButton';
import { MethodAttachments } from './MethodAttachments';
import { ReflectionFields } from './ReflectionFields';

interface Props {
  log: ReviewLog;
  subject?: string;
  title?: string;
  onClose: () => void;
}

export function CorrectionSheet(props: Props): ReactNode {
  const { log, subject, title = 'Correct this reflection', onClose } = props;
  const { reflection, isChanged, change, save, discard } = useCorrection(log);
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={isChanged ? () => setLeaving(true) : onClose}
      footer={<TaskButton label="Save" onPress={() => save().then(onClose)} />}
    >
      <ReflectionFields
        value={reflection}
        onChange={change}
        subject={subject}
        methodNote={<MethodAttachments value={reflection} onChange={change} />}
      />
      {isLeaving && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The reflection will stay as it was."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => discard().then(onClose)}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}
