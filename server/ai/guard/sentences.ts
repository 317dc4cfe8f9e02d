import { isTableRow } from "./markdown";

/** A stop with the quotes and emphasis that close after it. It counts once the next character shows that they are over. */
const SENTENCE_END =
  /(?:[。！？]|[!?](?!\[)|(?<=[a-z])\.(?= ))[。！？!?”’」）)*_]*(?:\n|(?=[^。！？!?”’」）)*_]))|\n/;

/** Cuts streamed text into whole sentences, wherever its chunks happen to end. */
export function createSentenceSplitter() {
  let pending = "";

  return {
    push(chunk: string): string[] {
      pending += chunk;
      const sentences: string[] = [];
      for (;;) {
        const end = (isTableRow(pending) ? /\n/ : SENTENCE_END).exec(pending);
        if (!end) return sentences;
        const length = end.index + end[0].length;
        sentences.push(pending.slice(0, length));
        pending = pending.slice(length);
      }
    },

    /** Hands over what is left. */
    drain(): string {
      const rest = pending;
      pending = "";
      return rest;
    },
  };
}
