import type { Language } from "@/domain/language";

interface SampleTexts {
  titles: string[];
  collectiveTitle: string;
  description: string;
  note: string;
}

export const SAMPLE_TEXTS: Record<Language, SampleTexts> = {
  en: {
    titles: [
      "Too much at once",
      "The call with my sister",
      "Before the interview",
      "The empty chair",
      "A good day, for once",
    ],
    collectiveTitle: "Who does what at home",
    description: "Two deadlines landed in the same week and I said yes to both.",
    note: "That I’ll let everyone down.",
  },
  es: {
    titles: [
      "Demasiado a la vez",
      "La llamada con mi hermana",
      "Antes de la entrevista",
      "La silla vacía",
      "Por fin un buen día",
    ],
    collectiveTitle: "Quién hace qué en casa",
    description: "Me cayeron dos entregas en la misma semana y dije que sí a las dos.",
    note: "Que voy a fallarle a todo el mundo.",
  },
  it: {
    titles: [
      "Troppe cose insieme",
      "La telefonata con mia sorella",
      "Prima del colloquio",
      "La sedia vuota",
      "Una bella giornata",
    ],
    collectiveTitle: "Chi fa cosa in casa",
    description: "Due scadenze nella stessa settimana, e ho detto di sì a entrambe.",
    note: "Di deludere tutti.",
  },
};
