import type { Answer } from "./answer";
import type { Library } from "./answers/desk";
import { respond } from "./answers/respond";
import type { Context } from "./context";
import { MAX_QUESTION_LENGTH } from "./limits";
import type { Question } from "./question";
import type { Source } from "./source";
import { createLexicon, type Lexicon } from "./understand/lexicon";
import { understand } from "./understand/understand";

export interface Assistant {
  /** Loads the dictionaries, which is the slow part of a first question. */
  lexicon(): Promise<Lexicon>;
  /** Rejects with a RangeError when the text is over `MAX_QUESTION_LENGTH`. */
  understand(text: string, context: Context): Promise<Question>;
  answer(question: Question, context: Context): Promise<Answer>;
  ask(text: string, context: Context): Promise<Answer>;
}

async function loadLibrary(source: Source): Promise<Library> {
  const [listed, majors, entries, searchQa] = await Promise.all([
    source.colleges(),
    source.majors(),
    source.qaEntries(),
    source.qaSearch(),
  ]);
  // Colleges are stored with each answer, so they go without their search keys.
  const colleges = listed.all.map(
    ({ pinyin, formerNames, aliases, ...college }) => college,
  );
  return {
    lexicon: createLexicon({
      colleges,
      majors: majors.all,
      collegeSearch: listed.nameSearch(),
      majorSearch: majors.nameSearch,
    }),
    collegeById: new Map(colleges.map((college) => [college.id, college])),
    entryById: new Map(entries.map((entry) => [entry.id, entry])),
    searchQa,
  };
}

export function createAssistantOn(source: Source): Assistant {
  let loading: Promise<Library> | undefined;
  function library(): Promise<Library> {
    loading ??= loadLibrary(source).catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  const assistant: Assistant = {
    lexicon: async () => (await library()).lexicon,
    async understand(text, context) {
      if (text.length > MAX_QUESTION_LENGTH)
        throw new RangeError(
          `A question holds at most ${MAX_QUESTION_LENGTH} characters`,
        );
      const { lexicon, searchQa } = await library();
      return understand(text, context, lexicon, searchQa);
    },
    answer: async (question, context) =>
      respond(question, { ...(await library()), source, context }),
    ask: async (text, context) =>
      assistant.answer(await assistant.understand(text, context), context),
  };
  return assistant;
}
