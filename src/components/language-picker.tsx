import type { ReactElement } from "react";

import { LANGUAGES, type LocalizedText } from "@/domain/language";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

import { SegmentedControl } from "./segmented-control";

/** Each language is named in itself, so that anyone can find their own. */
const LANGUAGE_NAMES: LocalizedText = { en: "English", es: "Español", it: "Italiano" };

export function LanguagePicker(): ReactElement {
  const { t, language } = useTranslator();
  const { preferences } = useStores();
  return (
    <SegmentedControl
      label={t("settings.language")}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={language}
      onChange={(chosenLanguage) => preferences.update({ language: chosenLanguage })}
    />
  );
}
