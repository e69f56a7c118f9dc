// Asks for the camera on a phone, at the moment when it is needed.
import type { PermissionResponse } from 'expo';
import { CameraError } from './types';

interface Permissions {
  getCameraPermissionsAsync(): Promise<PermissionResponse>;
  requestCameraPermissionsAsync(): Promise<PermissionResponse>;
}

export async function requireCamera(permissions: Permissions): Promise<void> {
  const known = await permissions.getCameraPermissionsAsync();
  const isDecided = known.granted || !known.canAskAgain;
  const { granted, canAskAgain } = isDecided
    ? known
    : await permissions.requestCameraPermissionsAsync();
  if (!granted) throw new CameraError(canAskAgain ? 'denied' : 'blocked');
}
