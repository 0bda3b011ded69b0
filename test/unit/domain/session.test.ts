import { filterByParticipant, omitNotesAndDescription } from "@/domain/session";

import { buildDraft, buildSession } from "../../support/sessions";
import { getParticipantId } from "../support/draft-actions";

describe("the session in a shared image", () => {
  test("filterByParticipant keeps nothing of the others", () => {
    const draft = buildDraft("board", { names: ["Ana", "Luca"] });
    const session = filterByParticipant(draft, getParticipantId(draft, 0));
    expect(JSON.stringify(session)).not.toContain(`"${getParticipantId(draft, 1)}"`);
    expect(session.selections).toHaveLength(6);
  });

  test("omitNotesAndDescription keeps neither", () => {
    const session = buildSession({
      description: "private",
      selections: { 2: [[{ cardId: "feeling-a", note: "private" }]] },
    });
    expect(JSON.stringify(omitNotesAndDescription(session))).not.toContain("private");
  });
});
