import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

export const LIGHT_PALETTE = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceVariant: '#EBE8E0',
  onSurface: '#1A1C24',
  onSurfaceVariant: '#555866',
  outline: '#777A88',
  outlineVariant: '#DAD7CE',
  primary: '#2B44C7',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0E5FF',
  onPrimaryContainer: '#14226E',
  error: '#B3261E',
  removed: '#A3320F',
  removedContainer: '#FFE5DA',
  added: '#12633A',
  addedContainer: '#D9F2E1',
  warning: '#735100',
  warningContainer: '#FCEDC2',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#111319',
  surface: '#1B1E27',
  surfaceVariant: '#282C38',
  onSurface: '#ECEDF2',
  onSurfaceVariant: '#AEB2C1',
  outline: '#858A9B',
  outlineVariant: '#353A48',
  primary: '#AEBCFF',
  onPrimary: '#101C5E',
  primaryContainer: '#25327D',
  onPrimaryContainer: '#E0E5FF',
  error: '#FFB4AB',
  removed: '#FFB199',
  removedContainer: '#47221A',
  added: '#8FDDAE',
  addedContainer: '#153825',
  warning: '#F2CE72',
  warningContainer: '#3B2F0C',
};

/** Text and fill pairs for notices, badges and diff rows. */
export const TONES = {
  neutral: { text: 'onSurfaceVariant', fill: 'surfaceVariant' },
  primary: { text: 'onPrimaryContainer', fill: 'primaryContainer' },
  success: { text: 'added', fill: 'addedContainer' },
  warning: { text: 'warning', fill: 'warningContainer' },
  danger: { text: 'removed', fill: 'removedContainer' },
} as const satisfies Record<string, { text: ColorRole; fill: ColorRole }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { chip: 8, input: 12, card: 20, sheet: 28 } as const;
export const TARGET_SIZE = 48;
export const ROW_MIN_HEIGHT = 64;
export const MOTION_DURATION_MS = 200;
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.5)';

/** Each weight is its own family, so styles never set `fontWeight`. */
export const FONTS = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  mono: 'IBMPlexMono_400Regular',
  monoSemiBold: 'IBMPlexMono_600SemiBold',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  row: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  code: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 22 },
  result: { fontFamily: FONTS.mono, fontSize: 16, lineHeight: 24 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export type AppTheme = MD3Theme & { colors: Palette };

export function createTheme(isDark: boolean, isMotionReduced: boolean): AppTheme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const { surface, primary, onPrimary, primaryContainer, onPrimaryContainer } = palette;
  const fonts = configureFonts({
    config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  return {
    ...base,
    roundness: 4,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: {
      ...fonts,
      labelLarge: { ...fonts.labelLarge, ...TEXT_STYLES.bodyStrong },
      bodyMedium: { ...fonts.bodyMedium, ...TEXT_STYLES.body },
    },
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      onError: palette.background,
      inverseSurface: palette.onSurface,
      inverseOnSurface: palette.background,
      inversePrimary: (isDark ? LIGHT_PALETTE : DARK_PALETTE).primary,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      backdrop: SCRIM_COLOR,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function useColors(): Palette {
  return useTheme<AppTheme>().colors;
}
