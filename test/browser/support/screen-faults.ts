import axe from "axe-core";
import range from "lodash/range";

/** What axe finds serious or critical, under all its rules or only those named. */
export async function accessFaults(page, rules) {
  if (!(await page.evaluate(() => "axe" in window)))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) =>
      window.axe
        .run({ runOnly, iframes: false, resultTypes: ["violations"] })
        .then(({ violations }) => ({ violations })),
    rules,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`,
      ),
    );
}

/** Runs in the page. */
function measureLayout() {
  const TARGET = 44;
  const ROUNDING = 0.6;
  const CONTROLS =
    "a, button, input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]";
  // A path such as owner/name, a word, a number, or a run of anything else.
  const PIECES = /[\w-]+\/[\w./-]+|[A-Za-z]+|\d[\d,]*|[^\sA-Za-z\d]+/g;
  const nameOf = (element) =>
    element.ariaLabel ?? element.textContent.slice(0, 40);
  const faults = [];

  for (const control of document.querySelectorAll(CONTROLS)) {
    if (!control.checkVisibility()) continue;
    const { width, height } = (
      control.closest("label") ?? control
    ).getBoundingClientRect();
    if (Math.min(width, height) < TARGET - ROUNDING)
      faults.push(
        `"${nameOf(control)}" is a target of ${Math.round(width)}×${Math.round(height)}`,
      );
  }

  /** The nearest box that cuts `element` off, or null in a row that scrolls sideways or a line that ends in "…". */
  function frameOf(element) {
    const { overflowX, textOverflow } = getComputedStyle(element);
    if (
      overflowX === "auto" ||
      overflowX === "scroll" ||
      textOverflow === "ellipsis"
    )
      return null;
    if (overflowX === "visible" && element.parentElement)
      return frameOf(element.parentElement);
    return element.getBoundingClientRect();
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let text; (text = texts.nextNode());) {
    if (!text.parentElement.checkVisibility()) continue;
    const frame = frameOf(text.parentElement);
    // Word by word, since a space at the end of a line may hang over the edge.
    for (const { 0: word, index } of text.data.matchAll(PIECES)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (
        frame &&
        (left < frame.left - ROUNDING ||
          right > Math.min(frame.right, innerWidth) + ROUNDING)
      )
        faults.push(`"${word}" overflows in "${nameOf(text.parentElement)}"`);
      if (/^[\w,]+$/.test(word) && range.getClientRects().length > 1)
        faults.push(
          `"${word}" is split across lines in "${nameOf(text.parentElement)}"`,
        );
    }
  }
  return faults;
}

/** Targets too small for a thumb, text that overflows sideways, and words or numbers split across lines. */
export const layoutFaults = (page) => page.evaluate(measureLayout);

/** Stands in for a phone's large text setting, which a browser does not pass on. */
export function enlargeText(page, scale) {
  const rules = range(10, 43).flatMap((size) => [
    `[class~="text-[${size}px]"] { font-size: ${size * scale}px !important }`,
    `[class~="leading-[${size}px]"] { line-height: ${size * scale}px !important }`,
  ]);
  return page.addStyleTag({ content: rules.join("\n") });
}
