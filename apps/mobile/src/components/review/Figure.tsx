// One of the question's images without its blank margins, to zoom into and draw on where it lies.
import type { QuestionImage, Size } from '@mistake-journal/shared';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { use, useCallback, useImperativeHandle, useMemo, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { INK_WIDTH } from '../../features/review/ink';
import type { Trim } from '../../features/review/trim';
import { useTrim } from '../../features/review/useTrim';
import type { Touch } from '../../lib/turnedTouch';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { CoveredImage, sizeOf } from '../images/CoveredImage';
import { useZoom, type Zoom } from '../images/useZoom';
import { Ink, type InkView } from '../reflection/Ink';
import { useLayoutSize } from '../useLayoutSize';
import { IsSideways } from './Sideways';
import { usePen, useStrokes } from './usePen';

const UNMEASURED: Size = { width: 1, height: 1 };
/** A question of one line still gets room for two fingers. */
const WIDEST = { upright: 3.6, sideways: 12 };
/** From this shape on, a crop is much larger with the phone on its side. */
const WIDE = 2.5;

export function isWide(image: QuestionImage, trim: Trim): boolean {
  const size = sizeOf(image);
  return Boolean(size && (size.width * trim.width) / (size.height * trim.height) >= WIDE);
}

/** The part of the image that the frame shows, in thousandths of the image's width. */
function viewOf(size: Size, trim: Trim, widest: number): InkView {
  const whole = (INK_WIDTH * size.height) / size.width;
  const width = INK_WIDTH * trim.width;
  const height = Math.max(whole * trim.height, width / widest);
  const top = whole * (trim.y + trim.height / 2) - height / 2;
  return { left: INK_WIDTH * trim.x, top, width, height };
}

const placed = ({ left, top, width, height }: InkView): ViewStyle => ({
  position: 'absolute',
  left: `${(-100 * left) / width}%`,
  top: `${(-100 * top) / height}%`,
  width: `${(100 * INK_WIDTH) / width}%`,
});

interface Props {
  questionId: string;
  image: QuestionImage;
  label: string;
  isCovered: boolean;
  isDrawing: boolean;
  onOpen?: () => void;
  zoomRef?: Ref<Zoom>;
}

export function Figure(props: Props): ReactNode {
  const { questionId, image, label, isCovered, isDrawing, onOpen, zoomRef } = props;
  const { colours } = useTheme();
  const styles = useStyles();
  const isSideways = use(IsSideways);
  const [viewport = UNMEASURED, onLayout] = useLayoutSize();
  const zoom = useZoom(viewport, viewport);
  useImperativeHandle(zoomRef, () => zoom);
  const { scale, x, y } = zoom;
  const trim = useTrim(image.path);
  // An image of unknown size is shown whole, at the size that it loads with.
  const view = useMemo(() => {
    const size = sizeOf(image);
    return size && viewOf(size, trim, isSideways ? WIDEST.sideways : WIDEST.upright);
  }, [image, trim, isSideways]);

  const [isZoomed, setZoomed] = useState(false);
  useAnimatedReaction(
    () => scale.value > 1,
    (now, before) => {
      if (now !== Boolean(before)) scheduleOnRN(setZoomed, now);
    },
  );

  const { left = 0, top = 0, width: shown = INK_WIDTH } = view ?? {};
  const locate = useCallback(
    (touch: Touch): Touch => {
      const { width, height } = viewport;
      const across = (width / 2 + (touch.x - width / 2 - x.get()) / scale.get()) / width;
      const down = (height / 2 + (touch.y - height / 2 - y.get()) / scale.get()) / width;
      return { x: (left + across * shown) / INK_WIDTH, y: (top + down * shown) / INK_WIDTH };
    },
    [viewport, scale, x, y, left, top, shown],
  );
  const strokes = useStrokes(questionId, image.path);
  const pen = usePen(questionId, image.path, viewport, locate);

  // One finger draws with the pen on, moves a zoomed image, and otherwise scrolls the page.
  // Sideways it does not zoom, as platforms disagree on which way a turned drag goes.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(() => onOpen?.());
  const gesture = Gesture.Simultaneous(
    zoom.pinch.enabled(!isSideways),
    pen.gesture.enabled(isDrawing),
    zoom.pan.enabled(isZoomed).minPointers(isDrawing ? 2 : 1),
    Gesture.Exclusive(zoom.doubleTap.enabled(!isDrawing && !isSideways), tap.enabled(!isDrawing)),
  );

  return (
    <View testID="figure" style={[styles.frame, isDrawing && styles.drawing]}>
      <GestureDetector gesture={gesture} touchAction={isDrawing || isZoomed ? 'none' : 'pan-y'}>
        <View onLayout={onLayout} collapsable={false}>
          <Animated.View style={zoom.style}>
            <View style={[styles.sheet, view && { aspectRatio: view.width / view.height }]}>
              <CoveredImage
                image={image}
                isCovered={isCovered}
                label={label}
                sharp
                style={view && placed(view)}
              />
              <Ink strokes={strokes} wet={pen.wet} view={view} colour={colours.pen} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {onOpen && view && view.height * WIDEST.upright <= view.width + 1 && !isDrawing && (
        <View aria-hidden style={styles.hint}>
          <Maximize size={14} color={colours.accent} />
        </View>
      )}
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
  sheet: { width: '100%', overflow: 'hidden' },
  hint: { position: 'absolute', right: 6, bottom: 6, pointerEvents: 'none' },
}));
