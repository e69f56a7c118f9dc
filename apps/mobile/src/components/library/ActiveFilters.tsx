// The filters in force, each one tap from being cleared.
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Filter } from '../../features/library/filters';
import { themedStyles } from '../../theme/useTheme';
import { Chip, ChipLine } from '../Chip';
import { markIcon } from '../marks/markIcons';
import { TextButton } from '../TextButton';

interface Props {
  filters: readonly Filter[];
  onRemove: (id: string) => void;
  onClear: () => void;
}

const ActiveChip = memo(function ActiveChip(
  props: { filter: Filter } & Pick<Props, 'onRemove'>,
): ReactNode {
  const { id, facet, label, icon } = props.filter;
  return (
    <Chip
      label={facet === 'difficulty' ? `Difficulty ${label}` : label}
      icon={icon ? markIcon(icon) : undefined}
      removes
      onPress={() => props.onRemove(id)}
    />
  );
});

export const ActiveFilters = memo(function ActiveFilters(props: Props): ReactNode {
  const { filters, onRemove, onClear } = props;
  const styles = useStyles();
  if (!filters.length) return null;
  return (
    <View style={styles.row}>
      <ChipLine showsHorizontalScrollIndicator>
        {filters.map((filter) => (
          <ActiveChip key={filter.id} filter={filter} onRemove={onRemove} />
        ))}
      </ChipLine>
      <TextButton label="Clear" aria-label="Clear filters" onPress={onClear} />
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', marginVertical: -spacing.xs, marginRight: -spacing.sm },
}));
