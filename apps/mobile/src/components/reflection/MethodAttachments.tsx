// The correct method as the scratch pad's working or as a photo, beside its words.
import type { Reflection } from '@mistake-journal/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { pickMethodPhoto } from '../../features/reflection/methodPhoto';
import { CameraError, type CameraTrouble } from '../../lib/photos/types';
import { showProblem, showUndoToast } from '../../lib/toast';
import { CameraBanner } from '../camera/CameraBanner';
import { Chip, PillRow } from '../Chip';
import { Hint } from '../Text';
import { MethodPictures } from './MethodPictures';

interface Props {
  value: Reflection;
  onChange: (reflection: Reflection) => void;
  /** Where there is a scratch pad. */
  working?: { label: string; onPress(): void };
}

export function MethodAttachments({ value, onChange, working }: Props): ReactNode {
  const { journal } = useAccount();
  const [isPicking, setPicking] = useState(false);
  const [trouble, setTrouble] = useState<CameraTrouble>();
  const { methodWorking, methodImage } = value;

  // Typing goes on while a photo is prepared, or while an Undo is on offer.
  const latest = useRef({ value, onChange });
  useEffect(() => void (latest.current = { value, onChange }));
  const change = (fields: Partial<Reflection>): void =>
    latest.current.onChange({ ...latest.current.value, ...fields });
  const [leaving] = useState(() => new AbortController());
  useEffect(() => () => leaving.abort(), [leaving]);

  async function pick(from: 'camera' | 'library'): Promise<void> {
    setTrouble(undefined);
    setPicking(true);
    try {
      const picked = await pickMethodPhoto(journal.files, from);
      if (picked) change({ methodImage: picked });
    } catch (error) {
      if (error instanceof CameraError) setTrouble(error.trouble);
      else showProblem(error);
    }
    setPicking(false);
  }

  function remove(field: 'methodWorking' | 'methodImage', message: string): void {
    change({ [field]: undefined });
    showUndoToast(message, () => change({ [field]: value[field] }), leaving.signal);
  }

  return (
    <View style={{ marginTop: -8 }}>
      <MethodPictures reflection={value} />
      <PillRow role="group" aria-label="Method as a picture">
        {methodWorking ? (
          <Chip
            label="Working"
            removes
            onPress={() => remove('methodWorking', 'Working left out.')}
          />
        ) : (
          working && <Chip icon={PenLine} {...working} />
        )}
        {methodImage && (
          <Chip label="Photo" removes onPress={() => remove('methodImage', 'Photo left out.')} />
        )}
        {!methodImage && !isPicking && (
          <>
            <Chip label="Camera" icon={Camera} onPress={() => void pick('camera')} />
            <Chip
              label="Photo"
              aria-label="Choose a photo"
              icon={Images}
              onPress={() => void pick('library')}
            />
          </>
        )}
        {isPicking && <Hint role="status">Adding the photo…</Hint>}
      </PillRow>
      {trouble && <CameraBanner trouble={trouble} onRetry={() => void pick('camera')} />}
    </View>
  );
}
