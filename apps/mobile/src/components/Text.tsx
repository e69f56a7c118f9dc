// The one text component.
import { directionOf, hasRightToLeft, withDirections, type Tone } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { themedStyles } from '../theme/useTheme';

export type TextLook = keyof ReturnType<typeof useLooks>;

interface Props extends TextProps {
  look?: TextLook;
  tone?: Tone | 'soft' | 'onAccent';
  centred?: boolean;
}

const HEADING_LEVELS: Partial<Record<TextLook, number>> = { title: 1, heading: 1, subheading: 2 };

/** A browser can align each paragraph by itself; a phone aligns a whole text to the app's side. */
function alignedByDirection(text: string): TextStyle {
  if (Platform.OS === 'web') return { unicodeBidi: 'plaintext' } as TextStyle;
  return directionOf(text) === 'rtl' ? { textAlign: 'right' } : {};
}

export function Text(props: Props): ReactNode {
  const { look = 'body', tone, centred, style, children, ...rest } = props;
  const isMixed = typeof children === 'string' && hasRightToLeft(children);
  const looks = useLooks();
  const ink = useInks()[tone ?? 'usual'];
  const level = HEADING_LEVELS[look];
  return (
    <NativeText
      // Headings are large already; doubling them would push the content off a small screen.
      {...(level && { role: 'heading', 'aria-level': level, maxFontSizeMultiplier: 1.4 })}
      style={[
        looks[look],
        ink,
        isMixed && alignedByDirection(children),
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    >
      {isMixed ? withDirections(children) : children}
    </NativeText>
  );
}

/** The small, soft words that explain or date something. */
export function Hint(props: Props): ReactNode {
  return <Text look="small" tone="soft" {...props} />;
}

// Ready-made, since the web would work out an inline colour again on every render.
const useInks = themedStyles(({ colours }): Record<string, TextStyle> => ({
  ...Object.fromEntries(
    Object.entries(colours.tones).map(([tone, { ink }]) => [tone, { color: ink }]),
  ),
  soft: { color: colours.textSoft },
  onAccent: { color: colours.onAccent },
  usual: { color: colours.text },
}));

const face = (fontFamily: string, fontSize: number, leading: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * leading),
});

const useLooks = themedStyles(({ typefaces, fontSizes }) => ({
  hero: face(typefaces.rounded, fontSizes.hero, 1.2),
  title: face(typefaces.rounded, fontSizes.title, 1.25),
  heading: face(typefaces.rounded, fontSizes.heading, 1.25),
  subheading: face(typefaces.rounded, fontSizes.subheading, 1.3),
  label: face(typefaces.rounded, fontSizes.subheading, 1.25),
  body: face(typefaces.reading, fontSizes.body, 1.45),
  strong: face(typefaces.readingBold, fontSizes.body, 1.4),
  small: face(typefaces.reading, fontSizes.small, 1.4),
  smallStrong: face(typefaces.readingBold, fontSizes.small, 1.4),
  caption: face(typefaces.readingBold, fontSizes.caption, 1.35),
}));
