// The day's count, and the way into its review.
import type { TodayList } from '@mistake-journal/shared';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Themed } from '../../theme/useTheme';
import { HeroCard } from '../Card';
import { RaisedButton } from '../RaisedButton';
import { Text } from '../Text';

export function DueCard({ today, onStart }: { today: TodayList; onStart: () => void }): ReactNode {
  const { due, fresh } = today;
  const parts = [due.length && `${due.length} to revisit`, fresh.length && `${fresh.length} new`];
  return (
    <HeroCard>
      <View>
        <Text look="hero" maxFontSizeMultiplier={1.4} tone="onAccent">
          {`${due.length + fresh.length} due`}
        </Text>
        <Text tone="onAccent">{parts.filter(Boolean).join(' · ')}</Text>
      </View>
      {/* The card is violet in both themes, so its button is white in both. */}
      <Themed scheme="light">
        <RaisedButton label="Start review" icon={Play} tone="plain" onPress={onStart} />
      </Themed>
    </HeroCard>
  );
}
