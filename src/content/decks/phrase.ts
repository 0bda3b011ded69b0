import type { CardGroupDefinition } from "@/content/card";

export const PHRASE_GROUPS: CardGroupDefinition[] = [
  {
    id: "patience",
    hue: "iris",
    name: { en: "Patience", es: "Paciencia", it: "Pazienza" },
    question: {
      en: "What can wait until I have more strength?",
      es: "¿Qué puede esperar hasta que tenga más fuerzas?",
      it: "Che cosa può aspettare che mi tornino le forze?",
    },
    cards: [
      {
        id: "phrase-one-step",
        label: {
          en: "I can take this one step at a time.",
          es: "Puedo ir paso a paso.",
          it: "Posso fare un passo alla volta.",
        },
        description: {
          en: "It helps when I see everything ahead of me at once.",
          es: "Me ayuda cuando se me viene todo encima.",
          it: "Mi aiuta quando mi arriva tutto addosso.",
        },
        keywords: {
          en: "overwhelmed stressed busy too much",
          es: "agobio agobiado agobiada abrumado abrumada estrés",
          it: "sopraffatto sopraffatta stress troppo",
        },
      },
      {
        id: "phrase-not-tonight",
        label: {
          en: "I don’t have to solve it tonight.",
          es: "No tengo que resolverlo esta noche.",
          it: "Non c’è bisogno di risolvere tutto stanotte.",
        },
        description: {
          en: "It helps when it’s late and my mind keeps circling.",
          es: "Me ayuda cuando es tarde y sigo dándole vueltas.",
          it: "Mi aiuta quando è tardi e continuo a rimuginare.",
        },
        keywords: {
          en: "insomnia sleep overthinking worried awake",
          es: "insomnio dormir desvelo preocupado preocupada",
          it: "insonnia dormire pensieri preoccupato preoccupata",
        },
      },
      {
        id: "phrase-go-slowly",
        label: {
          en: "This is hard, and I can go slowly.",
          es: "Esto es difícil, y puedo ir despacio.",
          it: "È difficile, e posso andare piano.",
        },
        description: {
          en: "It helps when I think I should be over it by now.",
          es: "Me ayuda cuando creo que ya debería haberlo superado.",
          it: "Mi aiuta quando penso che dovrei già stare meglio.",
        },
        keywords: {
          en: "grief struggling pace pressure healing",
          es: "duelo ritmo presión prisa cuesta",
          it: "lutto ritmo pressione fretta fatica",
        },
      },
      {
        id: "phrase-not-knowing-yet",
        label: {
          en: "It’s all right that I don’t know yet.",
          es: "Puedo permitirme no saberlo todavía.",
          it: "Posso concedermi di non saperlo ancora.",
        },
        description: {
          en: "It helps when I push myself for an answer I don’t have.",
          es: "Me ayuda cuando me exijo una respuesta que no tengo.",
          it: "Mi aiuta quando pretendo da me una risposta che non ho.",
        },
        keywords: {
          en: "confused unsure uncertain lost decision doubt",
          es: "confundido confundida incertidumbre decisión dudas",
          it: "confuso confusa incertezza decisione dubbi",
        },
      },
      {
        id: "phrase-feel-before-acting",
        label: {
          en: "I can feel this without acting on it.",
          es: "Puedo sentir esto sin dejarme arrastrar.",
          it: "Posso sentire quello che sento senza agire d’impulso.",
        },
        description: {
          en: "It helps when an urge is strong and I need a moment.",
          es: "Me ayuda cuando el impulso es fuerte y necesito parar.",
          it: "Mi aiuta quando sto per scattare e mi serve un attimo.",
        },
        keywords: {
          en: "angry furious impulse react wait",
          es: "enojo enfado bronca rabia reaccionar esperar",
          it: "rabbia arrabbiato arrabbiata reagire aspettare",
        },
      },
      {
        id: "phrase-take-our-time",
        label: {
          en: "We can take the time we need.",
          es: "Podemos darnos el tiempo que haga falta.",
          it: "Possiamo prenderci il tempo che serve.",
        },
        description: {
          en: "It helps when I want everything settled in one talk.",
          es: "Me ayuda cuando quiero arreglarlo todo en una conversación.",
          it: "Mi aiuta quando vorrei chiarire tutto in una volta.",
        },
        keywords: {
          en: "together couple family hurry slow",
          es: "nosotros nosotras pareja familia prisa despacio",
          it: "noi insieme coppia famiglia fretta",
        },
      },
    ],
  },
  {
    id: "kindness",
    hue: "rose",
    name: { en: "Kindness", es: "Ternura", it: "Gentilezza" },
    question: {
      en: "What would I say to someone I love who felt this way?",
      es: "¿Qué le diría a alguien que quiero si se sintiera así?",
      it: "Che cosa direi a una persona cara che si sente così?",
    },
    cards: [
      {
        id: "phrase-doing-what-i-can",
        label: {
          en: "I’m doing what I can with what I have today.",
          es: "Hago lo que puedo con lo que tengo hoy.",
          it: "Faccio quello che posso con le forze che ho oggi.",
        },
        description: {
          en: "It helps when nothing I do seems enough.",
          es: "Me ayuda cuando nada de lo que hago parece bastar.",
          it: "Mi aiuta quando mi sembra di non fare mai abbastanza.",
        },
        keywords: {
          en: "inadequate failure perfectionism guilty tired",
          es: "insuficiente fracaso exigencia culpa cansado cansada",
          it: "inadeguato inadeguata fallimento colpa stanco stanca",
        },
      },
      {
        id: "phrase-feelings-make-sense",
        label: {
          en: "It makes sense that I feel this way.",
          es: "Tiene sentido que me sienta así.",
          it: "È comprensibile che io mi senta così.",
        },
        description: {
          en: "It helps when I tell myself I’m overreacting.",
          es: "Me ayuda cuando me digo que estoy exagerando.",
          it: "Mi aiuta quando mi dico che sto esagerando.",
        },
        keywords: {
          en: "sensitive dramatic dismissed valid ashamed",
          es: "sensible exagerado exagerada válido vergüenza",
          it: "sensibile esagerato esagerata valido vergogna",
        },
      },
      {
        id: "phrase-kind-and-changing",
        label: {
          en: "I can be kind to myself and still want to change.",
          es: "Puedo tratarme bien y, a la vez, querer cambiar.",
          it: "Posso trattarmi bene anche mentre cerco di cambiare.",
        },
        description: {
          en: "It helps when I think only harshness will move me.",
          es: "Me ayuda cuando creo que solo avanzo con mano dura.",
          it: "Mi aiuta quando credo che con me funzioni solo la durezza.",
        },
        keywords: {
          en: "critic compassion harsh improve grow",
          es: "autocrítica compasión exigencia mejorar crecer",
          it: "autocritica compassione severità crescere",
        },
      },
      {
        id: "phrase-rest-before-done",
        label: {
          en: "I can rest before everything is done.",
          es: "Puedo descansar aunque queden cosas por hacer.",
          it: "Posso riposare anche se resta qualcosa da fare.",
        },
        description: {
          en: "It helps when I feel guilty for taking a break.",
          es: "Me ayuda cuando me siento culpable por hacer una pausa.",
          it: "Mi aiuta quando fare una pausa mi fa sentire in colpa.",
        },
        keywords: {
          en: "tired exhausted drained burnout lazy",
          es: "cansado cansada agotado agotada pereza flojera",
          it: "stanco stanca esausto esausta pigro pigra",
        },
      },
      {
        id: "phrase-more-than-a-bad-day",
        label: {
          en: "I am more than my worst moment.",
          es: "Soy más que mi peor momento.",
          it: "Il mio momento peggiore non dice tutto di me.",
        },
        description: {
          en: "It helps when one mistake is all I can see of myself.",
          es: "Me ayuda cuando de mí solo veo un error.",
          it: "Mi aiuta quando di me vedo soltanto un errore.",
        },
        keywords: {
          en: "shame ashamed embarrassed worthless regret",
          es: "vergüenza avergonzado avergonzada inútil arrepentimiento",
          it: "vergogna imbarazzo inutile rimorso sbaglio",
        },
      },
      {
        id: "phrase-go-easy-on-each-other",
        label: {
          en: "We can go easy on each other today.",
          es: "Hoy podemos tratarnos con más cariño.",
          it: "Oggi possiamo trattarci con più dolcezza.",
        },
        description: {
          en: "It helps when I see that we are all running low.",
          es: "Me ayuda cuando veo que nos quedan pocas fuerzas.",
          it: "Mi aiuta quando vedo che abbiamo poche energie.",
        },
        keywords: {
          en: "together couple family tired gentle",
          es: "nosotros nosotras pareja familia cansancio suavidad",
          it: "noi insieme coppia famiglia stanchezza",
        },
      },
    ],
  },
  {
    id: "hope",
    hue: "gold",
    name: { en: "Hope", es: "Esperanza", it: "Speranza" },
    question: {
      en: "What would a slightly better tomorrow look like?",
      es: "¿Cómo sería un mañana un poco mejor?",
      it: "Come sarebbe un domani un po’ migliore?",
    },
    cards: [
      {
        id: "phrase-not-always-like-this",
        label: {
          en: "I won’t always feel the way I feel now.",
          es: "No siempre voy a sentirme como ahora.",
          it: "Non mi sentirò sempre come adesso.",
        },
        description: {
          en: "It helps when this moment seems to have no end.",
          es: "Me ayuda cuando siento que esto va a durar para siempre.",
          it: "Mi aiuta quando sembra che non debba passare mai.",
        },
        keywords: {
          en: "hopeless sad despair pass temporary",
          es: "desesperado desesperada triste pasajero pasará",
          it: "disperato disperata triste passeggero passerà",
        },
      },
      {
        id: "phrase-morning-light",
        label: {
          en: "I may see this differently in the morning.",
          es: "Quizá mañana lo vea de otra manera.",
          it: "Forse domattina lo vedrò con altri occhi.",
        },
        description: {
          en: "It helps when the night makes everything look bigger.",
          es: "Me ayuda cuando de noche todo me parece más grande.",
          it: "Mi aiuta quando la notte ingigantisce tutto.",
        },
        keywords: {
          en: "tomorrow late dark worried insomnia",
          es: "madrugada tarde oscuridad preocupación insomnio",
          it: "domani tardi buio preoccupazione insonnia",
        },
      },
      {
        id: "phrase-hard-days-before",
        label: {
          en: "I have come through hard days before.",
          es: "Ya he salido adelante otras veces.",
          it: "Ho già attraversato giorni difficili.",
        },
        description: {
          en: "It helps when I forget what has kept me going.",
          es: "Me ayuda cuando olvido lo que me ha sostenido.",
          it: "Mi aiuta quando dimentico che cosa mi ha dato forza.",
        },
        keywords: {
          en: "strength resilience cope survive discouraged",
          es: "fuerza resiliencia superar desanimado desanimada",
          it: "resilienza superare scoraggiato scoraggiata",
        },
      },
      {
        id: "phrase-others-have-felt-this",
        label: {
          en: "I’m not the only one who has felt this way.",
          es: "No soy la única persona que se ha sentido así.",
          it: "Non succede solo a me di sentirmi così.",
        },
        description: {
          en: "It helps when I think nobody could understand.",
          es: "Me ayuda cuando creo que nadie podría entenderme.",
          it: "Mi aiuta quando penso che nessuno possa capirmi.",
        },
        keywords: {
          en: "lonely alone isolated different strange",
          es: "solo sola soledad aislado aislada raro rara",
          it: "sola solitudine isolato isolata diverso diversa",
        },
      },
      {
        id: "phrase-keep-this-moment",
        label: {
          en: "I want to remember what was good about today.",
          es: "Quiero quedarme con lo bueno de hoy.",
          it: "Voglio portare con me il bello di oggi.",
        },
        description: {
          en: "It helps when something went well and I want it to last.",
          es: "Me ayuda cuando algo salió bien y quiero saborearlo.",
          it: "Mi aiuta quando qualcosa va bene e voglio godermelo.",
        },
        keywords: {
          en: "grateful happy proud relieved joy celebrate",
          es: "gratitud feliz contento contenta orgullo alivio celebrar",
          it: "gratitudine felice contento contenta orgoglio sollievo",
        },
      },
      {
        id: "phrase-finding-our-way",
        label: {
          en: "We are still finding our way.",
          es: "Todavía estamos buscando nuestro camino.",
          it: "Stiamo ancora cercando la nostra strada.",
        },
        description: {
          en: "It helps when I can’t yet see how we’ll work this out.",
          es: "Me ayuda cuando aún no veo cómo saldremos de esta.",
          it: "Mi aiuta quando non vedo ancora come ne usciremo.",
        },
        keywords: {
          en: "together couple family team future stuck",
          es: "nosotros nosotras pareja familia equipo futuro",
          it: "noi insieme coppia famiglia squadra futuro",
        },
      },
    ],
  },
  {
    id: "courage",
    hue: "coral",
    name: { en: "Courage", es: "Valentía", it: "Coraggio" },
    question: {
      en: "What would I say or ask for with a little more courage?",
      es: "¿Qué diría o pediría con un poco más de valor?",
      it: "Che cosa direi o chiederei con un po’ più di coraggio?",
    },
    cards: [
      {
        id: "phrase-ask-for-help",
        label: {
          en: "I can ask for help with this.",
          es: "Puedo pedir ayuda con esto.",
          it: "Posso chiedere una mano.",
        },
        description: {
          en: "It helps when I think I have to manage alone.",
          es: "Me sirve cuando creo que tengo que poder con todo.",
          it: "Mi aiuta quando credo di dover fare tutto io.",
        },
        keywords: {
          en: "support burden lonely overwhelmed reach out",
          es: "apoyo carga solo sola agobiado agobiada",
          it: "aiuto sostegno peso solo sola",
        },
      },
      {
        id: "phrase-afraid-and-choosing",
        label: {
          en: "I can be afraid and still choose what is good for me.",
          es: "Aun con miedo, puedo elegir lo que me hace bien.",
          it: "Anche se ho paura, posso scegliere ciò che mi fa bene.",
        },
        description: {
          en: "It helps when my nerves start deciding for me.",
          es: "Me ayuda cuando los nervios deciden por mí.",
          it: "Mi aiuta quando è l’agitazione a decidere per me.",
        },
        keywords: {
          en: "fear scared anxious nervous brave exam interview",
          es: "asustado asustada ansioso ansiosa valiente examen entrevista",
          it: "spaventato spaventata ansioso ansiosa esame colloquio",
        },
      },
      {
        id: "phrase-say-what-i-need",
        label: {
          en: "I can say what I need, even if my voice shakes.",
          es: "Puedo decir lo que necesito, aunque me tiemble la voz.",
          it: "Posso dire ciò che mi serve, anche se mi trema la voce.",
        },
        description: {
          en: "It helps when I keep quiet to keep the peace.",
          es: "Me ayuda cuando me callo para evitar problemas.",
          it: "Mi aiuta quando taccio per quieto vivere.",
        },
        keywords: {
          en: "speak up ignored unheard assertive honest",
          es: "hablar ignorado ignorada asertividad sinceridad",
          it: "parlare ignorato ignorata assertività sincerità",
        },
      },
      {
        id: "phrase-start-imperfectly",
        label: {
          en: "I can start without getting it perfect.",
          es: "Puedo empezar aunque no me salga perfecto.",
          it: "Posso cominciare anche se non verrà perfetto.",
        },
        description: {
          en: "It helps when fear of mistakes keeps me stuck.",
          es: "Me ayuda cuando me frena el miedo a equivocarme.",
          it: "Mi aiuta quando la paura di sbagliare mi blocca.",
        },
        keywords: {
          en: "perfectionism procrastinating begin blocked failure",
          es: "perfeccionismo procrastinar bloqueado bloqueada error fracaso",
          it: "perfezionismo procrastinare iniziare errore fallimento",
        },
      },
      {
        id: "phrase-trust-what-i-notice",
        label: {
          en: "I can take my own feelings seriously.",
          es: "Puedo tomarme en serio lo que siento.",
          it: "Posso prendere sul serio quello che sento.",
        },
        description: {
          en: "It helps when I doubt myself as soon as someone disagrees.",
          es: "Me ayuda cuando dudo de mí en cuanto me contradicen.",
          it: "Mi aiuta quando basta un’obiezione a farmi dubitare di me.",
        },
        keywords: {
          en: "insecure instinct intuition dismissed manipulated trust",
          es: "inseguro insegura instinto intuición manipulado manipulada confiar",
          it: "insicuro insicura istinto intuito manipolato manipolata fidarmi",
        },
      },
      {
        id: "phrase-talk-about-hard-things",
        label: {
          en: "We can talk about hard things, a little at a time.",
          es: "Podemos hablar de lo difícil, poco a poco.",
          it: "Possiamo parlare delle cose difficili, poco per volta.",
        },
        description: {
          en: "It helps when I notice we keep avoiding a subject.",
          es: "Me ayuda cuando noto que seguimos evitando un tema.",
          it: "Mi aiuta quando noto che giriamo intorno a un argomento.",
        },
        keywords: {
          en: "together couple family conversation silence",
          es: "nosotros nosotras pareja familia conversación silencio",
          it: "noi insieme coppia famiglia dialogo silenzio",
        },
      },
    ],
  },
  {
    id: "boundaries",
    hue: "aqua",
    name: { en: "Boundaries", es: "Límites", it: "Confini" },
    question: {
      en: "What is mine to take care of, and what is not?",
      es: "¿Qué me corresponde a mí y qué no?",
      it: "Che cosa spetta a me, e che cosa no?",
    },
    cards: [
      {
        id: "phrase-no-and-still-care",
        label: {
          en: "I can say no and still care.",
          es: "Puedo querer a alguien y decirle que no.",
          it: "Posso dire di no senza smettere di voler bene.",
        },
        description: {
          en: "It helps when I agree out of fear of letting someone down.",
          es: "Me ayuda cuando digo que sí por miedo a decepcionar.",
          it: "Mi aiuta quando accetto per paura di deludere.",
        },
        keywords: {
          en: "guilty pleasing refuse limits selfish",
          es: "culpa complacer negarme límites egoísta",
          it: "colpa compiacere rifiutare limiti egoista",
        },
      },
      {
        id: "phrase-not-all-mine",
        label: {
          en: "Not all of this is mine to carry.",
          es: "No me toca cargar con todo.",
          it: "Non tocca a me portare tutto il peso.",
        },
        description: {
          en: "It helps when I feel responsible for how everyone feels.",
          es: "Me ayuda cuando me siento responsable de todo el mundo.",
          it: "Mi aiuta quando mi sento responsabile di tutti.",
        },
        keywords: {
          en: "burden blamed fault caregiver overloaded",
          es: "peso culpa cuidador cuidadora sobrecargado sobrecargada",
          it: "carico colpa incolpato incolpata accudire",
        },
      },
      {
        id: "phrase-my-needs-count",
        label: {
          en: "My needs count too.",
          es: "Lo que yo necesito también cuenta.",
          it: "Anche i miei bisogni contano.",
        },
        description: {
          en: "It helps when I keep putting myself last.",
          es: "Me ayuda cuando siempre me dejo para el final.",
          it: "Mi aiuta quando mi metto sempre all’ultimo posto.",
        },
        keywords: {
          en: "neglected overlooked used priority matter",
          es: "olvidado olvidada utilizado utilizada prioridad necesidades",
          it: "trascurato trascurata usato usata priorità",
        },
      },
      {
        id: "phrase-safe-and-respected",
        label: {
          en: "I have a right to feel safe and be treated with respect.",
          es: "Tengo derecho a estar a salvo y a que me respeten.",
          it: "Ho diritto al rispetto e a sentirmi al sicuro.",
        },
        description: {
          en: "It helps when I start making excuses for what hurts me.",
          es: "Me ayuda cuando empiezo a justificar lo que me hace daño.",
          it: "Mi aiuta quando comincio a giustificare chi mi ferisce.",
        },
        keywords: {
          en: "unsafe abuse threatened humiliated insulted bullied",
          es: "maltrato abuso amenazas humillado humillada acoso respeto",
          it: "abuso maltrattamenti minacce umiliato umiliata bullismo",
        },
      },
      {
        id: "phrase-answer-later",
        label: {
          en: "I don’t have to answer right away.",
          es: "No tengo que responder de inmediato.",
          it: "Non devo per forza rispondere subito.",
        },
        description: {
          en: "It helps when I feel pushed to reply or decide.",
          es: "Me ayuda cuando siento presión por contestar o decidir.",
          it: "Mi aiuta quando mi mettono fretta per decidere.",
        },
        keywords: {
          en: "pressured rushed message space wait",
          es: "presionado presionada prisa mensaje espacio esperar",
          it: "pressione messaggio spazio aspettare",
        },
      },
      {
        id: "phrase-need-different-things",
        label: {
          en: "We can be close and need different things.",
          es: "Podemos querernos y necesitar cosas distintas.",
          it: "Possiamo volerci bene e avere bisogni diversi.",
        },
        description: {
          en: "It helps when I take a difference as a rejection.",
          es: "Me ayuda cuando vivo una diferencia como un rechazo.",
          it: "Mi aiuta quando vivo una differenza come un rifiuto.",
        },
        keywords: {
          en: "together couple family space disagree",
          es: "nosotros nosotras pareja familia espacio desacuerdo",
          it: "noi insieme coppia famiglia spazio disaccordo",
        },
      },
    ],
  },
  {
    id: "repair",
    hue: "mint",
    name: { en: "Repair", es: "Reparar", it: "Ricucire" },
    question: {
      en: "What would I like to mend, and what is not ready yet?",
      es: "¿Qué me gustaría reparar y qué necesita más tiempo?",
      it: "Che cosa vorrei ricucire, e che cosa chiede ancora tempo?",
    },
    cards: [
      {
        id: "phrase-own-my-part",
        label: {
          en: "I can own my part without taking all the blame.",
          es: "Puedo asumir mi parte sin cargar con toda la culpa.",
          it: "Posso riconoscere la mia parte senza darmi tutta la colpa.",
        },
        description: {
          en: "It helps when I swing between excuses and guilt.",
          es: "Me ayuda cuando oscilo entre justificarme y culparme de todo.",
          it: "Mi aiuta quando oscillo tra giustificarmi e accusarmi.",
        },
        keywords: {
          en: "responsibility fault guilty mistake argument",
          es: "responsabilidad culpable error discusión pelea",
          it: "responsabilità colpevole errore litigio",
        },
      },
      {
        id: "phrase-try-again",
        label: {
          en: "We can try that conversation again.",
          es: "Podemos volver a empezar esa conversación.",
          it: "Possiamo riprendere quel discorso con calma.",
        },
        description: {
          en: "It helps when my words came out wrong.",
          es: "Me ayuda cuando no dije las cosas como quería.",
          it: "Mi aiuta quando le parole mi sono uscite male.",
        },
        keywords: {
          en: "together couple family fight argument misunderstood",
          es: "nosotros nosotras pareja familia pelea discusión malentendido",
          it: "noi insieme coppia famiglia litigio malinteso",
        },
      },
      {
        id: "phrase-say-sorry",
        label: {
          en: "I can say sorry and do it differently next time.",
          es: "Puedo pedir perdón y hacerlo mejor la próxima vez.",
          it: "Posso chiedere scusa e fare meglio la prossima volta.",
        },
        description: {
          en: "It helps when I regret something I said or did.",
          es: "Me ayuda cuando lamento algo que dije o hice.",
          it: "Mi aiuta quando mi pento di una parola o di un gesto.",
        },
        keywords: {
          en: "apologise apologize apology amends guilty remorse",
          es: "disculpas disculparme culpa arrepentido arrepentida",
          it: "scusarmi rimediare colpa rimorso pentito pentita",
        },
      },
      {
        id: "phrase-forgiveness-is-my-choice",
        label: {
          en: "Whether and when I forgive is up to me.",
          es: "Yo decido si perdono, y cuándo.",
          it: "Decido io se e quando perdonare.",
        },
        description: {
          en: "It helps when I’m told to move on and it still hurts.",
          es: "Me ayuda cuando me piden pasar página y todavía duele.",
          it: "Mi aiuta quando mi dicono di voltare pagina e fa ancora male.",
        },
        keywords: {
          en: "betrayed resentment wronged cheated forgiveness",
          es: "traicionado traicionada rencor engañado engañada perdonar",
          it: "tradito tradita rancore ferito ferita perdono",
        },
      },
      {
        id: "phrase-listen-without-agreeing",
        label: {
          en: "We can listen to each other without agreeing.",
          es: "Podemos escucharnos aunque no estemos de acuerdo.",
          it: "Possiamo ascoltarci anche senza essere d’accordo.",
        },
        description: {
          en: "It helps when I care more about winning than understanding.",
          es: "Me ayuda cuando busco tener razón más que entender.",
          it: "Mi aiuta quando cerco di avere ragione più che di capire.",
        },
        keywords: {
          en: "together couple family disagree conflict right",
          es: "nosotros nosotras pareja familia desacuerdo conflicto",
          it: "noi insieme coppia famiglia disaccordo conflitto",
        },
      },
      {
        id: "phrase-same-side",
        label: {
          en: "We can face the problem instead of fighting each other.",
          es: "Podemos enfrentar el problema en vez de enfrentarnos.",
          it: "Possiamo affrontare il problema invece di farci la guerra.",
        },
        description: {
          en: "It helps when I start to see someone I love as a rival.",
          es: "Me ayuda cuando veo como rival a alguien que quiero.",
          it: "Mi aiuta quando vedo un avversario in chi amo.",
        },
        keywords: {
          en: "together couple family team blame side",
          es: "nosotros nosotras pareja familia equipo reproches",
          it: "noi insieme coppia famiglia squadra accuse",
        },
      },
    ],
  },
];
