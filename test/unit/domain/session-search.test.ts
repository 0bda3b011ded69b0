import { searchSessions } from "@/domain/session-search";

import { buildSession } from "../../support/sessions";

describe("session search", () => {
  const sessions = [
    buildSession({ title: "Llamada con mamá", description: "I don’t know (yet)" }),
    buildSession({ title: "Work" }),
  ];

  test.each([
    ["another case", "LLAMADA"],
    ["no accent", "mama"],
    ["a decomposed accent", "mama\u0301"],
    ["the description", "know"],
    ["words in another order", " know  llamada "],
    ["a straight apostrophe", "don't"],
    ["regular expression syntax", "(yet"],
  ])("matches %s", (_, query) => {
    expect(searchSessions(sessions, query)).toEqual([sessions[0]]);
  });

  test("requires every word", () => {
    expect(searchSessions(sessions, "mama work")).toEqual([]);
  });

  test("returns every session for a blank query", () => {
    expect(searchSessions(sessions, "  ")).toEqual(sessions);
  });
});
