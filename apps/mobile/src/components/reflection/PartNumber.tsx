// The numbered disc that marks one of a reflection's three parts.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PARTS, type Part } from '../../features/reflection/reflection';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../Text';

export function PartNumber({ part }: { part: Part }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      <Text look="caption" allowFontScaling={false} tone="onAccent">
        {PARTS.indexOf(part) + 1}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours, disc }) => ({
  disc: { ...disc(22), backgroundColor: colours.accent },
}));
