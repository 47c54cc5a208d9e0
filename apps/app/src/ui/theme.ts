import { useWindowDimensions } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const sizes = {
  radius: 4,
  rule: 1,
  target: 48,
  form: 720,
  page: 1200,
  short: 560,
  roomy: 700,
  wide: 900,
} as const;
const fontFamilies = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} as const;

export const typography = {
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  tableHead: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  barTitle: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 24 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 24, lineHeight: 30 },
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44 },
} as const;

const light = {
  primary: '#7A2E1D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F6DDD3',
  onPrimaryContainer: '#43150A',
  chrome: '#3A1A12',
  onChrome: '#F5E9DC',
  background: '#F6F1E8',
  surface: '#FFFDF9',
  surfaceVariant: '#ECE3D5',
  onSurface: '#261A15',
  onSurfaceVariant: '#63524A',
  outline: '#8C796E',
  outlineVariant: '#DDD1C0',
  success: '#1F5C3A',
  successContainer: '#DCEEDF',
  warning: '#6E4700',
  warningContainer: '#FBE9C2',
  error: '#B3132F',
  errorContainer: '#FCE0E2',
};

type Palette = typeof light;

const dark: Palette = {
  primary: '#F2B09C',
  onPrimary: '#4A1508',
  primaryContainer: '#6A2A1A',
  onPrimaryContainer: '#FFDBD0',
  chrome: '#120C0A',
  onChrome: '#E9DCD0',
  background: '#1A1412',
  surface: '#251D1A',
  surfaceVariant: '#352A25',
  onSurface: '#F1E7DF',
  onSurfaceVariant: '#C4B3A8',
  outline: '#97857A',
  outlineVariant: '#43362F',
  success: '#9AD8AE',
  successContainer: '#173624',
  warning: '#F3CB79',
  warningContainer: '#40300C',
  error: '#FFB2B9',
  errorContainer: '#5C1220',
};

type AppTheme = MD3Theme & { colors: Palette };
export type ColorName = keyof Palette;

function buildTheme(base: MD3Theme, palette: Palette, inverse: Palette): AppTheme {
  const { surface } = palette;
  const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 } });
  return {
    ...base,
    roundness: sizes.radius,
    fonts: {
      ...fonts,
      labelLarge: { ...fonts.labelLarge, ...typography.strong },
      bodyMedium: { ...fonts.bodyMedium, ...typography.body },
    },
    colors: {
      ...base.colors,
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      onBackground: palette.onSurface,
      onErrorContainer: palette.error,
      inverseSurface: inverse.surfaceVariant,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primary,
      backdrop: 'rgba(18, 12, 10, 0.6)',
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

export const lightTheme = buildTheme(MD3LightTheme, light, dark);
export const darkTheme = buildTheme(MD3DarkTheme, dark, light);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** From an upright tablet on: two things fit side by side. */
export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= sizes.roomy;
}

/** A phone on its side, or a window that the keyboard has shrunk. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < sizes.short;
}

/** From a small computer on: there is room for the rail and for tables. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
