import { execFileSync } from "node:child_process";

import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

// Does for global.css what Metro does, so that classes go through NativeWind's own runtime for phones.
const css = execFileSync(
  process.execPath,
  [
    require.resolve("tailwindcss/lib/cli.js"),
    "--no-autoprefixer",
    "--input",
    "global.css",
  ],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
  },
);

setupAllComponents();
beforeEach(() =>
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] }),
);
