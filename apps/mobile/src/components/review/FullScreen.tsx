// The question and its scratch pad with the screen to themselves. A wide crop opens sideways.
import { imagesOf, type Question, type QuestionImage } from '@mistake-journal/shared';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCw from 'lucide-react-native/icons/rotate-cw-square';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { knownTrim } from '../../features/review/useTrim';
import { themedStyles, useIsTablet } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import type { Zoom } from '../images/useZoom';
import { ZoomButtons } from '../images/ZoomButtons';
import { fill, Row } from '../layout';
import { Overlay } from '../Overlay';
import { Stepper } from '../Stepper';
import { Hint } from '../Text';
import { Figure, isWide } from './Figure';
import { InkTools } from './InkTools';
import { Pane } from './Pane';
import { QuestionText } from './QuestionText';
import { ScratchPad } from './ScratchPad';
import { Sideways } from './Sideways';

const STEPS = { back: { label: 'Previous image' }, on: { label: 'Next image' } };

interface Props {
  question: Question;
  startAt: number;
  isCovered: boolean;
  onClose: () => void;
}

export function FullScreen({ question, startAt, isCovered, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const canTurn = !useIsTablet() && screen.height > screen.width;
  const images = imagesOf(question, 'question');
  const [wanted, setWanted] = useState(startAt);
  const index = Math.min(wanted, images.length - 1);
  const image: QuestionImage | undefined = images[index];
  const [isTurned, setTurned] = useState(() =>
    Boolean(image && isWide(image, knownTrim(image.path))),
  );
  const [isPenOn, setPenOn] = useState(false);
  const [hasPad, setHasPad] = useState(true);
  const isSideways = canTurn && isTurned;
  const isColumn = isSideways || screen.width > screen.height;

  const zoom = useRef<Zoom>(null);
  const close = { icon: X, label: 'Close', onPress: onClose };
  const header = (
    <Row gap="xs" style={styles.header}>
      {!isColumn && <IconButton {...close} />}
      <Row gap="xs" style={fill}>
        {images.length > 1 && (
          <Stepper {...STEPS} index={index} count={images.length} onStep={setWanted}>
            <Hint>{`${index + 1} of ${images.length}`}</Hint>
          </Stepper>
        )}
      </Row>
      {image && !isSideways && (
        <ZoomButtons zoom={{ zoomBy: (factor) => zoom.current?.zoomBy(factor) }} />
      )}
    </Row>
  );
  const tools = (
    <InkTools
      questionId={question.id}
      isColumn={isColumn}
      pen={image && { isOn: isPenOn, set: setPenOn }}
      more={[
        image && {
          icon: NotebookPen,
          label: 'Pad',
          isOn: hasPad,
          onPress: () => setHasPad(!hasPad),
        },
        canTurn && { icon: RotateCw, label: 'Turn', onPress: () => setTurned(!isTurned) },
        isColumn && close,
      ]}
    />
  );
  const insets = {
    paddingTop: top,
    paddingBottom: bottom || 4,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Overlay label="Full screen" onClose={onClose}>
      <View style={[styles.ground, insets]}>
        <Sideways isOn={isSideways}>
          <View style={[fill, isColumn && styles.beside]}>
            <View style={fill}>
              {(!isSideways || images.length > 1) && header}
              <Pane label="Question, full screen" style={hasPad ? styles.abovePad : undefined}>
                <QuestionText question={question} />
                {image && (
                  <Figure
                    key={`${image.path} ${isSideways}`}
                    questionId={question.id}
                    image={image}
                    label={`Image ${index + 1}`}
                    isCovered={isCovered}
                    isDrawing={isPenOn}
                    zoomRef={zoom}
                  />
                )}
              </Pane>
              {hasPad && (
                <Pane label="Your work, full screen" hasArrows>
                  <ScratchPad questionId={question.id} fitsPane />
                </Pane>
              )}
            </View>
            {tools}
          </View>
        </Sideways>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colours, spacing }) => ({
  ground: { flex: 1, backgroundColor: colours.ground },
  beside: { flexDirection: 'row' },
  header: { paddingHorizontal: spacing.xs, marginBottom: -spacing.sm },
  abovePad: { maxHeight: '54%', marginBottom: -spacing.sm },
}));
