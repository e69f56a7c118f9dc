// A scrolling column that can bring one of its views into sight, and keep it there when the
// keyboard takes room.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { createContext, useCallback, useImperativeHandle, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { fill } from '../layout';
import { useSight, type Frame, type Sight } from '../useSight';

/** How much of its height an arrow moves the pane by. */
const ARROW_STEP = 0.6;
/** The padding at either end, which is not worth an arrow. */
const SLACK = 12;

/** Lets the scratch pad, where one finger draws, scroll its pane with two. */
export const ScrollPaneBy = createContext<Sight['scrollBy']>(() => {});

export type PaneHandle = Sight;

interface Props {
  label: string;
  ref?: Ref<PaneHandle>;
  /** For a pane that holds the scratch pad, where a finger cannot scroll. */
  hasArrows?: boolean;
  /** In place of filling the room that is left. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Pane({ label, ref, hasArrows, style = fill, children }: Props): ReactNode {
  const styles = useStyles();
  const [hasAbove, setHasAbove] = useState(false);
  const [hasBelow, setHasBelow] = useState(false);
  const onFrame = useCallback(({ top, height, whole }: Frame) => {
    setHasAbove(top > SLACK);
    setHasBelow(height > 0 && top + height < whole - SLACK);
  }, []);
  const { sight, content, scrolling } = useSight('top', hasArrows ? onFrame : undefined);
  useImperativeHandle(ref, () => sight);
  const arrow = (share: number) =>
    ({
      repeats: true,
      tone: 'violet',
      style: styles.arrow,
      onPress: () => sight.turn(share),
    }) as const;
  return (
    <View style={[styles.pane, style]}>
      <ScrollView
        role="region"
        aria-label={label}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...scrolling}
        contentContainerStyle={styles.grow}
      >
        <View ref={content} collapsable={false} style={[styles.grow, styles.content]}>
          <ScrollPaneBy value={sight.scrollBy}>{children}</ScrollPaneBy>
        </View>
      </ScrollView>
      {hasArrows && (hasAbove || hasBelow) && (
        <View style={styles.arrows}>
          {hasAbove && <IconButton icon={ChevronUp} label="Scroll up" {...arrow(-ARROW_STEP)} />}
          <IconButton
            icon={ChevronDown}
            label="Scroll down"
            disabled={!hasBelow}
            {...arrow(ARROW_STEP)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ outlined, radii, spacing }) => ({
  pane: { marginTop: spacing.xs },
  arrows: { position: 'absolute', right: spacing.sm, bottom: spacing.xs, gap: spacing.xs },
  arrow: { ...outlined, borderRadius: radii.round },
  grow: { flexGrow: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
