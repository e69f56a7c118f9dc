// A panel for a short task: at the bottom of a phone, in the middle of a tablet.
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useIsTablet } from '../theme/useTheme';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { fill } from './layout';
import { WithMathsSigns } from './MathsSigns';
import { Overlay, Scrim } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, isTablet && styles.centred, { paddingTop: top }]}
      >
        <View style={[styles.panel, isTablet ? styles.floating : { paddingBottom: bottom }]}>
          <View style={styles.header}>
            <Text look="subheading" style={fill}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <WithMathsSigns>
            <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
          </WithMathsSigns>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colours, radii, row, spacing }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxHeight: '94%',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.cardEdge,
    backgroundColor: colours.ground,
  },
  floating: { maxWidth: 480, borderRadius: radii.lg },
  header: { ...row, padding: spacing.sm, paddingLeft: spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
}));
