// Brings a view of a scrolling column into sight, and keeps it there when the keyboard takes room.
import { useMemo, useRef, type Ref, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../theme/useTheme';

export interface Sight {
  show(view: View | null): void;
  /** Shows the view now and after every change of size, until it is given another or null. */
  follow(view: View | null): void;
}

interface Wiring {
  sight: Sight;
  /** For the view that holds all of the column's content. */
  content: RefObject<View | null>;
  scrolling: ScrollViewProps & { ref: Ref<ScrollView> };
}

/** It scrolls as little as it can. Of a view that is too tall to fit, it shows the given end. */
export function useSight(end: 'top' | 'bottom'): Wiring {
  const margin = useTheme().spacing.sm;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const frame = useRef({ top: 0, height: 0 });
  const followed = useRef<View | null>(null);

  return useMemo(() => {
    function show(view: View | null, onlyIfItFits = false): void {
      if (!view || !content.current) return;
      view.measureLayout(content.current, (_x, top, _width, height) => {
        const highest = top - margin;
        const lowest = top + height + margin - frame.current.height;
        const fits = lowest <= highest;
        if (!frame.current.height || (onlyIfItFits && !fits)) return;
        const nearest = Math.min(highest, Math.max(lowest, frame.current.top));
        const y = fits || end === 'top' ? nearest : lowest;
        if (y !== frame.current.top) scroller.current?.scrollTo({ y, animated });
      });
    }
    return {
      content,
      sight: { show, follow: (view) => show((followed.current = view)) },
      scrolling: {
        ref: scroller,
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => void (frame.current.top = nativeEvent.contentOffset.y),
        onLayout: ({ nativeEvent }) => {
          frame.current.height = nativeEvent.layout.height;
          show(followed.current);
        },
        // In a text that has outgrown the column, the system keeps the caret in sight.
        onContentSizeChange: () => show(followed.current, true),
      },
    };
  }, [margin, animated, end]);
}
