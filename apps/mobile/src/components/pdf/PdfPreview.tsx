// The document as it will print or, until it is ready, how far it has come.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Worksheet } from '../../features/pdf/useWorksheet';
import { HtmlView } from '../../lib/pdf/HtmlView';
import { themedStyles } from '../../theme/useTheme';
import { ProgressTrack } from '../ProgressTrack';
import { Text } from '../Text';
import { useLayoutSize } from '../useLayoutSize';

export function PdfPreview({
  worksheet: { html, done, total },
}: {
  worksheet: Worksheet;
}): ReactNode {
  const styles = useStyles();
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="pdf-frame" style={styles.frame} onLayout={onLayout}>
      {html && size ? (
        <HtmlView html={html} label="PDF preview" width={size.width} />
      ) : (
        <View style={styles.progress}>
          <Text tone="soft" centred>
            {total ? `Preparing image ${done + 1} of ${total}…` : 'Preparing…'}
          </Text>
          <ProgressTrack label="Preparing the PDF" fraction={done / total} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 220,
    borderRadius: radii.md,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  progress: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
}));
