import { expect, test } from "vitest";

import { i18n } from ".";
import { en } from "./locales/en";

test("English counts take the right plural", () => {
  const t = i18n.getFixedT("en");
  expect(
    [0, 1, 1082].map((colleges) => t("report.collegeCount", { colleges })),
  ).toEqual(["0 colleges", "1 college", "1,082 colleges"]);
});

test("English has no mark that the font draws a whole character wide", () => {
  expect(JSON.stringify(en).match(/.{0,20}[‘’“”…]/g)).toBeNull();
});
