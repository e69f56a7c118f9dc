// The buttons that save a batch: its boxes or, where there are none, its pages.
import { counted } from '@mistake-journal/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Batch } from '../../features/capture/batch';
import { isQuestion, type PlacedBox } from '../../features/capture/boxes';
import type { Grouping } from '../../features/capture/plan';
import { quickPassPlace } from '../../features/capture/quickPass';
import { saveBatch } from '../../features/capture/saveBatch';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useAppDispatch } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { ProblemLine } from '../Field';
import { fill, Row } from '../layout';
import { ProgressTrack } from '../ProgressTrack';
import { RaisedButton } from '../RaisedButton';
import { Text } from '../Text';
import type { Task } from '../useTask';
import { BarePagesSheet } from './BarePagesSheet';

interface Props {
  draft: OpenDraft<Batch>;
  placed: PlacedBox[];
  saving: Task;
  /** It shares its line, so two buttons get shorter words. */
  isTight: boolean;
  onShowPage: (index: number) => void;
}

export function SaveBatch({ draft, placed, saving, isTight, onShowPage }: Props): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState(0);
  const [isAsking, setAsking] = useState(false);
  const pageNumbers = draft.state.photos.map((_, index) => index + 1);
  const bare = pageNumbers.filter((number) => !placed.some((box) => box.pageNumber === number));
  const count = placed.filter(isQuestion).length;

  function save(grouping: Grouping = 'each-page'): void {
    setAsking(false);
    setProgress(0);
    saving.run(async () => {
      const ids = await dispatch(saveBatch(draft, grouping, setProgress));
      if (ids.length > 0) router.replace(quickPassPlace(ids));
    });
  }

  if (saving.busy) {
    return (
      <View role="status" style={styles.progress}>
        <Text look="smallStrong" centred>
          Saving…
        </Text>
        <ProgressTrack label="Saving" fraction={progress} />
      </View>
    );
  }
  return (
    <>
      <ProblemLine problem={saving.problem} />
      {count === 0 && pageNumbers.length > 1 ? (
        <Row gap="sm" stretch>
          <RaisedButton
            label={isTight ? 'Each page' : 'Save each page'}
            detail={`as ${pageNumbers.length} questions`}
            tone="plain"
            onPress={() => save('each-page')}
            style={fill}
          />
          <RaisedButton
            label={isTight ? 'All pages' : 'Save all pages'}
            detail="as 1 question"
            tone="plain"
            onPress={() => save('all-pages')}
            style={fill}
          />
        </Row>
      ) : (
        <RaisedButton
          label={count > 0 ? `Save ${counted(count, 'question')}` : 'Save page as 1 question'}
          onPress={() => (count > 0 && bare.length > 0 ? setAsking(true) : save())}
        />
      )}
      {isAsking && (
        <BarePagesSheet
          numbers={bare}
          onSave={() => save()}
          onShowPage={onShowPage}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  // As tall as a button, so that the page above it stays where it is.
  progress: { height: 55, justifyContent: 'center', gap: spacing.sm },
}));
