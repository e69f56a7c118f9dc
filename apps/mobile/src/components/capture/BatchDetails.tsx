// The details that all of a batch's questions share: a line of chips that opens their fields.
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Batch } from '../../features/capture/batch';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftState } from '../../features/drafts/useDraft';
import { problemsOfDetails } from '../../features/form/details';
import { Badge, Chip } from '../Chip';
import { DetailInputs } from '../form/DetailInputs';
import { IconButton } from '../IconButton';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';

interface Props {
  draft: OpenDraft<Batch>;
  /** Just a button, for a short screen. */
  isCompact?: boolean;
}

export function BatchDetails({ draft, isCompact }: Props): ReactNode {
  const { details } = useDraftState(draft);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const names = [details.subject.trim(), details.examRange.trim()].filter(Boolean);
  const opener = { label: 'Details for all…', icon: PenLine, onPress: () => setOpen(true) };
  return (
    <View style={styles.line}>
      {!isCompact &&
        names.map((name, index) => (
          <View key={index} style={styles.name}>
            <Badge label={name} tone="violet" />
          </View>
        ))}
      {isCompact ? (
        <IconButton {...opener} caption="Details" tone={names.length > 0 ? 'violet' : undefined} />
      ) : (
        <Chip {...opener} />
      )}
      {isOpen && (
        <Sheet
          title="Details for all"
          onClose={close}
          footer={<RaisedButton label="Done" onPress={close} />}
        >
          <DetailInputs
            details={details}
            problems={problemsOfDetails(details)}
            onChange={(changed) =>
              draft.update({ details: { ...draft.state.details, ...changed } })
            }
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
