// The Add and Edit form.
import { titleParts } from '@mistake-journal/shared';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState, type ReactNode } from 'react';
import { useDraftState, type HeldDraft } from '../../features/drafts/useDraft';
import type { Problems } from '../../features/form/details';
import { formStartingWith, type FormDraft, type FormValues } from '../../features/form/formDraft';
import { isAnswerPhoto } from '../../features/form/formPhotos';
import { saveForm } from '../../features/form/saveForm';
import { selectQuestion } from '../../features/journal/selectors';
import { showToast } from '../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { LeaveGuard } from '../drafts/LeaveGuard';
import { ResumedBanner } from '../drafts/ResumedBanner';
import { Field, ProblemLine } from '../Field';
import { Row } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { goBack, Screen } from '../Screen';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useTask } from '../useTask';
import { DetailInputs } from './DetailInputs';
import { FormPhotos } from './FormPhotos';
import { MistakeInputs } from './MistakeInputs';

export function QuestionForm(
  props: HeldDraft<FormDraft> & { title: string; hidesAnswer?: boolean },
): ReactNode {
  const { draft, isResumed, restart, title } = props;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { values, editedId, photos } = useDraftState(draft);
  const [problems, setProblems] = useState<Problems>({});
  const [isAnswerHidden, setAnswerHidden] = useState(
    () => props.hidesAnswer && (values.answer.trim() !== '' || photos.some(isAnswerPhoto)),
  );
  const saving = useTask();
  const usualTitle = useAppSelector((state) => {
    const question = editedId && selectQuestion(state, editedId);
    return question && titleParts({ ...question, title: undefined }).name;
  });
  const isDeleted = useAppSelector((state) => !!editedId && !selectQuestion(state, editedId));
  useEffect(() => setProblems({}), [values, photos.length]);

  function change(changed: Partial<FormValues>): void {
    draft.update({ values: { ...draft.state.values, ...changed } });
  }

  const save = (then: (id: string) => void): void =>
    saving.run(async () => {
      const outcome = await dispatch(saveForm(draft));
      setProblems(outcome.problems);
      if (outcome.id) then(outcome.id);
    });

  function showSaved(id: string): void {
    if (id === editedId) goBack();
    else router.replace(`/question/${id}`);
  }

  // An unsaved question waits on Today, but two drafts of one edit would only confuse.
  async function startAfresh(): Promise<void> {
    if (editedId) await draft.finish();
    restart();
  }

  function addAnother(): void {
    const { subject, chapter, examRange, tags, tagText, notebookIds } = draft.state.values;
    restart(formStartingWith({ subject, chapter, examRange, tags, tagText, notebookIds }));
    showToast('Saved. The details are kept for the next one.');
  }

  const footer = (
    <>
      <ProblemLine problem={saving.problem ?? Object.values(problems)[0]} />
      <Row gap="sm">
        {!editedId && (
          <TextButton
            label="Save and add another"
            disabled={saving.busy}
            onPress={() => save(addAnother)}
            style={styles.another}
          />
        )}
        <RaisedButton
          label={isDeleted ? 'Save as a new question' : 'Save'}
          busy={saving.busy}
          onPress={() => save(showSaved)}
          style={styles.save}
        />
      </Row>
    </>
  );
  return (
    <Screen title={title} leave="close" footer={footer}>
      {isDeleted && (
        <Banner message="This question has been deleted. You can save what is here as a new one." />
      )}
      {isResumed && !isDeleted && <ResumedBanner onRestart={startAfresh} />}
      <Card style={styles.section}>
        <Field
          label="Question"
          placeholder="Type it, or add a photo below"
          multiline
          maths
          value={values.text}
          aria-invalid={Boolean(problems.text)}
          onChangeText={(text) => change({ text })}
          style={styles.question}
        />
        <FormPhotos draft={draft} hidesAnswers={isAnswerHidden} />
        {isAnswerHidden ? (
          <TextButton label="Show answer" icon={Eye} onPress={() => setAnswerHidden(false)} />
        ) : (
          <Field
            label="Answer"
            placeholder="Stays hidden until you ask for it"
            multiline
            maths
            value={values.answer}
            problem={problems.answer}
            onChangeText={(answer) => change({ answer })}
          />
        )}
      </Card>
      <Card style={styles.section}>
        <Text look="subheading">Where it is from</Text>
        {photos.length > 0 || draft.state.start.values.title || values.title ? (
          <Field
            label="Title"
            placeholder={usualTitle ?? 'What lists call it (optional)'}
            value={values.title}
            problem={problems.title}
            returnKeyType="done"
            onChangeText={(name) => change({ title: name })}
          />
        ) : null}
        <DetailInputs details={values} problems={problems} onChange={change} />
      </Card>
      <Card style={styles.section}>
        <Text look="subheading">How it went</Text>
        <MistakeInputs values={values} onChange={change} />
      </Card>
      <LeaveGuard
        draft={draft}
        title={editedId ? 'Discard your changes?' : 'Discard this question?'}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  section: { gap: spacing.md },
  question: { minHeight: 96 },
  another: { flexShrink: 1 },
  save: { flexGrow: 1, minWidth: 120 },
}));
