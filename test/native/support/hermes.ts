/** What Node has and React Native 0.86's Hermes lacks. Code that reaches for one fails here as it would on a phone. */
const MISSING = [
  [
    Intl,
    "DisplayNames",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ],
  [Array, "fromAsync"],
  [Array.prototype, "toSorted"],
  [Object, "groupBy"],
  [Map, "groupBy"],
];

for (const [owner, ...names] of MISSING)
  for (const name of names) delete owner[name];
