// The surfaces that content sits on.
import type { Tone } from '@mistake-journal/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';

/** Frosted, or washed in a tone. The ground is already soft, so it needs no live blur. */
export function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }): ReactNode {
  const { colours } = useTheme();
  const wash = tone && { backgroundColor: colours.tones[tone].wash, borderColor: 'transparent' };
  return <View style={[useStyles().card, wash, style]} {...rest} />;
}

/** A violet gradient with two soft circles. Text on it takes the `onAccent` colour. */
export function HeroCard({ style, children, ...rest }: ViewProps): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={colours.heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
      {...rest}
    >
      <View style={[styles.bubble, styles.largeBubble]} />
      <View style={[styles.bubble, styles.smallBubble]} />
      {children}
    </LinearGradient>
  );
}

export function DashedFrame({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useStyles().dashed, style]} {...rest} />;
}

const useStyles = themedStyles(({ colours, radii, spacing, isDark }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.cardEdge,
    backgroundColor: colours.card,
    boxShadow: isDark ? undefined : '0 2px 10px rgba(76,29,149,0.07)',
  },
  hero: { gap: spacing.gutter, padding: 20, borderRadius: radii.lg, overflow: 'hidden' },
  bubble: { position: 'absolute', borderRadius: radii.round, backgroundColor: colours.bubble },
  largeBubble: { width: 170, height: 170, top: -70, right: -50 },
  smallBubble: { width: 72, height: 72, top: 28, right: 96 },
  dashed: {
    borderRadius: radii.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.accentLight,
  },
}));
