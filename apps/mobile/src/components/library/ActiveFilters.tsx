// The filters in force, each one tap from being cleared.
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Filter } from '../../features/library/filters';
import { themedStyles } from '../../theme/useTheme';
import { ChipLine } from '../Chip';
import { FilterChip } from './FacetChips';
import { TextButton } from '../TextButton';

interface Props {
  filters: readonly Filter[];
  onRemove: (id: string) => void;
  onClear: () => void;
}

export const ActiveFilters = memo(function ActiveFilters(props: Props): ReactNode {
  const { filters, onRemove, onClear } = props;
  const styles = useStyles();
  if (!filters.length) return null;
  return (
    <View style={styles.row}>
      <ChipLine showsHorizontalScrollIndicator>
        {filters.map((filter) => (
          <FilterChip key={filter.id} filter={filter} removes onToggle={onRemove} />
        ))}
      </ChipLine>
      <TextButton label="Clear" aria-label="Clear filters" onPress={onClear} />
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', marginVertical: -spacing.xs, marginRight: -spacing.sm },
}));
