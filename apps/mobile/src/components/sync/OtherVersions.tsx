// Offers back each text of a question or its reflections that lost to an edit on another device.
import {
  imagesOf,
  questionSchema,
  reviewLogSchema,
  versionsToOffer,
} from '@mistake-journal/shared';
import type { KeptVersion, Question, ReviewLog } from '@mistake-journal/shared';
import { format } from 'date-fns/format';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { selectLogs, selectMarks, selectNotebooks } from '../../features/journal/selectors';
import { differences, imagesDiffer, reflectionDifferences } from '../../features/sync/differences';
import type { Difference } from '../../features/sync/differences';
import { discardOtherVersion, restoreOtherVersion } from '../../features/sync/versionActions';
import { showToast, showUndoToast } from '../../lib/toast';
import { useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { PillRow } from '../Chip';
import { Thumbnail } from '../images/Thumbnail';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useTask } from '../useTask';

interface Props {
  question: Question;
  /** The reflection that the version is of, if it is not of the question. */
  log?: ReviewLog;
  version: KeptVersion;
}

export function OtherVersions({ question }: { question: Question }): ReactNode {
  const logs = useAppSelector((state) => selectLogs(state, question.id));
  return [undefined, ...logs].flatMap((log) =>
    versionsToOffer(log ?? question).map((version) => (
      <VersionOffer
        key={`${log?.id}/${version.id}`}
        question={question}
        log={log}
        version={version}
      />
    )),
  );
}

function VersionOffer(props: Props): ReactNode {
  const { question, log, version } = props;
  const of = { kind: log ? 'reviewLogs' : 'questions', id: (log ?? question).id, version } as const;
  const { journal } = useAccount();
  const task = useTask();
  const [isOpen, setOpen] = useState(false);
  const restore = (): void =>
    task.run(async () => {
      await restoreOtherVersion(journal, of);
      showToast('Restored. The version that it replaced is kept.');
    });
  const discard = (): void =>
    task.run(async () =>
      showUndoToast('Other version discarded.', await discardOtherVersion(journal, of)),
    );
  const when = format(version.updatedAt, "d MMM 'at' HH:mm");
  const message = `${log ? 'A reflection was edited' : 'Edited'} on two devices. The other version, from ${when}, has been kept.`;
  return (
    <>
      <Banner icon={Files} message={(!isOpen && task.problem) || message}>
        <TextButton label="Compare" tone="amber" onPress={() => setOpen(true)} />
        <TextButton label="Restore" tone="amber" onPress={restore} />
      </Banner>
      {isOpen && (
        <Sheet title="Other version" onClose={() => setOpen(false)}>
          <Differences {...props} />
          {task.problem && <Banner tone="rose" message={task.problem} />}
          <RaisedButton label="Restore this version" busy={task.busy} onPress={restore} />
          <RaisedButton label="Discard this version" tone="plain" onPress={discard} />
        </Sheet>
      )}
    </>
  );
}

/** In a sheet, because the other version's answer must not show on the page unasked. */
function Differences({ question, log, version: { content } }: Props): ReactNode {
  const styles = useStyles();
  const marks = useAppSelector(selectMarks);
  const notebooks = useAppSelector(selectNotebooks);
  const other = (!log && questionSchema.safeParse({ ...question, ...content }).data) || question;
  const rows: Difference[] = log
    ? reflectionDifferences(reviewLogSchema.safeParse({ ...log, ...content }).data ?? log, log)
    : differences(other, question, { marks, notebooks });
  if (!rows.length) return <Text tone="soft">It says the same as the current version.</Text>;
  return (
    <>
      <Text tone="soft">Where it differs from the current version, it says:</Text>
      <Card>
        {rows.map(({ label, value }) => (
          <View key={label}>
            <Text look="caption" tone="soft">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
        {imagesDiffer(other, question) && (
          <PillRow style={styles.images}>
            {imagesOf(other).map((image) => (
              <Thumbnail key={image.path} image={image} />
            ))}
          </PillRow>
        )}
      </Card>
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ images: { rowGap: spacing.sm } }));
