// A flat button that is an icon, with its name under it if there is room.
import type { Tone } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import { useMemo, type ReactNode } from 'react';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface IconButtonProps extends TappableProps {
  icon: LucideIcon;
  label: string;
  /** Shown under the icon: the label itself, or shorter words. */
  caption?: boolean | string;
  /** Makes it a toggle. */
  isOn?: boolean;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  caption,
  isOn,
  tone,
  filled,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const shownTone = tone ?? (isOn ? 'violet' : undefined);
  const color = shownTone ? colours.tones[shownTone].ink : colours.text;
  // An icon is several SVG views, which need not be drawn again for a new `onPress`.
  const icon = useMemo(
    () => <Icon size={22} color={color} fill={filled ? color : 'none'} />,
    [Icon, color, filled],
  );
  return (
    <Tappable
      aria-label={label}
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      style={[styles.button, style]}
      {...rest}
    >
      {icon}
      {caption ? (
        <Text look="caption" tone={shownTone} centred maxFontSizeMultiplier={1.3}>
          {caption === true ? label : caption}
        </Text>
      ) : null}
    </Tappable>
  );
}

/** A button that is not on offer is left in its place as `false` or `undefined`. */
export type ButtonList = readonly (IconButtonProps | false | undefined)[];

/** Captioned buttons, which share the other props unless they have their own. */
export function IconButtons(props: Partial<IconButtonProps> & { buttons: ButtonList }): ReactNode {
  const { buttons, ...shared } = props;
  return buttons.map((own) => own && <IconButton key={own.label} caption {...shared} {...own} />);
}

const useStyles = themedStyles(({ centred, radii, spacing, touchTarget }) => ({
  button: {
    ...centred,
    minWidth: touchTarget,
    minHeight: touchTarget,
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
}));
