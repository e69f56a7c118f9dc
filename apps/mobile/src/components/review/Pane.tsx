// A scrolling column that can bring one of its views into sight, and keep it there when the
// keyboard takes room.
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { themedStyles, useTheme } from '../../theme/useTheme';

export interface PaneHandle {
  show(view: View | null): void;
  /** Shows the view now and after every change of size, until it is given another or null. */
  follow(view: View | null): void;
}

interface Props {
  label: string;
  ref?: Ref<PaneHandle>;
  children: ReactNode;
}

export function Pane({ label, ref, children }: Props): ReactNode {
  const styles = useStyles();
  const margin = useTheme().spacing.sm;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef({ top: 0, height: 0 });
  const followed = useRef<View | null>(null);

  /** Scrolls as little as it can. Of a view too tall to fit, it shows the top or leaves it be. */
  function show(view: View | null, onlyIfItFits = false): void {
    if (!view || !content.current) return;
    view.measureLayout(content.current, (_x, top, _width, height) => {
      const highest = top - margin;
      const lowest = top + height + margin - sight.current.height;
      if (!sight.current.height || (onlyIfItFits && lowest > highest)) return;
      const y = Math.min(highest, Math.max(lowest, sight.current.top));
      if (y !== sight.current.top) scroller.current?.scrollTo({ y, animated });
    });
  }

  useImperativeHandle(ref, () => ({
    show,
    follow(view) {
      followed.current = view;
      show(view);
    },
  }));

  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label={label}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (sight.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
        show(followed.current);
      }}
      // In a text that has outgrown the pane, the system keeps the caret in sight.
      onContentSizeChange={() => show(followed.current, true)}
      style={styles.pane}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, styles.content]}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  pane: { flex: 1, marginTop: spacing.xs },
  grow: { flexGrow: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
