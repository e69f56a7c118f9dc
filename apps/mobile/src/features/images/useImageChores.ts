// Runs the chores on saved images while a journal is open, and lets a screen wait for one.
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount } from '../account/useAccount';
import { awaitedImages, failedImages, ImageChores, type ImageChore } from './ImageChores';

/** `chores` must keep its identity between renders. */
export function useImageChores(chores: readonly ImageChore[]): void {
  const account = useAccount();
  useEffect(() => new ImageChores(account, chores).start(), [account, chores]);
}

/** Puts the image's chores first, and tells whether the last try failed. */
export function useAwaitedImage(path: string): { hasFailed: boolean } {
  useEffect(() => {
    awaitedImages.add(path);
    return () => void awaitedImages.delete(path);
  }, [path]);
  const hasFailed = (): boolean => failedImages.get()?.has(path) ?? false;
  return { hasFailed: useSyncExternalStore(failedImages.subscribe, hasFailed) };
}
