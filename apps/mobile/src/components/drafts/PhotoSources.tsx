// The ways to add photos to a draft, and what went wrong with the last try.
import { useState, type ReactNode } from 'react';
import { addPhotos, pickInto } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useHandedOver } from '../../features/drafts/useHandedOver';
import { CameraError, type CameraTrouble } from '../../lib/photos/types';
import { showProblem } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { CameraBanner } from '../camera/CameraBanner';
import { DashedFrame } from '../Card';
import { Tools } from '../covers/ToolRow';
import type { IconButtonProps } from '../IconButton';
import { PhotoTrouble } from './PhotoTrouble';

type Source = 'camera' | 'library';

interface Props extends Record<Source, Pick<IconButtonProps, 'icon' | 'label'>> {
  draft: OpenDraft;
  isScan: boolean;
  more?: IconButtonProps[];
  onAdded?: (keys: string[]) => void;
}

export function PhotoSources({ draft, isScan, more = [], onAdded, ...looks }: Props): ReactNode {
  const styles = useStyles();
  const [trouble, setTrouble] = useState<CameraTrouble>();
  useHandedOver((handed) => {
    const keys = addPhotos(draft, handed, isScan);
    onAdded?.(keys);
  });

  function pick(from: Source): void {
    setTrouble(undefined);
    pickInto(draft, from, isScan).then(onAdded, (error: unknown) =>
      error instanceof CameraError ? setTrouble(error.trouble) : showProblem(error),
    );
  }

  const sources = (['camera', 'library'] as const).map((from) => ({
    ...looks[from],
    onPress: () => pick(from),
  }));
  return (
    <>
      <DashedFrame style={styles.frame}>
        <Tools buttons={[...sources, ...more].map((source) => ({ ...source, tone: 'violet' }))} />
      </DashedFrame>
      {trouble && <CameraBanner trouble={trouble} onRetry={() => pick('camera')} />}
      <PhotoTrouble draft={draft} />
    </>
  );
}

const useStyles = themedStyles(({ radii, spacing }) => ({
  frame: { paddingVertical: spacing.xs, borderRadius: radii.md },
}));
