import type { ReactElement, Ref } from "react";
import { type TextInput as NativeTextInput, type TextInputProps, View } from "react-native";
import { TextInput } from "react-native-paper";

import { useLayout } from "@/design-system/layout";
import { formatCount } from "@/i18n/format";
import { useTranslator } from "@/i18n/use-translator";

import { AppText } from "./app-text";
import { FieldError } from "./field-error";
import type { TextInputState } from "./hooks/use-autosaved-text";

/** A multiline field scrolls inside a fixed height that fits above the keyboard, so its caret stays visible. */
const LINE_COUNTS = { short: 4, regular: 6, tablet: 7 };
const LINE_HEIGHT = 22;

interface TextFieldProps
  extends
    TextInputState,
    Pick<TextInputProps, "placeholder" | "multiline" | "autoCapitalize" | "autoCorrect"> {
  label: string;
  /** Replaces `label` as the accessible name where the label alone is ambiguous. */
  accessibleName?: string;
  /** Shown before the label. */
  leading?: ReactElement;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  accessibleName = label,
  leading,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { language } = useTranslator();
  const { sizeClass } = useLayout();
  const { value, maxLength, multiline } = inputProps;
  const multilineStyle = {
    height: LINE_COUNTS[sizeClass] * LINE_HEIGHT,
    lineHeight: LINE_HEIGHT,
    // Margin instead of padding, so that scrolled text is clipped clear of the border.
    marginVertical: 11,
    paddingTop: 0,
    paddingBottom: 0,
  };
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-2">
          {leading}
          <AppText variant="smallStrong" className="shrink">
            {label}
          </AppText>
        </View>
        {maxLength !== undefined && (
          <AppText variant="small" tone="muted">
            {formatCount(value.length, language)} / {formatCount(maxLength, language)}
          </AppText>
        )}
      </View>
      <TextInput
        mode="outlined"
        aria-label={accessibleName}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        error={errorMessage !== undefined}
        contentStyle={multiline && multilineStyle}
        {...inputProps}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}
