// A quiet button that is only words.
import type { Tone } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function TextButton({
  label,
  icon: Icon,
  tone = 'violet',
  style,
  ...rest
}: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      {Icon && <Icon size={18} color={colours.tones[tone].ink} />}
      <Text look="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ radii, row, spacing, touchTarget }) => ({
  button: {
    ...row,
    minHeight: touchTarget,
    minWidth: touchTarget,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
}));
