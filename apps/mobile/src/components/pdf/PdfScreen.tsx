// The PDF export: its options, the preview, then Share or Print.
import { counted, type Question } from '@mistake-journal/shared';
import { format } from 'date-fns/format';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { selectQuestion } from '../../features/journal/selectors';
import { pdfRefusal } from '../../features/pdf/openPdfExport';
import { useWorksheet } from '../../features/pdf/useWorksheet';
import type { PdfOptions } from '../../features/pdf/worksheet';
import { pdfOutput } from '../../lib/pdf/output';
import type { PdfOutput } from '../../lib/pdf/output.types';
import { useAppStore } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { ProblemLine } from '../Field';
import { fill, Row } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { Segmented } from '../Segmented';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';
import { ToggleRow } from '../ToggleRow';
import { useTask } from '../useTask';
import { PdfPreview } from './PdfPreview';

const TITLE = 'Export PDF';
const FIRST_OPTIONS: PdfOptions = { perPage: 2, withAnswers: false, withReflections: false };
const LAYOUTS = [
  { value: 1, label: '1 per page' },
  { value: 2, label: '2 per page' },
] as const;

export function PdfScreen({ ids }: { ids: string[] }): ReactNode {
  const store = useAppStore();
  // Read once: a sync must not change the document between the preview and the print.
  const [questions] = useState(() =>
    ids.flatMap((id) => selectQuestion(store.getState(), id) ?? []),
  );
  const refusal = pdfRefusal(questions.length);
  if (questions.length && !refusal) return <Export questions={questions} />;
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

function Outlets({ html }: { html?: string }): ReactNode {
  const task = useTask();
  const [used, setUsed] = useState<keyof PdfOutput>();
  const outlet = (way: keyof PdfOutput) => ({
    style: fill,
    disabled: !html,
    busy: task.busy && used === way,
    onPress: () =>
      task.run(async () => {
        setUsed(way);
        if (html)
          await pdfOutput[way]?.(html, `Mistake Journal ${format(Date.now(), 'yyyy-MM-dd')}`);
      }),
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

function Export({ questions }: { questions: readonly Question[] }): ReactNode {
  const styles = useStyles();
  const [options, setOptions] = useState(FIRST_OPTIONS);
  const worksheet = useWorksheet(questions, options);
  const { html, missing, retry } = worksheet;
  return (
    <Screen
      title={TITLE}
      leave="back"
      actions={<Hint style={styles.count}>{counted(questions.length, 'question')}</Hint>}
      footer={<Outlets html={html} />}
    >
      <View>
        <Segmented
          label="Layout"
          options={LAYOUTS}
          value={options.perPage}
          onChange={(perPage) => setOptions({ ...options, perPage })}
        />
        <ToggleRow
          label="Include answers"
          isOn={options.withAnswers}
          onChange={(withAnswers) => setOptions({ ...options, withAnswers })}
        />
        <ToggleRow
          label="Include reflections"
          isOn={options.withReflections}
          onChange={(withReflections) => setOptions({ ...options, withReflections })}
        />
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
  count: { marginRight: spacing.sm },
}));
