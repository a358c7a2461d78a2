import { PixelRatio, Platform } from 'react-native';
import { DefaultTheme, useTheme } from 'react-native-paper';

const light = {
  page: '#FFFFFF',
  ink: '#000000',
  muted: '#666666',
  faint: '#A0B0B9',
  card: '#F0F4F8',
  line: '#D0D8DC',
  field: '#EBEBEB',
  track: '#E0E7EB',
  accent: '#32BCAD',
  accentText: '#0B756A',
  onAccent: '#000000',
  hero: '#000000',
  onHero: '#FFFFFF',
  heroMuted: '#B4C2C9',
  heroTrack: '#FFFFFF33',
  green: '#154A22',
  greenSoft: '#E8F8EE',
  blue: '#1462B0',
  blueSoft: '#E3F2FD',
  amber: '#A84300',
  amberSoft: '#FFF4E5',
  red: '#C62828',
  redSoft: '#FFEBEE',
  scrim: '#00000066',
};

const dark: Palette = {
  ...light,
  page: '#0B0D0E',
  ink: '#F4F6F7',
  muted: '#A3ADB3',
  faint: '#66757E',
  card: '#171B1E',
  line: '#2E363B',
  field: '#23282C',
  track: '#252C31',
  accentText: '#5AD6C8',
  hero: '#14302D',
  green: '#8FE0A8',
  greenSoft: '#12291A',
  blue: '#8EC5FA',
  blueSoft: '#10263B',
  amber: '#FFBE7A',
  amberSoft: '#33220E',
  red: '#FF9E9E',
  redSoft: '#381718',
  scrim: '#000000B3',
};

export type Palette = typeof light;
export type Colour = keyof Palette;
export type Tone = 'plain' | 'green' | 'blue' | 'amber' | 'red';

// Both grow from DefaultTheme: Paper's Babel plugin does not know MD3DarkTheme, and would bundle the whole library.
function paperTheme(palette: Palette) {
  const { ink, page, line, red } = palette;
  const colors = { primary: ink, onPrimary: page, surface: page, onSurface: ink, outlineVariant: line, error: red };
  return { ...DefaultTheme, dark: palette === dark, palette, colors: { ...DefaultTheme.colors, ...colors } };
}

export const themes = { light: paperTheme(light), dark: paperTheme(dark) };

export const usePalette = () => useTheme<typeof themes.light>().palette;

/** Makes a hook that gives a style sheet in the present colours. */
export function themed<Styles>(make: (palette: Palette) => Styles) {
  const sheets = { light: make(light), dark: make(dark) };
  return function useStyles() {
    return useTheme().dark ? sheets.dark : sheets.light;
  };
}

export const fontFiles = {
  'Inter-Light': require('../assets/fonts/Inter-Light.ttf'),
  'Inter-Regular': require('../assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../assets/fonts/Inter-Bold.ttf'),
};

// A phone enlarges text by itself. A browser leaves sizes in pixels alone, so its setting is applied here.
const web = Platform.OS === 'web';
const browserScale = web ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;
export const textScale = browserScale * PixelRatio.getFontScale();
export const largeText = textScale > 1.3;

function font(family: keyof typeof fontFiles, size: number, lineHeight: number, maxScale = 2.5) {
  const scale = Math.min(browserScale, maxScale);
  const fontFamily = web ? `${family}, system-ui, sans-serif` : family;
  return { maxScale, style: { fontFamily, fontSize: size * scale, lineHeight: lineHeight * scale } };
}

/** Text that is large already, or shares a fixed grid, grows less than the rest. */
export const fonts = {
  wordmarkLight: font('Inter-Light', 32, 38, 1),
  wordmark: font('Inter-Bold', 48, 52, 1),
  hero: font('Inter-Bold', 36, 44, 1.4),
  title: font('Inter-Bold', 26, 32, 1.4),
  figure: font('Inter-Bold', 21, 28, 1.5),
  section: font('Inter-Bold', 18, 24, 1.75),
  name: font('Inter-Bold', 16, 22),
  body: font('Inter-Regular', 15, 21),
  strong: font('Inter-SemiBold', 15, 21),
  lead: font('Inter-Regular', 14, 20),
  control: font('Inter-SemiBold', 14, 20),
  detail: font('Inter-Regular', 13, 18),
  label: font('Inter-SemiBold', 13, 18),
  badge: font('Inter-Bold', 11, 15),
  cell: font('Inter-SemiBold', 14, 18, 1.3),
  tiny: font('Inter-Regular', 11, 15, 1.2),
  tinyStrong: font('Inter-Bold', 11, 15, 1.2),
};

export const gutter = 20;
export const target = 44;
export const columnWidth = 560;
