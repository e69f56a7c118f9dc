// The signs that phone keyboards hide, in a row above the keyboard while a field asks for them.
import { createContext, use, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useState, useSyncExternalStore, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type TextInput, type TextInputProps } from 'react-native';
import { placeCaret, selectionOf, type Selection } from '../lib/caret';
import { watched, type Watched } from '../lib/watched';
import { themedStyles } from '../theme/useTheme';
import { keepsFocus } from './keepsFocus';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SIGNS = [...'√²³π×÷±≤≥≠°θ'];
/** On their own these could be taken for plain digits, so their keys show a box to raise. */
const RAISED = '²³';

/** The row outstays the focus, or the page would shift under the tap that took the focus away. */
const LINGER_MS = 300;

/** Types a sign into the field that has the focus. */
type Typist = Watched<(sign: string) => void>;

const TypistContext = createContext<Typist | undefined>(undefined);

/** Puts the row under its children, so that a bar of buttons beneath it never moves. */
export function WithMathsSigns({ children }: { children: ReactNode }): ReactNode {
  const [typist] = useState<Typist>(watched);
  return (
    <TypistContext value={typist}>
      {children}
      <SignRow typist={typist} />
    </TypistContext>
  );
}

function SignRow({ typist }: { typist: Typist }): ReactNode {
  const styles = useStyles();
  const type = useSyncExternalStore(typist.subscribe, typist.get);
  if (!type) return null;
  return (
    <View role="toolbar" aria-label="Maths signs" {...keepsFocus}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.row}
      >
        {SIGNS.map((sign) => (
          <Tappable
            key={sign}
            aria-label={sign}
            tabIndex={-1}
            repeats
            onPress={() => type(sign)}
            style={styles.target}
          >
            <View style={styles.key}>
              {RAISED.includes(sign) && <View style={styles.base} />}
              <Text look="strong" tone="violet" maxFontSizeMultiplier={1.2} style={styles.sign}>
                {sign}
              </Text>
            </View>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

/** Joins a field to its screen's row while `isOn`. Returns the field's `onSelectionChange`. */
export function useMathsSigns(
  input: RefObject<TextInput | null>,
  isOn: boolean,
  { value = '', onChangeText }: TextInputProps,
): TextInputProps['onSelectionChange'] {
  const typist = use(TypistContext);
  const reported = useRef<Selection>(undefined);
  const caretToPlace = useRef<number>(undefined);

  const type = useEffectEvent((sign: string) => {
    const selection = input.current && selectionOf(input.current, reported.current);
    const { start, end } = selection ?? { start: value.length, end: value.length };
    const caret = start + sign.length;
    caretToPlace.current = caret;
    reported.current = { start: caret, end: caret };
    onChangeText?.(value.slice(0, start) + sign + value.slice(end));
  });

  useLayoutEffect(() => {
    if (input.current && caretToPlace.current) placeCaret(input.current, caretToPlace.current);
    caretToPlace.current = undefined;
  }, [input, value]);

  useEffect(() => {
    if (!isOn || !typist) return undefined;
    const mine = (sign: string): void => type(sign);
    typist.set(mine);
    return () => void setTimeout(() => typist.get() === mine && typist.set(undefined), LINGER_MS);
  }, [isOn, typist]);

  return ({ nativeEvent }) => void (reported.current = nativeEvent.selection);
}

const useStyles = themedStyles(({ centred, colours, outlined, radii, spacing, touchTarget }) => ({
  row: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
  target: { width: touchTarget, height: touchTarget, padding: 3, borderRadius: radii.sm },
  key: { ...centred, ...outlined, flex: 1, flexDirection: 'row', borderRadius: radii.sm },
  base: {
    width: 9,
    height: 11,
    marginTop: 5,
    marginRight: 1,
    borderWidth: 1.5,
    borderRadius: 2,
    borderColor: colours.accentLight,
  },
  sign: { fontSize: 19 },
}));
