// What is wrong with a shot, said while the page is still in front of the camera.
import type { ShotFault } from '@mistake-journal/scanner';
import type { ImageFiles } from '../imageFiles.types';
import { withScanner } from './jobs';
import { inputOf, type StoredPhoto } from './sources';

export const SHOT_FAULT_NOTICES: Record<ShotFault, string> = {
  blurred: 'This one looks blurred. Hold still and retake it?',
  glare: 'Glare hides some writing. Tilt the page and retake it?',
};

export function shotFaultOf(files: ImageFiles, source: StoredPhoto): Promise<ShotFault | null> {
  return withScanner(async (scanner) => scanner.fault(await inputOf(files, source)), {
    isUrgent: true,
  });
}
