import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { useNavigateBack } from "@/components/hooks/use-navigate-back";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import type { CompletedSession } from "@/domain/session";
import { DeleteSessionButton } from "@/features/board/delete-session-button";
import { MissingSessionScreen } from "@/features/board/missing-session-screen";
import { ShareButton } from "@/features/board/share-button";
import { TitledBoard } from "@/features/board/titled-board";
import { HelpLink } from "@/features/crisis-support/help-link";
import { useCompletedSession, useStores } from "@/store/stores-provider";

export default function SavedBoardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { history } = useStores();
  const navigateBack = useNavigateBack();
  // Keeps the board on screen while the route slides away after a deletion.
  const [deletedSession, setDeletedSession] = useState<CompletedSession>();
  const session = useCompletedSession(id) ?? deletedSession;
  if (session === undefined) return <MissingSessionScreen />;

  async function deleteSession(): Promise<void> {
    setDeletedSession(session);
    await history.deleteSession(id);
    navigateBack();
  }

  return (
    <ScreenFrame>
      <ScreenBody
        width="wide"
        header={
          <ScreenHeader>
            <HelpLink />
            <ShareButton sessionId={id} />
          </ScreenHeader>
        }
      >
        <TitledBoard session={session} localDate={session.completedLocalDate} />
        <DeleteSessionButton onDelete={deleteSession} />
      </ScreenBody>
    </ScreenFrame>
  );
}
