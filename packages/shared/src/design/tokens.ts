// The design tokens. Components reach them through the app's theme hook.

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export const radii = { sm: 8, md: 16, lg: 24, round: 999 } as const;
export const fontSizes = {
  caption: 12,
  small: 14,
  body: 16,
  subheading: 18,
  heading: 24,
  title: 28,
  hero: 40,
} as const;
export const TOUCH_TARGET = 44;

export type Tone = 'violet' | 'emerald' | 'amber' | 'rose' | 'plain';

export interface ToneColours {
  /** A raised button's face, its lip, and the text on it. */
  face: string;
  lip: string;
  onFace: string;
  /** A quiet fill. */
  wash: string;
  /** Text and icons on the ground, a card or the wash. */
  ink: string;
}

export interface Palette {
  ground: string;
  /** The two soft lights on the ground. */
  glow: readonly { colour: string; opacity: number }[];
  card: string;
  cardEdge: string;
  /** An opaque surface: sheets, fields and the tab bar. */
  surface: string;
  outline: string;
  track: string;
  scrim: string;
  text: string;
  textSoft: string;
  placeholder: string;
  tones: Record<Tone, ToneColours>;
}

/** Colours that are the same in both themes, most of them because they lie on paper. */
export const fixedColours = {
  paper: '#ffffff',
  cover: '#ddd6fe',
  /** Red, green, blue and opacity, around handwriting that will be hidden. */
  writingTint: [250, 204, 21, 150],
  pen: '#4c1d95',
  accent: '#7c3aed',
  accentLight: '#a78bfa',
  onAccent: '#ffffff',
  gloss: 'rgba(255,255,255,0.07)',
  bubble: 'rgba(255,255,255,0.12)',
  heroGradient: ['#7c3aed', '#6d28d9', '#5b21b6'],
  progressGradient: ['#a78bfa', '#6d28d9'],
} as const;

const faces = {
  violet: { face: '#7c3aed', lip: '#4c1d95', onFace: '#ffffff' },
  emerald: { face: '#047857', lip: '#064e3b', onFace: '#ffffff' },
  amber: { face: '#a84c08', lip: '#78350f', onFace: '#ffffff' },
  rose: { face: '#be123c', lip: '#881337', onFace: '#ffffff' },
};

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    ground: '#fcfded',
    glow: [
      { colour: '#a78bfa', opacity: 0.36 },
      { colour: '#f59e0b', opacity: 0.22 },
    ],
    card: 'rgba(255,255,255,0.72)',
    cardEdge: 'rgba(255,255,255,0.95)',
    surface: '#ffffff',
    outline: '#d9d2f2',
    track: 'rgba(31,41,55,0.12)',
    scrim: 'rgba(23,21,21,0.5)',
    text: '#1f2937',
    textSoft: '#4b5563',
    placeholder: '#6b7280',
    tones: {
      violet: { ...faces.violet, wash: '#ede9fe', ink: '#6d28d9' },
      emerald: { ...faces.emerald, wash: '#d1fae5', ink: '#066a4d' },
      amber: { ...faces.amber, wash: '#fef3c7', ink: '#92400e' },
      rose: { ...faces.rose, wash: '#ffe4e6', ink: '#be123c' },
      plain: {
        face: '#ffffff',
        lip: '#c4b5fd',
        onFace: '#6d28d9',
        wash: '#eeeef2',
        ink: '#374151',
      },
    },
  },
  dark: {
    ground: '#171515',
    glow: [
      { colour: '#7c3aed', opacity: 0.24 },
      { colour: '#b45309', opacity: 0.14 },
    ],
    card: 'rgba(255,255,255,0.07)',
    cardEdge: 'rgba(255,255,255,0.1)',
    surface: '#272426',
    outline: '#4a4458',
    track: 'rgba(255,255,255,0.16)',
    scrim: 'rgba(0,0,0,0.66)',
    text: '#fcfded',
    textSoft: '#d1d5db',
    placeholder: '#9ca3af',
    tones: {
      violet: { ...faces.violet, wash: '#35265c', ink: '#c4b5fd' },
      emerald: { ...faces.emerald, wash: '#0b3a2e', ink: '#6ee7b7' },
      amber: { ...faces.amber, wash: '#452a0c', ink: '#fcd34d' },
      rose: { ...faces.rose, wash: '#4c1424', ink: '#fda4af' },
      plain: {
        face: '#38333d',
        lip: '#211d27',
        onFace: '#ddd6fe',
        wash: '#332f33',
        ink: '#e5e7eb',
      },
    },
  },
};
