import { getInitial, isBlank } from "@/domain/text";

test.each([
  ["a lower-case name", " ana", "A"],
  ["a decomposed accent", "e\u0301lia", "E\u0301"],
  ["a joined emoji", "👩🏽‍🦱 Sam", "👩🏽‍🦱"],
  ["two flags", "🇮🇹🇪🇸", "🇮🇹"],
  ["a keycap", "1️⃣st", "1️⃣"],
  ["right-to-left script", "مريم", "م"],
  ["only spaces", "  ", ""],
])("the initial of %s", (_, name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

test.each([
  [undefined, true],
  [" \n\t\u00A0", true],
  [" . ", false],
])("isBlank(%j) is %s", (text, expectedResult) => {
  expect(isBlank(text)).toBe(expectedResult);
});
