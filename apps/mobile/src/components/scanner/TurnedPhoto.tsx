// A source photo, turned, on a middle tone that shows both dark and white writing where it is clear.
import type { Size } from '@mistake-journal/shared';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export interface ShownPhoto {
  uri: string | undefined;
  rotation: number;
}

export function TurnedPhoto({ uri, rotation, size }: ShownPhoto & { size: Size }): ReactNode {
  const { colours } = useTheme();
  const { width, height } = rotation % 180 ? { width: size.height, height: size.width } : size;
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: (size.width - width) / 2,
        top: (size.height - height) / 2,
        width,
        height,
        transform: [{ rotate: `${rotation}deg` }],
        backgroundColor: colours.accentLight,
        pointerEvents: 'none',
      }}
    >
      {uri && (
        <Image
          source={{ uri }}
          // Android decodes every pixel for "fill". The frame has the photo’s own proportions.
          contentFit="cover"
          cachePolicy="none"
          accessibilityLabel=""
          style={{ flex: 1 }}
        />
      )}
    </View>
  );
}
