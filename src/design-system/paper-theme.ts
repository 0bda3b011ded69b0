import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";

import { colors, fontFamilies, cornerRadii } from "./tokens";

/** Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing it would bundle every Paper component. */
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  roundness: cornerRadii.field,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.surfaceRaised,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    onSurfaceDisabled: colors.textMuted,
    surfaceDisabled: colors.surfaceSelected,
    outline: colors.controlBorder,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};
