// Says why the camera cannot be used, and what can be done instead.
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { picker } from '../../lib/photos/picker';
import type { CameraTrouble } from '../../lib/photos/types';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';

const CAUSES: Record<CameraTrouble, string> = {
  denied: 'Camera permission was denied. Allow it to photograph your questions.',
  blocked: `Camera permission is denied. Turn it on in ${picker.openSettings ? 'Settings' : 'this site’s settings in your browser'}.`,
  missing: 'No camera was found on this device.',
  busy: 'The camera would not start. Another app may be using it.',
};

interface Props {
  trouble: CameraTrouble;
  onRetry: () => void;
}

export function CameraBanner({ trouble, onRetry }: Props): ReactNode {
  return (
    <Banner
      icon={CameraOff}
      message={`${CAUSES[trouble]} You can choose photos from your library instead.`}
    >
      {trouble === 'blocked' && picker.openSettings && (
        <TextButton label="Open Settings" tone="amber" onPress={picker.openSettings} />
      )}
      <TextButton
        label={trouble === 'denied' ? 'Allow camera' : 'Try again'}
        tone="amber"
        onPress={onRetry}
      />
    </Banner>
  );
}
