// The design tokens. tailwind.config.ts turns the colours and radii into class names.

const headerColors = { onHeader: '#F7F1E6', onHeaderMuted: '#C4AE94', headerAccent: '#E9A63F' };

const lightPalette = {
  ...headerColors,
  background: '#F7F1E6',
  surface: '#FFFCF5',
  surfaceMuted: '#EDE3D1',
  surfaceRaised: '#FFFCF5',
  border: '#E0D3BD',
  text: '#2B1A10',
  textMuted: '#6B5544',
  accent: '#9A4613',
  accentTint: '#F1E0D0',
  info: '#2B5F6B',
  infoTint: '#DFE5DF',
  success: '#4A622C',
  successTint: '#E3E4D2',
  danger: '#A32C22',
  dangerTint: '#F4DDD4',
  primary: '#2B1A10',
  onPrimary: '#F7F1E6',
  header: '#2B1A10',
  headerRaised: '#412A1A',
  perforation: '#F7F1E6',
  chartBar: '#D9BE97',
  toast: '#412A1A',
};

export type ColorToken = keyof typeof lightPalette;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkPalette: Palette = {
  ...headerColors,
  background: '#1B130D',
  surface: '#281C14',
  surfaceMuted: '#38281C',
  surfaceRaised: '#57402D',
  border: '#3F2E21',
  text: '#F4EBDC',
  textMuted: '#BCA78F',
  accent: '#E9A63F',
  accentTint: '#3F2C16',
  info: '#86BCC7',
  infoTint: '#2B312F',
  success: '#A9C47F',
  successTint: '#33301E',
  danger: '#F29185',
  dangerTint: '#43251F',
  primary: '#E9A63F',
  onPrimary: '#2B1A10',
  header: '#0F0905',
  headerRaised: '#2B1A10',
  perforation: '#4A3322',
  chartBar: '#6B4E33',
  toast: '#523B29',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** Fills under `onHeader` text (swipe actions, avatars). They are the same in both themes. */
export const SOLID_COLORS = {
  info: lightPalette.info,
  accent: lightPalette.accent,
  success: lightPalette.success,
  danger: lightPalette.danger,
  plum: '#7A3550',
  indigo: '#4C4482',
} as const;

export const CHART_SERIES = [
  '#C4621F',
  '#3F8794',
  '#B58419',
  '#6F8A45',
  '#A8566B',
  '#7C73AE',
] as const;
export const CHART_UNCATEGORISED = '#94826F';

export const SCRIM_COLOR = 'rgba(15, 9, 5, 0.56)';
export const RAISED_SHADOW = '0 1px 3px rgba(15, 9, 5, 0.22)';
export const FLOATING_SHADOW = '0 6px 20px rgba(15, 9, 5, 0.35)';

export const RADII = { sheet: 24, card: 16, control: 12, image: 8, badge: 6 } as const;

export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const TAB_BAR_HEIGHT = 58;
export const TRANSITION_DURATION_MS = 250;

/** One family name per face: Android ignores `fontWeight` and `fontStyle` on a bundled family. */
export const FONT_FAMILIES = {
  display: 'Fraunces_600SemiBold',
  sans: 'DMSans_400Regular',
  sansSemiBold: 'DMSans_600SemiBold',
  serif: 'SourceSerif4_400Regular',
  serifItalic: 'SourceSerif4_400Regular_Italic',
  serifBold: 'SourceSerif4_700Bold',
  mono: 'CourierPrime_400Regular',
  monoBold: 'CourierPrime_700Bold',
} as const;

export const TEXT_STYLES = {
  figure: { fontFamily: FONT_FAMILIES.display, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 30, lineHeight: 36 },
  headline: { fontFamily: FONT_FAMILIES.display, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.display, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONT_FAMILIES.display, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: FONT_FAMILIES.sans, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 12, lineHeight: 16 },
  prose: { fontFamily: FONT_FAMILIES.serif, fontSize: 18, lineHeight: 29 },
  proseItalic: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 17, lineHeight: 26 },
  excerpt: { fontFamily: FONT_FAMILIES.serif, fontSize: 15, lineHeight: 22 },
  script: { fontFamily: FONT_FAMILIES.mono, fontSize: 15, lineHeight: 21 },
  scriptBold: { fontFamily: FONT_FAMILIES.monoBold, fontSize: 15, lineHeight: 21 },
  tick: { fontFamily: FONT_FAMILIES.mono, fontSize: 12, lineHeight: 16 },
  tickStrong: { fontFamily: FONT_FAMILIES.monoBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.monoBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
