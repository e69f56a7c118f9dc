// A recycled list of questions, for a screen with the `fixed` layout.
import type { Question } from '@mistake-journal/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';

interface Props {
  questions: readonly Question[];
  renderRow: (question: Question) => ReactElement;
  empty: ReactNode;
  /** The list returns to its top when this changes. */
  scope?: string;
  /** How much of its bottom is covered. */
  bottomSpace?: number;
}

// Keeping a row in place would hide a new question, or a better match, above the top.
const NO_ANCHORING = { disabled: true };
// Every key press and filter redraws the rows beyond the screen too, so those wait for a scroll.
const DRAWN_BEYOND_SCREEN = { atTop: 10, scrolled: 250 };

const idOf = ({ id }: Question): string => id;
const kindOf = ({ imagePaths }: Question): string => (imagePaths.length ? 'photo' : 'text');

export function QuestionList(props: Props): ReactNode {
  const { questions, renderRow, empty, scope, bottomSpace = 0 } = props;
  const styles = useStyles();
  const list = useRef<FlashListRef<Question>>(null);
  const [place, setPlace] = useState<keyof typeof DRAWN_BEYOND_SCREEN>('atTop');
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scope]);
  const renderItem = useCallback(
    ({ item }: { item: Question }) => <View style={styles.row}>{renderRow(item)}</View>,
    [renderRow, styles],
  );
  const scrolling = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: { paddingBottom: bottomSpace },
  } as const;
  if (!questions.length) return <ScrollView {...scrolling}>{empty}</ScrollView>;
  return (
    <View testID="questions" style={styles.frame}>
      <FlashList
        ref={list}
        data={questions}
        renderItem={renderItem}
        keyExtractor={idOf}
        getItemType={kindOf}
        drawDistance={DRAWN_BEYOND_SCREEN[place]}
        onScroll={({ nativeEvent }) => setPlace(nativeEvent.contentOffset.y ? 'scrolled' : 'atTop')}
        maintainVisibleContentPosition={NO_ANCHORING}
        {...scrolling}
      />
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  // As wide as the screen, so that the cards' shadows are not cut off.
  frame: { flex: 1, marginHorizontal: -spacing.gutter },
  row: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
