// The answer or, where there is none yet, the way to add it on the spot.
import { imagesOf, type Question } from '@mistake-journal/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { editAttempt, saveAnswer } from '../../features/review/attemptActions';
import { selectAttempt } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Field } from '../Field';
import { AnswerCard, hasAnswer } from '../question/AnswerCard';
import { keepsFocus } from '../keepsFocus';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';
import { useTask } from '../useTask';

interface Props {
  question: Question;
  onTyping: (view: View | null) => void;
}

export function RevealedAnswer({ question, onTyping }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const task = useTask();
  const form = useRef<View>(null);
  const { id } = question;
  const typed = useAppSelector((state) => selectAttempt(state, id).answer);
  const [wasAsked, setAsked] = useState(false);
  const hadCovers = imagesOf(question, 'question').some((image) => image.covers.length > 0);

  async function save(): Promise<void> {
    await dispatch(saveAnswer(id));
    setAsked(false);
    onTyping(null);
  }

  return (
    <AnswerCard question={question}>
      {wasAsked || typed ? (
        <View ref={form} collapsable={false}>
          <Field
            label="Answer"
            hideLabel
            multiline
            maths
            autoFocus={wasAsked}
            placeholder="The correct answer"
            value={typed ?? ''}
            problem={task.problem}
            onChangeText={(answer) => dispatch(editAttempt(id, { answer }))}
            onFocus={() => onTyping(form.current)}
            onBlur={() => onTyping(null)}
          />
          <View style={styles.end} {...keepsFocus}>
            <TextButton label="Save" tone="emerald" onPress={() => task.run(save)} />
          </View>
        </View>
      ) : (
        !hasAnswer(question) && (
          <View style={styles.offer}>
            <Hint style={styles.words}>
              {hadCovers ? 'The covers are lifted.' : 'None saved yet.'}
            </Hint>
            <TextButton
              label="Add answer"
              icon={Plus}
              tone="emerald"
              onPress={() => setAsked(true)}
            />
          </View>
        )
      )}
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', marginBottom: -12 },
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginVertical: -12 },
  words: { flexGrow: 1 },
});
