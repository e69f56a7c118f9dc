// The question with its scratch pad, and after the reveal its answer and the reflection: in one
// column on a phone, and side by side on a tablet.
import { imagesOf, type Question } from '@mistake-journal/shared';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../theme/useTheme';
import { Card } from '../Card';
import { ImageViewer } from '../images/ImageViewer';
import { fill, Row } from '../layout';
import { hasAnswer } from '../question/AnswerCard';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { Figure } from './Figure';
import { InkTools } from './InkTools';
import { Pane, type PaneHandle } from './Pane';
import { ReflectionPanel } from './ReflectionPanel';
import { RevealedAnswer } from './RevealedAnswer';
import { ScratchPad, Working } from './ScratchPad';

interface Props {
  question: Question;
  isRevealed: boolean;
  /** Given the question's id while one of its fields is being typed in. */
  onTyping: (questionId?: string) => void;
  onSkip: () => void;
}

export const QuestionPage = memo(function QuestionPage(props: Props): ReactNode {
  const { question, isRevealed, onTyping, onSkip } = props;
  const isTablet = useIsTablet();
  const pane = useRef<PaneHandle>(null);
  const answer = useRef<View>(null);
  const wasAnswerShown = useRef(false);
  const [isPenOnImages, setPenOnImages] = useState(false);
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
    // With no answer of its own, what there is to see lies under the covers.
    const isUnderCovers = !hasAnswer(question) && images.some((image) => image.covers.length > 0);
    if (!wasAnswerShown.current && !isUnderCovers) pane.current?.show(answer.current);
    wasAnswerShown.current = true;
  }

  function follow(part: View | null): void {
    pane.current?.follow(part);
    onTyping(part ? id : undefined);
  }

  const face = (
    <>
      {question.text ? (
        <Card>
          <Text selectable style={styles.text}>
            {question.text}
          </Text>
        </Card>
      ) : null}
      {images.map((image, index) => (
        <Figure
          key={image.path}
          questionId={id}
          image={image}
          label={`Question image ${index + 1}`}
          isCovered={!isRevealed}
          isDrawing={canDraw && isPenOnImages}
          onOpen={() => setViewed(index)}
        />
      ))}
    </>
  );
  const pad = <ScratchPad questionId={id} />;
  const imageTools = { isPenOn: isPenOnImages, setPenOn: setPenOnImages, open: () => setViewed(0) };
  const tools = <InkTools questionId={id} images={images.length > 0 ? imageTools : undefined} />;
  const afterReveal = (
    <>
      <View ref={answer} collapsable={false} onLayout={showAnswer}>
        <RevealedAnswer question={question} onTyping={follow} />
      </View>
      {!isTablet && <Working questionId={id} />}
      {isReflecting && (
        <>
          <ReflectionPanel question={question} onTyping={follow} />
          <TextButton label="Skip" icon={SkipForward} tone="plain" onPress={onSkip} />
        </>
      )}
    </>
  );

  return (
    <>
      <Row stretch style={fill}>
        <View style={fill}>
          <Pane label="Question" ref={isTablet ? undefined : pane}>
            {face}
            {isPadUnderQuestion && pad}
            {!isTablet && isRevealed && afterReveal}
          </Pane>
          {isPadUnderQuestion && tools}
        </View>
        {isTablet && (
          <View style={fill}>
            <Pane label="Your work" ref={pane}>
              {isRevealed ? afterReveal : pad}
            </Pane>
            {!isRevealed && tools}
          </View>
        )}
      </Row>
      {viewed !== undefined && (
        <ImageViewer
          images={images}
          startAt={viewed}
          isCovered={!isRevealed}
          onClose={() => setViewed(undefined)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ text: { fontSize: 18, lineHeight: 26 } });
