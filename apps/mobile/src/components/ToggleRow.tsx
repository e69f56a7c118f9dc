// A line of words with the system's switch.
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';
import { RowWords } from './RowWords';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({ label, detail, isOn, onChange, disabled }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowWords label={label} detail={detail} />
      {/* The whole row is the control, so the switch only shows the state. */}
      <View aria-hidden style={styles.shown} {...{ inert: true }}>
        <Switch
          value={isOn}
          trackColor={{ true: colours.accent, false: colours.placeholder }}
          thumbColor={colours.paper}
          {...{ activeThumbColor: colours.paper }}
        />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ radii, spacing, touchTarget }) => ({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.sm,
  },
  shown: { pointerEvents: 'none' },
}));
