// The question with its scratch pad, and after the reveal its answer and the reflection: in one
// column on a phone, and side by side on a tablet.
import { imagesOf, withWriting, type Question } from '@mistake-journal/shared';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo, useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTablet } from '../../theme/useTheme';
import { HidingBar } from '../hiding/HidingBar';
import { fill, Row } from '../layout';
import { hasAnswer } from '../question/AnswerCard';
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
  /** Whether it has been on screen for a moment, so that there is time to build what follows. */
  isBeingRead: boolean;
  /** Given the question's id while one of its fields is being typed in. */
  onTyping: (questionId?: string) => void;
  onSkip: () => void;
}

export const QuestionPage = memo(function QuestionPage(props: Props): ReactNode {
  const { question, isRevealed, isBeingRead, onTyping, onSkip } = props;
  const isTablet = useIsTablet();
  const pane = useRef<PaneHandle>(null);
  const answer = useRef<View>(null);
  const wasAnswerShown = useRef(false);
  const [isPenOnImages, setPenOnImages] = useState(false);
  const [isOriginal, setOriginal] = useState(false);
  const [viewed, setViewed] = useState<number>();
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

  const follow = useCallback(
    (part: View | null): void => {
      pane.current?.follow(part);
      onTyping(part ? id : undefined);
    },
    [onTyping, id],
  );
  const openPad = useCallback(() => setViewed(0), []);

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
      {isRevealed && (
        <View ref={answer} collapsable={false} onLayout={showAnswer}>
          <RevealedAnswer question={question} onTyping={follow} />
        </View>
      )}
      {isRevealed && !isTablet && <YourWorking questionId={id} onPress={openPad} />}
      {(isRevealed || isBeingRead) && (
        <ReflectionPanel
          question={question}
          isRevealed={isRevealed}
          onTyping={follow}
          onOpenPad={openPad}
          onSkip={onSkip}
        />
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
            {!isTablet && afterReveal}
          </Pane>
          {isPadUnderQuestion && tools}
        </View>
        {isTablet && (
          <View style={fill}>
            <Pane label="Your work" hasArrows={!isRevealed} ref={pane}>
              {!isRevealed && pad}
              {afterReveal}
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
