import type { ReactElement } from "react";
import { View } from "react-native";

import { PhraseFace } from "@/components/card/phrase-face";
import { useAutosavedText } from "@/components/hooks/use-autosaved-text";
import { useFocusAfterTransition } from "@/components/hooks/use-focus-after-transition";
import { ScreenTitle } from "@/components/screen-title";
import { TextField } from "@/components/text-field";
import { getCurrentSelections, setCustomPhrase } from "@/domain/selections";
import { MAX_TEXT_LENGTHS } from "@/domain/session";
import { isBlank } from "@/domain/text";
import { TextEntryScreen } from "@/features/session/text-entry-screen";
import { useTranslator } from "@/i18n/use-translator";
import { createSelectionIdentity } from "@/store/ids";
import { useDraft, useStores } from "@/store/stores-provider";

export default function CustomPhraseScreen(): ReactElement {
  const { t } = useTranslator();
  const { draft } = useStores();
  const inputRef = useFocusAfterTransition();
  const phrase = useAutosavedText({
    initialValue: useDraft((value) => getCurrentSelections(value)[0]?.customText) ?? "",
    maxLength: MAX_TEXT_LENGTHS.customText,
    blankMessage: t("session.blankPhrase"),
    onSave: (text) => draft.update((value) => setCustomPhrase(value, text, createSelectionIdentity())),
  });
  return (
    <TextEntryScreen>
      <ScreenTitle title={t("session.notesTitle")} body={t("session.phraseBody")} />
      <TextField
        label={t("session.phraseLabel")}
        placeholder={t("session.phrasePlaceholder")}
        multiline
        ref={inputRef}
        {...phrase}
      />
      {!isBlank(phrase.value) && (
        <View aria-hidden>
          <PhraseFace cardId={undefined} text={phrase.value} />
        </View>
      )}
    </TextEntryScreen>
  );
}
