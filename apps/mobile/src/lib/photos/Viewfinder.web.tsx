// The live camera in a browser. expo-camera's web side takes 640 × 480 pictures, in which no exam
// page can be read, and mirrors the preview.
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { logged } from '../log';
import type { CameraTrouble, ViewfinderProps } from './types';

const SHOT_QUALITY = 0.92;
const SHARPEST = {
  facingMode: 'environment',
  width: { ideal: 4032 },
  height: { ideal: 4032 },
  resizeMode: 'none',
};

async function troubleOf({ name }: Error): Promise<CameraTrouble> {
  if (name === 'NotReadableError' || name === 'AbortError') return 'busy';
  if (name !== 'NotAllowedError') return 'missing';
  const permission = await navigator.permissions
    .query({ name: 'camera' })
    .catch(logged('The camera’s permission is unknown'));
  return permission?.state === 'denied' ? 'blocked' : 'denied';
}

function frameOf(video: HTMLVideoElement): Promise<Blob> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: SHOT_QUALITY });
}

// A page that is not served securely has no mediaDevices, which counts as having no camera.
const openCamera = async (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ video: SHARPEST });

export function Viewfinder({ ref, isTorchOn, onReady, onTrouble }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const hasTorch = 'torch' in (track?.getCapabilities?.() ?? {});
  const report = useEffectEvent(onTrouble);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (stream) => {
        if (!video.current) return;
        video.current.srcObject = stream;
        const [opened] = stream.getVideoTracks();
        opened.addEventListener('ended', () => report('busy'));
        setTrack(opened);
      },
      async (error: Error) => report(await troubleOf(error)),
    );
    return () => {
      opening.then(
        (stream) => stream.getTracks().forEach((each) => each.stop()),
        () => {},
      );
    };
  }, []);

  useEffect(() => {
    const advanced = [{ torch: isTorchOn } as MediaTrackConstraintSet];
    if (hasTorch) track?.applyConstraints({ advanced }).catch(logged('The torch failed'));
  }, [track, hasTorch, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      if (!video.current) throw new Error('The camera closed before the photo was taken.');
      return URL.createObjectURL(await frameOf(video.current));
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onReady({ hasTorch })}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
