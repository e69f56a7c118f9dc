// Magnifies the photo around the handle that is held. Its crosshair is the handle's exact point.
import type { Point, Quad, Size } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { LOUPE_SIZE, NO_HANDLE, handleAt, loupeCentre, pathAround } from './handles';
import { TurnedPhoto, type ShownPhoto } from './TurnedPhoto';

interface Props extends ShownPhoto {
  quad: SharedValue<Quad>;
  held: SharedValue<number>;
  /** The shown photo's size, and its top left corner on the stage. */
  size: Size;
  origin: Point;
  stage: Size;
}

const ZOOM = 3;
const RADIUS = LOUPE_SIZE / 2;
const CROSSHAIR = `M${RADIUS - 12} ${RADIUS}h8m8 0h8M${RADIUS} ${RADIUS - 12}v8m0 8v8`;
const AnimatedPath = Animated.createAnimatedComponent(Path);

function focusOf(quad: Quad, held: number): Point {
  'worklet';
  return handleAt(quad, Math.max(held, 0));
}

export function Loupe({ quad, held, size, origin, stage, ...photo }: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const magnified = { width: size.width * ZOOM, height: size.height * ZOOM };

  const position = useAnimatedStyle(() => {
    const focus = focusOf(quad.get(), held.get());
    const centre = loupeCentre(origin[0] + focus[0], origin[1] + focus[1], stage);
    return {
      opacity: held.get() === NO_HANDLE ? 0 : 1,
      transform: [{ translateX: centre[0] - RADIUS }, { translateY: centre[1] - RADIUS }],
    };
  });
  const scroll = useAnimatedStyle(() => {
    const focus = focusOf(quad.get(), held.get());
    return {
      transform: [
        { translateX: RADIUS - focus[0] * ZOOM },
        { translateY: RADIUS - focus[1] * ZOOM },
      ],
    };
  });
  const outline = useAnimatedProps(() => {
    const focus = focusOf(quad.get(), held.get());
    const corners = quad
      .get()
      .map((at) => [RADIUS + (at[0] - focus[0]) * ZOOM, RADIUS + (at[1] - focus[1]) * ZOOM]);
    return { d: pathAround(corners as Quad) };
  });

  // It stays mounted, so that its photo is ready before the first touch.
  return (
    <Animated.View testID="loupe" aria-hidden style={[styles.loupe, position]}>
      <Animated.View style={[styles.layer, magnified, scroll]}>
        <TurnedPhoto {...photo} size={magnified} />
      </Animated.View>
      <Svg width={LOUPE_SIZE} height={LOUPE_SIZE} style={styles.layer}>
        <AnimatedPath
          animatedProps={outline}
          fill="none"
          stroke={colours.accentLight}
          strokeWidth={1}
        />
        <Path d={CROSSHAIR} stroke={colours.onAccent} strokeWidth={3.5} strokeLinecap="round" />
        <Path d={CROSSHAIR} stroke={colours.accent} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
      <View style={styles.rim} />
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colours }) => {
  const layer = { position: 'absolute', left: 0, top: 0 } as const;
  const disc = { ...layer, width: LOUPE_SIZE, height: LOUPE_SIZE, borderRadius: RADIUS };
  return {
    layer,
    loupe: {
      ...disc,
      overflow: 'hidden',
      backgroundColor: colours.ground,
      boxShadow: `0 2px 10px ${colours.scrim}`,
      pointerEvents: 'none',
    },
    rim: { ...disc, borderWidth: 3, borderColor: colours.onAccent },
  };
});
