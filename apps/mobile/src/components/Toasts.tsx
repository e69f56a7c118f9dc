// Draws the messages of `showToast`. A modal covers the app's own, so each modal mounts another.
// Being the top of its layer, it also holds that layer's tap shield.
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { hideToast, raiseToast, shownToast, type ShownToast } from '../lib/toast';
import { Themed, themedStyles } from '../theme/useTheme';
import { untouchable } from './layout';
import { TapShield } from './taps';
import { Text } from './Text';
import { TextButton } from './TextButton';

const HEADER_HEIGHT = 56;

const ARRIVING_MS = 500;

/** Taps pass through to what is under it. Only its action takes them, once it could be seen. */
function Note({ message, action, isProblem }: ShownToast): ReactNode {
  const styles = useStyles();
  const [isArriving, setArriving] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setArriving(false), ARRIVING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role={isProblem ? 'alert' : 'status'} style={[styles.note, isProblem && styles.problem]}>
      <View style={[styles.message, untouchable]}>
        <Text look="smallStrong">{message}</Text>
      </View>
      {action && (
        <TextButton
          label={action.label}
          disabled={isArriving}
          style={isArriving && untouchable}
          onPress={() => {
            hideToast();
            return action.onPress();
          }}
        />
      )}
    </View>
  );
}

function Showing({ showing }: { showing?: number }): ReactNode {
  const toast = useSyncExternalStore(shownToast.subscribe, shownToast.get);
  return toast && toast.showing === showing ? <Note key={showing} {...toast} /> : null;
}

const config: ToastConfig = { note: ({ props }) => <Showing {...props} /> };

// Under the header, where it covers neither the header's buttons nor the bottom bar's.
export function Toasts(): ReactNode {
  const topOffset = useSafeAreaInsets().top + HEADER_HEIGHT;
  // A toast outlives its sheet by moving to the layer beneath.
  useEffect(
    () => () => {
      const toast = shownToast.get();
      if (toast) raiseToast(toast);
    },
    [],
  );
  return (
    <Themed scheme="dark">
      <Toast config={config} topOffset={topOffset} autoHide={false} swipeable={false} />
      <TapShield />
    </Themed>
  );
}

const useStyles = themedStyles(({ colours, outlined, row, spacing }) => ({
  note: {
    ...row,
    ...outlined,
    width: '92%',
    maxWidth: 480,
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    boxShadow: '0 6px 20px rgba(0,0,0,0.25)',
    pointerEvents: 'box-none',
  },
  problem: { backgroundColor: colours.tones.rose.wash },
  message: { flex: 1, paddingVertical: spacing.md },
}));
