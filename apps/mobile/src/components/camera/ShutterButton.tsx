// The round button that takes a photo.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { Tappable, type TappableProps } from '../Tappable';

export function ShutterButton(props: TappableProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable aria-label="Take photo" repeats style={styles.ring} {...props}>
      <View style={styles.disc} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing }) => ({
  ring: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colours.paper,
  },
  disc: { flex: 1, borderRadius: radii.round, backgroundColor: colours.paper },
}));
