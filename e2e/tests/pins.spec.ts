import { expect, test } from "../support/fixtures";
import { FIRST_CARD_LABELS, getCard, longPressCard } from "../support/session-flow";

const CARD_LABEL = FIRST_CARD_LABELS[2];

test("a long press lists the card under Pinned", async ({ app }) => {
  await app.launch({ sample: "empty", path: "/cards" });
  await longPressCard(app, getCard(app, CARD_LABEL));
  await app.getControl("radio", "cards.pinned").tap();
  await expect(app.getCards("button")).toHaveCount(1);
  await expect(getCard(app, CARD_LABEL)).toBeVisible();
});

test("a second long press removes the card from Pinned", async ({ app }) => {
  await app.launch({ sample: "empty", path: "/cards" });
  await longPressCard(app, getCard(app, CARD_LABEL));
  await app.getControl("radio", "cards.pinned").tap();
  await expect(app.getCards("button")).toHaveCount(1);
  await longPressCard(app, getCard(app, CARD_LABEL));
  await expect(app.getMessage("cards.emptyPinned")).toBeVisible();
});

test("a long press in a step pins the card without selecting it", async ({ app }) => {
  await app.launch({ sample: "individual-1", path: "/session" });
  await app.tapFlowButton("session.forward.next");
  const card = getCard(app, CARD_LABEL);
  await longPressCard(app, card);
  await expect(card).toHaveAccessibleName(new RegExp(`${app.t("cards.pinnedState")}$`));
  await expect(card).not.toBeChecked();
});
