import type { Token } from "./mentions";
import type { Span } from "./plain";

export interface Clause extends Span {
  tokens: Token[];
  /** A bracket with figures of its own, as in 601分（2023年589分）. What it names ends with it. */
  isAside: boolean;
}

/** Splits a sentence at its commas and asides. A bracket with no figure stays in its clause. */
export function splitClauses(
  tokens: readonly Token[],
  length: number,
): Clause[] {
  let clause: Clause = { start: 0, end: length, tokens: [], isAside: false };
  const clauses = [clause];
  let isInNote = false;

  function breakAt(mark: Span, isAside: boolean) {
    clause.end = mark.start;
    clause = { start: mark.end, end: length, tokens: [], isAside };
    clauses.push(clause);
  }

  tokens.forEach((token, index) => {
    if (token.type !== "mark") {
      clause.tokens.push(token);
    } else if (token.mark === "(") {
      const next = tokens
        .slice(index)
        .find(
          (other) =>
            other.type === "figure" ||
            (other.type === "mark" && other.mark === ")"),
        );
      if (next?.type === "figure") breakAt(token, true);
      else isInNote = next !== undefined;
    } else if (isInNote) {
      isInNote = token.mark !== ")";
    } else {
      breakAt(token, clause.isAside && token.mark !== ")");
    }
  });
  return clauses;
}
