import fs from "node:fs";

import { expect, test } from "vitest";

import { en } from "./locales/en";
import { zh } from "./locales/zh";

function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [
      key,
      new Set(text.match(/(?<=\{\{)\w+/g)),
    ]),
  );

test("both languages have the same keys and placeholders", () => {
  expect(placeholders(en)).toEqual(placeholders(zh));
});

test("every string is used", () => {
  const code = [
    "app",
    "components",
    "hooks",
    "lib",
    "services",
    "store",
    "scripts",
    "server",
  ]
    .flatMap((folder) =>
      fs
        .readdirSync(folder, { recursive: true })
        .map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test)\.tsx?$|locales.+json$/.test(file))
    .map((file) => fs.readFileSync(file, "utf8"))
    .join("\n")
    // One string may name another: $t(advice.unit.{{unit}}).
    .replace(/\{(\{\w+\})\}/g, "$$$1");
  // A key is written whole, or as a template whose `${…}` parts may be anything.
  const written = code.match(
    new RegExp(
      `(?<=["\`(])(${Object.keys(zh).join("|")})\\.(\\$\\{[^}]+\\}|[\\w.])+`,
      "g",
    ),
  );
  const patterns = [...new Set(written)].map(
    (key) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, ".+")}(_one|_other)?$`),
  );

  expect(
    flatten(zh)
      .map(([key]) => key)
      .filter((key) => !patterns.some((pattern) => pattern.test(key))),
  ).toEqual([]);
});
