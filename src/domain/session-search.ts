import type { Session } from "./session";
import { filterByQuery, normalizeForSearch } from "./text";

/** Completed sessions never change, so each is normalized once and not on every keystroke. */
const searchTexts = new WeakMap<Session, string>();

/** Matches the title and the description. */
export function searchSessions<Item extends Session>(sessions: Item[], query: string): Item[] {
  return filterByQuery(sessions, query, getSearchText);
}

function getSearchText(session: Session): string {
  let searchText = searchTexts.get(session);
  if (searchText === undefined) {
    searchText = normalizeForSearch(`${session.title} ${session.description}`);
    searchTexts.set(session, searchText);
  }
  return searchText;
}
