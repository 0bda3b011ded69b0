import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { BellSimpleZIcon } from "phosphor-react-native/src/icons/BellSimpleZ";
import { BirdIcon } from "phosphor-react-native/src/icons/Bird";
import { BookOpenIcon } from "phosphor-react-native/src/icons/BookOpen";
import { BroomIcon } from "phosphor-react-native/src/icons/Broom";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import { CouchIcon } from "phosphor-react-native/src/icons/Couch";
import { EarIcon } from "phosphor-react-native/src/icons/Ear";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { FootprintsIcon } from "phosphor-react-native/src/icons/Footprints";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import { HandshakeIcon } from "phosphor-react-native/src/icons/Handshake";
import { HeadphonesIcon } from "phosphor-react-native/src/icons/Headphones";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars";
import { MountainsIcon } from "phosphor-react-native/src/icons/Mountains";
import { MusicNotesIcon } from "phosphor-react-native/src/icons/MusicNotes";
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import { PauseCircleIcon } from "phosphor-react-native/src/icons/PauseCircle";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { PencilLineIcon } from "phosphor-react-native/src/icons/PencilLine";
import { PersonSimpleTaiChiIcon } from "phosphor-react-native/src/icons/PersonSimpleTaiChi";
import { PersonSimpleWalkIcon } from "phosphor-react-native/src/icons/PersonSimpleWalk";
import { PottedPlantIcon } from "phosphor-react-native/src/icons/PottedPlant";
import { ShapesIcon } from "phosphor-react-native/src/icons/Shapes";
import { ShootingStarIcon } from "phosphor-react-native/src/icons/ShootingStar";
import { ShowerIcon } from "phosphor-react-native/src/icons/Shower";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";

import type { CardGroupDefinition } from "@/content/card";

export const RESOURCE_GROUPS: CardGroupDefinition[] = [
  {
    id: "body",
    hue: "coral",
    name: { en: "Body", es: "Cuerpo", it: "Corpo" },
    question: {
      en: "What would make my body a little more comfortable?",
      es: "¿Qué le sentaría bien ahora a mi cuerpo?",
      it: "Che cosa darebbe un po’ di sollievo al mio corpo?",
    },
    cards: [
      {
        id: "resource-slow-breaths",
        getGlyph: () => WindIcon,
        label: { en: "Five slow breaths", es: "Respirar despacio", it: "Cinque respiri lenti" },
        description: {
          en: "I breathe in gently and let the air out more slowly.",
          es: "Tomo aire y lo suelto poco a poco, cinco veces.",
          it: "Inspiro piano e lascio uscire l’aria ancora più piano.",
        },
        keywords: {
          en: "breathing anxious panic calm exhale night",
          es: "respiración ansiedad ansioso ansiosa pánico calma noche",
          it: "respirare respirazione ansia ansioso ansiosa panico calma notte",
        },
      },
      {
        id: "resource-hand-on-heart",
        getGlyph: () => HandHeartIcon,
        label: { en: "Hand on my heart", es: "Mano en el corazón", it: "Una mano sul cuore" },
        description: {
          en: "I rest my palm on my chest and notice its warmth.",
          es: "Apoyo la palma en el pecho y noto su calor.",
          it: "Appoggio il palmo sul petto e ne sento il calore.",
        },
        keywords: {
          en: "soothe comfort hug touch lonely night",
          es: "consuelo calmarme abrazo contacto soledad noche",
          it: "conforto calmarmi abbraccio contatto solitudine notte",
        },
      },
      {
        id: "resource-warm-drink",
        getGlyph: () => CoffeeIcon,
        label: { en: "A warm drink", es: "Una infusión", it: "Una tisana" },
        description: {
          en: "I hold the cup in both hands and take small sips.",
          es: "Rodeo la taza con las manos y bebo a sorbos.",
          it: "Tengo la tazza tra le mani e bevo a piccoli sorsi.",
        },
        keywords: {
          en: "tea herbal mug cosy cozy comfort night",
          es: "té bebida caliente manzanilla tisana aromática noche",
          it: "tè bevanda calda camomilla infuso notte",
        },
      },
      {
        id: "resource-gentle-stretch",
        getGlyph: () => PersonSimpleTaiChiIcon,
        label: { en: "A gentle stretch", es: "Estirarme un poco", it: "Stiracchiarmi" },
        description: {
          en: "I roll my shoulders and move only as far as feels good.",
          es: "Suelto los hombros y me muevo sin forzar.",
          it: "Sciolgo le spalle e mi muovo senza forzare.",
        },
        keywords: {
          en: "tense stiff restless yoga loosen night",
          es: "tenso tensa tensión estiramiento yoga noche",
          it: "teso tesa tensione stretching allungarmi yoga notte",
        },
      },
      {
        id: "resource-get-cosy",
        getGlyph: () => BedIcon,
        label: { en: "Under a blanket", es: "Bajo una manta", it: "Sotto una coperta" },
        description: {
          en: "I dim the light and curl up, even if sleep doesn’t come.",
          es: "Me acurruco con poca luz, aunque no me duerma.",
          it: "Abbasso la luce e mi rannicchio, anche senza dormire.",
        },
        keywords: {
          en: "rest tired exhausted bed insomnia nap night",
          es: "descansar cansado cansada cama insomnio cobija frazada noche",
          it: "riposare stanco stanca letto insonnia sonno notte",
        },
      },
      {
        id: "resource-warm-shower",
        getGlyph: () => ShowerIcon,
        label: { en: "A warm shower", es: "Una ducha tibia", it: "Una doccia tiepida" },
        description: {
          en: "I let the water run over my shoulders for a while.",
          es: "Dejo que el agua me caiga un rato sobre los hombros.",
          it: "Lascio scorrere un po’ l’acqua sulle spalle.",
        },
        keywords: {
          en: "wash refresh relax reset night",
          es: "baño regadera lavarme relajarme noche",
          it: "lavarmi rinfrescarmi rilassarmi notte",
        },
      },
    ],
  },
  {
    id: "people",
    hue: "rose",
    name: { en: "People", es: "Personas", it: "Persone" },
    question: {
      en: "Who do I feel most at ease with?",
      es: "¿Con quién me siento más a gusto?",
      it: "Con chi mi sento più a mio agio?",
    },
    cards: [
      {
        id: "resource-talk-it-through",
        getGlyph: () => ChatsCircleIcon,
        label: { en: "Talk it through", es: "Hablarlo con alguien", it: "Parlarne" },
        description: {
          en: "I tell someone I trust what is going on.",
          es: "Le cuento lo que me pasa a una persona de confianza.",
          it: "Racconto a una persona fidata che cosa mi succede.",
        },
        keywords: {
          en: "call phone friend vent conversation together",
          es: "llamar teléfono amigo amiga desahogarme platicar charlar conversar",
          it: "chiamare telefonare amico amica sfogarmi confidarmi insieme",
        },
      },
      {
        id: "resource-send-a-message",
        getGlyph: () => PaperPlaneTiltIcon,
        label: { en: "Send a message", es: "Mandar un mensaje", it: "Mandare un messaggio" },
        description: {
          en: "I write “Hard day, can we talk?” to someone kind.",
          es: "Le escribo a alguien: «Mal día, ¿hablamos?».",
          it: "Scrivo a qualcuno: «Giornata dura, ci sentiamo?».",
        },
        keywords: {
          en: "text friend lonely alone reach out night",
          es: "chat amigo amiga solo sola soledad noche",
          it: "chat amico amica solo sola solitudine notte",
        },
      },
      {
        id: "resource-ask-for-help",
        getGlyph: () => LifebuoyIcon,
        label: { en: "Ask for help", es: "Pedir ayuda", it: "Chiedere aiuto" },
        description: {
          en: "I turn to someone close, or call a support line.",
          es: "Acudo a alguien cercano o llamo a una línea de apoyo.",
          it: "Mi rivolgo a una persona cara o a una linea di ascolto.",
        },
        keywords: {
          en: "helpline crisis therapist counsellor counselor doctor professional night",
          es: "crisis teléfono terapia psicólogo psicóloga médico profesional noche",
          it: "crisi telefono terapia psicologo psicologa medico supporto notte",
        },
      },
      {
        id: "resource-take-turns-listening",
        getGlyph: () => EarIcon,
        label: { en: "Take turns listening", es: "Escucharnos por turnos", it: "Ascoltarci a turno" },
        description: {
          en: "We each get three minutes, with no interruptions.",
          es: "Nos damos tres minutos por persona, sin interrumpir.",
          it: "Parliamo tre minuti a testa, senza interromperci.",
        },
        keywords: {
          en: "couple partner family argument conflict together",
          es: "pareja familia discusión pelea conflicto escuchar",
          it: "coppia famiglia litigio conflitto ascolto insieme",
        },
      },
      {
        id: "resource-agree-on-a-pause",
        getGlyph: () => PauseCircleIcon,
        label: { en: "Agree on a pause", es: "Acordar una pausa", it: "Concordare una pausa" },
        description: {
          en: "We stop for now and pick a time to talk again.",
          es: "Paramos por ahora y decidimos cuándo volver a hablar.",
          it: "Ci fermiamo e decidiamo quando riparlarne.",
        },
        keywords: {
          en: "timeout break angry fight argument couple together",
          es: "enojo enfado bronca pelea discusión pareja tregua",
          it: "rabbia arrabbiato arrabbiata litigio coppia tregua insieme",
        },
      },
      {
        id: "resource-sit-together",
        getGlyph: () => CouchIcon,
        label: { en: "Sit together", es: "Hacernos compañía", it: "Farci compagnia" },
        description: {
          en: "We stay close, with a hug if we feel like it.",
          es: "Nos quedamos cerca, con un abrazo si queremos.",
          it: "Restiamo fianco a fianco, con un abbraccio se ci va.",
        },
        keywords: {
          en: "company silence cuddle hold hands couple family",
          es: "juntos juntas silencio abrazar pareja familia",
          it: "insieme silenzio coccole vicinanza coppia famiglia",
        },
      },
    ],
  },
  {
    id: "mind",
    hue: "lilac",
    name: { en: "Mind", es: "Mente", it: "Mente" },
    question: {
      en: "What would give my thoughts a little more room?",
      es: "¿Qué me ayudaría a despejar un poco la cabeza?",
      it: "Che cosa mi aiuterebbe a liberare un po’ la testa?",
    },
    cards: [
      {
        id: "resource-name-five-things",
        getGlyph: () => EyeIcon,
        label: { en: "Name five things", es: "Nombrar cinco cosas", it: "Notare cinque cose" },
        description: {
          en: "I look around and say what I see, slowly.",
          es: "Miro a mi alrededor y digo despacio lo que veo.",
          it: "Mi guardo intorno e dico piano quello che vedo.",
        },
        keywords: {
          en: "grounding senses present panic anxious numb night",
          es: "presente sentidos anclaje pánico ansiedad noche",
          it: "presente sensi radicamento panico ansia notte",
        },
      },
      {
        id: "resource-leave-it-for-tomorrow",
        getGlyph: () => MoonStarsIcon,
        label: { en: "Leave it for tomorrow", es: "Dejarlo para mañana", it: "Rimandare a domani" },
        description: {
          en: "I jot the worry down and come back to it in daylight.",
          es: "Anoto lo que me preocupa y lo retomo de día.",
          it: "Annoto ciò che mi preoccupa e ci torno di giorno.",
        },
        keywords: {
          en: "overthinking worried ruminating insomnia sleep postpone night",
          es: "preocupado preocupada vueltas rumiar insomnio dormir noche",
          it: "preoccupato preoccupata rimuginare pensieri insonnia dormire notte",
        },
      },
      {
        id: "resource-words-for-a-friend",
        getGlyph: () => HeartIcon,
        label: { en: "Be my own friend", es: "Hablarme con cariño", it: "Parlarmi con dolcezza" },
        description: {
          en: "I tell myself what I’d say to someone I love.",
          es: "Me digo lo que le diría a alguien que quiero.",
          it: "Mi dico quello che direi a una persona cara.",
        },
        keywords: {
          en: "self-compassion kindness critic guilty ashamed night",
          es: "autocompasión amabilidad autocrítica culpa vergüenza noche",
          it: "gentilezza autocritica colpa vergogna notte",
        },
      },
      {
        id: "resource-check-the-facts",
        getGlyph: () => MagnifyingGlassIcon,
        label: { en: "Check the facts", es: "Revisar los hechos", it: "Tornare ai fatti" },
        description: {
          en: "I sort what I know from what I’m guessing.",
          es: "Separo lo que sé de lo que estoy suponiendo.",
          it: "Separo quello che so da quello che immagino.",
        },
        keywords: {
          en: "perspective assumptions doubt jealous confused thoughts night",
          es: "perspectiva suposiciones dudas celos confusión pensamientos noche",
          it: "prospettiva supposizioni dubbi gelosia confusione pensieri notte",
        },
      },
      {
        id: "resource-picture-a-calm-place",
        getGlyph: () => MountainsIcon,
        label: { en: "Picture a calm place", es: "Imaginar un refugio", it: "Immaginare un rifugio" },
        description: {
          en: "I imagine its light, its sounds and its smells.",
          es: "Pienso en un lugar tranquilo: su luz, su olor, sus sonidos.",
          it: "Penso a un posto tranquillo: la luce, i suoni, i profumi.",
        },
        keywords: {
          en: "visualise visualize safe memory meditate relax night",
          es: "visualizar calma seguro recuerdo meditar relajarme noche",
          it: "visualizzare calma sicuro ricordo meditare rilassarmi notte",
        },
      },
      {
        id: "resource-familiar-story",
        getGlyph: () => BookOpenIcon,
        label: { en: "A familiar story", es: "Una historia conocida", it: "Una storia che conosco" },
        description: {
          en: "I go back to a book or a show that feels like home.",
          es: "Vuelvo a un libro o una serie que me reconforta.",
          it: "Torno a un libro o a una serie che sa di casa.",
        },
        keywords: {
          en: "read film movie series podcast distraction night",
          es: "leer película cuento podcast distraerme noche",
          it: "leggere film racconto podcast distrarmi notte",
        },
      },
    ],
  },
  {
    id: "creativity",
    hue: "gold",
    name: { en: "Creativity", es: "Creatividad", it: "Creatività" },
    question: {
      en: "If this had a colour or a sound, what would it be?",
      es: "Si esto tuviera un color o un sonido, ¿cuál sería?",
      it: "Se tutto questo avesse un colore o un suono, quale sarebbe?",
    },
    cards: [
      {
        id: "resource-write-it-out",
        getGlyph: () => PencilLineIcon,
        label: { en: "Write it out", es: "Escribir lo que siento", it: "Scrivere di getto" },
        description: {
          en: "I fill a page with whatever comes, without fixing it.",
          es: "Lleno una página con lo que salga, sin corregir.",
          it: "Riempio una pagina con quello che viene, senza correggere.",
        },
        keywords: {
          en: "journal diary vent thoughts words night",
          es: "diario cuaderno desahogarme pensamientos noche",
          it: "diario quaderno sfogarmi pensieri notte",
        },
      },
      {
        id: "resource-play-a-song",
        getGlyph: () => HeadphonesIcon,
        label: { en: "Put on a song", es: "Poner una canción", it: "Mettere una canzone" },
        description: {
          en: "I choose music that keeps me company, and just listen.",
          es: "Elijo música que me acompañe y me dedico a escuchar.",
          it: "Scelgo musica che mi tenga compagnia e ascolto.",
        },
        keywords: {
          en: "playlist album sound sad cry night",
          es: "lista disco triste llorar noche",
          it: "playlist disco brano triste piangere notte",
        },
      },
      {
        id: "resource-doodle",
        getGlyph: () => PaletteIcon,
        label: { en: "Doodle", es: "Hacer garabatos", it: "Fare scarabocchi" },
        description: {
          en: "I give this feeling a shape and a colour on paper.",
          es: "Le doy forma y color a lo que siento, en un papel.",
          it: "Prendo un foglio e do forma e colore a ciò che sento.",
        },
        keywords: {
          en: "draw paint scribble art color night",
          es: "dibujar pintar colorear arte noche",
          it: "disegnare dipingere colorare arte notte",
        },
      },
      {
        id: "resource-unsent-reply",
        getGlyph: () => EnvelopeSimpleIcon,
        label: { en: "A reply I won’t send", es: "Una respuesta sin enviar", it: "Una risposta mai inviata" },
        description: {
          en: "I put on paper what I couldn’t say in that conversation.",
          es: "Escribo lo que no pude decir en esa conversación.",
          it: "Scrivo quello che in quella discussione non ho detto.",
        },
        keywords: {
          en: "letter write angry hurt resentment unsaid night",
          es: "carta escribir enojo enfado bronca rencor dolido dolida noche",
          it: "lettera sfogarmi scrivere rabbia rancore ferito ferita notte",
        },
      },
      {
        id: "resource-sing-or-dance",
        getGlyph: () => MusicNotesIcon,
        label: { en: "Sing or dance", es: "Cantar o bailar", it: "Cantare o ballare" },
        description: {
          en: "I follow a tune with my voice or my feet, however I like.",
          es: "Sigo una melodía con la voz o los pies, como me salga.",
          it: "Seguo una melodia con la voce o i piedi, come viene.",
        },
        keywords: {
          en: "hum music move shake fun energy together",
          es: "tararear música moverme diversión energía",
          it: "canticchiare musica muovermi divertimento energia insieme",
        },
      },
      {
        id: "resource-make-something-together",
        getGlyph: () => ShapesIcon,
        label: { en: "Make something together", es: "Crear algo en equipo", it: "Creare qualcosa insieme" },
        description: {
          en: "We cook, build or draw with whatever is at hand.",
          es: "Cocinamos, construimos o dibujamos con lo que haya a mano.",
          it: "Cuciniamo, costruiamo o disegniamo con quello che c’è.",
        },
        keywords: {
          en: "craft bake play family children couple",
          es: "manualidades juntos juntas jugar familia niños pareja",
          it: "lavoretti giocare famiglia bambini coppia",
        },
      },
    ],
  },
  {
    id: "nature",
    hue: "mint",
    name: { en: "Nature", es: "Naturaleza", it: "Natura" },
    question: {
      en: "What bit of nature is within my reach right now?",
      es: "¿Qué pedacito de naturaleza tengo cerca ahora?",
      it: "Quale angolo di natura ho vicino, adesso?",
    },
    cards: [
      {
        id: "resource-short-walk",
        getGlyph: () => PersonSimpleWalkIcon,
        label: { en: "A short walk", es: "Un paseo corto", it: "Fare due passi" },
        description: {
          en: "I go out for ten easy minutes, somewhere I feel safe.",
          es: "Camino diez minutos, sin prisa, por un lugar seguro.",
          it: "Esco dieci minuti, senza fretta, in un posto sicuro.",
        },
        keywords: {
          en: "stroll outside fresh air move restless together",
          es: "caminar caminata pasear salir aire vuelta",
          it: "passeggiata camminare uscire aria giro insieme",
        },
      },
      {
        id: "resource-look-at-the-sky",
        getGlyph: () => ShootingStarIcon,
        label: { en: "Look at the sky", es: "Mirar el cielo", it: "Guardare il cielo" },
        description: {
          en: "I follow a cloud or look for a star from where I am.",
          es: "Sigo una nube o busco una estrella desde donde estoy.",
          it: "Seguo una nuvola o cerco una stella da dove sono.",
        },
        keywords: {
          en: "moon stars window perspective night",
          es: "luna estrellas ventana perspectiva noche",
          it: "luna stelle finestra prospettiva notte",
        },
      },
      {
        id: "resource-sounds-of-nature",
        getGlyph: () => BirdIcon,
        label: { en: "Sounds of nature", es: "Escuchar la naturaleza", it: "Suoni della natura" },
        description: {
          en: "I listen to rain, waves or birds, real or recorded.",
          es: "Oigo lluvia, olas o pájaros, aunque sea en una grabación.",
          it: "Ascolto pioggia, onde o uccellini, anche registrati.",
        },
        keywords: {
          en: "sea forest noise relax sleep night",
          es: "sonidos mar bosque relajarme dormir noche",
          it: "mare bosco rumore rilassarmi dormire notte",
        },
      },
      {
        id: "resource-time-with-an-animal",
        getGlyph: () => PawPrintIcon,
        label: { en: "Time with an animal", es: "Un rato con un animal", it: "Stare con un animale" },
        description: {
          en: "I stroke a pet, or watch the birds go about their day.",
          es: "Acaricio a un perro o a un gato, o miro los pájaros.",
          it: "Accarezzo un cane o un gatto, o guardo gli uccellini.",
        },
        keywords: {
          en: "dog cat company lonely cuddle",
          es: "mascota compañía soledad mimos",
          it: "cucciolo compagnia solitudine coccole",
        },
      },
      {
        id: "resource-daylight",
        getGlyph: () => SunIcon,
        label: { en: "A little daylight", es: "Un poco de sol", it: "Un po’ di sole" },
        description: {
          en: "I find a bright spot and feel the sun on my face.",
          es: "Busco un rincón con luz y la siento en la cara.",
          it: "Cerco un angolo luminoso e mi lascio scaldare il viso.",
        },
        keywords: {
          en: "morning sunshine outside park warmth low",
          es: "mañana día salir parque calor desánimo",
          it: "mattina giorno uscire parco calore giù",
        },
      },
      {
        id: "resource-tend-a-plant",
        getGlyph: () => PottedPlantIcon,
        label: { en: "Tend a plant", es: "Cuidar una planta", it: "Curare una pianta" },
        description: {
          en: "I water it, touch the soil and look for new leaves.",
          es: "La riego, toco la tierra y busco hojas nuevas.",
          it: "La annaffio, tocco la terra e cerco foglie nuove.",
        },
        keywords: {
          en: "garden flowers green care grow night",
          es: "jardín flores maceta verde regar noche",
          it: "giardino fiori vaso verde orto notte",
        },
      },
    ],
  },
  {
    id: "action",
    hue: "aqua",
    name: { en: "Action", es: "Acción", it: "Azione" },
    question: {
      en: "What small part of this is up to me?",
      es: "¿Qué pequeña parte de esto depende de mí?",
      it: "Quale piccola parte di tutto questo dipende da me?",
    },
    cards: [
      {
        id: "resource-one-small-step",
        getGlyph: () => FootprintsIcon,
        label: { en: "One small step", es: "Un paso pequeño", it: "Un piccolo passo" },
        description: {
          en: "I pick something that takes two minutes, and start there.",
          es: "Elijo algo que lleve dos minutos y empiezo por ahí.",
          it: "Scelgo una cosa da due minuti e comincio da lì.",
        },
        keywords: {
          en: "stuck overwhelmed procrastinating begin task night",
          es: "bloqueado bloqueada agobio procrastinar empezar tarea noche",
          it: "bloccato bloccata procrastinare iniziare compito notte",
        },
      },
      {
        id: "resource-screen-break",
        getGlyph: () => BellSimpleZIcon,
        label: { en: "A screen break", es: "Un rato sin pantallas", it: "Pausa dagli schermi" },
        description: {
          en: "I mute my notifications for half an hour.",
          es: "Silencio las notificaciones durante media hora.",
          it: "Silenzio le notifiche per mezz’ora.",
        },
        keywords: {
          en: "phone scrolling social media news unplug night",
          es: "móvil celular teléfono redes noticias desconectar noche",
          it: "telefono cellulare social notizie staccare notte",
        },
      },
      {
        id: "resource-short-list",
        getGlyph: () => ListChecksIcon,
        label: { en: "A short list", es: "Una lista corta", it: "Una lista breve" },
        description: {
          en: "I note three things to do and let the rest wait.",
          es: "Anoto tres cosas por hacer y dejo que el resto espere.",
          it: "Segno tre cose da fare e lascio aspettare il resto.",
        },
        keywords: {
          en: "plan priorities organise organize busy overwhelmed night",
          es: "plan prioridades organizar tareas agobio noche",
          it: "piano priorità organizzare impegni elenco notte",
        },
      },
      {
        id: "resource-tidy-one-corner",
        getGlyph: () => BroomIcon,
        label: { en: "Tidy one corner", es: "Ordenar un rincón", it: "Riordinare un angolo" },
        description: {
          en: "I clear one table or one shelf, and that’s enough.",
          es: "Despejo una mesa o un estante, y con eso basta.",
          it: "Libero un tavolo o un ripiano, e per oggi basta.",
        },
        keywords: {
          en: "clean mess clutter order home night",
          es: "limpiar desorden caos casa noche",
          it: "pulire disordine caos casa notte",
        },
      },
      {
        id: "resource-say-no",
        getGlyph: () => HandPalmIcon,
        label: { en: "Say no to one thing", es: "Decir que no a algo", it: "Dire di no a una cosa" },
        description: {
          en: "I turn down or put off something I have no room for.",
          es: "Rechazo o pospongo un compromiso que me supera.",
          it: "Rifiuto o rimando un impegno che ora è di troppo.",
        },
        keywords: {
          en: "boundaries limits cancel decline delegate pressure",
          es: "límites cancelar negarme delegar presión",
          it: "confini limiti paletti disdire delegare pressione",
        },
      },
      {
        id: "resource-make-one-agreement",
        getGlyph: () => HandshakeIcon,
        label: { en: "Make one agreement", es: "Llegar a un acuerdo", it: "Trovare un accordo" },
        description: {
          en: "We choose a small change to try for a week.",
          es: "Elegimos un cambio pequeño y lo probamos una semana.",
          it: "Scegliamo una piccola cosa da cambiare per una settimana.",
        },
        keywords: {
          en: "deal compromise plan chores couple family together",
          es: "trato pacto plan tareas pareja familia juntos juntas",
          it: "patto compromesso piano faccende coppia famiglia insieme",
        },
      },
    ],
  },
];
