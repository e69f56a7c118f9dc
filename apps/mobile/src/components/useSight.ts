// Brings a view of a scrolling column into sight, and keeps it there when the keyboard takes room.
import { useMemo, useRef, type Ref, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../theme/useTheme';

export interface Sight {
  show(view: View | null): void;
  /** Shows the view now and after every change of size, until it is given another or null. */
  follow(view: View | null): void;
  scrollBy(distance: number): void;
  /** Glides by a share of the column's height. */
  turn(share: number): void;
}

export interface Frame {
  top: number;
  height: number;
  /** The height of all of the content. */
  whole: number;
}

interface Wiring {
  sight: Sight;
  /** For the view that holds all of the column's content. */
  content: RefObject<View | null>;
  scrolling: ScrollViewProps & { ref: Ref<ScrollView> };
}

/** It scrolls as little as it can. Of a view that is too tall to fit, it shows the given end. */
export function useSight(end: 'top' | 'bottom', onFrame?: (frame: Frame) => void): Wiring {
  const margin = useTheme().spacing.sm;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const frame = useRef<Frame>({ top: 0, height: 0, whole: 0 });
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
    function note(change: Partial<Frame>): void {
      Object.assign(frame.current, change);
      onFrame?.(frame.current);
    }
    function move(distance: number, glides: boolean): void {
      const { top, height, whole } = frame.current;
      const y = Math.max(0, Math.min(whole - height, top + distance));
      // The scroll event may come later than the next move.
      if (!glides) note({ top: y });
      scroller.current?.scrollTo({ y, animated: glides });
    }
    return {
      content,
      sight: {
        show,
        follow: (view) => show((followed.current = view)),
        scrollBy: (distance) => move(distance, false),
        turn: (share) => move(share * frame.current.height, animated),
      },
      scrolling: {
        ref: scroller,
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => note({ top: nativeEvent.contentOffset.y }),
        onLayout: ({ nativeEvent }) => {
          note({ height: nativeEvent.layout.height });
          show(followed.current);
        },
        // In a text that has outgrown the column, the system keeps the caret in sight.
        onContentSizeChange: (_width, whole) => {
          note({ whole });
          show(followed.current, true);
        },
      },
    };
  }, [margin, animated, end, onFrame]);
}
