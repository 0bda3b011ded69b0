import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";

import type { CardDefinition } from "@/content/card";

/** The text of every deck's skip card. */
export const SKIP_CARD: Omit<CardDefinition, "id"> = {
  getGlyph: () => DotsThreeIcon,
  label: { en: "I can’t say right now", es: "Ahora no sé decirlo", it: "Ora non so dirlo" },
  description: {
    en: "I have no words for this yet, and that is all right.",
    es: "Aún no tengo palabras para esto, y está bien.",
    it: "Non ho ancora le parole per questo, e va bene così.",
  },
  keywords: { en: "pass skip unsure", es: "pasar saltar duda", it: "passo saltare dubbio" },
};
