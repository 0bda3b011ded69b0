import type { Config } from "tailwindcss";

import { colors, fontFamilies, cornerRadii } from "./src/design-system/tokens";

export default {
  darkMode: "class",
  content: { relative: true, files: ["./app/**/*.tsx", "./src/**/*.tsx"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file is not a module.
  presets: [require("nativewind/preset")],
  // `font-semibold` and `font-bold` select a family here and must not also set `fontWeight`.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    extend: {
      // Only an extension overrides the native preset's, which maps `font-serif` to a system font.
      fontFamily: fontFamilies,
      borderRadius: Object.fromEntries(
        Object.entries(cornerRadii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
