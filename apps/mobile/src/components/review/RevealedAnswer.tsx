// The answer or, where there is none yet, the way to add it on the spot.
import type { Question } from '@mistake-journal/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { editAttempt, saveAnswer } from '../../features/review/attemptActions';
import { selectAttempt } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Field } from '../Field';
import { AnswerCard, hasAnswer } from '../question/AnswerCard';
import { keepsFocus } from '../keepsFocus';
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
  const [tried, setTried] = useState<string>();

  async function save(): Promise<void> {
    setTried(typed);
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
            problem={typed === tried ? task.problem : undefined}
            onChangeText={(answer) => dispatch(editAttempt(id, { answer }))}
            onFocus={() => onTyping(form.current)}
            onBlur={() => onTyping(null)}
          />
          <View style={styles.end} {...keepsFocus}>
            <TextButton label="Save" onPress={() => task.run(save)} />
          </View>
        </View>
      ) : (
        !hasAnswer(question) && (
          <TextButton
            label="Add answer"
            icon={Plus}
            onPress={() => setAsked(true)}
            style={styles.offer}
          />
        )
      )}
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', marginBottom: -12 },
  offer: { alignSelf: 'flex-start', marginLeft: -8, marginTop: -8, marginBottom: -12 },
});
