// The main button: a face with a light upper half, which sinks onto its darker lip when pressed.
import type { Tone } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';
import { usePress, type PressProps } from './taps';
import { Text } from './Text';

interface Props extends PressProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: LucideIcon;
  /** Shows the icon alone; the label remains its name. */
  shape?: 'wide' | 'square' | 'round';
  tone?: Tone;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LIP = 5;
const FACE_HEIGHT = 50;
const ROUND_SIZE = 58;

export function RaisedButton(props: Props): ReactNode {
  const { label, detail, icon: Icon, shape = 'wide', tone = 'violet', disabled } = props;
  const { press, isRunning } = usePress(props);
  const busy = props.busy || isRunning;
  const { face, lip, onFace } = useTheme().colours.tones[tone];
  const styles = useStyles();
  const ink = { color: onFace };
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={[styles.button, disabled && styles.off, props.style]}
    >
      {({ pressed }) => (
        <>
          <View
            style={[styles.lip, shape === 'round' && styles.circle, { backgroundColor: lip }]}
          />
          <View
            style={[
              styles.face,
              styles[shape],
              detail !== undefined && styles.narrow,
              shape === 'round' && styles.circle,
              { backgroundColor: face },
              pressed && styles.sunk,
            ]}
          >
            <View style={styles.gloss} />
            <View style={styles.line}>
              {busy ? (
                <ActivityIndicator color={onFace} aria-hidden />
              ) : (
                Icon && <Icon color={onFace} size={shape === 'wide' ? 20 : 24} />
              )}
              {shape === 'wide' && (
                <Text look="label" centred style={[styles.label, ink]} maxFontSizeMultiplier={1.4}>
                  {label}
                </Text>
              )}
            </View>
            {detail !== undefined && (
              <Text look="caption" centred style={ink} maxFontSizeMultiplier={1.4}>
                {detail}
              </Text>
            )}
          </View>
        </>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ centred, colours, radii, row, spacing }) => ({
  button: { paddingBottom: LIP, borderRadius: radii.md },
  off: { opacity: 0.45 },
  lip: { position: 'absolute', top: LIP, left: 0, right: 0, bottom: 0, borderRadius: radii.md },
  face: {
    ...centred,
    flexGrow: 1,
    minHeight: FACE_HEIGHT,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  wide: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  narrow: { paddingHorizontal: spacing.xs },
  square: { width: ROUND_SIZE },
  round: { width: ROUND_SIZE, height: ROUND_SIZE },
  circle: { borderRadius: radii.round },
  sunk: { transform: [{ translateY: LIP - 1 }] },
  gloss: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    backgroundColor: colours.gloss,
  },
  line: { ...row, gap: spacing.sm, maxWidth: '100%', zIndex: 1 },
  label: { flexShrink: 1 },
}));
