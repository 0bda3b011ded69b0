import type { ReactElement } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

import { applyOpacity } from "@/design-system/color";
import { colors } from "@/design-system/tokens";

/** Android paints the selection in exactly this colour; iOS makes it translucent and also uses it for the caret. */
const SELECTION_COLOR = Platform.OS === "android" ? applyOpacity(colors.primary, 0.4) : colors.primary;

/** A one-line input without a frame, for rows that draw their own. */
export function PlainTextInput(props: TextInputProps & { "aria-label": string }): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      keyboardAppearance="dark"
      autoCorrect={false}
      maxFontSizeMultiplier={1.6}
      className="min-h-12 min-w-0 flex-1 font-regular text-[16px] text-text"
      {...props}
    />
  );
}
