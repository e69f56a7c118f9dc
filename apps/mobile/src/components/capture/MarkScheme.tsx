// "Add mark scheme": shows the answer found for each question, for the learner to confirm.
import type { PhotoInput } from '@mistake-journal/scanner';
import { counted, TOO_MANY_IMAGES } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { matchScheme, type Asked, type Match } from '../../features/capture/markScheme';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { picker } from '../../lib/photos/picker';
import { showToast } from '../../lib/toast';
import { toggled } from '../../lib/toggled';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Preparing } from '../drafts/Preparing';
import { ImageStack } from '../images/ImageStack';
import { fill } from '../layout';
import { Overlay } from '../Overlay';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { Tappable } from '../Tappable';
import { TaskButton } from '../TaskButton';
import { Hint, Text } from '../Text';
import { useOutcome } from '../useOutcome';
import { Tick } from './Tick';

const TITLE = 'Mark scheme';

interface Scheme {
  draft: OpenDraft;
  /** With the words that name each. */
  asked: (Asked & { title: string })[];
  onAttach: (matches: Match[]) => unknown;
}

function obstacleTo({ number, images, room }: Match): string | undefined {
  if (!number) return 'Its number could not be read.';
  if (images.length === 0) return `No answer ${number} was found.`;
  return images.length > room ? TOO_MANY_IMAGES : undefined;
}

function Matches(props: Scheme & { file: PhotoInput; onClose: () => void }): ReactNode {
  const { draft, asked, file, onAttach, onClose } = props;
  const styles = useStyles();
  const [progress, setProgress] = useState(`Opening “${file.name}”…`);
  const [declined, setDeclined] = useState<string[]>([]);
  const { value: matches, problem } = useOutcome((signal) =>
    matchScheme(draft, file, asked, setProgress, signal),
  );
  const confirmed = (matches ?? []).filter((one) => !obstacleTo(one) && !declined.includes(one.id));
  const answers = counted(confirmed.length, 'answer');

  async function attach(): Promise<void> {
    await onAttach(confirmed);
    onClose();
    showToast(`${answers} attached.`);
  }

  const footer =
    confirmed.length > 0 ? (
      <TaskButton label={`Attach ${answers}`} onPress={attach} />
    ) : (
      <RaisedButton label="Cancel" tone="plain" onPress={onClose} />
    );
  return (
    <Overlay label={TITLE} onClose={onClose}>
      <Screen title={TITLE} leave="close" onLeave={onClose} footer={footer}>
        {problem ? <Banner tone="rose" message={problem} /> : null}
        {!problem && !matches && <Preparing message={progress} />}
        {matches && <Hint>Check each answer, and untick any that is not the right one.</Hint>}
        {matches?.map((match, index) => {
          const [isOn, obstacle] = [confirmed.includes(match), obstacleTo(match)];
          const { title } = asked[index];
          return (
            <Card key={match.id} style={styles.card}>
              <Tappable
                role="checkbox"
                aria-label={[title, obstacle].filter(Boolean).join('. ')}
                aria-checked={isOn}
                disabled={Boolean(obstacle)}
                onPress={() => setDeclined(toggled(declined, match.id))}
                style={styles.row}
              >
                <Tick isOn={isOn} />
                <Text look="strong" numberOfLines={2} style={fill}>
                  {title}
                </Text>
              </Tappable>
              {obstacle ? <Hint>{obstacle}</Hint> : null}
              <ImageStack images={match.images} isCovered={false} />
            </Card>
          );
        })}
      </Screen>
    </Overlay>
  );
}

/** Gives the action that asks for the file, and the screen that follows it. */
export function useMarkScheme(scheme: Scheme): [choose: () => Promise<void>, screen: ReactNode] {
  const [file, setFile] = useState<PhotoInput>();

  async function choose(): Promise<void> {
    if (scheme.asked.length === 0) return showToast('Pick your mistakes first.');
    setFile((await picker.chooseFiles('one PDF')).at(0));
  }

  function close(): void {
    if (file) picker.release(file.uri);
    setFile(undefined);
  }

  return [choose, file && <Matches key={file.uri} {...scheme} file={file} onClose={close} />];
}

const useStyles = themedStyles(({ row, spacing, touchTarget }) => ({
  card: { gap: spacing.xs, padding: spacing.md },
  row: { ...row, minHeight: touchTarget, gap: spacing.md },
}));
