// Rewrites one log's reflection. Its grade and the schedule stay as they are.
import type { ReviewLog } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { useCorrection } from '../../features/reflection/useCorrection';
import { Sheet } from '../Sheet';
import { TaskButton } from '../TaskButton';
import { useDiscardGuard } from '../useDiscardGuard';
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
  const message = 'The reflection will stay as it was.';
  const onDiscard = () => discard().then(onClose);
  const guard = useDiscardGuard({ isChanged, message, onClose, onDiscard });
  return (
    <Sheet
      title={title}
      onClose={guard.leave}
      footer={<TaskButton label="Save" onPress={() => save().then(onClose)} />}
    >
      <ReflectionFields
        value={reflection}
        onChange={change}
        subject={subject}
        methodNote={<MethodAttachments value={reflection} onChange={change} />}
      />
      {guard.question}
    </Sheet>
  );
}
