// A quiet card on Today for each draft that was left unfinished.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reopen, useUnfinished } from '../../features/drafts/useUnfinished';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { fill } from '../layout';
import { Tappable } from '../Tappable';
import { Hint, Text } from '../Text';

export function UnfinishedCards(): ReactNode {
  const { ink } = useTheme().colours.tones.violet;
  const styles = useStyles();
  return useUnfinished().map((kept) => (
    <Tappable
      key={kept.draft.id}
      aria-label={`Carry on: ${kept.summary}`}
      onPress={() => reopen(kept)}
    >
      <Card style={styles.card}>
        <History size={22} color={ink} />
        <View style={fill}>
          <Text look="strong" numberOfLines={1}>
            {kept.summary}
          </Text>
          <Hint>Carry on where you left off</Hint>
        </View>
        <ChevronRight size={20} color={ink} />
      </Card>
    </Tappable>
  ));
}

const useStyles = themedStyles(({ row, spacing }) => ({
  card: { ...row, gap: spacing.md, paddingVertical: spacing.md },
}));
