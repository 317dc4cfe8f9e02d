const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** Imports run one way: a folder may use its own layer and those below it. */
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks", "store"],
  ["services"],
  ["db", "api"],
  ["lib", "constants"],
];
const APP_SIDE = LAYERS.slice(0, 4).flat();
const NEVER_SHIPPED = ["dev", "test"];

const folders = (names, message) => ({
  regex: `^@/(${names.join("|")})/`,
  message,
});

const parentFolders = {
  regex: "^\\.\\./\\.\\./",
  message: "Import from the root with @/, so that the layers can be checked.",
};

function restrict(folder, patterns) {
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [parentFolders, ...patterns] },
      ],
    },
  };
}

const layerRules = LAYERS.flatMap((layer, depth) =>
  layer.map((folder) =>
    restrict(folder, [
      folders(
        [
          ...LAYERS.slice(0, depth).flat(),
          "server",
          "scripts",
          ...NEVER_SHIPPED,
        ],
        "Imports run one way; see docs/architecture.md.",
      ),
      {
        regex: "^@/api/client",
        message: "Only entry points import the HTTP client.",
      },
      {
        regex: "^lodash$",
        message: "Import lodash/<function>, which keeps the bundle small.",
      },
      ...(folder === "lib"
        ? [
            {
              regex: "^(react|expo|node:|zustand)",
              message: "lib/ holds no React and no I/O.",
            },
          ]
        : []),
    ]),
  ),
);

module.exports = defineConfig([
  globalIgnores([
    "dist",
    "**/.expo",
    ".cache",
    "test-results",
    "playwright-report",
  ]),
  expo,
  {
    settings: { "import/internal-regex": "^@/" },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      // tsc and the test runners check imports; these rules parse every dependency again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [
            "builtin",
            "external",
            "internal",
            ["parent", "sibling", "index"],
          ],

          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": [
        "error",
        { fixStyle: "inline-type-imports" },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  ...layerRules,
  restrict("server", [
    folders(
      [...APP_SIDE, "scripts", ...NEVER_SHIPPED],
      "The server shares only lib/, db/ and api/.",
    ),
  ]),
  restrict("scripts", [
    folders(
      [...APP_SIDE, ...NEVER_SHIPPED],
      "Scripts work with dev/ and test/ deleted.",
    ),
  ]),
]);
