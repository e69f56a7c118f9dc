// The question with its scratch pad, and after the reveal its answer and the reflection: in one
// column on a phone, and side by side on a tablet.
import { imagesOf, isPassed, withWriting, type Question } from '@mistake-journal/shared';
import Archive from 'lucide-react-native/icons/archive';
import Maximize from 'lucide-react-native/icons/maximize-2';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { retireWithUndo } from '../../features/review/retire';
import { useIsTablet } from '../../theme/useTheme';
import { HidingBar } from '../hiding/HidingBar';
import { fill, Row } from '../layout';
import { hasAnswer } from '../question/AnswerCard';
import { TextButton } from '../TextButton';
import { Figure } from './Figure';
import { FullScreen } from './FullScreen';
import { InkTools } from './InkTools';
import { Pane, type PaneHandle } from './Pane';
import { QuestionText } from './QuestionText';
import { ReflectionPanel } from './ReflectionPanel';
import { RevealedAnswer } from './RevealedAnswer';
import { ScratchPad, YourWorking } from './ScratchPad';

interface Props {
  question: Question;
  isRevealed: boolean;
  /** Given the question's id while one of its fields is being typed in. */
  onTyping: (questionId?: string) => void;
  onSkip: () => void;
}

export const QuestionPage = memo(function QuestionPage(props: Props): ReactNode {
  const { question, isRevealed, onTyping, onSkip } = props;
  const { journal } = useAccount();
  const isTablet = useIsTablet();
  const pane = useRef<PaneHandle>(null);
  const answer = useRef<View>(null);
  const wasAnswerShown = useRef(false);
  const [isPenOnImages, setPenOnImages] = useState(false);
  const [isOriginal, setOriginal] = useState(false);
  const [viewed, setViewed] = useState<number>();
  // The answer is painted first. The form under it takes longer to build, and follows.
  const isReflecting = useDeferredValue(isRevealed);
  const { id } = question;
  const images = imagesOf(question, 'question');
  // On a phone the finger is needed for scrolling once the reflection is there.
  const canDraw = isTablet || !isRevealed;
  // A tablet gives the pad its second column until the answer needs it.
  const isPadUnderQuestion = isTablet ? isRevealed : !isRevealed;

  function showAnswer(): void {
    // With no answer of its own, what there is to see is the writing on its images.
    const isOnImages = !hasAnswer(question) && images.length > 0;
    if (!wasAnswerShown.current && !isOnImages) pane.current?.show(answer.current);
    wasAnswerShown.current = true;
  }

  function follow(part: View | null): void {
    pane.current?.follow(part);
    onTyping(part ? id : undefined);
  }

  const openPad = (): void => setViewed(0);
  const retire = (): Promise<void> => retireWithUndo(journal, [id]).then(onSkip);

  const face = (
    <>
      <QuestionText question={question} />
      {images.map((image, index) => (
        <Figure
          key={image.path}
          questionId={id}
          image={isOriginal ? withWriting(image) : image}
          label={`Question image ${index + 1}`}
          isCovered={!isRevealed}
          isDrawing={canDraw && isPenOnImages}
          onOpen={() => setViewed(index)}
        />
      ))}
      {!isRevealed && (
        <HidingBar question={question} isOriginal={isOriginal} onOriginal={setOriginal} />
      )}
    </>
  );
  const pad = <ScratchPad questionId={id} />;
  const tools = (
    <InkTools
      questionId={id}
      pen={images.length > 0 ? { isOn: isPenOnImages, set: setPenOnImages } : undefined}
      more={[{ icon: Maximize, label: 'Full screen', onPress: openPad }]}
    />
  );
  const afterReveal = (
    <>
      <View ref={answer} collapsable={false} onLayout={showAnswer}>
        <RevealedAnswer question={question} onTyping={follow} />
      </View>
      {!isTablet && <YourWorking questionId={id} onPress={openPad} />}
      {isReflecting && (
        <>
          <ReflectionPanel question={question} onTyping={follow} onOpenPad={openPad} />
          <Row gap="md" style={centred}>
            <TextButton label="Skip" icon={SkipForward} tone="plain" onPress={onSkip} />
            {isPassed(question.srs) && !question.retired && (
              <TextButton label="Retire" icon={Archive} tone="plain" onPress={retire} />
            )}
          </Row>
        </>
      )}
    </>
  );

  return (
    <>
      <Row stretch style={fill}>
        <View style={fill}>
          <Pane label="Question" hasArrows={isPadUnderQuestion} ref={isTablet ? undefined : pane}>
            {face}
            {isPadUnderQuestion && pad}
            {!isTablet && isRevealed && afterReveal}
          </Pane>
          {isPadUnderQuestion && tools}
        </View>
        {isTablet && (
          <View style={fill}>
            <Pane label="Your work" hasArrows={!isRevealed} ref={pane}>
              {isRevealed ? afterReveal : pad}
            </Pane>
            {!isRevealed && tools}
          </View>
        )}
      </Row>
      {viewed !== undefined && (
        <FullScreen
          question={
            isOriginal ? { ...question, imageInfo: question.imageInfo?.map(withWriting) } : question
          }
          startAt={viewed}
          isCovered={!isRevealed}
          onClose={() => setViewed(undefined)}
        />
      )}
    </>
  );
});

const centred = { justifyContent: 'center' } as const;
