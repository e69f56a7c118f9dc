// Opens a PDF and shows its pages to tick. Mount it to show it.
import type { PhotoInput } from '@mistake-journal/scanner';
import { counted } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { addPdfPages } from '../../features/drafts/intake';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { roomIn } from '../../features/drafts/photoEdits';
import { openPdf, type OpenedPdf } from '../../lib/reader/pdfFile';
import { showToast } from '../../lib/toast';
import { toggled } from '../../lib/toggled';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Preparing } from '../drafts/Preparing';
import { Overlay } from '../Overlay';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { TaskButton } from '../TaskButton';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';
import { useOutcome } from '../useOutcome';
import { PdfPageTile } from './PdfPageTile';

const TITLE = 'Choose pages';
const LEAST_TILE_WIDTH = 150;

interface Props {
  draft: OpenDraft;
  file: PhotoInput;
  onAdded: (keys: string[]) => void;
  onClose: () => void;
}

function PageChoice({ draft, pdf, onAdded, onClose }: Props & { pdf: OpenedPdf }): ReactNode {
  const styles = useStyles();
  const [ticked, setTicked] = useState<number[]>([]);
  const columns = Math.min(5, Math.floor(useWindowDimensions().width / LEAST_TILE_WIDTH));
  const all = Array.from({ length: pdf.pages }, (_, index) => index + 1);
  const room = roomIn(draft);
  const chosen = ticked.length > 0 || all.length > room ? ticked : all;

  function toggle(page: number): void {
    const next = toggled(ticked, page).sort((a, b) => a - b);
    if (next.length > room) showToast(draft.kind.limit.message);
    else setTicked(next);
  }

  async function add(): Promise<void> {
    onAdded(await addPdfPages(draft, pdf, chosen));
    onClose();
  }

  const count = counted(chosen.length, 'page');
  const label = chosen === all && all.length > 1 ? `Add all ${count}` : `Add ${count}`;
  return (
    <Screen
      title={TITLE}
      leave="close"
      onLeave={onClose}
      layout="fixed"
      wide
      actions={ticked.length > 0 && <TextButton label="Clear" onPress={() => setTicked([])} />}
      footer={
        <TaskButton
          label={chosen.length > 0 ? label : `Tick up to ${counted(room, 'page')}`}
          disabled={chosen.length === 0}
          onPress={add}
          style={styles.add}
        />
      }
    >
      <Hint numberOfLines={2}>Tick the pages of “{pdf.name}” that have your mistakes.</Hint>
      <FlatList
        key={columns}
        data={all}
        extraData={ticked}
        numColumns={columns}
        initialNumToRender={4}
        windowSize={5}
        keyExtractor={String}
        renderItem={({ item: page }) => (
          <PdfPageTile
            {...{ pdf, page, columns }}
            isOn={ticked.includes(page)}
            onPress={() => toggle(page)}
          />
        )}
      />
    </Screen>
  );
}

export function PdfImport(props: Props): ReactNode {
  const { file, onClose } = props;
  const { value: pdf, problem } = useOutcome(() => openPdf(file));
  return (
    <Overlay label={TITLE} onClose={onClose}>
      {pdf ? (
        <PageChoice {...props} pdf={pdf} />
      ) : (
        <Screen
          title={TITLE}
          leave="close"
          onLeave={onClose}
          footer={problem && <RaisedButton label="OK" onPress={onClose} />}
        >
          {problem ? (
            <Banner tone="rose" message={problem} />
          ) : (
            <Preparing message={`Opening “${file.name}”…`} />
          )}
        </Screen>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({ column }) => ({ add: column(720) }));
