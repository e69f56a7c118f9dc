// The search field, and the button that opens the filters.
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Field } from '../Field';
import { IconButton } from '../IconButton';

interface Props {
  query: string;
  onChange: (query: string) => void;
  isFiltered: boolean;
  onFilter: () => void;
}

export const SearchBar = memo(function SearchBar(props: Props): ReactNode {
  const { query, onChange, isFiltered, onFilter } = props;
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <Field
          label="Search"
          hideLabel
          placeholder="Search"
          value={query}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        <View style={styles.lens}>
          <Search size={20} color={colours.placeholder} />
        </View>
        {query !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )}
      </View>
      <IconButton
        icon={SlidersHorizontal}
        label="Filters"
        tone={isFiltered ? 'violet' : undefined}
        onPress={() => {
          Keyboard.dismiss();
          onFilter();
        }}
        style={[styles.filter, isFiltered && styles.filtering]}
      />
    </View>
  );
});

const useStyles = themedStyles(({ colours, spacing, touchTarget }) => ({
  bar: { flexDirection: 'row', gap: spacing.sm, marginTop: 2 },
  search: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: touchTarget, paddingRight: touchTarget },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
  filter: {
    width: 48,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  filtering: { borderColor: colours.tones.violet.ink, backgroundColor: colours.tones.violet.wash },
}));
