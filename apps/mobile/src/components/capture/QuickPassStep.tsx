// One question of the quick pass. Its covers are off, so that the correction can be copied.
import { imagesOf, questionTitle } from '@mistake-journal/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  changeEntry,
  saveEntry,
  type PassEntry,
  type QuickPass,
} from '../../features/capture/quickPass';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftState } from '../../features/drafts/useDraft';
import { selectQuestion } from '../../features/journal/selectors';
import { useAppSelector } from '../../store/hooks';
import { Field, ProblemLine } from '../Field';
import { ImageStack } from '../images/ImageStack';
import { fill, Row } from '../layout';
import { ProgressTrack } from '../ProgressTrack';
import { RaisedButton } from '../RaisedButton';
import { ReflectionFields } from '../reflection/ReflectionFields';
import { goBack, Screen } from '../Screen';
import { Text } from '../Text';
import { useTask } from '../useTask';
import { AnswerPhotos } from './AnswerPhotos';

interface Props {
  draft: OpenDraft<QuickPass>;
  ids: string[];
  index: number;
}

export function QuickPassStep({ draft, ids, index }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const id = ids[index];
  const entry = useDraftState(draft).entries[id];
  const question = useAppSelector((state) => selectQuestion(state, id));
  const saving = useTask();
  const isLast = index === ids.length - 1;

  const change = (changed: Partial<PassEntry>): void => changeEntry(draft, id, changed);

  /** Every way out saves what has been typed. */
  const goTo = (next?: number) => (): void =>
    saving.run(async () => {
      await saveEntry(draft, id);
      if (next !== undefined) return draft.update({ index: next });
      await draft.finish();
      goBack();
    });

  const footer = (
    <>
      <ProblemLine problem={saving.problem} />
      <Row gap="sm" stretch>
        <RaisedButton
          label="Previous"
          icon={ChevronLeft}
          shape="square"
          tone="plain"
          disabled={index === 0}
          onPress={goTo(index - 1)}
        />
        <RaisedButton
          label={isLast ? 'Done' : 'Next'}
          busy={saving.busy}
          onPress={goTo(isLast ? undefined : index + 1)}
          style={fill}
        />
      </Row>
    </>
  );
  return (
    <Screen title="Quick pass" leave="close" onLeave={goTo()} footer={footer}>
      <Row gap="sm" stretch>
        <Text look="smallStrong" tone="soft" numberOfLines={1} style={fill}>
          {question ? questionTitle(question) : 'This question has been deleted.'}
        </Text>
        <Text look="smallStrong" tone="soft">
          {index + 1} of {ids.length}
        </Text>
      </Row>
      <ProgressTrack label="Quick pass" fraction={(index + 1) / ids.length} />
      {question && (
        <>
          <ImageStack images={imagesOf(question)} isCovered={false} tallest={height / 3} />
          <Field
            label="Answer"
            placeholder="The right answer"
            multiline
            value={entry.answer ?? question.answer}
            onChangeText={(answer) => change({ answer })}
          />
          <AnswerPhotos draft={draft} question={question} />
          <ReflectionFields
            value={entry.reflection}
            subject={question.subject}
            onChange={(reflection) => change({ reflection })}
          />
        </>
      )}
    </Screen>
  );
}
