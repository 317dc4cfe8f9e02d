const ADDRESS =
  /(?:\b[a-z][a-z\d+.-]*:\/\/|\b(?:mailto|tel|sms|data|javascript):|\bwww\.)[!-~]*|\b(?:[a-z\d-]+\.)+(?:com|cn|net|org|top|xyz|io|cc|me)\b[!-~]*/gi;

/**
 * Leaves only text, emphasis, headings and lists. With no square or angle bracket left, no way of
 * cutting or joining sentences can form an image or a link; with no entity, nothing hides a digit.
 */
export function disarm(markdown: string): string {
  return markdown
    .replace(/!\[[^\]]*\]\([^)]*\)|<\/?[a-z][^<>]*>|\\/gi, "")
    .replace(/\[([^\]]*)\]\([^)]*\)/g, "$1")
    .replace(ADDRESS, "")
    .replace(/[[\]<]|&(?=#|\w+;)/g, (sign) =>
      String.fromCharCode(sign.charCodeAt(0) + 0xfee0),
    );
}

/**
 * Closes bold text within each sentence, so that withholding one leaves no stray asterisks, and
 * moves punctuation out of it, without which Markdown does not read **注意：**不要 as bold.
 */
export function createBoldMender(): (sentence: string) => string {
  let isOpen = false;

  return (sentence) => {
    const runs = sentence.split("**").map((run, index) => {
      if (index > 0) isOpen = !isOpen;
      return isOpen
        ? run.replace(/[\p{L}\p{N}](?:.*[\p{L}\p{N}])?/u, "**$&**")
        : run;
    });
    if (sentence.endsWith("\n")) isOpen = false;
    return runs.join("");
  };
}

export const isTableRow = (line: string) => line.trimStart().startsWith("|");

/** Turns each row of a table into a list item that names its columns, which a phone can show and the guard can read. */
export function createTableReader(): (line: string) => string {
  let headings: string[] | undefined;

  return (line) => {
    if (!isTableRow(line)) {
      headings = undefined;
      return line;
    }
    const cells = line
      .trim()
      .replace(/^\||\|$/g, "")
      .split("|")
      .map((cell) => cell.trim());
    if (!headings || cells.every((cell) => /^:?-+:?$/.test(cell))) {
      headings ??= cells;
      return "";
    }
    const [subject, ...rest] = cells;
    return `- ${subject}：${rest.map((cell, index) => `${headings?.[index + 1] ?? ""} ${cell}`.trim()).join("，")}\n`;
  };
}
