/** The only source of colours. The Tailwind config, the Paper theme and the app config read it. */
export const colors = {
  background: "#140E26",
  surface: "#1F1738",
  surfaceRaised: "#2A2048",
  surfaceSelected: "#352861",
  border: "#332859",
  controlBorder: "#7563B3",
  text: "#F5EFFF",
  textSecondary: "#CDBFE8",
  textMuted: "#A596C9",
  primary: "#C4A7FF",
  onPrimary: "#1E1238",
  danger: "#FF9E9E",
  figure: "#4B3C82",
  highlight: "#FFFFFF",
  scrim: "#08050FBF",
  pressed: "#7563B34D",
  transparent: "#00000000",
} as const;

/** Gradient stops. Text on a hue is `colors.onPrimary`. */
export const hues = {
  lilac: { light: "#DCC8FF", deep: "#B28DFA" },
  rose: { light: "#FFC6D6", deep: "#F78FB0" },
  coral: { light: "#FFCBAE", deep: "#FA9470" },
  gold: { light: "#FFE6A8", deep: "#F5BE55" },
  mint: { light: "#BDF0D2", deep: "#6FD0A2" },
  aqua: { light: "#B8ECF7", deep: "#66C6E4" },
  iris: { light: "#C6D0FF", deep: "#8C9CF7" },
  sand: { light: "#F1E2D0", deep: "#D2B496" },
} as const;

export type Hue = keyof typeof hues;

export const STEP_HUES = {
  1: "lilac",
  2: "rose",
  3: "coral",
  4: "gold",
  5: "mint",
  6: "aqua",
  7: "iris",
} as const satisfies Record<number, Hue>;

/** Indexed by `Participant.colorIndex`; consecutive entries are far apart in hue. */
export const PARTICIPANT_HUES: readonly Hue[] = [
  "rose",
  "aqua",
  "gold",
  "lilac",
  "mint",
  "coral",
  "iris",
  "sand",
];

/** One family per weight, because `fontWeight` does not select a custom font's weight on Android. */
export const fontFamilies = {
  serif: "Fraunces_500Medium",
  serifItalic: "Fraunces_400Regular_Italic",
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
} as const;

export const cornerRadii = { panel: 24, card: 22, field: 18, artwork: 16, pill: 999 } as const;

export const SCREEN_PADDING = 20;
export const GRID_GAP = 12;
