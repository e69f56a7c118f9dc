// One of the question's images, as wide as the screen, to zoom into and draw on where it lies.
import type { QuestionImage, Size } from '@mistake-journal/shared';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { CoveredImage, sizeOf } from '../images/CoveredImage';
import { useZoom } from '../images/useZoom';
import { useLayoutSize } from '../useLayoutSize';
import { Ink, usePen, useStrokes, type Touch } from './Ink';

const UNMEASURED: Size = { width: 1, height: 1 };
/** A question of one line still gets room for two fingers. */
const WIDEST = 3.6;

interface Props {
  questionId: string;
  image: QuestionImage;
  label: string;
  isCovered: boolean;
  isDrawing: boolean;
  onOpen: () => void;
}

export function Figure(props: Props): ReactNode {
  const { questionId, image, label, isCovered, isDrawing, onOpen } = props;
  const { colours } = useTheme();
  const styles = useStyles();
  const [viewport = UNMEASURED, onLayout] = useLayoutSize();
  const zoom = useZoom(viewport, viewport);
  const { scale, x, y } = zoom;

  const [isZoomed, setZoomed] = useState(false);
  useAnimatedReaction(
    () => scale.value > 1,
    (now, before) => {
      if (now !== Boolean(before)) scheduleOnRN(setZoomed, now);
    },
  );

  const locate = useCallback(
    (touch: Touch): Touch => {
      const { width, height } = viewport;
      return {
        x: (width / 2 + (touch.x - width / 2 - x.get()) / scale.get()) / width,
        y: (height / 2 + (touch.y - height / 2 - y.get()) / scale.get()) / width,
      };
    },
    [viewport, scale, x, y],
  );
  const strokes = useStrokes(questionId, image.path);
  const pen = usePen(questionId, image.path, locate);

  // One finger draws with the pen on, moves a zoomed image, and otherwise scrolls the page.
  const tap = Gesture.Tap().runOnJS(true).maxDistance(10).onStart(onOpen);
  const gesture = Gesture.Simultaneous(
    zoom.pinch,
    pen.gesture.enabled(isDrawing),
    zoom.pan.enabled(isZoomed).minPointers(isDrawing ? 2 : 1),
    Gesture.Exclusive(zoom.doubleTap.enabled(!isDrawing), tap.enabled(!isDrawing)),
  );

  const size = sizeOf(image);
  const isThin = size && size.width / size.height > WIDEST;
  return (
    <View testID="figure" style={[styles.frame, isDrawing && styles.drawing]}>
      <GestureDetector gesture={gesture} touchAction={isDrawing || isZoomed ? 'none' : 'pan-y'}>
        <View onLayout={onLayout} collapsable={false}>
          <Animated.View style={[styles.sheet, isThin && { aspectRatio: WIDEST }, zoom.style]}>
            <CoveredImage image={image} isCovered={isCovered} label={label} sharp />
            <Ink strokes={strokes} wet={pen.wet} colour={colours.pen} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(({ colours, radii }) => ({
  frame: {
    padding: 6,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colours.outline,
    backgroundColor: colours.paper,
    overflow: 'hidden',
  },
  drawing: { borderStyle: 'dashed', borderColor: colours.accent },
  sheet: { width: '100%', justifyContent: 'center' },
}));
