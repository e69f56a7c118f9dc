// A question's image at its own proportions. Before the answer it is the copy without handwriting,
// and its covers are drawn before the pixels arrive, so nothing hidden ever flashes.
import { paperOf, pathAfterAnswer, pathBeforeAnswer, printedTextOf } from '@mistake-journal/shared';
import type { QuestionImage, Size } from '@mistake-journal/shared';
import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useImageUri } from '../../features/images/useImageUri';
import { sourceOf } from '../../lib/imageAhead';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { BeingPrepared } from './BeingPrepared';
import { CoverShapes } from './CoverShapes';

const UNKNOWN_SIZE: Size = { width: 4, height: 3 };

export function sizeOf({ width, height }: QuestionImage): Size | undefined {
  return width && height ? { width, height } : undefined;
}

interface Props {
  image: QuestionImage;
  isCovered: boolean;
  /** For an image that is being worked on: its covers stand out, and it never waits. */
  isEditing?: boolean;
  /** What a screen reader says before its print; leave it out inside a control with its own name. */
  label?: string;
  /** Decodes every pixel, for an image that can be zoomed. */
  sharp?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function CoveredImage({
  image,
  isCovered,
  isEditing,
  label,
  sharp,
  style,
  children,
}: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const wanted = isCovered ? pathBeforeAnswer(image) : pathAfterAnswer(image);
  const path = wanted ?? (isEditing ? image.path : undefined);
  const uri = useImageUri(path);
  const [loadedSize, setLoadedSize] = useState(UNKNOWN_SIZE);
  const size = sizeOf(image) ?? loadedSize;
  const description = label ? [label, printedTextOf(image)].filter(Boolean).join(': ') : '';
  // In a browser, a new source makes the image measure itself again, which forces a layout.
  const source = useMemo(() => (uri ? sourceOf(uri) : undefined), [uri]);
  return (
    <View style={[styles.paper, { aspectRatio: size.width / size.height }, style]}>
      {uri ? (
        <Image
          key={uri}
          source={source}
          alt={description}
          accessibilityLabel={description}
          accessible={Boolean(label)}
          // Only these modes let a phone decode it at the size shown; the box has its proportions.
          contentFit="cover"
          allowDownscaling={!sharp}
          cachePolicy="memory"
          draggable={false}
          onLoad={sizeOf(image) ? undefined : (event) => setLoadedSize(event.source)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isCovered && path && image.covers.length > 0 && (
        <CoverShapes
          covers={image.covers}
          size={size}
          colour={isEditing ? colours.cover : paperOf(image)}
        />
      )}
      {!path && <BeingPrepared path={image.path} />}
      {uri === null && (
        <View accessible role="img" aria-label="This image has not reached this device yet">
          <CloudDownload size={24} color={colours.accent} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ centred, colours }) => ({
  paper: { ...centred, width: '100%', backgroundColor: colours.paper, overflow: 'hidden' },
}));
