// What the app is for, at the top of Sign-in.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import emblem from '../../../assets/emblem.png';
import { themedStyles } from '../../theme/useTheme';
import { HeroCard } from '../Card';
import { Text } from '../Text';

export function Welcome(): ReactNode {
  const styles = useStyles();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.words}>
        <Text look="subheading" tone="onAccent">
          Miss it once, not twice
        </Text>
        <Text look="smallStrong" tone="onAccent">
          Photograph the questions you got wrong. Each comes back when it is time to solve it again.
        </Text>
      </View>
      <Image source={emblem} accessibilityLabel="" aria-hidden style={styles.emblem} />
    </HeroCard>
  );
}

const useStyles = themedStyles(({ row, spacing }) => ({
  card: { ...row, gap: 0 },
  words: { flex: 1, gap: spacing.xs },
  // The picture has the wide margin of a launcher icon.
  emblem: { width: 140, height: 140, margin: -spacing.xl },
}));
