// Small pills: a Badge only tells, and a Chip can be tapped.
import type { Tone } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

function Pill(props: PillProps & Pick<ViewProps, 'style'> & { endIcon?: LucideIcon }): ReactNode {
  const { label, icon: Icon, endIcon: EndIcon, tone = 'plain', style } = props;
  const { wash, ink } = useTheme().colours.tones[tone];
  const styles = useStyles();
  return (
    <View style={[styles.pill, { backgroundColor: wash }, style]}>
      {Icon && <Icon size={15} color={ink} />}
      <Text look="smallStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {EndIcon && <EndIcon size={15} color={ink} />}
    </View>
  );
}

export const Badge = memo<PillProps>(Pill);

interface ChipProps extends PillProps, TappableProps {
  /** Makes it a checkbox, or with `role="radio"` one of a choice. */
  isOn?: boolean;
  /** Shows a cross and is named "Remove …". */
  removes?: boolean;
}

export function Chip({
  label,
  icon,
  tone = 'violet',
  isOn,
  removes,
  ...rest
}: ChipProps): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const isLit = isOn || removes;
  return (
    <Tappable
      aria-label={removes ? `Remove ${label}` : label}
      {...(isOn !== undefined && { role: 'checkbox', 'aria-checked': isOn })}
      style={styles.target}
      {...rest}
    >
      <Pill
        label={label}
        icon={icon}
        endIcon={removes ? X : undefined}
        tone={isLit ? tone : 'plain'}
        style={[styles.chip, isLit ? { borderColor: colours.tones[tone].ink } : styles.unlit]}
      />
    </Tappable>
  );
}

/** Lays pills out in wrapping lines. */
export function PillRow({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useStyles().row, style]} {...rest} />;
}

/** Lays chips out in one line that scrolls sideways, and leaves the keyboard open. */
export function ChipLine(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().line}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colours, radii, row, spacing, touchTarget }) => ({
  pill: {
    ...row,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: 2,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
  line: { gap: 6 },
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  chip: { paddingHorizontal: spacing.md, paddingVertical: 6, borderWidth: 1 },
  unlit: { backgroundColor: colours.surface, borderColor: colours.outline },
  row: { ...row, flexWrap: 'wrap', columnGap: 6 },
}));
