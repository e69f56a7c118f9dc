// Zoom for those who cannot pinch.
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { IconButtons } from '../IconButton';
import type { Zoom } from './useZoom';

const STEP = 1.6;

export function ZoomButtons({
  zoom,
  isFullyOut,
}: {
  zoom: Pick<Zoom, 'zoomBy'>;
  isFullyOut?: boolean;
}): ReactNode {
  const buttons = [
    {
      icon: ZoomOut,
      label: 'Zoom out',
      disabled: isFullyOut,
      onPress: () => zoom.zoomBy(1 / STEP),
    },
    { icon: ZoomIn, label: 'Zoom in', onPress: () => zoom.zoomBy(STEP) },
  ];
  return <IconButtons buttons={buttons} caption={false} repeats />;
}
