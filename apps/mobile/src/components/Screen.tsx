// The frame of every screen: ground, header, content and a bottom bar, clear of the system's bars
// and of the keyboard.
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/useTheme';
import { FormScroll } from './FormScroll';
import { Ground } from './Ground';
import { IconButton } from './IconButton';
import { fill } from './layout';
import { WithMathsSigns } from './MathsSigns';
import { Text } from './Text';

/** How much of the bottom the floating tab bar covers; 0 outside the tabs. */
export const TabBarSpace = createContext(0);

/** Goes back or, after a reload or a deep link left nothing behind, to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: string;
  leave?: 'back' | 'close';
  onLeave?: () => void;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Stays put under the content. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls the content. `fixed` only pads it. `bare` leaves it the whole area. */
  layout?: 'scroll' | 'fixed' | 'bare';
  /** Uses a tablet's whole width instead of a column. */
  wide?: boolean;
  /** No lights on the ground, for screens that show a photo. */
  plain?: boolean;
  children?: ReactNode;
}

export function Screen(props: Props): ReactNode {
  const { title, leave, onLeave = goBack, actions, footer, layout = 'scroll', children } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const tabBarSpace = use(TabBarSpace);
  const column = [styles.column, !props.wide && styles.narrow];
  const barSpace = tabBarSpace || bottom;
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {!props.plain && <Ground />}
      <View style={[column, styles.header]}>
        {leave && (
          <IconButton
            icon={leave === 'back' ? ChevronLeft : X}
            label={leave === 'back' ? 'Back' : 'Close'}
            onPress={onLeave}
            style={styles.leave}
          />
        )}
        <Text look={leave ? 'heading' : 'title'} numberOfLines={1} style={fill}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {/* The keyboard covers the home bar's space, which the offset gives back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-barSpace} style={fill}>
        <WithMathsSigns>
          {layout === 'scroll' ? (
            <FormScroll contentContainerStyle={[column, styles.content]}>
              {children}
              <View style={{ height: footer ? 0 : barSpace }} />
            </FormScroll>
          ) : (
            <View style={[fill, layout === 'fixed' && [column, styles.stack]]}>{children}</View>
          )}
        </WithMathsSigns>
        {footer ? (
          <View style={[column, styles.footer, { marginBottom: barSpace }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colours, row, spacing }) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.gutter },
  narrow: { maxWidth: 720 },
  header: { ...row, minHeight: 60 },
  leave: { marginLeft: -spacing.md },
  actions: { ...row, marginRight: -spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  stack: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
