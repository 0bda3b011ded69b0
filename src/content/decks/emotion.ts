import { BinocularsIcon } from "phosphor-react-native/src/icons/Binoculars";
import { CactusIcon } from "phosphor-react-native/src/icons/Cactus";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { CloudLightningIcon } from "phosphor-react-native/src/icons/CloudLightning";
import { CloudRainIcon } from "phosphor-react-native/src/icons/CloudRain";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeClosedIcon } from "phosphor-react-native/src/icons/EyeClosed";
import { FireIcon } from "phosphor-react-native/src/icons/Fire";
import { FlowerIcon } from "phosphor-react-native/src/icons/Flower";
import { FlowerTulipIcon } from "phosphor-react-native/src/icons/FlowerTulip";
import { GiftIcon } from "phosphor-react-native/src/icons/Gift";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { HeartBreakIcon } from "phosphor-react-native/src/icons/HeartBreak";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { MedalIcon } from "phosphor-react-native/src/icons/Medal";
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { ShootingStarIcon } from "phosphor-react-native/src/icons/ShootingStar";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { WallIcon } from "phosphor-react-native/src/icons/Wall";

import type { CardGroupDefinition } from "@/content/card";

export const EMOTION_GROUPS: CardGroupDefinition[] = [
  {
    id: "fear",
    hue: "lilac",
    name: { en: "Fear", es: "Miedo", it: "Paura" },
    question: {
      en: "What am I trying to protect?",
      es: "¿Qué estoy intentando proteger?",
      it: "Che cosa sto cercando di proteggere?",
    },
    cards: [
      {
        id: "emotion-fear",
        getGlyph: () => LightningIcon,
        label: { en: "Fear", es: "Miedo", it: "Paura" },
        description: {
          en: "Something I care about feels at risk.",
          es: "Siento que algo que me importa corre peligro.",
          it: "Sento che qualcosa a cui tengo è in pericolo.",
        },
        keywords: {
          en: "afraid scared frightened terrified panic threatened unsafe",
          es: "temor susto asustado asustada terror pánico amenazado amenazada",
          it: "timore spavento spaventato spaventata terrore panico minacciato minacciata",
        },
      },
      {
        id: "emotion-helplessness",
        getGlyph: () => WallIcon,
        label: { en: "Helplessness", es: "Impotencia", it: "Impotenza" },
        description: {
          en: "This matters to me, and it may be out of my hands.",
          es: "Esto me importa y quizá no está en mis manos.",
          it: "Ci tengo, ma forse non dipende da me.",
        },
        keywords: {
          en: "powerless powerlessness trapped controlled despair hopeless",
          es: "impotente indefenso indefensa desamparo atrapado atrapada desesperación",
          it: "impotente indifeso indifesa inerme intrappolato intrappolata disperazione",
        },
      },
      {
        id: "emotion-dread",
        getGlyph: () => CloudLightningIcon,
        label: { en: "Dread", es: "Angustia", it: "Angoscia" },
        description: {
          en: "I sense something hard ahead and don’t feel ready.",
          es: "Presiento algo difícil y no sé cómo afrontarlo.",
          it: "Sento arrivare qualcosa che non so come affrontare.",
        },
        keywords: {
          en: "anxiety anxious worry worried foreboding anguish",
          es: "angustiado angustiada ansiedad ansioso ansiosa preocupación",
          it: "angosciato angosciata ansia ansioso ansiosa preoccupazione",
        },
      },
      {
        id: "emotion-jealousy",
        getGlyph: () => EyeIcon,
        label: { en: "Jealousy", es: "Celos", it: "Gelosia" },
        description: {
          en: "I’m afraid of losing my place in someone’s life.",
          es: "Temo perder mi lugar en la vida de alguien.",
          it: "Temo di perdere il mio posto nella vita di qualcuno.",
        },
        keywords: {
          en: "jealous possessive replaced suspicious cheated insecure",
          es: "celoso celosa desplazado desplazada desconfianza engañado engañada",
          it: "geloso gelosa sostituito sostituita sospetto tradimento",
        },
      },
    ],
  },
  {
    id: "sadness",
    hue: "iris",
    name: { en: "Sadness", es: "Tristeza", it: "Tristezza" },
    question: {
      en: "What am I missing, and what did it mean to me?",
      es: "¿Qué me falta y qué significaba para mí?",
      it: "Che cosa mi manca, e che cosa significava per me?",
    },
    cards: [
      {
        id: "emotion-sadness",
        getGlyph: () => CloudRainIcon,
        label: { en: "Sadness", es: "Tristeza", it: "Tristezza" },
        description: {
          en: "Something that matters to me is lost or far away.",
          es: "Perdí algo que me importa, o lo siento lejos.",
          it: "Ho perso qualcosa a cui tengo, o lo sento lontano.",
        },
        keywords: {
          en: "sorrow unhappy down depressed crying disappointed",
          es: "decaído decaída deprimido deprimida llorar melancolía triste",
          it: "triste dispiacere depresso depressa piangere malinconia",
        },
      },
      {
        id: "emotion-hurt",
        getGlyph: () => HeartBreakIcon,
        label: { en: "Hurt", es: "Dolor", it: "Dolore" },
        description: {
          en: "I needed care, and what happened stung.",
          es: "Necesitaba cariño y lo que pasó me lastimó.",
          it: "Avevo bisogno di affetto e qualcosa mi ha fatto male.",
        },
        keywords: {
          en: "wounded heartbroken pain betrayed rejected ignored abandoned dismissed",
          es: "herido herida dolido dolida traicionado traicionada rechazado rechazada ignorado ignorada abandonado abandonada",
          it: "ferito ferita sofferenza tradito tradita rifiutato rifiutata ignorato ignorata abbandonato abbandonata",
        },
      },
      {
        id: "emotion-grief",
        getGlyph: () => FlowerIcon,
        label: { en: "Grief", es: "Duelo", it: "Lutto" },
        description: {
          en: "I still love someone or something that is gone.",
          es: "Sigo queriendo a alguien o algo que ya no está.",
          it: "Amo ancora qualcuno o qualcosa che non c’è più.",
        },
        keywords: {
          en: "grieving loss mourning bereavement death died breakup goodbye",
          es: "pérdida luto muerte ruptura separación despedida",
          it: "perdita cordoglio morte rottura separazione addio",
        },
      },
      {
        id: "emotion-longing",
        getGlyph: () => MoonStarsIcon,
        label: { en: "Longing", es: "Añoranza", it: "Nostalgia" },
        description: {
          en: "I’m drawn to a person, place or time I can’t reach.",
          es: "Me hace falta una persona, un lugar o una época.",
          it: "Mi manca una persona, un luogo o un tempo lontano.",
        },
        keywords: {
          en: "yearning missing nostalgia homesick lonely wistful",
          es: "nostalgia extrañar extraño echar de menos anhelo soledad",
          it: "mancanza desiderio struggimento solitudine",
        },
      },
    ],
  },
  {
    id: "anger",
    hue: "coral",
    name: { en: "Anger", es: "Rabia", it: "Rabbia" },
    question: {
      en: "What matters so much to me that I want to stand up for it?",
      es: "¿Qué me importa tanto como para querer defenderlo?",
      it: "Che cosa mi sta a cuore e voglio difendere?",
    },
    cards: [
      {
        id: "emotion-anger",
        getGlyph: () => FireIcon,
        label: { en: "Anger", es: "Rabia", it: "Rabbia" },
        description: {
          en: "A line that matters to me was crossed.",
          es: "No se respetó un límite importante para mí.",
          it: "È stato superato un limite che per me conta.",
        },
        keywords: {
          en: "angry mad furious rage hate unfair disrespected attacked",
          es: "enojo enojado enojada enfado enfadado enfadada bronca ira furia odio injusticia",
          it: "arrabbiato arrabbiata collera furia furioso furiosa odio ingiustizia",
        },
      },
      {
        id: "emotion-resentment",
        getGlyph: () => CactusIcon,
        label: { en: "Resentment", es: "Rencor", it: "Risentimento" },
        description: {
          en: "I’m still carrying a wrong that was never put right.",
          es: "Sigo cargando con un daño que nadie reparó.",
          it: "Porto ancora con me un torto mai riparato.",
        },
        keywords: {
          en: "resentful bitter grudge used unappreciated betrayed",
          es: "resentimiento resentido resentida amargura usado usada traicionado traicionada",
          it: "rancore risentito risentita amarezza usato usata tradito tradita",
        },
      },
      {
        id: "emotion-disgust",
        getGlyph: () => HandPalmIcon,
        label: { en: "Disgust", es: "Asco", it: "Disgusto" },
        description: {
          en: "Something feels so wrong that I need distance from it.",
          es: "Algo me repele y necesito tomar distancia.",
          it: "Qualcosa mi ripugna e ho bisogno di starne alla larga.",
        },
        keywords: {
          en: "disgusted repulsed revolted sickened contempt gross",
          es: "repugnancia repulsión asqueado asqueada rechazo desprecio",
          it: "schifo ribrezzo disgustato disgustata repulsione disprezzo",
        },
      },
      {
        id: "emotion-envy",
        getGlyph: () => BinocularsIcon,
        label: { en: "Envy", es: "Envidia", it: "Invidia" },
        description: {
          en: "Someone else has what I wish for in my own life.",
          es: "Veo en otra persona algo que deseo para mí.",
          it: "Vedo in qualcun altro ciò che desidero per me.",
        },
        keywords: {
          en: "envious jealous comparing comparison behind",
          es: "envidioso envidiosa compararme comparación",
          it: "invidioso invidiosa confronto paragone",
        },
      },
    ],
  },
  {
    id: "shame",
    hue: "sand",
    name: { en: "Shame", es: "Vergüenza", it: "Vergogna" },
    question: {
      en: "What would I say to someone I love if they felt this?",
      es: "¿Qué le diría a un ser querido que se sintiera así?",
      it: "Che cosa direi a una persona cara, se provasse questo?",
    },
    cards: [
      {
        id: "emotion-shame",
        getGlyph: () => EyeClosedIcon,
        label: { en: "Shame", es: "Vergüenza", it: "Vergogna" },
        description: {
          en: "I want to belong, and I fear being seen as I am.",
          es: "Quiero que me acepten y temo que me vean como soy.",
          it: "Vorrei che mi accettassero e temo di mostrarmi come sono.",
        },
        keywords: {
          en: "ashamed embarrassed embarrassment humiliated exposed judged mocked",
          es: "avergonzado avergonzada humillado humillada ridículo bochorno juzgado juzgada",
          it: "imbarazzo imbarazzato imbarazzata umiliato umiliata giudicato giudicata deriso derisa",
        },
      },
      {
        id: "emotion-guilt",
        getGlyph: () => ScalesIcon,
        label: { en: "Guilt", es: "Culpa", it: "Senso di colpa" },
        description: {
          en: "I may have hurt someone or gone against my values.",
          es: "Siento que quizá le fallé a alguien o a mis valores.",
          it: "Temo di aver ferito qualcuno o tradito i miei valori.",
        },
        keywords: {
          en: "guilty remorse sorry fault blamed responsible",
          es: "culpable remordimiento responsable perdón culpado culpada",
          it: "colpevole rimorso responsabile scusa incolpato incolpata",
        },
      },
      {
        id: "emotion-inadequacy",
        getGlyph: () => ChartBarIcon,
        label: { en: "Inadequacy", es: "Inferioridad", it: "Inadeguatezza" },
        description: {
          en: "I ask a lot of myself and fear I’m not enough.",
          es: "Me exijo mucho y temo no ser suficiente.",
          it: "Pretendo molto da me e temo di non essere abbastanza.",
        },
        keywords: {
          en: "inadequate worthless failure inferior useless impostor criticized criticised",
          es: "insuficiente inútil fracaso fracasado fracasada impostor impostora criticado criticada",
          it: "inferiorità inadeguato inadeguata inferiore fallito fallita incapace criticato criticata",
        },
      },
      {
        id: "emotion-regret",
        getGlyph: () => ClockCounterClockwiseIcon,
        label: { en: "Regret", es: "Pesar por el pasado", it: "Rimpianto" },
        description: {
          en: "Knowing what I know now, I would choose differently.",
          es: "Con lo que sé ahora, habría elegido otra cosa.",
          it: "Con quello che so adesso, sceglierei diversamente.",
        },
        keywords: {
          en: "regretful mistake missed chance hindsight",
          es: "arrepentimiento arrepentido arrepentida arrepiento error lamento",
          it: "pentimento pentito pentita rammarico errore sbaglio",
        },
      },
    ],
  },
  {
    id: "joy",
    hue: "gold",
    name: { en: "Joy", es: "Alegría", it: "Gioia" },
    question: {
      en: "What do I want to remember about this moment?",
      es: "¿Qué quiero recordar de este momento?",
      it: "Che cosa voglio ricordare di questo momento?",
    },
    cards: [
      {
        id: "emotion-joy",
        getGlyph: () => SunIcon,
        label: { en: "Joy", es: "Alegría", it: "Gioia" },
        description: {
          en: "Something good is here, and I want to take it in.",
          es: "Algo me hace bien y quiero disfrutarlo.",
          it: "Qualcosa mi fa bene e voglio godermelo.",
        },
        keywords: {
          en: "happy happiness glad delighted joyful pleasure",
          es: "feliz felicidad alegre contento contenta placer",
          it: "felice felicità allegria contento contenta piacere",
        },
      },
      {
        id: "emotion-pride",
        getGlyph: () => MedalIcon,
        label: { en: "Pride", es: "Orgullo", it: "Orgoglio" },
        description: {
          en: "I can see what my effort has made possible.",
          es: "Veo lo que he logrado con mi esfuerzo.",
          it: "Vedo i frutti del mio impegno.",
        },
        keywords: {
          en: "proud accomplished achievement satisfied success",
          es: "orgulloso orgullosa logro satisfacción éxito",
          it: "orgoglioso orgogliosa fiero fiera soddisfazione successo",
        },
      },
      {
        id: "emotion-surprise",
        getGlyph: () => SparkleIcon,
        label: { en: "Surprise", es: "Sorpresa", it: "Sorpresa" },
        description: {
          en: "I didn’t see this coming, and I need a moment.",
          es: "No me lo esperaba y todavía lo estoy asimilando.",
          it: "Non me l’aspettavo e mi serve un momento.",
        },
        keywords: {
          en: "surprised astonished unexpected startled shocked",
          es: "sorprendido sorprendida inesperado impacto",
          it: "sorpreso stupore stupito stupita inaspettato spiazzato spiazzata",
        },
      },
      {
        id: "emotion-awe",
        getGlyph: () => ShootingStarIcon,
        label: { en: "Awe", es: "Asombro", it: "Meraviglia" },
        description: {
          en: "I’m in the presence of something bigger than me.",
          es: "Estoy ante algo más grande que yo.",
          it: "Ho davanti qualcosa di più grande di me.",
        },
        keywords: {
          en: "wonder amazed moved admiration beauty",
          es: "maravilla maravillado maravillada asombrado asombrada admiración belleza",
          it: "meravigliato meravigliata incanto ammirazione bellezza",
        },
      },
    ],
  },
  {
    id: "love",
    hue: "rose",
    name: { en: "Love", es: "Amor", it: "Amore" },
    question: {
      en: "Who or what do I care about, and how would I like to show it?",
      es: "¿Quién o qué me importa, y cómo me gustaría demostrarlo?",
      it: "A chi o a che cosa tengo, e come vorrei dimostrarlo?",
    },
    cards: [
      {
        id: "emotion-love",
        getGlyph: () => HeartIcon,
        label: { en: "Love", es: "Amor", it: "Amore" },
        description: {
          en: "Someone matters deeply to me, and I want them close.",
          es: "Alguien me importa de verdad y quiero estar cerca.",
          it: "Tengo davvero a qualcuno e desidero la sua vicinanza.",
        },
        keywords: {
          en: "loving affection fond adore attraction desire",
          es: "cariño afecto querer amar enamorado enamorada deseo",
          it: "affetto voler bene amare innamorato innamorata desiderio",
        },
      },
      {
        id: "emotion-gratitude",
        getGlyph: () => GiftIcon,
        label: { en: "Gratitude", es: "Gratitud", it: "Gratitudine" },
        description: {
          en: "I have been given something that made a difference.",
          es: "Recibí algo que me hizo bien y lo valoro.",
          it: "Ho ricevuto qualcosa che per me ha fatto la differenza.",
        },
        keywords: {
          en: "grateful thankful thanks appreciation lucky",
          es: "agradecimiento agradecido agradecida gracias aprecio",
          it: "grato grata grazie riconoscenza riconoscente",
        },
      },
      {
        id: "emotion-tenderness",
        getGlyph: () => FlowerTulipIcon,
        label: { en: "Tenderness", es: "Ternura", it: "Tenerezza" },
        description: {
          en: "I want to be gentle with someone.",
          es: "Me nace tratar a alguien con dulzura.",
          it: "Mi viene da trattare qualcuno con dolcezza.",
        },
        keywords: {
          en: "warmth soft caring protective touched",
          es: "tierno tierna cariño cuidar conmovido conmovida",
          it: "tenero tenera affetto premura commosso commossa",
        },
      },
      {
        id: "emotion-compassion",
        getGlyph: () => HandHeartIcon,
        label: { en: "Compassion", es: "Compasión", it: "Compassione" },
        description: {
          en: "I see pain, maybe my own, and I want to ease it.",
          es: "Veo un dolor, quizá el mío, y quiero aliviarlo.",
          it: "Vedo un dolore, forse il mio, e vorrei alleviarlo.",
        },
        keywords: {
          en: "empathy sympathy kindness concern care",
          es: "empatía compasivo compasiva bondad solidaridad",
          it: "empatia comprensione gentilezza solidarietà",
        },
      },
    ],
  },
];
