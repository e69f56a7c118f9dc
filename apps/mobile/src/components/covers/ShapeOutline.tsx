// A box's or a cover's outline and handles, and its controls for a keyboard or a screen reader.
// Fingers go through it to the canvas.
import type { Point, Rect, Tone } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import type { Pull } from '../../features/covers/shapes';
import { NUMBER_DROP } from '../../features/covers/touches';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { useLayoutSize } from '../useLayoutSize';

const STEP = 0.02;
const HANDLE = 16;
const BADGE = 22;
const SMALLEST_BADGE = 15;

const NUDGES: { name: string; key: string; pull: Pull; by: Point }[] = [
  { name: 'Move left', key: 'ArrowLeft', pull: 'whole', by: [-STEP, 0] },
  { name: 'Move right', key: 'ArrowRight', pull: 'whole', by: [STEP, 0] },
  { name: 'Move up', key: 'ArrowUp', pull: 'whole', by: [0, -STEP] },
  { name: 'Move down', key: 'ArrowDown', pull: 'whole', by: [0, STEP] },
  { name: 'Make narrower', key: 'ArrowLeft', pull: 'end', by: [-STEP, 0] },
  { name: 'Make wider', key: 'ArrowRight', pull: 'end', by: [STEP, 0] },
  { name: 'Make shorter', key: 'ArrowUp', pull: 'end', by: [0, -STEP] },
  { name: 'Make taller', key: 'ArrowDown', pull: 'end', by: [0, STEP] },
];
const REMOVE = 'Remove';
const ACTIONS = [...NUDGES.map(({ name }) => name), REMOVE].map((name) => ({ name, label: name }));

export interface ShapeLook {
  label: string;
  /** A box shows its outline and this badge all the time; a cover only shows when selected. */
  badge?: string;
  tone?: Tone;
}

interface Props extends ShapeLook {
  rect: Rect;
  isSelected: boolean;
  zoom: number;
  onSelect: () => void;
  onPull: (pull: Pull, by: Point) => void;
  onRemove: () => void;
}

export function placedAt({ x, y, width, height }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
    pointerEvents: 'none',
  };
}

interface PartProps {
  /** Lines and badges keep their size on the screen at any zoom. */
  zoom: number;
  tone?: Tone;
  /** For a question that has been found but not picked. */
  isFaint?: boolean;
}

const unzoomed = (zoom: number): ViewStyle => ({ transform: [{ scale: 1 / zoom }] });

export function OutlineLine({ zoom, tone = 'violet', isFaint }: PartProps): ReactNode {
  const { face } = useTheme().colours.tones[tone];
  const line = { borderColor: face, borderRadius: 6 / zoom, borderWidth: (isFaint ? 1 : 2) / zoom };
  return <View style={[useStyles().fill, line, isFaint && { opacity: 0.45 }]} />;
}

/** Centred on the right side near its top, or ending there if it holds more than a number. */
export function NumberBadge(props: PartProps & { text: string }): ReactNode {
  const { text, zoom, tone = 'violet', isFaint } = props;
  const { paper, onAccent, tones } = useTheme().colours;
  const { face } = tones[tone];
  const [side, onLayout] = useLayoutSize();
  // On a dense page the numbers shrink, so as not to hide one another.
  const share = Math.min(1, Math.max(SMALLEST_BADGE, (side?.height ?? BADGE) * zoom) / BADGE);
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={[styles.side, { height: (2 * NUMBER_DROP) / zoom }]}>
      <View style={unzoomed(zoom / share)}>
        <View style={styles.badgeRoom}>
          <View
            style={[styles.badge, { borderColor: face, backgroundColor: isFaint ? paper : face }]}
          >
            <Text
              look="caption"
              allowFontScaling={false}
              style={{ color: isFaint ? face : onAccent }}
            >
              {text}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

export function ShapeOutline(props: Props): ReactNode {
  const { label, badge, tone = 'violet', rect, isSelected, zoom, onSelect } = props;
  const colour = useTheme().colours.tones[tone].face;
  const styles = useStyles();

  function perform(name?: string): void {
    const nudge = NUDGES.find((candidate) => candidate.name === name);
    if (nudge) props.onPull(nudge.pull, nudge.by);
    if (name === REMOVE) props.onRemove();
  }

  const keys = {
    onKeyDown(event: { key?: string; shiftKey?: boolean; preventDefault(): void }) {
      const pull = event.shiftKey ? 'end' : 'whole';
      const name = /^(Delete|Backspace)$/.test(event.key ?? '')
        ? REMOVE
        : NUDGES.find((nudge) => nudge.key === event.key && nudge.pull === pull)?.name;
      if (name) event.preventDefault();
      perform(name);
    },
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-keyshortcuts="ArrowUp ArrowDown ArrowLeft ArrowRight Shift+ArrowDown Shift+ArrowRight Delete"
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => perform(nativeEvent.actionName)}
      onFocus={onSelect}
      onPress={onSelect}
      {...keys}
      style={placedAt(rect)}
    >
      {badge ? <View style={[styles.fill, styles.tint, { backgroundColor: colour }]} /> : null}
      {badge || isSelected ? <OutlineLine {...{ zoom, tone }} /> : null}
      {isSelected &&
        [styles.start, styles.end].map((corner, index) => (
          <View
            key={index}
            style={[styles.handle, corner, { borderColor: colour }, unzoomed(zoom)]}
          />
        ))}
      {badge ? <NumberBadge text={badge} {...{ zoom, tone }} /> : null}
    </Pressable>
  );
}

const useStyles = themedStyles(({ centred, colours, radii }) => ({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  tint: { opacity: 0.09 },
  side: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 1,
    alignItems: 'flex-end',
    maxHeight: '100%',
    justifyContent: 'center',
  },
  badgeRoom: {
    position: 'absolute',
    top: -BADGE / 2,
    right: -BADGE / 2,
    width: 8 * BADGE,
    alignItems: 'flex-end',
  },
  badge: {
    ...centred,
    minWidth: BADGE,
    height: BADGE,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderWidth: 3,
    borderRadius: radii.round,
    backgroundColor: colours.paper,
  },
  start: { top: -HANDLE / 2, left: -HANDLE / 2 },
  end: { bottom: -HANDLE / 2, right: -HANDLE / 2 },
}));
