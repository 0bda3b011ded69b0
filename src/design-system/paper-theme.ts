import { configureFonts, MD3DarkTheme, type MD3Theme } from "react-native-paper";

import { colors, fontFamilies, radii } from "./tokens";

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radii.field,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.surfaceRaised,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    outline: colors.controlBorder,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};
