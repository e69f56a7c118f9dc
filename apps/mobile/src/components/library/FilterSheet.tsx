// The filter sheet. Each choice applies at once, and its button counts what is left.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { counted } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FACETS } from '../../features/library/filters';
import type { Library } from '../../features/library/useLibrary';
import { themedStyles } from '../../theme/useTheme';
import { Overlay } from '../Overlay';
import { RaisedButton } from '../RaisedButton';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { FacetChips } from './FacetChips';

const HEIGHTS = ['86%'];

// The library's own handle and background call themselves sliders, which screen readers cannot use.
function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

interface Props {
  library: Library;
  onClose: () => void;
}

export function FilterSheet({ library, onClose }: Props): ReactNode {
  const { shown, offered, active, toggleFilter, clearFilters } = library;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label="Filters" onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View style={styles.stage}>
        <BottomSheet
          snapPoints={HEIGHTS}
          topInset={top}
          enableDynamicSizing={false}
          enablePanDownToClose
          onClose={onClose}
          handleComponent={Handle}
          backgroundComponent={null}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          style={styles.panel}
        >
          <View style={styles.header}>
            <Text look="subheading">Filters</Text>
            {active.length > 0 && <TextButton label="Clear all" onPress={clearFilters} />}
          </View>
          <BottomSheetScrollView contentContainerStyle={styles.facets}>
            {FACETS.map((facet) => (
              <FacetChips
                key={facet}
                facet={facet}
                offered={offered}
                active={active}
                onToggle={toggleFilter}
              />
            ))}
          </BottomSheetScrollView>
          <View style={[styles.footer, { marginBottom: bottom }]}>
            <RaisedButton label={`Show ${counted(shown.length, 'question')}`} onPress={onClose} />
          </View>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing, touchTarget }) => ({
  scrim: { backgroundColor: colours.scrim },
  stage: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center', pointerEvents: 'box-none' },
  panel: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colours.ground,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colours.placeholder,
  },
  header: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  facets: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
