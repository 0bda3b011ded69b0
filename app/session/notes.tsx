import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import { ScreenTitle } from "@/components/screen-title";
import { getCurrentSelections } from "@/domain/selections";
import { NoteEditor } from "@/features/session/note-editor";
import { TextEntryScreen } from "@/features/session/text-entry-screen";
import { useIsCollective } from "@/features/session/use-is-collective";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

export default function NotesScreen(): ReactElement {
  const { t } = useTranslator();
  const selections = useDraft(useShallow(getCurrentSelections));
  const isCollective = useIsCollective();
  return (
    <TextEntryScreen>
      <ScreenTitle
        title={t("session.notesTitle")}
        body={t(isCollective ? "session.collectiveNotesBody" : "session.notesBody")}
      />
      {selections?.map((selection) => (
        <NoteEditor key={selection.id} selection={selection} />
      ))}
    </TextEntryScreen>
  );
}
