import { getDefaultLanguage } from "@/domain/language";

test.each([
  [["es", "en"], "es"],
  [["ca", null, "it", "es"], "it"],
  [["de"], "en"],
  [[], "en"],
])("the default language of %j is %s", (languageCodes, expectedLanguage) => {
  expect(getDefaultLanguage(languageCodes)).toBe(expectedLanguage);
});
