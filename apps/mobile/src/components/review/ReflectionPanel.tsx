// The reflection after the reveal: the last one to reuse, the three parts, and what they point to.
// The form is built out of sight while the question is being read, so that the reveal only shows it.
import { isPassed, type Question, type Reflection } from '@mistake-journal/shared';
import Archive from 'lucide-react-native/icons/archive';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { selectLogs } from '../../features/journal/selectors';
import { filledFrom, hasReflection } from '../../features/reflection/reflection';
import { editReflection, makeInkMethod } from '../../features/review/attemptActions';
import { workingOf } from '../../features/review/ink';
import { retireWithUndo } from '../../features/review/retire';
import { selectAttempt } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Row, unseen } from '../layout';
import { ConceptPattern } from '../reflection/ConceptPattern';
import { LastReflection } from '../reflection/LastReflection';
import { MayHint } from '../reflection/MayHint';
import { MethodAttachments } from '../reflection/MethodAttachments';
import { ReflectionFields } from '../reflection/ReflectionFields';
import { TextButton } from '../TextButton';

const LAPSES_BEFORE_PROMPT = 4;

interface Props {
  question: Question;
  onTyping: (part: View | null) => void;
  onOpenPad: () => void;
  onSkip: () => void;
}

export function ReflectionPanel({
  isRevealed,
  ...form
}: Props & { isRevealed: boolean }): ReactNode {
  const styles = useStyles();
  const { question } = form;
  // Words that wait from an earlier sitting could give the answer away.
  const isHeldBack = useAppSelector(
    (state) => !isRevealed && hasReflection(selectAttempt(state, question.id).reflection),
  );
  // The concept's suggestions lie further down, and follow a frame later.
  const hasSettled = useDeferredValue(isRevealed);
  if (isHeldBack) return null;
  return (
    <>
      {isRevealed && <Earlier question={question} />}
      <View aria-hidden={!isRevealed} style={[styles.form, !isRevealed && [unseen, styles.aside]]}>
        <MayHint value={isRevealed && hasSettled}>
          <Form {...form} />
        </MayHint>
      </View>
    </>
  );
}

function Earlier({ question: { id, srs } }: { question: Question }): ReactNode {
  const store = useAppStore();
  const logs = useAppSelector((state) => selectLogs(state, id)).filter(hasReflection);
  const reuse = (last: Reflection): void =>
    store.dispatch(
      editReflection(id, filledFrom(last, selectAttempt(store.getState(), id).reflection)),
    );
  return (
    <>
      <LastReflection logs={logs} onReuse={reuse} />
      {srs.lapses >= LAPSES_BEFORE_PROMPT && (
        <Banner
          icon={Sprout}
          message={`This one has slipped ${srs.lapses} times, which happens to everyone. Try rewriting the method in fresh words, one small step at a time.`}
        />
      )}
    </>
  );
}

const Form = memo(function Form({ question, onTyping, onOpenPad, onSkip }: Props): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { journal } = useAccount();
  const { id, subject, srs, retired } = question;
  const reflection = useAppSelector((state) => selectAttempt(state, id).reflection);
  const lastConcept = useAppSelector(
    (state) => selectLogs(state, id).findLast((log) => log.concept)?.concept,
  );
  const hasWorking = useAppSelector((state) => Boolean(workingOf(selectAttempt(state, id).ink)));
  const change = (next: Reflection): void => dispatch(editReflection(id, next));
  const concept = reflection.concept.trim() || lastConcept;
  const retire = (): Promise<void> => retireWithUndo(journal, [id]).then(onSkip);

  function takeWorking(): void {
    dispatch(makeInkMethod(id));
    if (!hasWorking) onOpenPad();
  }

  const working = { label: hasWorking ? 'Use my working' : 'Write by hand', onPress: takeWorking };
  return (
    <>
      <ReflectionFields
        value={reflection}
        onChange={change}
        subject={subject}
        onTyping={onTyping}
        conceptNote={concept ? <ConceptPattern concept={concept} questionId={id} /> : null}
        methodNote={<MethodAttachments value={reflection} onChange={change} working={working} />}
      />
      <Row gap="md" style={styles.ways}>
        <TextButton label="Skip" icon={SkipForward} tone="plain" onPress={onSkip} />
        {isPassed(srs) && !retired && (
          <TextButton label="Retire" icon={Archive} tone="plain" onPress={retire} />
        )}
      </Row>
    </>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  form: { gap: spacing.md },
  // As wide as it will be, and taking no room.
  aside: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    top: 0,
    height: 0,
    overflow: 'hidden',
  },
  ways: { justifyContent: 'center' },
}));
