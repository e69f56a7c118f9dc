// Hears of photos that are pasted into, or dropped on, the screen that is on show.
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { picker } from '../../lib/photos/picker';
import type { PickedFile } from '../../lib/photos/types';

export function useHandedOver(onPhotos: (photos: PickedFile[]) => void): void {
  const isFocused = useIsFocused();
  const receive = useEffectEvent(onPhotos);
  useEffect(
    () => (isFocused ? picker.onHandedOver((photos) => receive(photos)) : undefined),
    [isFocused],
  );
}
