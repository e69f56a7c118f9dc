// Lies over an image that is being worked on, and shows what hiding will do to it.
import type { ImageInfo } from '@mistake-journal/shared';
import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWritingPicture } from '../../features/hiding/useWritingPicture';
import { untouchable } from '../layout';

export function WritingLayer({ uri }: { uri?: string }): ReactNode {
  const source = useMemo(() => ({ uri }), [uri]);
  if (!uri) return null;
  return (
    <View testID="writing" aria-hidden style={[StyleSheet.absoluteFill, untouchable]}>
      <Image
        source={source}
        alt=""
        contentFit="fill"
        cachePolicy="none"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function WritingTint({ image }: { image: ImageInfo }): ReactNode {
  return <WritingLayer uri={useWritingPicture(image, 'tint').uri} />;
}
