// A scrolling column that can bring one of its views into sight, and keep it there when the
// keyboard takes room.
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { useSight, type Sight } from '../useSight';

export type PaneHandle = Sight;

interface Props {
  label: string;
  ref?: Ref<PaneHandle>;
  children: ReactNode;
}

export function Pane({ label, ref, children }: Props): ReactNode {
  const styles = useStyles();
  const { sight, content, scrolling } = useSight('top');
  useImperativeHandle(ref, () => sight);
  return (
    <ScrollView
      role="region"
      aria-label={label}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...scrolling}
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
