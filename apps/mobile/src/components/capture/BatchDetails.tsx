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
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';

export function BatchDetails({ draft }: { draft: OpenDraft<Batch> }): ReactNode {
  const { details } = useDraftState(draft);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <View style={styles.line}>
      {[details.subject, details.examRange].map((name, index) =>
        name.trim() ? (
          <View key={index} style={styles.name}>
            <Badge label={name.trim()} tone="violet" />
          </View>
        ) : null,
      )}
      <Chip label="Details for all…" icon={PenLine} onPress={() => setOpen(true)} />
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
