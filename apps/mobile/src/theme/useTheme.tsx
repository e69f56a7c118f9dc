// The one way that components reach the design tokens.
import {
  fixedColours,
  fontSizes,
  palettes,
  radii,
  spacing,
  TOUCH_TARGET,
} from '@mistake-journal/shared';
import type { Palette } from '@mistake-journal/shared';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { typefaces } from './fonts';
import { styleParts, type StyleParts } from './styleParts';

const TABLET_WIDTH = 720;

const measures = { spacing, radii, fontSizes, typefaces, touchTarget: TOUCH_TARGET };

export type Theme = typeof measures & { isDark: boolean; colours: Palette & typeof fixedColours };

const themes: Record<'light' | 'dark', Theme> = {
  light: { ...measures, isDark: false, colours: { ...palettes.light, ...fixedColours } },
  dark: { ...measures, isDark: true, colours: { ...palettes.dark, ...fixedColours } },
};

const Scheme = createContext(themes.light);

/** Follows the system, unless a scheme is given: the camera and the crop editor are always dark. */
export function Themed({
  scheme,
  children,
}: {
  scheme?: 'light' | 'dark';
  children: ReactNode;
}): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <Scheme value={themes[scheme ?? system]}>{children}</Scheme>;
}

export function useTheme(): Theme {
  return use(Scheme);
}

/** Makes a hook that gives a component its styles, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme & StyleParts) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      built.get(theme) ?? StyleSheet.create(build({ ...theme, ...styleParts(theme.colours) }));
    built.set(theme, styles);
    return styles;
  };
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
