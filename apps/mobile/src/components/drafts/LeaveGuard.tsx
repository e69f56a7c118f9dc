// Asks before a screen with an unsaved draft is left, by a button, a swipe or Android's back.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftState } from '../../features/drafts/useDraft';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

interface Props {
  draft: OpenDraft;
  title: string;
}

export function LeaveGuard({ draft, title }: Props): ReactNode {
  useDraftState(draft);
  const navigation = useNavigation();
  const [asked, setAsked] = useState<{ leave(): void }>();
  usePreventRemove(draft.summary !== undefined, ({ data }) => {
    const leave = (): void => {
      setAsked(undefined);
      navigation.dispatch(data.action);
    };
    if (draft.signal.aborted) leave();
    else setAsked({ leave });
  });
  if (!asked) return null;

  const stay = (): void => setAsked(undefined);
  return (
    <Sheet title={title} onClose={stay}>
      <Text tone="soft">It is not saved yet. If you keep it, it waits for you on Today.</Text>
      <RaisedButton label="Keep editing" onPress={stay} />
      <RaisedButton label="Keep for later" tone="plain" onPress={asked.leave} />
      <TextButton label="Discard" tone="rose" onPress={() => draft.finish().then(asked.leave)} />
    </Sheet>
  );
}
