// An image to draw boxes and covers on. One finger draws; two zoom and move it.
import { boundsOf } from '@mistake-journal/scanner';
import { LIMITS, type ImageInfo, type Point, type Size } from '@mistake-journal/shared';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Hand from 'lucide-react-native/icons/hand';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { pulled, without } from '../../features/covers/shapes';
import type { Markup, Pull, Target } from '../../features/covers/shapes';
import { targetAt, type Scene, type Tool } from '../../features/covers/touches';
import { showToast } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { CoveredImage } from '../images/CoveredImage';
import { fitInside } from '../images/fitInside';
import { useZoom } from '../images/useZoom';
import { ZoomButtons } from '../images/ZoomButtons';
import { fill } from '../layout';
import { useLayoutSize } from '../useLayoutSize';
import { ShapeOutline, type ShapeLook } from './ShapeOutline';
import { useDrawing } from './useDrawing';
import { useFullWidth } from './useFullWidth';

/** Room around the image for the handles of a box at its edge. */
const MARGIN = 12;
const LEVEL_STEP = 0.125;
/** A browser scrolls a `hidden` view to whatever gets the focus, and taps would then land askew. */
const CLIPPED = (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden';
const UNMEASURED: Size = { width: 100, height: 100 };

interface Props {
  image: ImageInfo;
  label: string;
  markup: Markup;
  selected?: Target;
  tool: Tool;
  lookOf?: (frameId: string) => ShapeLook;
  onChange: (markup: Markup, selected?: Target) => void;
  onSelect: (target?: Target) => void;
  /** True where it has dealt with the tap, which otherwise selects what is there. */
  onTap?: (at: Point, scene: Scene) => boolean;
  /** Shares the line under the image with the zoom buttons. */
  bar: ReactNode;
  /** Laid over the image, under the outlines. */
  under?: (zoom: number) => ReactNode;
  /** Opens as wide as a phone's screen, even where the image's foot is then out of view. */
  fillsWidth?: boolean;
}

export function MarkupCanvas(props: Props): ReactNode {
  const { image, markup, selected, tool, onSelect } = props;
  const styles = useStyles();
  const [measured, onLayout] = useLayoutSize();
  const viewport = measured ?? UNMEASURED;
  const room = { width: viewport.width - 2 * MARGIN, height: viewport.height - 2 * MARGIN };
  const fitted = fitInside(image, room);
  const zoom = useZoom(viewport, {
    width: fitted.width + 2 * MARGIN,
    height: fitted.height + 2 * MARGIN,
  });
  const [level, setLevel] = useState(1);
  const [wantsHand, setWantsHand] = useState(false);
  const width = useFullWidth(zoom, viewport, fitted, MARGIN, Boolean(measured && props.fillsWidth));
  const hasHand = level > width.scale + LEVEL_STEP;
  const isHandOn = wantsHand && hasHand;
  const { scale } = zoom;
  useAnimatedReaction(
    () => Math.round(scale.get() / LEVEL_STEP) * LEVEL_STEP,
    (now, before) => {
      if (now !== before) scheduleOnRN(setLevel, now);
    },
  );

  function change(next: Markup, target?: Target): void {
    if (next.covers.length <= LIMITS.coversPerImage) props.onChange(next, target);
    else showToast(`An image can have at most ${LIMITS.coversPerImage} covers.`);
  }

  function tap(scene: Scene, at: Point): void {
    if (!props.onTap?.(at, scene)) onSelect(targetAt(scene, at));
  }

  const shownSize = (): Point => [fitted.width * scale.get(), fitted.height * scale.get()];
  const [drawing, preview] = useDrawing(
    {
      scene: () => ({ markup, selected, tool, shown: shownSize() }),
      toImage: (x, y) => [
        0.5 + (x - viewport.width / 2 - zoom.x.get()) / shownSize()[0],
        0.5 + (y - viewport.height / 2 - zoom.y.get()) / shownSize()[1],
      ],
      onChange: change,
      onTap: tap,
    },
    !isHandOn,
  );
  const gesture = Gesture.Simultaneous(zoom.pinch, zoom.pan.minPointers(isHandOn ? 1 : 2), drawing);

  const { covers, frames } = preview ?? markup;
  const controlsOf = (target: Target) => ({
    zoom: level,
    isSelected: JSON.stringify(target) === JSON.stringify(selected),
    onSelect: () => onSelect(target),
    onPull: (pull: Pull, by: Point) => change(pulled(markup, target, pull, by), target),
    onRemove: () => change(without(markup, target)),
  });
  return (
    <View style={fill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={onLayout}
          {...{ onWheel: width.onWheel }}
          style={styles.viewport}
        >
          {measured && (
            <Animated.View testID="sheet" style={[styles.sheet, fitted, zoom.style]}>
              <CoveredImage
                image={{ ...image, covers }}
                isCovered
                isEditing
                label={props.label}
                sharp
                style={styles.paper}
              />
              {props.under?.(level)}
              {frames.map(({ id, rect }) => (
                <ShapeOutline
                  key={id}
                  rect={rect}
                  label="Box"
                  {...props.lookOf?.(id)}
                  {...controlsOf({ kind: 'frame', id })}
                />
              ))}
              {covers.map(({ points }, index) => (
                <ShapeOutline
                  key={index}
                  rect={boundsOf(points)}
                  label={`Cover ${index + 1}`}
                  {...controlsOf({ kind: 'cover', index })}
                />
              ))}
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {hasHand && (
        <IconButton
          icon={Hand}
          label="Move with one finger"
          isOn={isHandOn}
          onPress={() => setWantsHand(!isHandOn)}
          style={[styles.hand, isHandOn && styles.handOn]}
        />
      )}
      <View style={styles.bar}>
        {props.bar}
        {level > 1 && width.scale > 1 && (
          <IconButton
            icon={width.isAtFoot ? ChevronsUp : ChevronsDown}
            label={width.isAtFoot ? 'Show the top' : 'Show further down'}
            tone="violet"
            onPress={width.step}
          />
        )}
        <ZoomButtons zoom={zoom} isFullyOut={level <= 1} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(
  ({ centred, colours, column, outlined, radii, row, spacing, touchTarget }) => ({
    viewport: { ...centred, flex: 1, overflow: CLIPPED },
    sheet: { borderRadius: radii.sm, boxShadow: '0 1px 8px rgba(46,16,101,0.2)' },
    paper: { borderRadius: radii.sm },
    bar: { ...column(720), ...row, paddingHorizontal: spacing.sm },
    hand: {
      ...outlined,
      position: 'absolute',
      right: spacing.sm,
      bottom: touchTarget + spacing.sm,
      borderRadius: radii.round,
    },
    handOn: { borderColor: colours.tones.violet.ink, backgroundColor: colours.tones.violet.wash },
  }),
);
