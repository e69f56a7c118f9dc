// The floating tab bar, with the camera always in reach at its middle.
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Camera from 'lucide-react-native/icons/camera';
import Library from 'lucide-react-native/icons/library';
import Notebook from 'lucide-react-native/icons/notebook';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { untouchable } from '../layout';
import { RaisedButton } from '../RaisedButton';

/** The bar, the gap under it and the part of the camera button above it. */
export const TAB_BAR_SPACE = 88;

const CAMERA_GAP = 68;

export const TABS = [
  { name: 'index', label: 'Today', icon: Sun },
  { name: 'library', label: 'Library', icon: Library },
  { name: 'notebooks', label: 'Notebooks', icon: Notebook },
  { name: 'settings', label: 'Settings', icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { ground } = useTheme().colours;
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.dock, { height: TAB_BAR_SPACE + insets.bottom }]}>
      {/* Lists fade out behind the bar instead of showing in the gap under it. */}
      <LinearGradient
        colors={[`${ground}00`, ground]}
        locations={[0.2, 0.85]}
        style={[StyleSheet.absoluteFill, untouchable]}
      />
      <View role="tablist" style={[styles.bar, { marginBottom: insets.bottom }]}>
        {TABS.map(({ name, label, icon }, index) => {
          const isCurrent = state.routes[state.index].name === name;
          return (
            <IconButton
              key={name}
              role="tab"
              aria-selected={isCurrent}
              icon={icon}
              label={label}
              caption
              tone={isCurrent ? 'violet' : 'plain'}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                isCurrent && styles.current,
                index === TABS.length / 2 && styles.afterCamera,
              ]}
            />
          );
        })}
      </View>
      <RaisedButton
        label="Photograph questions"
        icon={Camera}
        shape="round"
        onPress={() => router.push('/camera')}
        style={styles.camera}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing }) => ({
  // Android drops touches outside a view's bounds, so the dock is as tall as the camera button.
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    minHeight: 64,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.cardEdge,
    backgroundColor: colours.surface,
    boxShadow: '0 4px 18px rgba(46,16,101,0.16)',
  },
  tab: { flex: 1, borderRadius: radii.lg - 5 },
  current: { backgroundColor: colours.tones.violet.wash },
  afterCamera: { marginLeft: CAMERA_GAP },
  camera: { position: 'absolute', top: 0, borderRadius: radii.round },
}));
