import { z } from "zod";

import { assistantOn } from "@/db/assistant";
import { MAX_QUESTION_LENGTH } from "@/lib/assistant/limits";
import { answerToText } from "@/lib/assistant/plain-text";

import { defineOp } from "../op";

export const ask = defineOp(
  z.object({ text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH) }),
  async ({ text }, db) => ({
    text: answerToText(await assistantOn(db).ask(text, { today: new Date() })),
  }),
);
