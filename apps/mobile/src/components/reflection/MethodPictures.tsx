// A correct method that was worked by hand or photographed.
import type { Reflection, Working } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { INK_WIDTH, spanOf } from '../../features/review/ink';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { ImageStack } from '../images/ImageStack';
import { Ink } from './Ink';

const MARGIN_AROUND_INK = 30;
const TALLEST_PHOTO = 260;

/** Without the blank paper above and below it. */
export function WorkingPicture({
  strokes,
  label,
  tallest,
}: {
  strokes: Working;
  label: string;
  /** Long working is shown smaller. */
  tallest?: number;
}): ReactNode {
  const { colours } = useTheme();
  const { top, bottom } = spanOf(strokes);
  const height = bottom - top + 2 * MARGIN_AROUND_INK;
  const view = { left: 0, top: top - MARGIN_AROUND_INK, width: INK_WIDTH, height };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width: '100%',
        maxWidth: tallest && (tallest * INK_WIDTH) / height,
        aspectRatio: INK_WIDTH / height,
      }}
    >
      <Ink strokes={strokes} view={view} colour={colours.tones.violet.ink} />
    </View>
  );
}

export function MethodPictures({ reflection }: { reflection: Reflection }): ReactNode {
  const styles = useStyles();
  const { methodWorking, methodImage } = reflection;
  if (!methodWorking && !methodImage) return null;
  return (
    <View style={styles.pictures}>
      {methodWorking && (
        <View style={styles.paper}>
          <WorkingPicture strokes={methodWorking} label="The method, worked by hand" />
        </View>
      )}
      {methodImage && (
        <ImageStack
          images={[{ ...methodImage, path: methodImage.imagePath, role: 'answer', covers: [] }]}
          isCovered={false}
          tallest={TALLEST_PHOTO}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ outlined, spacing }) => ({
  pictures: { gap: spacing.sm, marginTop: spacing.xs },
  paper: { ...outlined, overflow: 'hidden' },
}));
