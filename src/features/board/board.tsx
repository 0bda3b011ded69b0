import { memo, type ReactElement, useMemo } from "react";

import type { Session } from "@/domain/session";
import { findSharedCards } from "@/domain/shared-cards";

import { BoardContext } from "./board-context";
import { PhaseColumns } from "./phase-columns";
import { PhaseList, type PhaseListProps } from "./phase-list";
import { SharedCardsPanel } from "./shared-cards-panel";

interface BoardProps extends PhaseListProps {
  session: Session;
  layout: "columns" | "list";
  isStatic?: boolean;
}

export const Board = memo(function Board({
  session,
  layout,
  isStatic = false,
  ...listProps
}: BoardProps): ReactElement {
  const sharedCards = useMemo(() => findSharedCards(session), [session]);
  const board = useMemo(
    () => ({ session, isStatic, sharedCardIds: new Set(sharedCards.map(({ cardId }) => cardId)) }),
    [session, isStatic, sharedCards],
  );
  return (
    <BoardContext value={board}>
      {session.participants.length > 1 && (
        <SharedCardsPanel sharedCards={sharedCards} isWide={layout === "columns"} />
      )}
      {layout === "columns" ? <PhaseColumns /> : <PhaseList {...listProps} />}
    </BoardContext>
  );
});
