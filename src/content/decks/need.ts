import { ArmchairIcon } from "phosphor-react-native/src/icons/Armchair";
import { ArrowsSplitIcon } from "phosphor-react-native/src/icons/ArrowsSplit";
import { BirdIcon } from "phosphor-react-native/src/icons/Bird";
import { BowlSteamIcon } from "phosphor-react-native/src/icons/BowlSteam";
import { ButterflyIcon } from "phosphor-react-native/src/icons/Butterfly";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { CloudRainIcon } from "phosphor-react-native/src/icons/CloudRain";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { CrownSimpleIcon } from "phosphor-react-native/src/icons/CrownSimple";
import { EarIcon } from "phosphor-react-native/src/icons/Ear";
import { FeatherIcon } from "phosphor-react-native/src/icons/Feather";
import { FingerprintIcon } from "phosphor-react-native/src/icons/Fingerprint";
import { FlowerLotusIcon } from "phosphor-react-native/src/icons/FlowerLotus";
import { FlowerTulipIcon } from "phosphor-react-native/src/icons/FlowerTulip";
import { GiftIcon } from "phosphor-react-native/src/icons/Gift";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import { HandshakeIcon } from "phosphor-react-native/src/icons/Handshake";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { HouseLineIcon } from "phosphor-react-native/src/icons/HouseLine";
import { IntersectIcon } from "phosphor-react-native/src/icons/Intersect";
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { MedalIcon } from "phosphor-react-native/src/icons/Medal";
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import { PinwheelIcon } from "phosphor-react-native/src/icons/Pinwheel";
import { PlantIcon } from "phosphor-react-native/src/icons/Plant";
import { PuzzlePieceIcon } from "phosphor-react-native/src/icons/PuzzlePiece";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import { SunHorizonIcon } from "phosphor-react-native/src/icons/SunHorizon";
import { UmbrellaIcon } from "phosphor-react-native/src/icons/Umbrella";
import { UserCircleCheckIcon } from "phosphor-react-native/src/icons/UserCircleCheck";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";

import type { CardGroupDefinition } from "@/content/card";

export const NEED_GROUPS: CardGroupDefinition[] = [
  {
    id: "body",
    hue: "coral",
    name: { en: "Body", es: "Cuerpo", it: "Corpo" },
    question: {
      en: "What has my body been asking for today?",
      es: "¿Qué me ha estado pidiendo hoy el cuerpo?",
      it: "Che cosa mi sta chiedendo oggi il corpo?",
    },
    cards: [
      {
        id: "need-rest",
        getGlyph: () => ArmchairIcon,
        label: { en: "Rest", es: "Descanso", it: "Riposo" },
        description: {
          en: "I need a break, without having to earn it first.",
          es: "Necesito una pausa, sin tener que ganármela.",
          it: "Mi serve una pausa, senza dovermela meritare.",
        },
        keywords: {
          en: "tired exhausted drained burnout overworked pause relax",
          es: "cansado cansada agotado agotada cansancio descansar parar",
          it: "stanco stanca esausto esausta stanchezza riposare staccare",
        },
      },
      {
        id: "need-sleep",
        getGlyph: () => MoonStarsIcon,
        label: { en: "Sleep", es: "Dormir", it: "Sonno" },
        description: {
          en: "I need a good night’s sleep, so I can wake with more energy.",
          es: "Necesito una noche de buen sueño para reponer fuerzas.",
          it: "Mi serve una bella dormita per svegliarmi in forze.",
        },
        keywords: {
          en: "insomnia sleepless sleepy awake bed nap",
          es: "insomnio desvelo desvelado desvelada cama siesta",
          it: "insonnia dormire sveglio sveglia letto pisolino",
        },
      },
      {
        id: "need-nourishment",
        getGlyph: () => BowlSteamIcon,
        label: { en: "Nourishment", es: "Alimento", it: "Nutrimento" },
        description: {
          en: "My body is asking for something to eat or drink.",
          es: "El cuerpo me pide algo de comer o de beber.",
          it: "Il corpo mi chiede qualcosa da mangiare o da bere.",
        },
        keywords: {
          en: "hungry thirsty food water meal",
          es: "hambre sed comida agua hambriento hambrienta",
          it: "fame sete cibo acqua affamato affamata",
        },
      },
      {
        id: "need-movement",
        getGlyph: () => PersonSimpleRunIcon,
        label: { en: "Movement", es: "Movimiento", it: "Movimento" },
        description: {
          en: "I have energy in me that needs somewhere to go.",
          es: "Tengo energía acumulada y necesito darle salida.",
          it: "Ho dentro un’energia che chiede di uscire.",
        },
        keywords: {
          en: "restless stiff fidgety exercise sport move",
          es: "inquieto inquieta ejercicio deporte moverme",
          it: "irrequieto irrequieta esercizio sport muovermi",
        },
      },
      {
        id: "need-quiet",
        getGlyph: () => FeatherIcon,
        label: { en: "Quiet", es: "Silencio", it: "Silenzio" },
        description: {
          en: "I need less noise, fewer screens and softer light.",
          es: "Necesito menos ruido, menos pantallas y luz suave.",
          it: "Mi servono meno rumore, meno schermi e luci basse.",
        },
        keywords: {
          en: "overstimulated overloaded loud noisy silence sensory",
          es: "saturado saturada aturdido aturdida bulla estímulos",
          it: "frastornato frastornata chiasso stimoli quiete",
        },
      },
      {
        id: "need-touch",
        getGlyph: () => HandHeartIcon,
        label: { en: "Touch", es: "Contacto físico", it: "Contatto fisico" },
        description: {
          en: "I’d like a hug or a hand to hold, on my own terms.",
          es: "Quiero un abrazo o una caricia, cuando yo lo decida.",
          it: "Vorrei un abbraccio o una carezza, con i miei tempi.",
        },
        keywords: {
          en: "cuddle held physical intimacy warmth",
          es: "abrazar mimos apapacho piel intimidad",
          it: "coccole abbracciare pelle intimità calore",
        },
      },
    ],
  },
  {
    id: "connection",
    hue: "rose",
    name: { en: "Connection", es: "Conexión", it: "Legami" },
    question: {
      en: "Who would I like to have near, and what would I say first?",
      es: "¿A quién me gustaría tener cerca y qué le diría primero?",
      it: "Chi vorrei avere accanto, e da dove comincerei a raccontare?",
    },
    cards: [
      {
        id: "need-to-be-heard",
        getGlyph: () => EarIcon,
        label: { en: "To be heard", es: "Que me escuchen", it: "Ascolto" },
        description: {
          en: "I want to speak and have someone really take it in.",
          es: "Quiero hablar y que me presten atención de verdad.",
          it: "Vorrei parlare e sentire che le mie parole arrivano.",
        },
        keywords: {
          en: "ignored unheard interrupted dismissed listen listened",
          es: "ignorado ignorada escuchado escuchada escuchar desahogarme",
          it: "ignorato ignorata ascoltato ascoltata ascoltare sfogarmi",
        },
      },
      {
        id: "need-support",
        getGlyph: () => LifebuoyIcon,
        label: { en: "Support", es: "Apoyo", it: "Sostegno" },
        description: {
          en: "This is a lot to carry, and I could use a hand.",
          es: "Cargo con mucho y me vendría bien una mano.",
          it: "Ho tanto sulle spalle e mi servirebbe una mano.",
        },
        keywords: {
          en: "help overwhelmed unsupported burdened backup",
          es: "ayuda agobiado agobiada sobrecargado sobrecargada respaldo",
          it: "aiuto supporto appoggio sopraffatto sopraffatta",
        },
      },
      {
        id: "need-to-be-understood",
        getGlyph: () => IntersectIcon,
        label: { en: "To be understood", es: "Comprensión", it: "Empatia" },
        description: {
          en: "I want someone to see how it looks from where I am.",
          es: "Quiero que alguien se ponga en mi lugar.",
          it: "Vorrei che qualcuno si mettesse nei miei panni.",
        },
        keywords: {
          en: "misunderstood misread understanding empathy",
          es: "incomprendido incomprendida entender entiendan empatía",
          it: "comprensione incompreso incompresa frainteso fraintesa capire",
        },
      },
      {
        id: "need-affection",
        getGlyph: () => HeartIcon,
        label: { en: "Affection", es: "Cariño", it: "Affetto" },
        description: {
          en: "I want to feel that I am dear to someone.",
          es: "Necesito sentir que alguien me quiere.",
          it: "Vorrei sentire che qualcuno mi vuole bene.",
        },
        keywords: {
          en: "love loved unloved unwanted tenderness closeness",
          es: "amor afecto ternura querido querida cercanía",
          it: "amore tenerezza amato amata vicinanza",
        },
      },
      {
        id: "need-company",
        getGlyph: () => UsersIcon,
        label: { en: "Company", es: "Compañía", it: "Compagnia" },
        description: {
          en: "I’d like someone nearby, even if we don’t talk.",
          es: "Me gustaría tener a alguien cerca, aunque no hablemos.",
          it: "Vorrei qualcuno accanto, anche senza parlare.",
        },
        keywords: {
          en: "lonely alone isolated abandoned friend presence",
          es: "solo sola soledad abandonado abandonada amistad",
          it: "solo sola solitudine abbandonato abbandonata amicizia",
        },
      },
      {
        id: "need-belonging",
        getGlyph: () => PuzzlePieceIcon,
        label: { en: "Belonging", es: "Pertenencia", it: "Appartenenza" },
        description: {
          en: "I want to feel there is a place for me among others.",
          es: "Quiero sentir que tengo un lugar entre los demás.",
          it: "Vorrei sentire che c’è posto per me tra gli altri.",
        },
        keywords: {
          en: "excluded left out outsider homesick community family",
          es: "excluido excluida marginado marginada comunidad familia encajar",
          it: "escluso esclusa comunità famiglia gruppo",
        },
      },
    ],
  },
  {
    id: "safety",
    hue: "iris",
    name: { en: "Safety", es: "Seguridad", it: "Sicurezza" },
    question: {
      en: "What would help me feel a little steadier right now?",
      es: "¿Qué me daría ahora un poco más de seguridad?",
      it: "Che cosa mi farebbe sentire un po’ più al sicuro, adesso?",
    },
    cards: [
      {
        id: "need-to-feel-safe",
        getGlyph: () => ShieldCheckIcon,
        label: { en: "To feel safe", es: "Sentirme a salvo", it: "Sentirmi al sicuro" },
        description: {
          en: "I need a place where I can let my guard down.",
          es: "Necesito un lugar donde pueda bajar la guardia.",
          it: "Mi serve un posto dove abbassare la guardia.",
        },
        keywords: {
          en: "safety unsafe scared afraid threatened protection danger",
          es: "seguridad seguro segura miedo amenazado amenazada protección peligro",
          it: "sicurezza paura minacciato minacciata protezione pericolo",
        },
      },
      {
        id: "need-calm",
        getGlyph: () => FlowerLotusIcon,
        label: { en: "Calm", es: "Calma", it: "Calma" },
        description: {
          en: "I want things to settle, around me and inside me.",
          es: "Quiero que baje la tensión, por fuera y por dentro.",
          it: "Vorrei meno tensione, intorno a me e dentro di me.",
        },
        keywords: {
          en: "peace anxious stressed tense conflict harmony",
          es: "paz tranquilidad ansioso ansiosa nervioso nerviosa estrés armonía",
          it: "pace tranquillità ansioso ansiosa agitato agitata stress armonia",
        },
      },
      {
        id: "need-clarity",
        getGlyph: () => LightbulbIcon,
        label: { en: "Clarity", es: "Claridad", it: "Chiarezza" },
        description: {
          en: "I need to know where I stand and what to expect.",
          es: "Necesito saber qué está pasando y qué esperar.",
          it: "Ho bisogno di sapere come stanno le cose.",
        },
        keywords: {
          en: "confused unsure uncertain doubt answers information",
          es: "confundido confundida dudas incertidumbre respuestas certeza",
          it: "confuso confusa dubbi incertezza risposte certezza",
        },
      },
      {
        id: "need-trust",
        getGlyph: () => HandshakeIcon,
        label: { en: "Trust", es: "Confianza", it: "Fiducia" },
        description: {
          en: "I need to be able to count on what I’m told.",
          es: "Necesito poder creer en lo que me dicen.",
          it: "Ho bisogno di poter credere a ciò che mi dicono.",
        },
        keywords: {
          en: "betrayed lied cheated jealous honesty loyalty reliable",
          es: "traicionado traicionada engañado engañada mentira celos sinceridad lealtad",
          it: "tradito tradita ingannato ingannata bugie gelosia sincerità lealtà",
        },
      },
      {
        id: "need-comfort",
        getGlyph: () => UmbrellaIcon,
        label: { en: "Comfort", es: "Consuelo", it: "Conforto" },
        description: {
          en: "I’m hurting, and I need gentleness more than answers.",
          es: "Me duele, y necesito ternura más que soluciones.",
          it: "Sto male, e mi serve dolcezza più che soluzioni.",
        },
        keywords: {
          en: "sad hurt upset crying reassurance soothing",
          es: "triste dolido dolida llorar alivio contención",
          it: "triste ferito ferita piangere consolazione rassicurazione",
        },
      },
      {
        id: "need-stability",
        getGlyph: () => HouseLineIcon,
        label: { en: "Stability", es: "Estabilidad", it: "Stabilità" },
        description: {
          en: "I need some things in my life to stay put.",
          es: "Necesito algo firme en mi vida, que no cambie cada día.",
          it: "Mi serve qualche punto fermo nella vita.",
        },
        keywords: {
          en: "security money home job routine change insecure",
          es: "dinero plata casa trabajo rutina inseguro insegura",
          it: "soldi casa lavoro routine precario precaria insicuro insicura",
        },
      },
    ],
  },
  {
    id: "respect",
    hue: "gold",
    name: { en: "Respect", es: "Respeto", it: "Rispetto" },
    question: {
      en: "How would I like to be treated, by others and by myself?",
      es: "¿Cómo quiero que me traten y cómo quiero tratarme yo?",
      it: "Come vorrei che mi trattassero, e come vorrei trattarmi io?",
    },
    cards: [
      {
        id: "need-acceptance",
        getGlyph: () => FlowerTulipIcon,
        label: { en: "Acceptance", es: "Aceptación", it: "Accettazione" },
        description: {
          en: "I want to be welcome as I am, flaws and all.",
          es: "Quiero que me quieran tal como soy, con mis defectos.",
          it: "Vorrei andare bene così come sono, difetti compresi.",
        },
        keywords: {
          en: "judged rejected criticised criticized ashamed enough",
          es: "juzgado juzgada rechazado rechazada criticado criticada vergüenza",
          it: "giudicato giudicata rifiutato rifiutata criticato criticata vergogna",
        },
      },
      {
        id: "need-appreciation",
        getGlyph: () => StarIcon,
        label: { en: "Appreciation", es: "Que me valoren", it: "Stima" },
        description: {
          en: "I want my effort to be noticed.",
          es: "Quiero que se reconozca mi esfuerzo.",
          it: "Vorrei che il mio impegno venisse riconosciuto.",
        },
        keywords: {
          en: "unappreciated taken for granted invisible recognition valued thanks",
          es: "reconocimiento aprecio valorado valorada invisible gracias",
          it: "riconoscimento apprezzamento apprezzato apprezzata invisibile grazie",
        },
      },
      {
        id: "need-boundaries",
        getGlyph: () => HandPalmIcon,
        label: { en: "Boundaries", es: "Límites", it: "Confini" },
        description: {
          en: "I need my “no” to be respected.",
          es: "Necesito que se respete cuando digo que no.",
          it: "Ho bisogno che il mio no venga rispettato.",
        },
        keywords: {
          en: "limits pressured used pushed consent privacy",
          es: "presionado presionada utilizado utilizada consentimiento privacidad",
          it: "limiti paletti usato usata invadenza consenso privacy",
        },
      },
      {
        id: "need-fairness",
        getGlyph: () => ScalesIcon,
        label: { en: "Fairness", es: "Justicia", it: "Equità" },
        description: {
          en: "I want the load and the rules to be the same for all.",
          es: "Quiero un reparto justo y las mismas reglas para todos.",
          it: "Vorrei carichi ben divisi e regole uguali per tutti.",
        },
        keywords: {
          en: "unfair blamed justice equality chores share",
          es: "injusto injusticia culpado culpada igualdad equidad tareas",
          it: "ingiusto ingiustizia giustizia incolpato incolpata parità faccende",
        },
      },
      {
        id: "need-dignity",
        getGlyph: () => CrownSimpleIcon,
        label: { en: "Dignity", es: "Dignidad", it: "Dignità" },
        description: {
          en: "I need to be treated decently, even in an argument.",
          es: "Necesito un buen trato, incluso en una discusión.",
          it: "Ho bisogno di rispetto, anche quando si litiga.",
        },
        keywords: {
          en: "respect disrespected humiliated insulted belittled mocked",
          es: "respeto humillado humillada insultado insultada desprecio burla",
          it: "umiliato umiliata offeso offesa sminuito sminuita disprezzo",
        },
      },
      {
        id: "need-to-matter",
        getGlyph: () => UserCircleCheckIcon,
        label: { en: "To matter", es: "Que me tengan en cuenta", it: "Avere importanza" },
        description: {
          en: "I want my wishes to be taken into account too.",
          es: "Quiero que mis deseos también importen.",
          it: "Vorrei che contassero anche i miei desideri.",
        },
        keywords: {
          en: "overlooked forgotten neglected unimportant consideration priority seen",
          es: "olvidado olvidada ninguneado ninguneada consideración prioridad atención",
          it: "trascurato trascurata dimenticato dimenticata considerazione priorità attenzione",
        },
      },
    ],
  },
  {
    id: "freedom",
    hue: "aqua",
    name: { en: "Freedom", es: "Libertad", it: "Libertà" },
    question: {
      en: "What would I choose if it were only up to me?",
      es: "¿Qué elegiría si solo dependiera de mí?",
      it: "Che cosa sceglierei, se dipendesse solo da me?",
    },
    cards: [
      {
        id: "need-space",
        getGlyph: () => BirdIcon,
        label: { en: "Space", es: "Espacio", it: "Spazio" },
        description: {
          en: "I need a while with nobody asking anything of me.",
          es: "Necesito un rato sin que nadie me pida nada.",
          it: "Mi serve un momento in cui nessuno mi chieda niente.",
        },
        keywords: {
          en: "smothered crowded suffocated alone solitude distance",
          es: "asfixiado asfixiada agobio distancia aire solas",
          it: "soffocato soffocata oppresso oppressa distanza aria",
        },
      },
      {
        id: "need-time",
        getGlyph: () => ClockIcon,
        label: { en: "Time", es: "Tiempo", it: "Tempo" },
        description: {
          en: "I need to go at my own pace, without being rushed.",
          es: "Necesito ir a mi ritmo, sin prisa.",
          it: "Ho bisogno di andare al mio ritmo, senza fretta.",
        },
        keywords: {
          en: "hurried pressure deadline busy slow patience",
          es: "apuro apurado apurada presión plazos despacio paciencia",
          it: "pressione scadenze corsa lentezza pazienza",
        },
      },
      {
        id: "need-choice",
        getGlyph: () => ArrowsSplitIcon,
        label: { en: "Choice", es: "Poder elegir", it: "Poter scegliere" },
        description: {
          en: "I want a say in what happens in my life.",
          es: "Quiero tomar mis propias decisiones.",
          it: "Vorrei decidere io della mia vita.",
        },
        keywords: {
          en: "controlled trapped forced powerless autonomy independence decide",
          es: "controlado controlada atrapado atrapada obligado obligada autonomía independencia",
          it: "controllato controllata costretto costretta trappola autonomia indipendenza scelta",
        },
      },
      {
        id: "need-to-be-myself",
        getGlyph: () => FingerprintIcon,
        label: { en: "To be myself", es: "Ser yo", it: "Essere come sono" },
        description: {
          en: "I want to show what I think and feel, without pretending.",
          es: "Quiero mostrar lo que pienso y siento, sin fingir.",
          it: "Vorrei mostrare ciò che penso e sento, senza fingere.",
        },
        keywords: {
          en: "fake mask hiding silenced authenticity identity expression",
          es: "máscara callado callada autenticidad identidad expresarme",
          it: "maschera zittito zittita autenticità identità esprimermi",
        },
      },
      {
        id: "need-play",
        getGlyph: () => PinwheelIcon,
        label: { en: "Play", es: "Diversión", it: "Leggerezza" },
        description: {
          en: "I want to laugh and do something just for fun.",
          es: "Quiero reírme y hacer algo solo por gusto.",
          it: "Ho voglia di ridere e di fare qualcosa per puro piacere.",
        },
        keywords: {
          en: "joy lightness humour humor pleasure serious",
          es: "juego jugar alegría humor placer risa disfrutar",
          it: "gioco giocare divertimento allegria svago umorismo",
        },
      },
      {
        id: "need-change",
        getGlyph: () => ButterflyIcon,
        label: { en: "Change", es: "Cambio", it: "Novità" },
        description: {
          en: "I need something different from the usual.",
          es: "Necesito algo distinto de lo de siempre.",
          it: "Mi serve qualcosa di diverso dal solito.",
        },
        keywords: {
          en: "bored stuck rut variety adventure new",
          es: "aburrido aburrida estancado estancada rutina variedad aventura",
          it: "cambiamento annoiato annoiata bloccato bloccata routine avventura",
        },
      },
    ],
  },
  {
    id: "meaning",
    hue: "lilac",
    name: { en: "Meaning", es: "Sentido", it: "Senso" },
    question: {
      en: "What does this tell me about what matters to me?",
      es: "¿Qué me dice esto sobre lo que de verdad me importa?",
      it: "Che cosa mi dice tutto questo su ciò che conta per me?",
    },
    cards: [
      {
        id: "need-hope",
        getGlyph: () => SunHorizonIcon,
        label: { en: "Hope", es: "Esperanza", it: "Speranza" },
        description: {
          en: "I need a reason to believe things can get better.",
          es: "Necesito un motivo para creer que esto puede mejorar.",
          it: "Mi serve un motivo per credere che può andare meglio.",
        },
        keywords: {
          en: "hopeless discouraged despair future faith",
          es: "desanimado desanimada desesperado desesperada futuro fe ilusión",
          it: "scoraggiato scoraggiata disperato disperata futuro fede",
        },
      },
      {
        id: "need-purpose",
        getGlyph: () => CompassIcon,
        label: { en: "Purpose", es: "Propósito", it: "Uno scopo" },
        description: {
          en: "I want to know what my effort is for.",
          es: "Quiero saber para qué hago lo que hago.",
          it: "Vorrei sapere dove porta quello che faccio.",
        },
        keywords: {
          en: "lost empty pointless aimless direction meaning values",
          es: "perdido perdida vacío vacía rumbo sentido valores",
          it: "perso persa vuoto vuota direzione senso valori",
        },
      },
      {
        id: "need-to-feel-capable",
        getGlyph: () => MedalIcon,
        label: { en: "To feel capable", es: "Sentirme capaz", it: "Sentirmi capace" },
        description: {
          en: "I want to see that I can handle things.",
          es: "Quiero comprobar que las cosas pueden salirme bien.",
          it: "Ho bisogno di vedere che so cavarmela.",
        },
        keywords: {
          en: "useless failure inadequate helpless confidence competence",
          es: "inútil fracaso fracasado fracasada impotencia autoestima logro",
          it: "inutile fallimento inadeguato inadeguata impotente autostima",
        },
      },
      {
        id: "need-to-grieve",
        getGlyph: () => CloudRainIcon,
        label: { en: "To grieve", es: "Vivir el duelo", it: "Vivere la perdita" },
        description: {
          en: "I need room to miss what I have lost.",
          es: "Necesito darme permiso para llorar lo que perdí.",
          it: "Ho bisogno di poter piangere ciò che non c’è più.",
        },
        keywords: {
          en: "grief loss mourning bereaved death breakup goodbye",
          es: "pérdida luto muerte ruptura despedida extrañar",
          it: "lutto morte separazione addio mancanza nostalgia",
        },
      },
      {
        id: "need-growth",
        getGlyph: () => PlantIcon,
        label: { en: "Growth", es: "Crecer", it: "Crescita" },
        description: {
          en: "I want to learn and find out what else I can be.",
          es: "Quiero aprender y descubrir qué más hay en mí.",
          it: "Vorrei imparare e scoprire che altro c’è in me.",
        },
        keywords: {
          en: "stagnant curious challenge develop progress creativity",
          es: "crecimiento curiosidad reto desafío avanzar creatividad",
          it: "crescere curiosità sfida migliorare creatività",
        },
      },
      {
        id: "need-to-contribute",
        getGlyph: () => GiftIcon,
        label: { en: "To contribute", es: "Aportar", it: "Essere utile" },
        description: {
          en: "I want what I do to be good for someone.",
          es: "Quiero que lo que hago le sirva a alguien.",
          it: "Vorrei che ciò che faccio servisse a qualcuno.",
        },
        keywords: {
          en: "useful needed give help care difference",
          es: "contribuir útil dar ayudar cuidar",
          it: "contribuire contributo dare aiutare cura",
        },
      },
    ],
  },
];
