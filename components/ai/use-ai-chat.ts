import { readTurns, type Turn } from "@/db/user/conversations";
import type { useConversation } from "@/hooks/use-conversation";
import { useDatabase } from "@/hooks/use-database";
import { useOnline } from "@/hooks/use-online";
import { useProPass } from "@/hooks/use-pro-pass";
import { useServices } from "@/hooks/use-services";
import { NO_ANSWER } from "@/lib/ai/answer";
import {
  afterRetry,
  type AiReply,
  historyOf,
  questionFor,
  staysOnDevice,
} from "@/lib/ai/history";
import { requestOf } from "@/lib/ai/report-request";
import { useAiConsent } from "@/store/ai-consent";
import { followAnswer } from "@/store/live-answers";

import { useConsentGate } from "./use-consent-gate";

/** How far back to look for turns that were sent. */
const TURNS_READ = 20;

export const keyOfTurn = ({ conversationId, position }: Turn) =>
  `${conversationId}/${position}`;

/** The AI's part in a conversation. `collegeName` is the college that the chat was opened from. */
export function useAiChat(
  {
    setting,
    saveAi,
  }: Pick<ReturnType<typeof useConversation>, "setting" | "saveAi">,
  collegeName?: string,
) {
  const db = useDatabase();
  const { remote } = useServices();
  const isOnline = useOnline();
  const { passIfAny } = useProPass();
  const { withConsent, consentNote } = useConsentGate();

  function send(turn: Turn) {
    const question = questionFor(turn, collegeName);
    const background = setting.report
      ? requestOf(setting.report)
      : { profile: setting.profile };
    let missesTurns = false;
    void followAnswer(
      keyOfTurn(turn),
      async (options) => {
        const earlier = await readTurns(
          db,
          turn.conversationId,
          TURNS_READ,
          turn.position,
        );
        missesTurns = earlier.some(
          ({ ai, answer }) =>
            !ai?.wasSent && !staysOnDevice(answer.question.intent),
        );
        await remote.ai.ask(
          { ...background, question, history: historyOf(earlier) },
          { ...options, pass: await passIfAny() },
        );
      },
      (reply) => keep(turn, { ...reply, question, missesTurns }),
    );
  }

  function keep(turn: Turn, reply: AiReply) {
    // A failed save has told the user already.
    return saveAi
      .mutateAsync({ ...turn, ai: afterRetry(turn.ai, reply) })
      .catch(() => undefined);
  }

  /** Nothing is queued: a turn typed offline goes out only if the user retries that very turn. */
  function ask(turn: Turn) {
    if (staysOnDevice(turn.answer.question.intent)) return;
    if (isOnline) withConsent(() => send(turn));
    else
      void keep(turn, {
        ...NO_ANSWER,
        outcome: "needsNetwork",
        wasSent: false,
        question: questionFor(turn, collegeName),
      });
  }

  return {
    ask,
    consentNote,
    setAlwaysAsks: (alwaysAsks: boolean) =>
      withConsent(() => useAiConsent.setState({ alwaysAsks })),
  };
}
