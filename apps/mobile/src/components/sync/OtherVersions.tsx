// Offers back each version of a question that lost to an edit made on another device.
import { imagesOf, type OtherVersion, type Question } from '@mistake-journal/shared';
import { format } from 'date-fns/format';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { selectMarks, selectNotebooks } from '../../features/journal/selectors';
import { differences, imagesDiffer } from '../../features/sync/differences';
import { discardOtherVersion, restoreOtherVersion } from '../../features/sync/versionActions';
import { showToast } from '../../lib/toast';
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
  version: OtherVersion;
}

export function OtherVersions({ question }: { question: Question }): ReactNode {
  return question.otherVersions?.map((version) => (
    <VersionOffer key={version.id} question={question} version={version} />
  ));
}

function VersionOffer({ question, version }: Props): ReactNode {
  const { journal } = useAccount();
  const task = useTask();
  const [isOpen, setOpen] = useState(false);
  const restore = (): void =>
    task.run(async () => {
      await restoreOtherVersion(journal, question.id, version.id);
      showToast('Restored. The version that it replaced is kept.');
    });
  const discard = (): void => task.run(() => discardOtherVersion(journal, question.id, version.id));
  const when = format(version.updatedAt, "d MMM 'at' HH:mm");
  const message = `Edited on two devices. The other version, from ${when}, has been kept.`;
  return (
    <>
      <Banner icon={Files} message={(!isOpen && task.problem) || message}>
        <TextButton label="Compare" tone="amber" onPress={() => setOpen(true)} />
        <TextButton label="Restore" tone="amber" onPress={restore} />
      </Banner>
      {isOpen && (
        <Sheet title="Other version" onClose={() => setOpen(false)}>
          <Differences question={question} version={version} />
          {task.problem && <Banner tone="rose" message={task.problem} />}
          <RaisedButton label="Restore this version" busy={task.busy} onPress={restore} />
          <RaisedButton label="Discard this version" tone="plain" onPress={discard} />
        </Sheet>
      )}
    </>
  );
}

/** In a sheet, because the other version's answer must not show on the page unasked. */
function Differences({ question, version: { content } }: Props): ReactNode {
  const styles = useStyles();
  const marks = useAppSelector(selectMarks);
  const notebooks = useAppSelector(selectNotebooks);
  const rows = differences(content, question, { marks, notebooks });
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
        {imagesDiffer(content, question) && (
          <PillRow style={styles.images}>
            {imagesOf(content).map((image) => (
              <Thumbnail key={image.path} image={image} />
            ))}
          </PillRow>
        )}
      </Card>
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ images: { rowGap: spacing.sm } }));
