// One page of a PDF, small, to tick. It is drawn once it comes near the screen.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { drawPdfPage, type PdfFile } from '../../lib/reader/pdfFile';
import { previewOf } from '../../lib/scanner/previewOf';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useOutcome } from '../useOutcome';
import { Tick } from './Tick';

const SMALL = { longEdge: 640, quality: 0.75 };

interface Props {
  pdf: PdfFile;
  page: number;
  columns: number;
  isOn: boolean;
  onPress: () => void;
}

export function PdfPageTile({ pdf, page, columns, isOn, onPress }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const { value: preview, problem } = useOutcome((signal) =>
    drawPdfPage(pdf, page, SMALL, signal).then(previewOf),
  );
  return (
    <Tappable
      role="checkbox"
      aria-label={`Page ${page}`}
      aria-checked={isOn}
      aria-busy={!preview && !problem}
      onPress={onPress}
      style={[styles.tile, { width: `${100 / columns}%` }]}
    >
      <View style={[styles.paper, isOn && styles.chosen]}>
        {preview && (
          <Image
            source={preview.uri}
            alt=""
            accessibilityLabel=""
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        {!preview && !problem && <ActivityIndicator aria-hidden color={colours.accent} />}
      </View>
      <Row gap="sm">
        <Tick isOn={isOn} />
        <Text look="smallStrong">Page {page}</Text>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles(({ centred, colours, radii, spacing }) => ({
  tile: { gap: spacing.xs, padding: spacing.xs, paddingBottom: spacing.md },
  paper: {
    ...centred,
    aspectRatio: Math.SQRT1_2,
    borderWidth: 3,
    borderColor: colours.outline,
    borderRadius: radii.sm,
    backgroundColor: colours.paper,
    overflow: 'hidden',
  },
  chosen: { borderColor: colours.accent },
}));
