import memoize from "lodash/memoize";
import { z } from "zod";

import { createAssistant } from "@/db/assistant";
import { MAX_QUESTION_LENGTH } from "@/lib/assistant/limits";
import { answerToText } from "@/lib/assistant/plain-text";

import { defineOp } from "../op";

const assistantOn = memoize(createAssistant);

export const ask = defineOp(
  z.object({ text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH) }),
  async ({ text }, db) => ({
    text: answerToText(await assistantOn(db).ask(text, { today: new Date() })),
  }),
);
