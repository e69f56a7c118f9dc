// A line of words with the system's switch.
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';
import { untouchable } from './layout';
import { RowWords } from './RowWords';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ label, detail, isOn, onChange }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}

      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowWords label={label} detail={detail} />
      {/* The whole row is the control, so the switch only shows the state. */}
      <View aria-hidden style={untouchable} {...{ inert: true }}>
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

const useStyles = themedStyles(({ radii, row, spacing, touchTarget }) => ({
  row: { ...row, minHeight: touchTarget, gap: spacing.md, borderRadius: radii.sm },
}));
