import mapValues from "lodash/mapValues";
import type { Config } from "tailwindcss";

import { COLORS, COLUMN_WIDTH, FONTS } from "./constants/theme";

const colorNames = Object.keys(COLORS.light);

export default {
  content: { relative: true, files: ["./{app,components}/**/*.tsx"] },
  // Primitives build these class names from a colour or tone prop.
  safelist: colorNames.flatMap((name) => [`bg-${name}`, `text-${name}`]),
  darkMode: "class",
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships without types
  presets: [require("nativewind/preset")],
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(COLORS.light, (_, name) => `var(--${name})`),
    },
    fontFamily: mapValues(FONTS, (family) => [family]),
    extend: { maxWidth: { column: `${COLUMN_WIDTH}px`, wide: "960px" } },
  },
} satisfies Config;
