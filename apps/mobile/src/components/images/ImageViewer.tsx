// Images on the whole screen, to zoom into and step through.
import type { QuestionImage, Size } from '@mistake-journal/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { PhotoScreen } from '../PhotoScreen';
import { useLayoutSize } from '../useLayoutSize';
import { CoveredImage, sizeOf } from './CoveredImage';
import { fitInside } from './fitInside';
import { useZoom } from './useZoom';
import { ZoomButtons } from './ZoomButtons';

const UNMEASURED: Size = { width: 1, height: 1 };

interface Props {
  images: readonly QuestionImage[];
  startAt?: number;
  isCovered: boolean;
  onClose: () => void;
}

export function ImageViewer({ images, startAt = 0, isCovered, onClose }: Props): ReactNode {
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
  const tools = (
    <View style={styles.tools}>
      <IconButton
        icon={ChevronLeft}
        label="Previous image"
        repeats
        disabled={index === 0}
        onPress={() => stepTo(index - 1)}
      />
      <ZoomButtons zoom={zoom} />
      <IconButton
        icon={ChevronRight}
        label="Next image"
        repeats
        disabled={index === images.length - 1}
        onPress={() => stepTo(index + 1)}
      />
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <PhotoScreen title={title} leave="close" onLeave={onClose} footer={tools}>
        <GestureDetector gesture={Gesture.Simultaneous(zoom.pinch, zoom.pan, zoom.doubleTap)}>
          <View onLayout={onLayout} style={styles.viewport}>
            <Animated.View style={[{ width: fitted.width }, zoom.style]}>
              <CoveredImage
                key={image.path}
                image={image}
                isCovered={isCovered}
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
