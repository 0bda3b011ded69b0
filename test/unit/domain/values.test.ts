import { getDefaultLanguage } from "@/domain/language";
import { getInitial, isBlank } from "@/domain/text";
import { addMinutes } from "@/domain/time-of-day";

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

test.each([
  ["09:00", 5, "09:05"],
  ["09:55", 5, "10:00"],
  ["23:30", 60, "00:30"],
  ["00:00", -5, "23:55"],
])("%s plus %d minutes is %s", (time, minuteCount, expectedTime) => {
  expect(addMinutes(time, minuteCount)).toBe(expectedTime);
});

test.each([
  [["es", "en"], "es"],
  [["ca", null, "it", "es"], "it"],
  [["de"], "en"],
  [[], "en"],
])("the default language of %j is %s", (languageCodes, expectedLanguage) => {
  expect(getDefaultLanguage(languageCodes)).toBe(expectedLanguage);
});
