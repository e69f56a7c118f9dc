// Images on the whole screen, to zoom into and swipe through.
import type { QuestionImage, Size } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Overlay } from '../Overlay';
import { PhotoScreen } from '../PhotoScreen';
import { Stepper } from '../Stepper';
import { useLayoutSize } from '../useLayoutSize';
import { CoveredImage, sizeOf } from './CoveredImage';
import { fitInside } from './fitInside';
import { useZoom } from './useZoom';
import { ZoomButtons } from './ZoomButtons';

const STEPS = { back: { label: 'Previous image' }, on: { label: 'Next image' } };
const UNMEASURED: Size = { width: 1, height: 1 };
const SWIPE = 56;

type Drag = Record<'translationX' | 'translationY', number>;

interface Props {
  images: readonly QuestionImage[];
  startAt?: number;
  isCovered: boolean;
  isEditing?: boolean;
  onClose: () => void;
}

export function ImageViewer({
  images,
  startAt = 0,
  isCovered,
  isEditing,
  onClose,
}: Props): ReactNode {
  const [wanted, setWanted] = useState(startAt);
  const [viewport = UNMEASURED, onLayout] = useLayoutSize();
  const index = Math.min(wanted, images.length - 1);
  const image: QuestionImage | undefined = images[index];
  const fitted = fitInside((image && sizeOf(image)) ?? viewport, viewport);
  const zoom = useZoom(viewport, fitted);
  if (!image) return null;

  const title = images.length > 1 ? `Image ${index + 1} of ${images.length}` : 'Image';
  const stepTo = (next: number): void => {
    zoom.zoomBy(0);
    setWanted(next);
  };
  const swiped = ({ translationX, translationY }: Drag): void => {
    const next = index - Math.sign(translationX);
    const isSideways = Math.abs(translationX) > Math.max(SWIPE, Math.abs(translationY));
    // Zoomed in, the same drag moves the image.
    if (isSideways && zoom.scale.get() <= 1 && images[next]) stepTo(next);
  };
  const swipe = Gesture.Pan().runOnJS(true).maxPointers(1).onEnd(swiped);
  const tools = (
    <View style={styles.tools}>
      <Stepper {...STEPS} index={index} count={images.length} onStep={stepTo}>
        <ZoomButtons zoom={zoom} />
      </Stepper>
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <PhotoScreen title={title} leave="close" onLeave={onClose} footer={tools}>
        <GestureDetector
          gesture={Gesture.Simultaneous(zoom.pinch, zoom.pan, zoom.doubleTap, swipe)}
        >
          <View onLayout={onLayout} style={styles.viewport}>
            <Animated.View style={[{ width: fitted.width }, zoom.style]}>
              <CoveredImage
                key={image.path}
                image={image}
                isCovered={isCovered}
                isEditing={isEditing}
                label={title}
                sharp
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </PhotoScreen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tools: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
