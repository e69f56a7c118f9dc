// Stands in for a photo until it is ready.
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Text } from '../Text';

export function Preparing({ message }: { message: string }): ReactNode {
  const { colours } = useTheme();
  return (
    <View role="status" style={useStyles().centre}>
      <ActivityIndicator aria-hidden size="large" color={colours.tones.violet.ink} />
      <Text tone="soft" centred>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ centred, spacing }) => ({
  centre: { ...centred, flex: 1, gap: spacing.md, padding: spacing.lg },
}));
