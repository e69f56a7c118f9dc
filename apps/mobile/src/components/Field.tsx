// A text field with its label above and its problem below. A multiline one grows with its text.
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';
import { FieldSight } from './FormScroll';
import { useMathsSigns } from './MathsSigns';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose label is drawn elsewhere; it remains the field's name. */
  hideLabel?: boolean;
  problem?: string;
  /** Offers the row of maths signs while it has the focus. */
  maths?: boolean;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps): ReactNode {
  const { label, hideLabel, problem, maths, ref, style, onFocus, onBlur, ...rest } = props;
  const { colours, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);
  const onSelectionChange = useMathsSigns(input, Boolean(maths) && isFocused, rest);
  const frame = useRef<View>(null);
  const sight = use(FieldSight);
  useEffect(() => {
    if (!isFocused) return undefined;
    sight?.follow(frame.current);
    return () => sight?.follow(null);
  }, [isFocused, sight]);
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {!hideLabel && (
        <Text look="smallStrong" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(problem)}
        placeholderTextColor={colours.placeholder}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...(rest.multiline && { scrollEnabled: false, textAlignVertical: 'top' })}
        onSelectionChange={maths ? onSelectionChange : undefined}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, Boolean(problem) && styles.wrong, style]}
        {...rest}
      />
      <ProblemLine problem={problem} />
    </View>
  );
}

export function ProblemLine({ problem }: { problem?: string }): ReactNode {
  return problem ? (
    <Text role="alert" aria-live="polite" look="smallStrong" tone="rose">
      {problem}
    </Text>
  ) : null;
}

const useStyles = themedStyles(({ colours, fontSizes, outlined, spacing, typefaces }) => ({
  frame: { gap: 6 },
  input: {
    ...outlined,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colours.text,
    fontFamily: typefaces.reading,
    fontSize: fontSizes.body,
  },
  focused: { borderColor: colours.tones.violet.ink },
  wrong: { borderColor: colours.tones.rose.ink },
}));
