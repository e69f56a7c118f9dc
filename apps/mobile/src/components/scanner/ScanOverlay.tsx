// Prepares what the crop editor starts from, showing progress or the problem, and then opens it.
import type { Recipe } from '@mistake-journal/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { describeProblem } from '../../lib/problems';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Overlay } from '../Overlay';
import { PhotoScreen } from '../PhotoScreen';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { CropScreen, type CropStart } from './CropScreen';

interface Props<Start> {
  title: string;
  /** Fills the overlay that it is mounted in, instead of opening one of its own. */
  isEmbedded?: boolean;
  /** Called when the overlay opens, and again after a failure if the learner asks. */
  prepare: () => Promise<Start>;
  onUse: (recipe: Recipe, start: Start) => void | Promise<void>;
  onCancel: () => void;
}

export function ScanOverlay<Start extends CropStart>({
  title,
  onUse,
  onCancel,
  ...props
}: Props<Start>): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const [attempt, setAttempt] = useState({ prepare: props.prepare });
  const [{ start, problem }, setOutcome] = useState<{ start?: Start; problem?: string }>({});

  useEffect(() => {
    attempt.prepare().then(
      (prepared) => setOutcome({ start: prepared }),
      (error) => setOutcome({ problem: describeProblem(error) }),
    );
  }, [attempt]);

  function retry() {
    setOutcome({});
    setAttempt({ prepare: props.prepare });
  }

  const screen = start ? (
    <CropScreen
      {...start}
      title={title}
      onUse={(recipe) => onUse(recipe, start)}
      onCancel={onCancel}
    />
  ) : (
    <PhotoScreen title={title} leave="back" onLeave={onCancel}>
      <View style={styles.centre}>
        {problem ? (
          <Banner tone="rose" message={problem}>
            <TextButton label="Try again" onPress={retry} />
          </Banner>
        ) : (
          <>
            <ActivityIndicator aria-hidden size="large" color={colours.accentLight} />
            <Text role="status" tone="soft" centred>
              Opening the photo…
            </Text>
          </>
        )}
      </View>
    </PhotoScreen>
  );

  return props.isEmbedded ? (
    screen
  ) : (
    <Overlay label={title} onClose={onCancel}>
      {screen}
    </Overlay>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  centre: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.gutter },
}));
