import type { ReactElement } from "react";

import { getSelectionLabel } from "@/components/card/card-appearance";
import { CardThumbnail } from "@/components/card/card-thumbnail";
import { useAutosavedText } from "@/components/hooks/use-autosaved-text";
import { TextField } from "@/components/text-field";
import { setNote } from "@/domain/selections";
import { MAX_TEXT_LENGTHS, type Selection } from "@/domain/session";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

export function NoteEditor({ selection }: { selection: Selection }): ReactElement {
  const translator = useTranslator();
  const { draft } = useStores();
  const note = useAutosavedText({
    initialValue: selection.note ?? "",
    maxLength: MAX_TEXT_LENGTHS.note,
    onSave: (text) => draft.update((value) => setNote(value, selection.id, text)),
  });
  const label = getSelectionLabel(selection, translator);
  return (
    <TextField
      label={label}
      accessibleName={translator.t("session.noteLabel", { card: label })}
      leading={<CardThumbnail cardId={selection.cardId} size={32} />}
      placeholder={translator.t("session.notePlaceholder")}
      multiline
      {...note}
    />
  );
}
