import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

import type { Conversation } from "@/db/user/conversations";

/** Points the chat that is on screen at a conversation, or at a new one. The link's own question is not asked again. */
export function openConversation(
  conversation?: Pick<Conversation, "id" | "reportId">,
): void {
  router.setParams({
    id: conversation?.id ?? randomUUID(),
    reportId: conversation?.reportId ?? undefined,
    collegeId: undefined,
    question: undefined,
    ai: undefined,
  });
}
