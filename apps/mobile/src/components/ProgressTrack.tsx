// A gradient bar that shows how far something has come.
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';

interface Props {
  label: string;
  fraction: number;
}

export const ProgressTrack = memo(function ProgressTrack({ label, fraction }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <LinearGradient
        colors={colours.progressGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
});

const useStyles = themedStyles(({ colours, radii }) => ({
  track: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colours.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round },
}));
