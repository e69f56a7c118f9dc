// The PDF export: its options, the preview, then Share or Print.
import { counted, type Question } from '@mistake-journal/shared';
import { format } from 'date-fns/format';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { selectQuestion } from '../../features/journal/selectors';
import { pdfRefusal } from '../../features/pdf/openPdfExport';
import { usePdfOptions } from '../../features/pdf/usePdfOptions';
import { useWorksheet } from '../../features/pdf/useWorksheet';
import { LAYOUTS, type PdfOptions } from '../../features/pdf/worksheet';
import { keepPrintedSheet } from '../../features/sheets/sheets';
import { pdfOutput } from '../../lib/pdf/output';
import type { PdfOutput } from '../../lib/pdf/output.types';
import { PAPER_NAMES, type PaperName } from '../../lib/pdf/paper';
import { showToast } from '../../lib/toast';
import { useAppStore } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { ProblemLine } from '../Field';
import { fill, Row } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { Segmented } from '../Segmented';
import { Hint, Text } from '../Text';
import { TextButton } from '../TextButton';
import { ToggleRow } from '../ToggleRow';
import { useTask } from '../useTask';
import { PdfPreview } from './PdfPreview';

const TITLE = 'Export PDF';
const LAYOUT_CHOICES = LAYOUTS.map((value) => ({
  value,
  label: value === 'compact' ? 'Compact' : `${value} per page`,
}));
const PAPER_CHOICES = PAPER_NAMES.map((value) => ({ value, label: value }));

export function PdfScreen({ ids }: { ids: string[] }): ReactNode {
  const store = useAppStore();
  // Read once: a sync must not change the document between the preview and the print.
  const [questions] = useState(() =>
    ids.flatMap((id) => selectQuestion(store.getState(), id) ?? []),
  );
  const refusal = pdfRefusal(questions.length);
  const [options, setOptions] = usePdfOptions();
  if (questions.length && !refusal) {
    return options && <Export questions={questions} options={options} onChange={setOptions} />;
  }
  return (
    <Screen title={TITLE} leave="back">
      <EmptyState
        icon={FileX}
        title="Choose questions first"
        message={refusal ?? 'In the Library, tap Select, choose some questions, then Export PDF.'}
      />
    </Screen>
  );
}

interface OutletsProps {
  /** Undefined until the document is whole. */
  html?: string;
  paper: PaperName;
  questions: readonly Question[];
}

function Outlets({ html, paper, questions }: OutletsProps): ReactNode {
  const { drafts } = useAccount();
  const task = useTask();
  const [used, setUsed] = useState<keyof PdfOutput>();

  async function send(way: keyof PdfOutput): Promise<void> {
    setUsed(way);
    const fileName = `Mistake Journal ${format(Date.now(), 'yyyy-MM-dd')}`;
    if (!html || !(await pdfOutput[way]?.({ html, paper, fileName }))) return;
    await keepPrintedSheet(drafts, questions);
    showToast('Once you have solved it, mark the sheet from Today.');
  }

  const outlet = (way: keyof PdfOutput) => ({
    style: fill,
    disabled: !html,
    busy: task.busy && used === way,
    onPress: () => task.run(() => send(way)),
  });
  return (
    <>
      <ProblemLine problem={task.problem} />
      <Row gap="md" stretch>
        {pdfOutput.share ? (
          <>
            <RaisedButton label="Print" icon={Printer} tone="plain" {...outlet('print')} />
            <RaisedButton label="Share" icon={Share} {...outlet('share')} />
          </>
        ) : (
          <RaisedButton label="Print or save as PDF" icon={Printer} {...outlet('print')} />
        )}
      </Row>
    </>
  );
}

interface ExportProps {
  questions: readonly Question[];
  options: PdfOptions;
  onChange: (changed: Partial<PdfOptions>) => void;
}

function Export({ questions, options, onChange }: ExportProps): ReactNode {
  const styles = useStyles();
  const worksheet = useWorksheet(questions, options);
  const { html, pages, missing, retry } = worksheet;
  return (
    <Screen
      title={TITLE}
      leave="back"
      actions={<Hint style={styles.count}>{counted(questions.length, 'question')}</Hint>}
      footer={
        <Outlets html={pages ? html : undefined} paper={options.paper} questions={questions} />
      }
    >
      <View>
        <Segmented
          label="Layout"
          options={LAYOUT_CHOICES}
          value={options.layout}
          onChange={(layout) => onChange({ layout })}
        />
        <ToggleRow
          label="Include answers"
          isOn={options.withAnswers}
          onChange={(withAnswers) => onChange({ withAnswers })}
        />
        <ToggleRow
          label="Include reflections"
          isOn={options.withReflections}
          onChange={(withReflections) => onChange({ withReflections })}
        />
        <Row gap="md">
          <Text look="strong" style={fill}>
            {pages ? `Paper · ${counted(pages, 'page')}` : 'Paper'}
          </Text>
          <View style={styles.papers}>
            <Segmented
              label="Paper"
              options={PAPER_CHOICES}
              value={options.paper}
              onChange={(paper) => onChange({ paper })}
            />
          </View>
        </Row>
      </View>
      {missing && (
        <Banner message={`${counted(missing.count, 'image')} left out. ${missing.reason}`}>
          <TextButton label="Try again" tone="amber" onPress={retry} />
        </Banner>
      )}
      <PdfPreview worksheet={worksheet} />
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  papers: { minWidth: 140 },
  count: { marginRight: spacing.sm },
}));
