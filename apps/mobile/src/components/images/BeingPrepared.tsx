// Stands in for an image until its handwriting is hidden.
import PenOff from 'lucide-react-native/icons/pen-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAwaitedImage } from '../../features/images/useImageChores';
import { Themed, themedStyles, useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { useLayoutSize } from '../useLayoutSize';

const WIDTH_FOR_WORDS = 240;

export function BeingPrepared({ path }: { path: string }): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const [size, onLayout] = useLayoutSize();
  const { hasFailed } = useAwaitedImage(path);
  const words = hasFailed ? 'The handwriting is not hidden yet' : 'Being prepared…';
  return (
    <View accessible role="img" aria-label={words} onLayout={onLayout} style={styles.notice}>
      <PenOff size={20} color={colours.accent} />
      {size && size.width >= WIDTH_FOR_WORDS && (
        // It lies on paper in either theme.
        <Themed scheme="light">
          <Text look="small" tone="soft">
            {words}
          </Text>
        </Themed>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ row, spacing }) => ({
  notice: { ...row, position: 'absolute', inset: 0, justifyContent: 'center', gap: spacing.sm },
}));
