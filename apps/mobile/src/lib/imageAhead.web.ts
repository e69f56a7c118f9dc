// Loads an image before it is shown. The browser's own cache then holds it.
import { Image, type ImageSource } from 'expo-image';

export function loadAhead(uri: string): () => void {
  void Image.prefetch(uri, 'memory');
  return () => {};
}

export function sourceOf(uri: string): ImageSource {
  return { uri };
}
