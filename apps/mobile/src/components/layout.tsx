// The plain layouts that most screens need.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles } from '../theme/useTheme';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  // Laid out all the same. Only browsers know `visibility`, which also keeps the Tab key out.
  unseen: { opacity: 0, pointerEvents: 'none', ...{ visibility: 'hidden' } },
});
export const { fill, untouchable, unseen } = styles;

interface Props extends ViewProps {
  gap?: 'xs' | 'sm' | 'md';
  /** Makes its children as tall as the row, instead of centring them in it. */
  stretch?: boolean;
}

export function Row({ gap, stretch, style, ...rest }: Props): ReactNode {
  const rows = useRows();
  return <View style={[stretch ? rows.stretched : rows.row, gap && rows[gap], style]} {...rest} />;
}

const useRows = themedStyles(({ row, spacing }) => ({
  row,
  stretched: { flexDirection: 'row' },
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  md: { gap: spacing.md },
}));
