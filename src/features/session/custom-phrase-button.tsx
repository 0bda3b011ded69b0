import { router } from "expo-router";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { getCurrentSelections } from "@/domain/selections";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

import { CompactToggleButton } from "./compact-toggle-button";

export function CustomPhraseButton(): ReactElement {
  const { t } = useTranslator();
  const hasCustomPhrase = useDraft((draft) => !isBlank(getCurrentSelections(draft)[0]?.customText)) ?? false;
  return (
    <CompactToggleButton
      label={t(hasCustomPhrase ? "session.editPhrase" : "session.writePhrase")}
      icon="create-outline"
      role="button"
      isActive={hasCustomPhrase}
      onPress={openEditor}
    />
  );
}

function openEditor(): void {
  Keyboard.dismiss();
  router.navigate("/session/custom-phrase");
}
