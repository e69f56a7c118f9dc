// Makes its children open the system's own list of choices: a wheel on iOS, a dialog on Android
// and a menu in a browser.
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';

interface Props {
  label: string;
  options: readonly { value: string; label: string }[];
  /** Empty for no choice. */
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SystemPicker(props: Props): ReactNode {
  const { label, value, onChange, style, children } = props;
  const { colours } = useTheme();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const options = [{ value: '', label: 'None' }, ...props.options];
  const chosen = options.find((option) => option.value === value) ?? options[0];
  const choice = {
    accessibilityLabel: label,
    selectedValue: chosen.value,
    // Android reports the current choice again when the list changes.
    onValueChange: (next: string) => next !== chosen.value && onChange(next),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };

  if (Platform.OS !== 'ios') {
    return (
      <View style={[style, isOpen && styles.focused]}>
        <View aria-hidden>{children}</View>
        <Picker
          {...choice}
          prompt={label}
          onFocus={() => setOpen(true)}
          onBlur={() => setOpen(false)}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
    );
  }
  const open = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      <Tappable aria-label={label} aria-valuetext={chosen.label} onPress={open} style={style}>
        {children}
      </Tappable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Picker {...choice} itemStyle={{ color: colours.text }} />
          <RaisedButton label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  // Screen readers pass over a view that is wholly transparent.
  unseen: { width: '100%', height: '100%', opacity: 0.011 },
  focused: { borderColor: colours.tones.violet.ink },
}));
