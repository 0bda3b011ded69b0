import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useToday } from "@/components/hooks/use-today";
import { MissingSessionScreen } from "@/features/board/missing-session-screen";
import { SharePreview } from "@/features/share/share-preview";
import { useCompletedSession, useDraft } from "@/store/stores-provider";

export default function ShareScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const completedSession = useCompletedSession(id);
  const draft = useDraft((value) => (value.id === id && value.screen === "board" ? value : undefined));
  const session = completedSession ?? draft;
  if (session === undefined) return <MissingSessionScreen />;
  return <SharePreview session={session} localDate={completedSession?.completedLocalDate ?? today} />;
}
