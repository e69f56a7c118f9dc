// The day's count and its one main button, which continues an unfinished review or starts a sitting.
import { isNew, SITTING_SIZES, type TodayList } from '@mistake-journal/shared';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import type { Unfinished } from '../../features/review/remaining';
import { endSitting, resumeSitting } from '../../features/review/sittings';
import { useStartReview } from '../../features/review/useStartReview';
import { saveSettings } from '../../features/settings/saveSettings';
import { countOf, selectSittingSize, type Today } from '../../features/today/useToday';
import { showProblem } from '../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Themed, themedStyles } from '../../theme/useTheme';
import { HeroCard } from '../Card';
import { fill, Row } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { HeroChoice } from './HeroChoice';

const SIZES = SITTING_SIZES.map((value) => ({
  value,
  label: value === 'all' ? 'All' : String(value),
}));

function mixWords(revisits: number, fresh: number): string {
  return [revisits && `${revisits} to revisit`, fresh && `${fresh} new`]
    .filter(Boolean)
    .join(' · ');
}

function Count({ list }: { list: TodayList }): ReactNode {
  return (
    <View>
      <Text look="hero" maxFontSizeMultiplier={1.4} tone="onAccent">{`${countOf(list)} due`}</Text>
      <Text tone="onAccent">{mixWords(list.due.length, list.fresh.length)}</Text>
    </View>
  );
}

/** The card is violet in both themes, so its button is white in both. */
function MainButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Themed scheme="light">
      <RaisedButton label={label} icon={Play} tone="plain" onPress={onPress} />
    </Themed>
  );
}

interface Props {
  today: Today;
  onSubject: (subject?: string) => void;
}

export const DueCard = memo(function DueCard(props: Props): ReactNode {
  const { subjects, subject, chosen, sitting } = props.today;
  const styles = useStyles();
  const { journal } = useAccount();
  const startReview = useStartReview();
  const size = useAppSelector(selectSittingSize);
  const hasSizes = countOf(chosen) > SITTING_SIZES[0];
  const hasSubjects = subjects.length > 1 || subject !== undefined;
  const fresh = sitting.filter(({ srs }) => isNew(srs)).length;
  return (
    <HeroCard style={(hasSizes || hasSubjects) && styles.tight}>
      <Count list={chosen} />
      {(hasSizes || hasSubjects) && (
        <View>
          {hasSubjects && (
            <HeroChoice
              label="Subject"
              options={[undefined, ...subjects].map((value) => ({
                value,
                label: value ?? 'All subjects',
              }))}
              value={subject}
              onChange={props.onSubject}
            />
          )}
          {hasSizes && (
            <Row gap="sm">
              <HeroChoice
                label="Questions in a sitting"
                options={SIZES}
                value={size}
                onChange={(sittingSize) =>
                  void saveSettings(journal, { sittingSize }).catch(showProblem)
                }
              />
              <Text look="small" tone="onAccent" style={fill}>
                {sitting.length < countOf(chosen) && fresh > 0 && fresh < sitting.length
                  ? `at a time, ${fresh} new`
                  : 'at a time'}
              </Text>
            </Row>
          )}
        </View>
      )}
      <MainButton
        label="Start review"
        onPress={() => startReview(sitting, { isToday: true, subject })}
      />
    </HeroCard>
  );
});

export function UnfinishedCard({
  today,
  unfinished,
}: {
  today: Today;
  unfinished: Unfinished;
}): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id, number, total } = unfinished;

  function resume(): void {
    dispatch(resumeSitting(id));
    router.navigate('/review');
  }

  return (
    <HeroCard style={styles.tight}>
      {countOf(today) > 0 && <Count list={today} />}
      <Text
        look="strong"
        tone="onAccent"
      >{`You stopped a review at question ${number} of ${total}.`}</Text>
      <MainButton label="Continue review" onPress={resume} />
      <Tappable onPress={() => dispatch(endSitting(id))} style={styles.end}>
        <Text look="smallStrong" tone="onAccent">
          End this review
        </Text>
      </Tappable>
    </HeroCard>
  );
}

const useStyles = themedStyles(({ centred, radii, spacing, touchTarget }) => ({
  tight: { gap: spacing.sm },
  end: {
    ...centred,
    alignSelf: 'center',
    minHeight: touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.md,
  },
}));
