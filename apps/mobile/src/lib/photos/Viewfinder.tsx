// The live camera on phones. Mounting it asks for the permission.
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { requireCamera } from './permission';
import { CameraError, type ViewfinderProps } from './types';

// The scanner reads the focal length from the EXIF; saved images carry none of it.
const SHOT = { quality: 0.92, exif: true };

export function Viewfinder({ ref, isTorchOn, onReady, onTrouble }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [isAllowed, setAllowed] = useState(false);
  const refuse = useEffectEvent((error: unknown) =>
    onTrouble(error instanceof CameraError ? error.trouble : 'missing'),
  );
  useEffect(() => {
    requireCamera(Camera).then(
      () => setAllowed(true),
      (error) => refuse(error),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const picture = await camera.current?.takePictureAsync(SHOT);
      if (!picture) throw new Error('The camera closed before the photo was taken.');
      return picture.uri;
    },
  }));

  return isAllowed ? (
    <CameraView
      ref={camera}
      testID="viewfinder"
      facing="back"
      // Held flat over a page, an iPhone would otherwise take every photo as an upright one.
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={() => onTrouble('missing')}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
