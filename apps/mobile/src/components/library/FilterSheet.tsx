// The filter sheet. Each choice applies at once, and its button counts what is left.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { counted } from '@mistake-journal/shared';
import { createContext, memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FACETS } from '../../features/library/filters';
import type { Library } from '../../features/library/useLibrary';
import { themedStyles } from '../../theme/useTheme';
import { Overlay, Scrim } from '../Overlay';
import { RaisedButton } from '../RaisedButton';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { FacetChips } from './FacetChips';

const HEIGHTS = ['86%'];

// The library's own handle and background call themselves sliders, which screen readers cannot use.
function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

type Choices = Pick<Library, 'shown' | 'offered' | 'active' | 'toggleFilter' | 'clearFilters'>;

// The sheet itself is slow to redraw, so a choice reaches its contents by going around it.
const Choosing = createContext<Choices>({
  shown: [],
  offered: [],
  active: [],
  toggleFilter() {},
  clearFilters() {},
});

function Header(): ReactNode {
  const { active, clearFilters } = use(Choosing);
  return (
    <View style={useStyles().header}>
      <Text look="subheading">Filters</Text>
      {active.length > 0 && <TextButton label="Clear all" onPress={clearFilters} />}
    </View>
  );
}

function Facets(): ReactNode {
  const { offered, active, toggleFilter } = use(Choosing);
  return FACETS.map((facet) => (
    <FacetChips
      key={facet}
      facet={facet}
      offered={offered}
      active={active}
      onToggle={toggleFilter}
    />
  ));
}

function ShowButton({ onPress }: { onPress: () => void }): ReactNode {
  const { shown } = use(Choosing);
  return <RaisedButton label={`Show ${counted(shown.length, 'question')}`} onPress={onPress} />;
}

const Panel = memo(function Panel({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label="Filters" onClose={onClose}>
      <Scrim onPress={onClose} />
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
          <Header />
          <BottomSheetScrollView contentContainerStyle={styles.facets}>
            <Facets />
          </BottomSheetScrollView>
          <View style={[styles.footer, { marginBottom: bottom }]}>
            <ShowButton onPress={onClose} />
          </View>
        </BottomSheet>
      </View>
    </Overlay>
  );
});

export function FilterSheet(props: { library: Choices; onClose: () => void }): ReactNode {
  return (
    <Choosing value={props.library}>
      <Panel onClose={props.onClose} />
    </Choosing>
  );
}

const useStyles = themedStyles(({ colours, column, radii, row, spacing, touchTarget }) => ({
  stage: { ...column(560), flex: 1, pointerEvents: 'box-none' },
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
    ...row,
    minHeight: touchTarget,
    justifyContent: 'space-between',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  facets: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
