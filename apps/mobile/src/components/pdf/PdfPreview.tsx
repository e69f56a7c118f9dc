// The document as it will print. Until all of it is ready: its first page, and how far it has come.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Worksheet } from '../../features/pdf/useWorksheet';
import { log } from '../../lib/log';
import { HtmlView } from '../../lib/pdf/HtmlView';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { fill } from '../layout';
import { ProgressTrack } from '../ProgressTrack';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';
import { useLayoutSize } from '../useLayoutSize';

/** A document that is too much for the phone would have its renderer killed again and again. */
const RESTARTS = 2;

function Document({ html, width }: { html: string; width: number }): ReactNode {
  const [kills, setKills] = useState(0);
  function restart(): void {
    log.warn('The preview’s renderer was killed');
    setKills(kills + 1);
  }
  if (kills <= RESTARTS) {
    return (
      <HtmlView key={kills} html={html} label="PDF preview" width={width} onKilled={restart} />
    );
  }
  return (
    <Banner message="The preview needs more memory than is free. Close other apps, or choose fewer questions.">
      <TextButton label="Show the preview" tone="amber" onPress={() => setKills(0)} />
    </Banner>
  );
}

export function PdfPreview({ worksheet }: { worksheet: Worksheet }): ReactNode {
  const { html, pages, done, total } = worksheet;
  const styles = useStyles();
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="pdf-frame" style={styles.frame} onLayout={onLayout}>
      <View style={fill}>{html && size && <Document html={html} width={size.width} />}</View>
      {!pages && (
        <View style={styles.progress}>
          <Hint centred>{total ? `Preparing image ${done + 1} of ${total}…` : 'Preparing…'}</Hint>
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
  progress: { gap: spacing.xs, padding: spacing.md },
}));
