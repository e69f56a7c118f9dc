// Draws the messages of `showToast`. A modal covers the app's own, so each modal mounts another.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastOptions } from '../lib/toast';
import { Themed, themedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { TextButton } from './TextButton';

const HEADER_HEIGHT = 56;

function Note({ message, action, isProblem }: ToastOptions & { message?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role={isProblem ? 'alert' : 'status'} style={[styles.note, isProblem && styles.problem]}>
      <Text look="smallStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = {
  note: ({ isVisible, text1, props }) => (isVisible ? <Note message={text1} {...props} /> : null),
};

// Under the header, where it covers neither the header's buttons nor the bottom bar's.
export function Toasts(): ReactNode {
  return (
    <Themed scheme="dark">
      <Toast config={config} topOffset={useSafeAreaInsets().top + HEADER_HEIGHT} />
    </Themed>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing }) => ({
  note: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
    boxShadow: '0 6px 20px rgba(0,0,0,0.25)',
  },
  problem: { backgroundColor: colours.tones.rose.wash },
  message: { flex: 1, paddingVertical: spacing.md },
}));
