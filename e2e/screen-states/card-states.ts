import { type ScreenState, searchWithoutMatch, showPinnedCards } from "./screen-state";

export const CARD_STATES: ScreenState[] = [
  { name: "cards", sample: "typical", path: "/cards", expectedElement: "decks.feeling" },
  {
    name: "cards-phrases",
    sample: "typical",
    path: "/cards",
    prepare: (app) => app.getControl("radio", "decks.phrase").tap(),
    expectedElement: "decks.phrase",
  },
  {
    name: "cards-pinned",
    sample: "typical",
    path: "/cards",
    prepare: showPinnedCards,
    expectedElement: "cards.pinned",
  },
  {
    name: "cards-empty-pinned",
    sample: "empty",
    path: "/cards",
    prepare: showPinnedCards,
    expectedElement: "cards.emptyPinned",
  },
  {
    name: "cards-search",
    sample: "typical",
    path: "/cards",
    prepare: (app) => app.page.getByRole("searchbox").fill("calm"),
    expectedElement: (app) => app.getButton("common.clearText"),
  },
  {
    name: "cards-no-match",
    sample: "typical",
    path: "/cards",
    prepare: searchWithoutMatch,
    expectedElement: "cards.noMatchBody",
  },
  { name: "card-detail", sample: "typical", path: "/card/feeling-overwhelmed", expectedElement: "cards.pin" },
  {
    name: "card-detail-pinned-phrase",
    sample: "typical",
    path: "/card/phrase-one-step",
    expectedElement: "cards.unpin",
  },
];
