import { router } from "expo-router";
import type { ReactElement } from "react";

import { getCurrentSelections } from "@/domain/selections";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

import { SlimButton } from "./slim-button";

export function CustomPhraseButton(): ReactElement {
  const { t } = useTranslator();
  const hasCustomPhrase = useDraft((draft) => !isBlank(getCurrentSelections(draft)[0]?.customText)) ?? false;
  return (
    <SlimButton
      label={t(hasCustomPhrase ? "session.editPhrase" : "session.writePhrase")}
      icon="create-outline"
      role="button"
      isActive={hasCustomPhrase}
      onPress={() => router.navigate("/session/custom-phrase")}
    />
  );
}
