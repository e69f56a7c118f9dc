// What an empty list says, with what to do next as its children.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';
import { DashedFrame } from './Card';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <DashedFrame style={styles.frame}>
      <View style={styles.disc}>
        <Icon size={30} color={colours.tones.violet.ink} />
      </View>
      <Text look="subheading" centred>
        {title}
      </Text>
      {message ? (
        <Text tone="soft" centred style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </DashedFrame>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing }) => ({
  frame: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  disc: {
    padding: spacing.gutter,
    borderRadius: radii.round,
    backgroundColor: colours.tones.violet.wash,
  },
  message: { maxWidth: 380 },
  actions: { width: '100%', maxWidth: 260, gap: spacing.sm, marginTop: spacing.sm },
}));
