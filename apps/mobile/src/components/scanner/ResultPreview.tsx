// The scan as it will be saved.
import type { ReactNode } from 'react';
import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { fill } from '../layout';
import type { PreviewState } from './usePreview';

interface Props extends PreviewState {
  /** Without one it is decoration. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function ResultPreview({ preview, isStale, label, style }: Props): ReactNode {
  const { colours } = useTheme();
  return (
    <View aria-hidden={!label} aria-busy={isStale} style={style}>
      {preview && (
        <Image
          source={{ uri: preview.uri }}
          contentFit="contain"
          cachePolicy="none"
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          style={fill}
        />
      )}
      {isStale && (
        <ActivityIndicator
          aria-label="Making the preview"
          color={colours.accentLight}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
