// One question with everything that is known about it. The answer stays hidden until asked for.
import { imagesOf, withWriting, questionTopic, type Question } from '@mistake-journal/shared';
import { useFocusEffect } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { selectQuestion } from '../../features/journal/selectors';
import { markViewed } from '../../features/questions/questionActions';
import { useStartReview } from '../../features/review/useStartReview';
import { showProblem } from '../../lib/toast';
import { useFocusedSelector } from '../../store/hooks';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { HidingBar } from '../hiding/HidingBar';
import { ImageStack } from '../images/ImageStack';
import { AnswerCard } from '../question/AnswerCard';
import { ImportantButton } from '../question/ImportantButton';
import { RaisedButton } from '../RaisedButton';
import { ReflectionHistory } from '../reflection/ReflectionHistory';
import { Screen } from '../Screen';
import { OtherVersions } from '../sync/OtherVersions';
import { Text } from '../Text';
import { QuestionActions } from './QuestionActions';
import { QuestionFacts } from './QuestionFacts';

export function QuestionDetailScreen({ id }: { id: string }): ReactNode {
  const question = useFocusedSelector((state) => selectQuestion(state, id));
  if (question) return <Detail key={id} question={question} />;
  return (
    <Screen title="Question" leave="back">
      <EmptyState
        icon={FileX}
        title="This question is not here"
        message="It was deleted, or has not reached this device yet."
      />
    </Screen>
  );
}

function Detail({ question }: { question: Question }): ReactNode {
  const { journal } = useAccount();
  const { id } = question;
  const [isOriginal, setOriginal] = useState(false);
  const images = imagesOf(question, 'question');
  const [isRevealed, setRevealed] = useState(false);
  const startReview = useStartReview();
  useFocusEffect(useCallback(() => void markViewed(journal, id).catch(showProblem), [journal, id]));
  return (
    <Screen
      title={questionTopic(question) || 'Question'}
      leave="back"
      actions={<ImportantButton question={question} />}
      footer={
        <RaisedButton label="Review now" icon={Play} onPress={() => startReview([question])} />
      }
    >
      <OtherVersions question={question} />
      {question.text ? (
        <Card>
          <Text selectable>{question.text}</Text>
        </Card>
      ) : null}
      <ImageStack images={isOriginal ? images.map(withWriting) : images} isCovered={!isRevealed} />
      {!isRevealed && (
        <HidingBar question={question} isOriginal={isOriginal} onOriginal={setOriginal} />
      )}
      <RaisedButton
        label={isRevealed ? 'Hide answer' : 'Show answer'}
        icon={isRevealed ? EyeOff : Eye}
        tone="plain"
        onPress={() => setRevealed(!isRevealed)}
      />
      {isRevealed && <AnswerCard question={question} />}
      <QuestionFacts question={question} />
      <QuestionActions question={question} isRevealed={isRevealed} />
      <ReflectionHistory question={question} isRevealed={isRevealed} />
    </Screen>
  );
}
