import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { BarricadeIcon } from "phosphor-react-native/src/icons/Barricade";
import { BatteryChargingIcon } from "phosphor-react-native/src/icons/BatteryCharging";
import { BatteryFullIcon } from "phosphor-react-native/src/icons/BatteryFull";
import { BatteryLowIcon } from "phosphor-react-native/src/icons/BatteryLow";
import { BinocularsIcon } from "phosphor-react-native/src/icons/Binoculars";
import { BrainIcon } from "phosphor-react-native/src/icons/Brain";
import { CactusIcon } from "phosphor-react-native/src/icons/Cactus";
import { CircleDashedIcon } from "phosphor-react-native/src/icons/CircleDashed";
import { CloudFogIcon } from "phosphor-react-native/src/icons/CloudFog";
import { CloudLightningIcon } from "phosphor-react-native/src/icons/CloudLightning";
import { CloudMoonIcon } from "phosphor-react-native/src/icons/CloudMoon";
import { CloudRainIcon } from "phosphor-react-native/src/icons/CloudRain";
import { CloudSunIcon } from "phosphor-react-native/src/icons/CloudSun";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { ConfettiIcon } from "phosphor-react-native/src/icons/Confetti";
import { CookingPotIcon } from "phosphor-react-native/src/icons/CookingPot";
import { CouchIcon } from "phosphor-react-native/src/icons/Couch";
import { EggCrackIcon } from "phosphor-react-native/src/icons/EggCrack";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { FlagPennantIcon } from "phosphor-react-native/src/icons/FlagPennant";
import { FlowerLotusIcon } from "phosphor-react-native/src/icons/FlowerLotus";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { HouseLineIcon } from "phosphor-react-native/src/icons/HouseLine";
import { LeafIcon } from "phosphor-react-native/src/icons/Leaf";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { MountainsIcon } from "phosphor-react-native/src/icons/Mountains";
import { PinwheelIcon } from "phosphor-react-native/src/icons/Pinwheel";
import { PuzzlePieceIcon } from "phosphor-react-native/src/icons/PuzzlePiece";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { ShapesIcon } from "phosphor-react-native/src/icons/Shapes";
import { ShieldIcon } from "phosphor-react-native/src/icons/Shield";
import { ShuffleIcon } from "phosphor-react-native/src/icons/Shuffle";
import { SmileyBlankIcon } from "phosphor-react-native/src/icons/SmileyBlank";
import { SmileyMehIcon } from "phosphor-react-native/src/icons/SmileyMeh";
import { SmileyNervousIcon } from "phosphor-react-native/src/icons/SmileyNervous";
import { SmileySadIcon } from "phosphor-react-native/src/icons/SmileySad";
import { SpiralIcon } from "phosphor-react-native/src/icons/Spiral";
import { SunHorizonIcon } from "phosphor-react-native/src/icons/SunHorizon";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { WallIcon } from "phosphor-react-native/src/icons/Wall";
import { WaveTriangleIcon } from "phosphor-react-native/src/icons/WaveTriangle";
import { WavesIcon } from "phosphor-react-native/src/icons/Waves";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";

import type { CardGroupDefinition } from "@/content/card";

export const FEELING_GROUPS: CardGroupDefinition[] = [
  {
    id: "tense",
    hue: "iris",
    name: { en: "Tense", es: "Tensión", it: "Tensione" },
    question: {
      en: "What feels most pressing, and what could wait until tomorrow?",
      es: "¿Qué es lo más urgente y qué puede esperar hasta mañana?",
      it: "Che cosa è davvero urgente, e che cosa può aspettare fino a domani?",
    },
    cards: [
      {
        id: "feeling-overwhelmed",
        getGlyph: () => WavesIcon,
        label: { en: "Overwhelmed", es: "Agobio", it: "Sovraccarico" },
        description: {
          en: "More is coming at me than I can take in.",
          es: "Se me junta todo y no puedo con tanto.",
          it: "Mi arriva addosso più di quanto riesca a reggere.",
        },
        keywords: {
          en: "overloaded swamped flooded drowning too much cope",
          es: "agobiado agobiada abrumado abrumada desbordado desbordada saturado saturada",
          it: "sopraffatto sopraffatta sovraccarica travolto travolta sommerso sommersa troppo",
        },
      },
      {
        id: "feeling-anxious",
        getGlyph: () => SpiralIcon,
        label: { en: "Anxious", es: "Ansiedad", it: "Ansia" },
        description: {
          en: "An alarm is going off in me, even if I can’t say why.",
          es: "Algo en mí da la alarma, aunque no sepa por qué.",
          it: "Ho dentro un allarme acceso, anche senza un perché.",
        },
        keywords: {
          en: "anxiety nervous nerves panicky uneasy scared afraid",
          es: "ansioso ansiosa nervioso nerviosa nervios pánico angustiado angustiada miedo",
          it: "ansioso ansiosa nervoso nervosa panico angosciato angosciata paura",
        },
      },
      {
        id: "feeling-stressed",
        getGlyph: () => GaugeIcon,
        label: { en: "Stressed", es: "Estrés", it: "Stress" },
        description: {
          en: "I have too much to do and no room to fall behind.",
          es: "Tengo mucho que hacer y siento que no puedo fallar.",
          it: "Ho troppo da fare e sento di non poter sbagliare.",
        },
        keywords: {
          en: "pressured rushed busy deadline overworked pushed",
          es: "estresado estresada presión presionado presionada prisa apuro trabajo",
          it: "stressato stressata sotto pressione fretta scadenze lavoro",
        },
      },
      {
        id: "feeling-worried",
        getGlyph: () => BrainIcon,
        label: { en: "Worried", es: "Preocupación", it: "In pensiero" },
        description: {
          en: "I keep going over what could go wrong.",
          es: "No dejo de darle vueltas a lo que podría salir mal.",
          it: "Continuo a rimuginare su cosa potrebbe andare storto.",
        },
        keywords: {
          en: "worry concerned overthinking ruminating apprehensive sleepless",
          es: "preocupado preocupada intranquilo intranquila rumiar sobrepensar insomnio",
          it: "preoccupazione preoccupato preoccupata apprensione pensieri insonnia",
        },
      },
      {
        id: "feeling-on-edge",
        getGlyph: () => EyeIcon,
        label: { en: "On edge", es: "En alerta", it: "In allerta" },
        description: {
          en: "I’m braced for something and can’t let my guard down.",
          es: "Siento que algo va a pasar y no bajo la guardia.",
          it: "Temo che succeda qualcosa e non abbasso la guardia.",
        },
        keywords: {
          en: "jumpy tense wary alert suspicious threatened unsafe watched",
          es: "tenso tensa vigilante desconfiado desconfiada amenazado amenazada",
          it: "teso tesa vigile diffidente sospettoso sospettosa minacciato minacciata",
        },
      },
      {
        id: "feeling-insecure",
        getGlyph: () => SmileyNervousIcon,
        label: { en: "Insecure", es: "Inseguridad", it: "Insicurezza" },
        description: {
          en: "I doubt myself and wonder what others think of me.",
          es: "Dudo de mí y me preocupa el qué dirán.",
          it: "Dubito di me e temo il giudizio degli altri.",
        },
        keywords: {
          en: "unsure shy self-conscious judged criticized criticised compared",
          es: "inseguro insegura tímido tímida juzgado juzgada criticado criticada",
          it: "insicuro insicura timido timida giudicato giudicata criticato criticata",
        },
      },
      {
        id: "feeling-restless",
        getGlyph: () => WindIcon,
        label: { en: "Restless", es: "Inquietud", it: "Agitazione" },
        description: {
          en: "I can’t settle, inside or out.",
          es: "No logro parar, ni por dentro ni por fuera.",
          it: "Non trovo pace, né dentro né fuori.",
        },
        keywords: {
          en: "agitated antsy fidgety wired unsettled",
          es: "inquieto inquieta agitado agitada acelerado acelerada desasosiego",
          it: "agitato agitata irrequieto irrequieta inquieto inquieta irrequietezza",
        },
      },
      {
        id: "feeling-trapped",
        getGlyph: () => LockKeyIcon,
        label: { en: "Trapped", es: "Sin opciones", it: "In trappola" },
        description: {
          en: "I feel I have no choice and no room to move.",
          es: "Siento que no puedo elegir ni tengo hacia dónde ir.",
          it: "Sento di non avere scelta né spazio per muovermi.",
        },
        keywords: {
          en: "cornered controlled forced smothered suffocated manipulated",
          es: "atrapado atrapada acorralado acorralada controlado controlada obligado obligada manipulado manipulada salida",
          it: "intrappolato intrappolata gabbia costretto costretta controllato controllata manipolato manipolata",
        },
      },
    ],
  },
  {
    id: "low",
    hue: "aqua",
    name: { en: "Low", es: "Desánimo", it: "Abbattimento" },
    question: {
      en: "What have I been carrying, and who could know about it?",
      es: "¿Qué vengo cargando y a quién se lo podría contar?",
      it: "Che peso sto portando, e a chi potrei raccontarlo?",
    },
    cards: [
      {
        id: "feeling-drained",
        getGlyph: () => BatteryLowIcon,
        label: { en: "Drained", es: "Agotamiento", it: "Sfinimento" },
        description: {
          en: "I have given all the energy I had.",
          es: "Ya di toda la energía que tenía.",
          it: "Ho dato tutte le energie che avevo.",
        },
        keywords: {
          en: "tired exhausted burnout burned burnt worn weary fatigue used",
          es: "cansancio cansado cansada agotado agotada exhausto exhausta quemado quemada usado usada",
          it: "stanchezza stanco stanca esausto esausta sfinito sfinita stremato stremata burnout usato usata",
        },
      },
      {
        id: "feeling-lonely",
        getGlyph: () => CloudMoonIcon,
        label: { en: "Lonely", es: "Soledad", it: "Solitudine" },
        description: {
          en: "I miss feeling close to someone.",
          es: "Me hace falta sentir a alguien cerca.",
          it: "Mi manca la vicinanza di qualcuno.",
        },
        keywords: {
          en: "loneliness alone isolated ignored abandoned forgotten unloved unseen invisible",
          es: "solo sola aislado aislada ignorado ignorada abandonado abandonada olvidado olvidada invisible",
          it: "solo sola isolato isolata ignorato ignorata abbandonato abbandonata trascurato trascurata invisibile",
        },
      },
      {
        id: "feeling-down",
        getGlyph: () => CloudRainIcon,
        label: { en: "Down", es: "Bajón", it: "Giù di morale" },
        description: {
          en: "My mood is heavy and the day has lost its light.",
          es: "Tengo el ánimo por el suelo y lo veo todo gris.",
          it: "Ho l’umore a terra e vedo tutto grigio.",
        },
        keywords: {
          en: "sad sadness low blue unhappy depressed gloomy miserable",
          es: "triste tristeza decaído decaída deprimido deprimida desanimado desanimada bajoneado bajoneada",
          it: "triste tristezza abbattuto abbattuta depresso depressa infelice malinconia",
        },
      },
      {
        id: "feeling-disappointed",
        getGlyph: () => SmileySadIcon,
        label: { en: "Disappointed", es: "Decepción", it: "Delusione" },
        description: {
          en: "I was hoping for something that didn’t come.",
          es: "Esperaba algo que al final no llegó.",
          it: "Speravo in qualcosa che non è arrivato.",
        },
        keywords: {
          en: "disappointment let down disillusioned betrayed lied failed",
          es: "decepcionado decepcionada desilusión desilusionado desilusionada defraudado defraudada traicionado traicionada",
          it: "deluso delusa disilluso disillusa tradito tradita ingannato ingannata",
        },
      },
      {
        id: "feeling-fragile",
        getGlyph: () => EggCrackIcon,
        label: { en: "Fragile", es: "Fragilidad", it: "Fragilità" },
        description: {
          en: "Even a small thing could bring me to tears.",
          es: "Cualquier cosa podría hacerme llorar.",
          it: "Basta poco per farmi venire da piangere.",
        },
        keywords: {
          en: "vulnerable sensitive raw tearful crying hurt exposed",
          es: "vulnerable sensible llanto herido herida dolido dolida",
          it: "fragile vulnerabile sensibile pianto lacrime ferito ferita",
        },
      },
      {
        id: "feeling-hopeless",
        getGlyph: () => CloudFogIcon,
        label: { en: "Hopeless", es: "Sin esperanza", it: "Sconforto" },
        description: {
          en: "Right now I can’t see how this gets better.",
          es: "Ahora mismo no veo cómo podría mejorar esto.",
          it: "In questo momento non vedo come possa andare meglio.",
        },
        keywords: {
          en: "despair desperate discouraged defeated pessimistic giving up",
          es: "desesperanza desesperado desesperada desaliento derrotado derrotada pesimista rendirme",
          it: "senza speranza disperato disperata scoraggiato scoraggiata sconfitto sconfitta arrendermi",
        },
      },
      {
        id: "feeling-unmotivated",
        getGlyph: () => CouchIcon,
        label: { en: "Unmotivated", es: "Sin ganas", it: "Poca voglia" },
        description: {
          en: "I can’t find the will to start anything.",
          es: "Me cuesta empezar hasta lo más sencillo.",
          it: "Faccio fatica a iniziare anche le cose più semplici.",
        },
        keywords: {
          en: "apathy apathetic bored boredom flat listless lazy procrastinating",
          es: "apatía desgana desmotivado desmotivada aburrido aburrida aburrimiento pereza flojera fiaca",
          it: "apatia svogliato svogliata demotivato demotivata noia annoiato annoiata pigrizia",
        },
      },
      {
        id: "feeling-empty",
        getGlyph: () => CircleDashedIcon,
        label: { en: "Empty", es: "Vacío interior", it: "Senso di vuoto" },
        description: {
          en: "Something is missing in me and nothing quite fills it.",
          es: "Me falta algo y nada termina de llenarme.",
          it: "Mi manca qualcosa dentro e niente mi riempie.",
        },
        keywords: {
          en: "emptiness hollow unfulfilled meaningless pointless",
          es: "vacía hueco insatisfecho insatisfecha sin sentido",
          it: "vuota svuotato svuotata insoddisfatto insoddisfatta inutile",
        },
      },
    ],
  },
  {
    id: "irritated",
    hue: "coral",
    name: { en: "Irritated", es: "Irritación", it: "Irritazione" },
    question: {
      en: "What was the last straw, and what came before it?",
      es: "¿Qué me hizo perder la paciencia y qué venía aguantando?",
      it: "Qual è stata l’ultima goccia, e che cosa c’era prima?",
    },
    cards: [
      {
        id: "feeling-frustrated",
        getGlyph: () => WallIcon,
        label: { en: "Frustrated", es: "Frustración", it: "Frustrazione" },
        description: {
          en: "I keep trying and keep hitting the same wall.",
          es: "Por más que lo intento, choco con lo mismo.",
          it: "Ci provo e ci riprovo, ma trovo sempre un muro.",
        },
        keywords: {
          en: "frustration exasperated thwarted misunderstood unheard dismissed",
          es: "frustrado frustrada exasperado exasperada incomprendido incomprendida",
          it: "frustrato frustrata esasperato esasperata incompreso incompresa inascoltato inascoltata",
        },
      },
      {
        id: "feeling-irritable",
        getGlyph: () => CactusIcon,
        label: { en: "Irritable", es: "Irritabilidad", it: "Nervosismo" },
        description: {
          en: "Every little thing gets on my nerves.",
          es: "Todo me molesta y salto por cualquier cosa.",
          it: "Tutto mi dà fastidio e scatto per un niente.",
        },
        keywords: {
          en: "irritated annoyed snappy prickly touchy bothered",
          es: "irritable irritado irritada molesto fastidio susceptible",
          it: "irritabile irritato irritata nervoso nervosa infastidito infastidita seccato seccata",
        },
      },
      {
        id: "feeling-fed-up",
        getGlyph: () => HandPalmIcon,
        label: { en: "Fed up", es: "Hartazgo", it: "Al limite" },
        description: {
          en: "I have put up with this for too long.",
          es: "Llevo demasiado tiempo aguantando esto.",
          it: "Sopporto da troppo tempo e ne ho abbastanza.",
        },
        keywords: {
          en: "enough sick done unappreciated taken granted exploited",
          es: "harto harta basta hastío explotado explotada",
          it: "stufo stufa basta insofferente sfruttato sfruttata",
        },
      },
      {
        id: "feeling-boiling-over",
        getGlyph: () => CookingPotIcon,
        label: { en: "Boiling over", es: "A punto de estallar", it: "Sto per esplodere" },
        description: {
          en: "I’m close to saying something I’ll regret.",
          es: "Me falta poco para decir algo que voy a lamentar.",
          it: "Rischio di dire qualcosa di cui poi mi pentirò.",
        },
        keywords: {
          en: "angry anger mad furious fuming livid rage explode",
          es: "enojo enojado enojada enfado enfadado enfadada bronca rabia furioso furiosa explotar",
          it: "rabbia arrabbiato arrabbiata furioso furiosa infuriato infuriata scoppiare",
        },
      },
      {
        id: "feeling-defensive",
        getGlyph: () => ShieldIcon,
        label: { en: "Defensive", es: "A la defensiva", it: "Sulla difensiva" },
        description: {
          en: "I feel I have to explain or protect myself.",
          es: "Siento que tengo que justificarme o protegerme.",
          it: "Sento di dovermi giustificare o proteggere.",
        },
        keywords: {
          en: "attacked blamed accused criticized criticised judged guarded",
          es: "atacado atacada acusado acusada culpado culpada criticado criticada juzgado juzgada",
          it: "attaccato attaccata accusato accusata incolpato incolpata criticato criticata giudicato giudicata",
        },
      },
      {
        id: "feeling-indignant",
        getGlyph: () => ScalesIcon,
        label: { en: "Indignant", es: "Indignación", it: "Indignazione" },
        description: {
          en: "What happened isn’t fair, and I can’t let it pass.",
          es: "Lo que pasó no es justo y no puedo dejarlo así.",
          it: "Non è giusto, e non riesco a far finta di niente.",
        },
        keywords: {
          en: "outraged offended unfair wronged insulted disrespected mistreated cheated",
          es: "indignado indignada injusto injusticia ofendido ofendida insultado insultada",
          it: "indignato indignata ingiusto ingiustizia offeso offesa insultato insultata",
        },
      },
      {
        id: "feeling-impatient",
        getGlyph: () => HourglassMediumIcon,
        label: { en: "Impatient", es: "Impaciencia", it: "Impazienza" },
        description: {
          en: "I want things to move, and waiting is hard.",
          es: "Quiero que esto avance y me cuesta esperar.",
          it: "Vorrei che le cose si muovessero e l’attesa mi pesa.",
        },
        keywords: {
          en: "impatience hurry slow delayed",
          es: "impaciente prisa apuro demora lento",
          it: "impaziente fretta aspettare ritardo",
        },
      },
      {
        id: "feeling-grumpy",
        getGlyph: () => CloudLightningIcon,
        label: { en: "Grumpy", es: "Mal humor", it: "Malumore" },
        description: {
          en: "I’m out of sorts and would rather be left alone.",
          es: "Hoy no estoy para nadie y prefiero que no me hablen.",
          it: "Ho la luna storta e non mi va di parlare.",
        },
        keywords: {
          en: "moody cranky grouchy sulky cross bad mood",
          es: "malhumorado malhumorada gruñón gruñona genio",
          it: "scontroso scontrosa imbronciato imbronciata cattivo umore",
        },
      },
    ],
  },
  {
    id: "lost",
    hue: "sand",
    name: { en: "Lost", es: "Desconcierto", it: "Smarrimento" },
    question: {
      en: "What is one small thing I do know right now?",
      es: "¿Qué es lo que sí tengo claro ahora, por poco que sea?",
      it: "C’è una cosa, anche piccola, che adesso mi è chiara?",
    },
    cards: [
      {
        id: "feeling-confused",
        getGlyph: () => PuzzlePieceIcon,
        label: { en: "Confused", es: "Confusión", it: "Confusione" },
        description: {
          en: "I can’t make the pieces fit together.",
          es: "No logro que las piezas encajen.",
          it: "Non riesco a mettere insieme i pezzi.",
        },
        keywords: {
          en: "confusion puzzled muddled unclear bewildered misled",
          es: "confundido confundida confuso confusa perplejo perpleja lío enredo",
          it: "confuso confusa perplesso perplessa disorientato disorientata caos",
        },
      },
      {
        id: "feeling-stuck",
        getGlyph: () => BarricadeIcon,
        label: { en: "Stuck", es: "Bloqueo", it: "In stallo" },
        description: {
          en: "I want to move on but can’t find the next step.",
          es: "Quiero avanzar, pero no encuentro el siguiente paso.",
          it: "Vorrei andare avanti, ma non trovo il prossimo passo.",
        },
        keywords: {
          en: "blocked stalled stagnant rut paralyzed paralysed",
          es: "bloqueado bloqueada estancado estancada atascado atascada trabado trabada",
          it: "blocco bloccato bloccata fermo ferma impantanato impantanata",
        },
      },
      {
        id: "feeling-numb",
        getGlyph: () => SmileyBlankIcon,
        label: { en: "Numb", es: "Desconexión", it: "Distacco" },
        description: {
          en: "I’m on autopilot and can hardly feel anything.",
          es: "Voy en piloto automático y casi no siento nada.",
          it: "Vado avanti in automatico e non sento quasi niente.",
        },
        keywords: {
          en: "nothing detached disconnected distant shut down unreal",
          es: "desconectado desconectada anestesiado anestesiada distante indiferente ausente apagado apagada",
          it: "distaccato distaccata spento spenta anestetizzato anestetizzata distante indifferente assente",
        },
      },
      {
        id: "feeling-torn",
        getGlyph: () => ArrowsLeftRightIcon,
        label: { en: "Torn", es: "Indecisión", it: "Indecisione" },
        description: {
          en: "Part of me wants one thing, and part wants another.",
          es: "Una parte de mí quiere una cosa y otra, la contraria.",
          it: "Una parte di me vuole una cosa, un’altra l’opposto.",
        },
        keywords: {
          en: "conflicted undecided indecisive ambivalent doubt dilemma mixed",
          es: "indeciso indecisa dividido dividida dudas dilema conflicto",
          it: "indeciso indecisa combattuto combattuta dubbio dilemma bivio conflitto",
        },
      },
      {
        id: "feeling-shaken",
        getGlyph: () => WaveTriangleIcon,
        label: { en: "Shaken", es: "Conmoción", it: "Turbamento" },
        description: {
          en: "Something happened and I haven’t caught up with it yet.",
          es: "Pasó algo y todavía no lo asimilo.",
          it: "È successo qualcosa e devo ancora riprendermi.",
        },
        keywords: {
          en: "shocked stunned rattled upset thrown blindsided",
          es: "shock impactado impactada conmocionado conmocionada aturdido aturdida alterado alterada",
          it: "shock scosso scossa sconvolto sconvolta turbato turbata scioccato scioccata",
        },
      },
      {
        id: "feeling-out-of-place",
        getGlyph: () => ShapesIcon,
        label: { en: "Out of place", es: "Fuera de lugar", it: "Fuori posto" },
        description: {
          en: "I’m among people, but I don’t feel part of it.",
          es: "Estoy con gente, pero siento que no encajo.",
          it: "Sono tra la gente, ma sento di non c’entrare niente.",
        },
        keywords: {
          en: "awkward uncomfortable outsider excluded left rejected unwanted different",
          es: "incómodo incómoda excluido excluida rechazado rechazada raro rara",
          it: "disagio escluso esclusa rifiutato rifiutata estraneo estranea",
        },
      },
      {
        id: "feeling-scattered",
        getGlyph: () => ShuffleIcon,
        label: { en: "Scattered", es: "Dispersión", it: "Testa altrove" },
        description: {
          en: "My attention goes everywhere and lands nowhere.",
          es: "Salto de una cosa a otra sin lograr concentrarme.",
          it: "Salto da una cosa all’altra senza concentrarmi.",
        },
        keywords: {
          en: "distracted unfocused forgetful chaotic concentrate",
          es: "disperso dispersa distraído distraída despistado despistada",
          it: "distrazione distratto distratta deconcentrato deconcentrata",
        },
      },
      {
        id: "feeling-adrift",
        getGlyph: () => CompassIcon,
        label: { en: "Adrift", es: "Sin rumbo", it: "Senza bussola" },
        description: {
          en: "I’m no longer sure where I’m heading.",
          es: "Ya no tengo claro hacia dónde voy.",
          it: "Non so più bene dove sto andando.",
        },
        keywords: {
          en: "lost aimless directionless uncertain purpose",
          es: "perdido perdida desorientado desorientada deriva incertidumbre",
          it: "perso persa smarrito smarrita spaesato spaesata deriva incertezza",
        },
      },
    ],
  },
  {
    id: "at-ease",
    hue: "mint",
    name: { en: "At ease", es: "Calma", it: "Serenità" },
    question: {
      en: "What is helping me feel this way, and how can I come back to it?",
      es: "¿Qué me ayuda a estar así y cómo puedo repetirlo?",
      it: "Che cosa mi aiuta a stare così, e come posso ritrovarlo?",
    },
    cards: [
      {
        id: "feeling-calm",
        getGlyph: () => FlowerLotusIcon,
        label: { en: "Calm", es: "Tranquilidad", it: "Calma" },
        description: {
          en: "It’s quiet inside me and I’m in no hurry.",
          es: "Hay silencio dentro de mí y no tengo prisa.",
          it: "Dentro di me c’è quiete e non ho fretta.",
        },
        keywords: {
          en: "peaceful relaxed serene tranquil settled",
          es: "calma paz tranquilo tranquila relajado relajada sereno serena",
          it: "calmo pace tranquillo tranquilla rilassato rilassata sereno serena",
        },
      },
      {
        id: "feeling-relieved",
        getGlyph: () => CloudSunIcon,
        label: { en: "Relieved", es: "Alivio", it: "Sollievo" },
        description: {
          en: "A weight has come off me.",
          es: "Me quité un peso de encima.",
          it: "Ho un peso in meno sulle spalle.",
        },
        keywords: {
          en: "relief lighter unburdened reassured free",
          es: "aliviado aliviada liberado liberada respiro",
          it: "sollevato sollevata leggero leggera rassicurato rassicurata",
        },
      },
      {
        id: "feeling-okay",
        getGlyph: () => SmileyMehIcon,
        label: { en: "Okay", es: "Ni bien ni mal", it: "Così così" },
        description: {
          en: "I’m neither up nor down, and that’s fine.",
          es: "Estoy más o menos, sin grandes altibajos.",
          it: "Non sto né bene né male, ed è già qualcosa.",
        },
        keywords: {
          en: "neutral alright normal steady so-so",
          es: "normal neutral regular estable",
          it: "normale neutro stabile insomma",
        },
      },
      {
        id: "feeling-content",
        getGlyph: () => CoffeeIcon,
        label: { en: "Content", es: "Satisfacción", it: "Appagamento" },
        description: {
          en: "What I have right now is enough.",
          es: "Con lo que tengo ahora me basta.",
          it: "Quello che ho adesso mi basta.",
        },
        keywords: {
          en: "satisfied pleased happy glad fulfilled good",
          es: "satisfecho satisfecha contento contenta feliz gusto bien",
          it: "soddisfatto soddisfatta appagato appagata contento contenta felice bene",
        },
      },
      {
        id: "feeling-connected",
        getGlyph: () => UsersIcon,
        label: { en: "Connected", es: "En compañía", it: "In sintonia" },
        description: {
          en: "I feel close to someone who gets me.",
          es: "Siento cerca a alguien que me entiende.",
          it: "Sento accanto qualcuno che mi capisce.",
        },
        keywords: {
          en: "loved understood supported accepted included heard",
          es: "acompañado acompañada querido querida comprendido comprendida apoyado apoyada conexión",
          it: "amato amata capito capita accolto accolta sostenuto sostenuta vicinanza",
        },
      },
      {
        id: "feeling-safe",
        getGlyph: () => HouseLineIcon,
        label: { en: "Safe", es: "A salvo", it: "Al sicuro" },
        description: {
          en: "I can let my guard down here.",
          es: "Aquí puedo bajar la guardia.",
          it: "Qui posso abbassare la guardia.",
        },
        keywords: {
          en: "secure protected comfortable cozy cosy sheltered",
          es: "seguro segura protegido protegida cómodo cómoda",
          it: "protetto protetta sicura sicurezza agio",
        },
      },
      {
        id: "feeling-rested",
        getGlyph: () => BatteryFullIcon,
        label: { en: "Rested", es: "Energía renovada", it: "In forze" },
        description: {
          en: "I have had time to get my strength back.",
          es: "Pude parar y recuperar fuerzas.",
          it: "Ho potuto riposare e ricaricarmi.",
        },
        keywords: {
          en: "refreshed recharged restored recovered slept",
          es: "descanso descansado descansada renovado recuperado recuperada",
          it: "riposato riposata rigenerato rigenerata ristorato ristorata",
        },
      },
      {
        id: "feeling-present",
        getGlyph: () => LeafIcon,
        label: { en: "Present", es: "Aquí y ahora", it: "Qui e ora" },
        description: {
          en: "My mind is here, in the same place as me.",
          es: "Mi atención está en lo que estoy viviendo.",
          it: "La mia attenzione è su quello che sto vivendo.",
        },
        keywords: {
          en: "grounded centered centred mindful focused aware",
          es: "presente centrado centrada atento atenta consciente",
          it: "presente centrato centrata attento attenta consapevole",
        },
      },
    ],
  },
  {
    id: "alive",
    hue: "gold",
    name: { en: "Alive", es: "Energía", it: "Vitalità" },
    question: {
      en: "Where would I like this energy to go?",
      es: "¿A qué me gustaría dedicar esta energía?",
      it: "A che cosa vorrei dedicare questa energia?",
    },
    cards: [
      {
        id: "feeling-hopeful",
        getGlyph: () => SunHorizonIcon,
        label: { en: "Hopeful", es: "Esperanza", it: "Speranza" },
        description: {
          en: "I can picture things getting better.",
          es: "Puedo imaginar que las cosas mejoren.",
          it: "Riesco a immaginare che le cose migliorino.",
        },
        keywords: {
          en: "optimistic encouraged positive",
          es: "esperanzado esperanzada optimista optimismo animado animada",
          it: "speranzoso speranzosa ottimista ottimismo fiducioso fiduciosa",
        },
      },
      {
        id: "feeling-excited",
        getGlyph: () => ConfettiIcon,
        label: { en: "Excited", es: "Entusiasmo", it: "Entusiasmo" },
        description: {
          en: "I can hardly wait for what’s coming.",
          es: "Tengo muchas ganas de lo que viene.",
          it: "Non vedo l’ora di vivere quello che mi aspetta.",
        },
        keywords: {
          en: "eager thrilled enthusiastic elated happy",
          es: "entusiasmado entusiasmada ilusión ilusionado ilusionada emocionado emocionada feliz",
          it: "entusiasta emozionato emozionata euforico euforica felice",
        },
      },
      {
        id: "feeling-curious",
        getGlyph: () => BinocularsIcon,
        label: { en: "Curious", es: "Curiosidad", it: "Curiosità" },
        description: {
          en: "I want to look closer and find out more.",
          es: "Quiero mirar de cerca y saber más.",
          it: "Ho voglia di guardare da vicino e saperne di più.",
        },
        keywords: {
          en: "curiosity interested intrigued fascinated open",
          es: "curioso curiosa interés interesado interesada intrigado intrigada",
          it: "curioso curiosa interesse interessato interessata incuriosito incuriosita",
        },
      },
      {
        id: "feeling-full-of-energy",
        getGlyph: () => BatteryChargingIcon,
        label: { en: "Full of energy", es: "Vitalidad", it: "Energia" },
        description: {
          en: "I’m wide awake and ready to get moving.",
          es: "El cuerpo me pide ponerme en marcha.",
          it: "Ho una gran voglia di muovermi e di fare.",
        },
        keywords: {
          en: "energized energised energetic lively alive strong",
          es: "energía activo activa enérgico enérgica vital fuerte pilas",
          it: "carico carica energico energica attivo attiva vivo viva forte",
        },
      },
      {
        id: "feeling-confident",
        getGlyph: () => MountainsIcon,
        label: { en: "Confident", es: "Confianza", it: "Fiducia in me" },
        description: {
          en: "I trust myself to handle what comes.",
          es: "Me siento capaz de afrontar lo que venga.",
          it: "Sento di poter affrontare quello che verrà.",
        },
        keywords: {
          en: "confidence capable sure brave empowered",
          es: "seguro segura confiado confiada valiente",
          it: "sicuro sicura capace coraggioso coraggiosa",
        },
      },
      {
        id: "feeling-determined",
        getGlyph: () => FlagPennantIcon,
        label: { en: "Determined", es: "Motivación", it: "Grinta" },
        description: {
          en: "I know what I want and I’m going to keep at it.",
          es: "Sé lo que quiero y voy a seguir intentándolo.",
          it: "So che cosa voglio e non intendo mollare.",
        },
        keywords: {
          en: "motivated driven committed resolved decided",
          es: "determinación decidido decidida motivado motivada firme",
          it: "determinazione determinato determinata deciso decisa motivato motivata",
        },
      },
      {
        id: "feeling-playful",
        getGlyph: () => PinwheelIcon,
        label: { en: "Playful", es: "Buen humor", it: "Buonumore" },
        description: {
          en: "I feel like laughing and being a bit silly.",
          es: "Tengo ganas de reír y de hacer bromas.",
          it: "Ho voglia di ridere e di scherzare.",
        },
        keywords: {
          en: "cheerful amused fun lighthearted happy",
          es: "alegre divertido divertida juguetón juguetona risa feliz",
          it: "allegro allegra divertito divertita giocoso giocosa spensierato spensierata felice",
        },
      },
      {
        id: "feeling-inspired",
        getGlyph: () => LightbulbIcon,
        label: { en: "Inspired", es: "Inspiración", it: "Ispirazione" },
        description: {
          en: "Ideas are coming and I want to try them.",
          es: "Se me ocurren ideas y quiero probarlas.",
          it: "Mi vengono idee e ho voglia di provarle.",
        },
        keywords: {
          en: "inspiration creative imaginative flow",
          es: "inspirado inspirada creativo creativa creatividad",
          it: "ispirato ispirata creativo creativa creatività",
        },
      },
    ],
  },
];
