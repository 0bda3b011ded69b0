import { useController, useForm } from "react-hook-form";

import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";

export interface TextInputState {
  value: string;
  maxLength?: number;
  errorMessage?: string;
  onChangeText: (text: string) => void;
}

interface AutosavedTextOptions {
  initialValue: string;
  maxLength: number;
  /** Makes the field required; shown once the user has emptied it. */
  blankMessage?: string;
  /** Called on every keystroke, so that no text depends on the field losing focus. */
  onSave: (text: string) => void;
}

export function useAutosavedText({
  initialValue,
  maxLength,
  blankMessage,
  onSave,
}: AutosavedTextOptions): TextInputState {
  const { t } = useTranslator();
  const { control } = useForm({ defaultValues: { text: initialValue }, mode: "onChange" });
  const { field, fieldState } = useController({
    control,
    name: "text",
    rules: {
      maxLength: { value: maxLength, message: t("common.tooLong", { count: maxLength }) },
      validate: (text) => (isBlank(text) ? blankMessage : undefined),
    },
  });
  return {
    value: field.value,
    maxLength,
    errorMessage: fieldState.error?.message,
    onChangeText(text) {
      field.onChange(text);
      // An input method can exceed the input's `maxLength` while composing, and the schema would reject that text.
      if (text.length <= maxLength) onSave(text);
    },
  };
}
