import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';
import {type Colors, DARK_COLORS, LIGHT_COLORS, WALL_COLORS} from './colors';
import {FONTS} from './typography';

export interface SeyagTheme extends MD3Theme {
  tokens: Colors;
}

const fonts = configureFonts({
  config: {fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0},
});

function mapOntoPaper(base: MD3Theme, tokens: Colors, inverse: Colors): SeyagTheme {
  return {
    ...base,
    tokens,
    fonts,
    colors: {
      ...base.colors,
      primary: tokens.primary.text,
      background: tokens.background,
      surface: tokens.card,
      onSurface: tokens.text,
      onSurfaceVariant: tokens.textSecondary,
      outline: tokens.outline,
      outlineVariant: tokens.divider,
      error: tokens.error.text,
      backdrop: tokens.scrim,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary.text,
    },
  };
}

export const THEMES = {
  light: mapOntoPaper(MD3LightTheme, LIGHT_COLORS, DARK_COLORS),
  dark: mapOntoPaper(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS),
  wall: mapOntoPaper(MD3DarkTheme, WALL_COLORS, LIGHT_COLORS),
};

export function useColors(): Colors {
  return useTheme<SeyagTheme>().tokens;
}
