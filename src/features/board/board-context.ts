import { createContext, use } from "react";

import type { Session } from "@/domain/session";

export interface BoardContextValue {
  /** The session as shown, which may be reduced to one participant. */
  session: Session;
  /** Ids of the cards that several participants chose. */
  sharedCardIds: Set<string | undefined>;
  /** The shared image: complete at its first frame, and without controls. */
  isStatic: boolean;
}

export const BoardContext = createContext<BoardContextValue | null>(null);

export function useBoard(): BoardContextValue {
  const board = use(BoardContext);
  if (board === null) throw new Error("useBoard requires an enclosing Board.");
  return board;
}
