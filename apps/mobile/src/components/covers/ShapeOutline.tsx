// A box's or a cover's outline and handles, and its controls for a keyboard or a screen reader.
// Fingers go through it to the canvas.
import type { Point, Rect, Tone } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import type { Pull } from '../../features/covers/shapes';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Text } from '../Text';

const STEP = 0.02;
const HANDLE = 16;
const BADGE = 24;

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
  /** Lines and handles keep their size on the screen at any zoom. */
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

export function ShapeOutline(props: Props): ReactNode {
  const { label, badge, tone = 'violet', rect, isSelected, zoom, onSelect } = props;
  const colour = useTheme().colours.tones[tone].face;
  const styles = useStyles();
  const unzoomed = { transform: [{ scale: 1 / zoom }] };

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
  const line: ViewStyle = {
    borderColor: colour,
    borderRadius: 8 / zoom,
    borderWidth: 2 / zoom,
    borderStyle: isSelected ? 'solid' : 'dashed',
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
      {badge || isSelected ? <View style={[styles.fill, line]} /> : null}
      {badge ? (
        <View style={[styles.badge, { backgroundColor: colour }, unzoomed]}>
          <Text look="caption" allowFontScaling={false} numberOfLines={1} tone="onAccent">
            {badge}
          </Text>
        </View>
      ) : null}
      {isSelected &&
        [styles.start, styles.end].map((corner, index) => (
          <View key={index} style={[styles.handle, corner, { borderColor: colour }, unzoomed]} />
        ))}
    </Pressable>
  );
}

const useStyles = themedStyles(({ centred, colours, radii }) => ({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  tint: { opacity: 0.05 },
  badge: {
    ...centred,
    position: 'absolute',
    top: -BADGE / 2,
    right: -BADGE / 2,
    minWidth: BADGE,
    height: BADGE,
    paddingHorizontal: 6,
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
