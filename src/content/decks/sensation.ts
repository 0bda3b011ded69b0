import { AnchorIcon } from "phosphor-react-native/src/icons/Anchor";
import { ArrowsInIcon } from "phosphor-react-native/src/icons/ArrowsIn";
import { ArrowsInLineHorizontalIcon } from "phosphor-react-native/src/icons/ArrowsInLineHorizontal";
import { BarbellIcon } from "phosphor-react-native/src/icons/Barbell";
import { BatteryLowIcon } from "phosphor-react-native/src/icons/BatteryLow";
import { BirdIcon } from "phosphor-react-native/src/icons/Bird";
import { ButterflyIcon } from "phosphor-react-native/src/icons/Butterfly";
import { CircleDashedIcon } from "phosphor-react-native/src/icons/CircleDashed";
import { CloudIcon } from "phosphor-react-native/src/icons/Cloud";
import { CloudFogIcon } from "phosphor-react-native/src/icons/CloudFog";
import { DropIcon } from "phosphor-react-native/src/icons/Drop";
import { DropSlashIcon } from "phosphor-react-native/src/icons/DropSlash";
import { FeatherIcon } from "phosphor-react-native/src/icons/Feather";
import { FlameIcon } from "phosphor-react-native/src/icons/Flame";
import { FootprintsIcon } from "phosphor-react-native/src/icons/Footprints";
import { HandFistIcon } from "phosphor-react-native/src/icons/HandFist";
import { HandWavingIcon } from "phosphor-react-native/src/icons/HandWaving";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { HeartbeatIcon } from "phosphor-react-native/src/icons/Heartbeat";
import { HourglassSimpleIcon } from "phosphor-react-native/src/icons/HourglassSimple";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import { SnowflakeIcon } from "phosphor-react-native/src/icons/Snowflake";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import { SpeakerSlashIcon } from "phosphor-react-native/src/icons/SpeakerSlash";
import { SpiralIcon } from "phosphor-react-native/src/icons/Spiral";
import { StairsIcon } from "phosphor-react-native/src/icons/Stairs";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { ThermometerColdIcon } from "phosphor-react-native/src/icons/ThermometerCold";
import { ThermometerHotIcon } from "phosphor-react-native/src/icons/ThermometerHot";
import { ToothIcon } from "phosphor-react-native/src/icons/Tooth";
import { WaveSineIcon } from "phosphor-react-native/src/icons/WaveSine";
import { WaveformIcon } from "phosphor-react-native/src/icons/Waveform";
import { WavesIcon } from "phosphor-react-native/src/icons/Waves";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";
import { YarnIcon } from "phosphor-react-native/src/icons/Yarn";

import type { CardGroupDefinition } from "@/content/card";

export const SENSATION_GROUPS: CardGroupDefinition[] = [
  {
    id: "head",
    hue: "lilac",
    name: { en: "Head", es: "Cabeza", it: "Testa" },
    question: {
      en: "What do I notice in my forehead, my eyes and my jaw?",
      es: "¿Qué noto en la frente, en los ojos y en la mandíbula?",
      it: "Che cosa noto nella fronte, negli occhi e nella mandibola?",
    },
    cards: [
      {
        id: "sensation-head-pressure",
        getGlyph: () => ArrowsInLineHorizontalIcon,
        label: { en: "Pressure in my head", es: "Presión en la cabeza", it: "Cerchio alla testa" },
        description: {
          en: "I feel a squeeze around my forehead or temples.",
          es: "Siento que algo me aprieta la frente o las sienes.",
          it: "Sento qualcosa che mi stringe la fronte o le tempie.",
        },
        keywords: {
          en: "headache migraine pounding throbbing pain",
          es: "dolor jaqueca migraña cefalea punzadas",
          it: "mal di emicrania dolore pressione cefalea",
        },
      },
      {
        id: "sensation-welling-tears",
        getGlyph: () => DropIcon,
        label: { en: "Tears welling up", es: "Ganas de llorar", it: "Occhi lucidi" },
        description: {
          en: "My eyes sting and I’m close to crying.",
          es: "Se me llenan los ojos de lágrimas.",
          it: "Sento salire le lacrime.",
        },
        keywords: {
          en: "tearful weeping sobbing watery",
          es: "llanto lloro sollozo llorosos",
          it: "piangere pianto piango singhiozzi",
        },
      },
      {
        id: "sensation-clenched-jaw",
        getGlyph: () => ToothIcon,
        label: { en: "Clenched jaw", es: "Mandíbula tensa", it: "Mascella serrata" },
        description: {
          en: "I’m pressing my teeth together without meaning to.",
          es: "Aprieto los dientes sin darme cuenta.",
          it: "Stringo i denti senza accorgermene.",
        },
        keywords: {
          en: "grinding gritted tight tense mouth face",
          es: "quijada bruxismo rechinar boca cara apretada",
          it: "mandibola bruxismo digrignare bocca viso tensione",
        },
      },
      {
        id: "sensation-foggy-head",
        getGlyph: () => CloudFogIcon,
        label: { en: "Foggy head", es: "Mente nublada", it: "Mente annebbiata" },
        description: {
          en: "My thoughts are slow and hard to hold on to.",
          es: "Pienso despacio y se me escapan las ideas.",
          it: "Penso a rilento e le idee mi sfuggono.",
        },
        keywords: {
          en: "brain fuzzy hazy blank muddled mind",
          es: "niebla cabeza embotada blanco aturdido aturdida",
          it: "nebbia testa ovattata confusa stordito stordita",
        },
      },
      {
        id: "sensation-dizziness",
        getGlyph: () => SpiralIcon,
        label: { en: "Dizziness", es: "Mareo", it: "Capogiro" },
        description: {
          en: "I feel unsteady, as if the room were moving.",
          es: "Siento que todo se mueve o me da vueltas.",
          it: "Mi gira la testa e mi manca l’equilibrio.",
        },
        keywords: {
          en: "dizzy lightheaded faint spinning vertigo woozy",
          es: "mareado mareada vértigo desmayo equilibrio cabeza",
          it: "vertigini giramento svenire sbandamento",
        },
        hasUrgentCareNotice: true,
      },
      {
        id: "sensation-clear-head",
        getGlyph: () => SunIcon,
        label: { en: "Clear head", es: "Mente despejada", it: "Mente lucida" },
        description: {
          en: "My forehead is smooth and my thoughts have room.",
          es: "Tengo la frente relajada y pienso con claridad.",
          it: "Ho la fronte distesa e i pensieri in ordine.",
        },
        keywords: {
          en: "clarity alert awake fresh mind",
          es: "cabeza lucidez despierto despierta",
          it: "testa chiarezza lucidità sveglio sveglia",
        },
      },
    ],
  },
  {
    id: "throat",
    hue: "aqua",
    name: { en: "Throat", es: "Garganta", it: "Gola" },
    question: {
      en: "If my throat could let one thing out, what would it be?",
      es: "Si mi garganta pudiera soltar una sola cosa, ¿cuál sería?",
      it: "Se la mia gola potesse lasciar uscire una cosa, quale sarebbe?",
    },
    cards: [
      {
        id: "sensation-throat-lump",
        getGlyph: () => HourglassSimpleIcon,
        label: { en: "Lump in my throat", es: "Nudo en la garganta", it: "Nodo in gola" },
        description: {
          en: "I swallow, but something stays there.",
          es: "Trago saliva, pero algo sigue ahí.",
          it: "Deglutisco, ma qualcosa resta lì.",
        },
        keywords: {
          en: "choked tight knot stuck crying",
          es: "tragar cerrada atorado atorada llanto",
          it: "groppo magone chiusa stretta pianto",
        },
      },
      {
        id: "sensation-stiff-neck",
        getGlyph: () => LightningIcon,
        label: { en: "Stiff neck", es: "Cuello rígido", it: "Collo rigido" },
        description: {
          en: "I feel a pull when I turn my head.",
          es: "Noto la nuca tirante al girar la cabeza.",
          it: "Sento tirare la nuca quando giro la testa.",
        },
        keywords: {
          en: "tense tension sore nape ache pain",
          es: "tenso tensión cervicales contractura dolor",
          it: "teso tensione cervicale contrattura dolore",
        },
      },
      {
        id: "sensation-held-back-shout",
        getGlyph: () => SpeakerSlashIcon,
        label: { en: "A held-back shout", es: "Un grito contenido", it: "Un urlo trattenuto" },
        description: {
          en: "I feel a sound pushing to get out, and I keep it in.",
          es: "Algo empuja por salir y yo me lo callo.",
          it: "Qualcosa spinge per uscire e io lo tengo dentro.",
        },
        keywords: {
          en: "scream yell silenced words voice",
          es: "gritar voz palabras callado callada",
          it: "urlare gridare grido voce parole zitto zitta",
        },
      },
      {
        id: "sensation-shaky-voice",
        getGlyph: () => WaveformIcon,
        label: { en: "Shaky voice", es: "Voz temblorosa", it: "Voce che trema" },
        description: {
          en: "My words wobble or come out very small.",
          es: "Las palabras me salen débiles o entrecortadas.",
          it: "Le parole mi escono deboli o spezzate.",
        },
        keywords: {
          en: "trembling cracking stammer whisper speak",
          es: "quebrada tiembla tartamudeo hablar",
          it: "tremante rotta spezzata balbettare parlare",
        },
      },
      {
        id: "sensation-dry-mouth",
        getGlyph: () => DropSlashIcon,
        label: { en: "Dry mouth", es: "Boca seca", it: "Bocca asciutta" },
        description: {
          en: "My tongue sticks and my throat feels rough.",
          es: "Me falta saliva y noto la garganta áspera.",
          it: "Mi manca la saliva e ho la gola secca.",
        },
        keywords: {
          en: "thirsty parched scratchy",
          es: "sed sequedad lengua pastosa",
          it: "sete arsura lingua impastata",
        },
      },
      {
        id: "sensation-steady-voice",
        getGlyph: () => BirdIcon,
        label: { en: "Steady voice", es: "Voz serena", it: "Voce sicura" },
        description: {
          en: "My throat is open and words come easily.",
          es: "Tengo la garganta libre y hablo sin esfuerzo.",
          it: "Ho la gola libera e parlo senza sforzo.",
        },
        keywords: {
          en: "clear free relaxed speak sing",
          es: "firme clara relajada hablar cantar",
          it: "ferma chiara rilassata parlare cantare",
        },
      },
    ],
  },
  {
    id: "chest",
    hue: "coral",
    name: { en: "Chest", es: "Pecho", it: "Petto" },
    question: {
      en: "If this place in my chest could speak, what would it say?",
      es: "Si esta parte de mi pecho pudiera hablar, ¿qué diría?",
      it: "Se questo punto del petto potesse parlare, che cosa direbbe?",
    },
    cards: [
      {
        id: "sensation-tight-chest",
        getGlyph: () => ArrowsInIcon,
        label: { en: "Tight chest", es: "Opresión en el pecho", it: "Stretta al petto" },
        description: {
          en: "My ribs have less room than I need.",
          es: "Siento que algo me aprieta las costillas.",
          it: "Sento come una morsa intorno alle costole.",
        },
        keywords: {
          en: "tightness pressure constricted squeezed pain anxiety",
          es: "apretado oprimido cerrado dolor ansiedad angustia",
          it: "oppressione costrizione torace dolore ansia",
        },
        hasUrgentCareNotice: true,
      },
      {
        id: "sensation-racing-heart",
        getGlyph: () => HeartbeatIcon,
        label: { en: "Racing heart", es: "Corazón acelerado", it: "Batticuore" },
        description: {
          en: "My pulse is quick and hard to ignore.",
          es: "Noto los latidos rápidos y fuertes.",
          it: "Sento i battiti veloci e forti.",
        },
        keywords: {
          en: "heartbeat pounding palpitations thumping fast panic",
          es: "palpitaciones taquicardia pulso pánico",
          it: "palpitazioni tachicardia battito accelerato panico",
        },
        hasUrgentCareNotice: true,
      },
      {
        id: "sensation-short-breath",
        getGlyph: () => WindIcon,
        label: { en: "Short of breath", es: "Falta de aire", it: "Fiato corto" },
        description: {
          en: "I can’t seem to take in enough air.",
          es: "Respiro, pero no llego a llenar los pulmones.",
          it: "Respiro, ma l’aria non mi basta.",
        },
        keywords: {
          en: "breathless breathing breathe shallow gasping suffocating panic",
          es: "ahogo respiración respirar asfixia aliento pánico",
          it: "affanno respirare soffocare apnea panico",
        },
        hasUrgentCareNotice: true,
      },
      {
        id: "sensation-heavy-chest",
        getGlyph: () => AnchorIcon,
        label: { en: "Weight on my chest", es: "Peso en el pecho", it: "Peso sul petto" },
        description: {
          en: "I carry a dull ache, like a stone near my heart.",
          es: "Es como si llevara una piedra cerca del corazón.",
          it: "Ho come un macigno vicino al cuore.",
        },
        keywords: {
          en: "heavy heaviness heartache hollow pain",
          es: "pesadez dolor vacío hueco congoja",
          it: "pesantezza dolore vuoto pietra torace",
        },
        hasUrgentCareNotice: true,
      },
      {
        id: "sensation-warm-chest",
        getGlyph: () => HeartIcon,
        label: { en: "Warmth in my chest", es: "Calidez en el pecho", it: "Tepore nel petto" },
        description: {
          en: "I feel a soft glow spreading from my heart.",
          es: "Siento un calor suave que nace del corazón.",
          it: "Sento un calore dolce che parte dal cuore.",
        },
        keywords: {
          en: "open tender full pleasant",
          es: "cálido abierto ternura agradable",
          it: "caldo aperto tenerezza piacevole",
        },
      },
      {
        id: "sensation-easy-breath",
        getGlyph: () => WaveSineIcon,
        label: { en: "Easy breathing", es: "Respiración tranquila", it: "Respiro calmo" },
        description: {
          en: "I feel the air come and go all by itself.",
          es: "Siento que el aire entra y sale sin esfuerzo.",
          it: "Sento l’aria entrare e uscire senza sforzo.",
        },
        keywords: {
          en: "breathe deep slow calm sigh",
          es: "respirar profunda lenta calma suspiro",
          it: "respirare profondo lento tranquillo sospiro",
        },
      },
    ],
  },
  {
    id: "belly",
    hue: "gold",
    name: { en: "Belly", es: "Abdomen", it: "Pancia" },
    question: {
      en: "When did I first notice this in my belly, and what was going on?",
      es: "¿Cuándo empecé a notar esto y qué estaba pasando?",
      it: "Quando ho iniziato a sentirlo, e che cosa stava succedendo?",
    },
    cards: [
      {
        id: "sensation-stomach-knot",
        getGlyph: () => YarnIcon,
        label: { en: "Knot in my stomach", es: "Nudo en el estómago", it: "Nodo allo stomaco" },
        description: {
          en: "I feel my insides twist and stay tight.",
          es: "Algo se me cierra por dentro y no afloja.",
          it: "Qualcosa mi si stringe dentro e non si allenta.",
        },
        keywords: {
          en: "belly gut tummy cramp clenched ache pain appetite",
          es: "barriga panza tripa guata vientre cerrado dolor apetito",
          it: "pancia chiuso crampi morsa dolore appetito",
        },
      },
      {
        id: "sensation-queasy",
        getGlyph: () => WavesIcon,
        label: { en: "Queasy", es: "Náuseas", it: "Nausea" },
        description: {
          en: "My stomach turns and won’t settle.",
          es: "Tengo el estómago revuelto.",
          it: "Ho lo stomaco sottosopra.",
        },
        keywords: {
          en: "nausea nauseous sick churning upset belly gut",
          es: "asco vomitar arcadas barriga panza tripa malestar",
          it: "vomito voltastomaco subbuglio pancia malessere",
        },
      },
      {
        id: "sensation-sinking-stomach",
        getGlyph: () => StairsIcon,
        label: { en: "Sinking stomach", es: "Vacío en el estómago", it: "Vuoto allo stomaco" },
        description: {
          en: "I feel a drop inside, like missing a step.",
          es: "Siento un vuelco, como al pisar en falso.",
          it: "Mi sento cadere, come quando manco un gradino.",
        },
        keywords: {
          en: "pit hollow empty lurch belly gut",
          es: "hueco hoyo barriga panza tripa",
          it: "buco voragine pancia",
        },
      },
      {
        id: "sensation-burning-stomach",
        getGlyph: () => FlameIcon,
        label: { en: "Burning stomach", es: "Ardor de estómago", it: "Bruciore di stomaco" },
        description: {
          en: "I feel a sour heat below my ribs.",
          es: "Noto un fuego debajo de las costillas.",
          it: "Sento un fuoco sotto le costole.",
        },
        keywords: {
          en: "acid heartburn fire belly gut",
          es: "acidez agruras quemazón barriga panza tripa",
          it: "acidità acido brucia pancia",
        },
      },
      {
        id: "sensation-butterflies",
        getGlyph: () => ButterflyIcon,
        label: { en: "Butterflies", es: "Mariposas", it: "Farfalle nello stomaco" },
        description: {
          en: "I feel a flutter that could be nerves or excitement.",
          es: "Siento un cosquilleo, entre nervios y emoción.",
          it: "Sento un fremito, tra agitazione ed entusiasmo.",
        },
        keywords: {
          en: "stomach belly tummy fluttery jitters",
          es: "estómago barriga panza tripa hormigueo",
          it: "pancia sfarfallio emozione solletico",
        },
      },
      {
        id: "sensation-soft-belly",
        getGlyph: () => CloudIcon,
        label: { en: "Soft belly", es: "Vientre relajado", it: "Pancia morbida" },
        description: {
          en: "I feel it rise and fall, with nothing to hold in.",
          es: "Lo noto blando, subiendo y bajando al respirar.",
          it: "La sento salire e scendere con il respiro.",
        },
        keywords: {
          en: "stomach gut relaxed settled calm comfortable",
          es: "estómago barriga panza tripa suelto calma",
          it: "stomaco ventre addome rilassata distesa calma",
        },
      },
    ],
  },
  {
    id: "limbs",
    hue: "mint",
    name: { en: "Arms and legs", es: "Brazos y piernas", it: "Braccia e gambe" },
    question: {
      en: "What would my arms and legs like to do right now?",
      es: "¿Qué me piden ahora los brazos y las piernas?",
      it: "Che cosa vorrebbero fare adesso le mie braccia e le mie gambe?",
    },
    cards: [
      {
        id: "sensation-tense-shoulders",
        getGlyph: () => BarbellIcon,
        bodyParts: ["shoulders"],
        label: { en: "Tense shoulders", es: "Hombros tensos", it: "Spalle contratte" },
        description: {
          en: "I hold them high, as if carrying a load.",
          es: "Los llevo encogidos, como si cargara un peso.",
          it: "Le tengo sollevate, come se portassi un peso.",
        },
        keywords: {
          en: "tight stiff hunched back tension ache pain",
          es: "espalda rígidos contractura tensión dolor",
          it: "schiena tese rigide contrattura tensione dolore",
        },
      },
      {
        id: "sensation-fidgety-legs",
        getGlyph: () => PersonSimpleRunIcon,
        bodyParts: ["legs"],
        label: { en: "Fidgety legs", es: "Ganas de moverme", it: "Gambe irrequiete" },
        description: {
          en: "I can’t sit still and want to pace or run.",
          es: "Mis piernas no paran, como si quisieran correr.",
          it: "Non riesco a tenerle ferme, vorrei correre.",
        },
        keywords: {
          en: "restless feet tapping jittery flee",
          es: "inquietas inquietud pies huir caminar",
          it: "irrequietezza piedi scappare muovermi camminare",
        },
      },
      {
        id: "sensation-shaky-hands",
        getGlyph: () => HandWavingIcon,
        bodyParts: ["hands"],
        label: { en: "Shaky hands", es: "Manos temblorosas", it: "Mani che tremano" },
        description: {
          en: "I can’t keep my fingers still.",
          es: "No logro mantener quietos los dedos.",
          it: "Non riesco a tenere ferme le dita.",
        },
        keywords: {
          en: "trembling shaking tremor sweaty clammy palms",
          es: "tiemblan temblar sudor sudorosas palmas",
          it: "tremore tremanti sudate sudore palmi",
        },
      },
      {
        id: "sensation-clenched-fists",
        getGlyph: () => HandFistIcon,
        bodyParts: ["hands"],
        label: { en: "Clenched fists", es: "Puños apretados", it: "Pugni stretti" },
        description: {
          en: "My fingers curl in and my arms go hard.",
          es: "Se me cierran las manos y se me tensan los brazos.",
          it: "Mi si chiudono le mani e le braccia si tendono.",
        },
        keywords: {
          en: "hands gripping tight tense",
          es: "cerrados dedos tensión fuerza",
          it: "chiusi serrati dita tensione",
        },
      },
      {
        id: "sensation-tingling",
        getGlyph: () => SparkleIcon,
        bodyParts: ["hands", "feet"],
        label: { en: "Pins and needles", es: "Hormigueo", it: "Formicolio" },
        description: {
          en: "My hands or feet tingle or go numb.",
          es: "Se me duermen las manos o los pies.",
          it: "Mi si addormentano le mani o i piedi.",
        },
        keywords: {
          en: "tingling numbness prickling arms legs weak",
          es: "entumecimiento adormecimiento dormidos brazos piernas debilidad",
          it: "intorpidimento intorpidite braccia gambe debolezza",
        },
        hasUrgentCareNotice: true,
      },
      {
        id: "sensation-grounded-feet",
        getGlyph: () => FootprintsIcon,
        bodyParts: ["feet"],
        label: { en: "Feet on the ground", es: "Pies en el suelo", it: "Piedi ben saldi" },
        description: {
          en: "I can feel the floor holding me up.",
          es: "Noto un apoyo firme que me sostiene.",
          it: "Sento il pavimento che mi sostiene.",
        },
        keywords: {
          en: "grounded steady stable rooted solid legs",
          es: "tierra piso estable piernas equilibrio",
          it: "terra radicamento stabile gambe equilibrio",
        },
      },
    ],
  },
  {
    id: "whole-body",
    hue: "iris",
    name: { en: "Whole body", es: "Todo el cuerpo", it: "Tutto il corpo" },
    question: {
      en: "If my body could choose, would it rest, move or be held?",
      es: "Si mi cuerpo pudiera elegir, ¿pediría descanso, movimiento o un abrazo?",
      it: "Se potesse scegliere, il mio corpo vorrebbe riposo, movimento o un abbraccio?",
    },
    cards: [
      {
        id: "sensation-heavy-body",
        getGlyph: () => BatteryLowIcon,
        label: { en: "Heavy all over", es: "Cuerpo pesado", it: "Corpo pesante" },
        description: {
          en: "Every movement takes more than I have.",
          es: "Cada movimiento me cuesta el doble.",
          it: "Ogni movimento mi costa il doppio.",
        },
        keywords: {
          en: "tired exhausted fatigue heaviness sluggish sleepy weak body",
          es: "pesadez cansancio cansado cansada agotado agotada fatiga sueño",
          it: "pesantezza stanchezza stanco stanca spossatezza fiacca sonno",
        },
      },
      {
        id: "sensation-frozen",
        getGlyph: () => SnowflakeIcon,
        label: { en: "Frozen", es: "Cuerpo paralizado", it: "Corpo bloccato" },
        description: {
          en: "I go very still, as if waiting for it to pass.",
          es: "Me quedo inmóvil, como esperando a que pase.",
          it: "Resto immobile, come in attesa che passi.",
        },
        keywords: {
          en: "freeze rigid stiff paralyzed paralysed stuck body",
          es: "paralizada congelado congelada rígido rígida bloqueo",
          it: "paralizzato paralizzata pietrificato pietrificata rigido rigida bloccata",
        },
      },
      {
        id: "sensation-heat-rush",
        getGlyph: () => ThermometerHotIcon,
        label: { en: "Rush of heat", es: "Oleada de calor", it: "Vampata di calore" },
        description: {
          en: "I feel it rise through my body and into my face.",
          es: "Me sube por el cuerpo hasta la cara.",
          it: "Mi sale lungo il corpo fino al viso.",
        },
        keywords: {
          en: "hot flushed blushing sweating burning cheeks",
          es: "sofoco bochorno rubor sudor acalorado acalorada mejillas",
          it: "caldo rossore arrossire sudore accaldato accaldata guance",
        },
      },
      {
        id: "sensation-numb-body",
        getGlyph: () => CircleDashedIcon,
        label: { en: "Numb all over", es: "Cuerpo adormecido", it: "Corpo intorpidito" },
        description: {
          en: "My body seems far away and I barely feel it.",
          es: "Apenas lo siento, como si estuviera lejos.",
          it: "Lo sento appena, come se fosse lontano.",
        },
        keywords: {
          en: "numbness nothing detached disconnected unreal floating",
          es: "entumecido entumecida entumecimiento anestesia desconexión irreal nada",
          it: "intorpidimento torpore anestesia distacco irreale niente",
        },
        hasUrgentCareNotice: true,
      },
      {
        id: "sensation-shivers",
        getGlyph: () => ThermometerColdIcon,
        label: { en: "Shivers", es: "Escalofríos", it: "Brividi" },
        description: {
          en: "A chill or a thrill runs over my skin.",
          es: "Se me pone la piel de gallina.",
          it: "Mi viene la pelle d’oca.",
        },
        keywords: {
          en: "cold goosebumps chills shivering trembling tingles",
          es: "tiritar temblor erizada chinita estremecimiento",
          it: "freddo brivido tremore fremito",
        },
      },
      {
        id: "sensation-light-body",
        getGlyph: () => FeatherIcon,
        label: { en: "Loose and light", es: "Ligereza", it: "Leggerezza" },
        description: {
          en: "My muscles have let go and I move with ease.",
          es: "Tengo los músculos sueltos y me muevo con facilidad.",
          it: "Ho i muscoli sciolti e mi muovo con facilità.",
        },
        keywords: {
          en: "relaxed lightness comfortable soft calm body",
          es: "relajado relajada ligero ligera liviano liviana cuerpo",
          it: "rilassato rilassata leggero leggera benessere corpo",
        },
      },
    ],
  },
];
