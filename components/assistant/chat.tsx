import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { AiSwitch } from "@/components/ai/ai-switch";
import { useAiChat } from "@/components/ai/use-ai-chat";
import { Page } from "@/components/layout/page";
import { Loaded, Loading } from "@/components/ui/states";
import { type Origin, useConversation } from "@/hooks/use-conversation";
import { MAX_QUESTION_LENGTH } from "@/lib/assistant/limits";
import { startersFor } from "@/lib/assistant/starters";
import { useAiConsent } from "@/store/ai-consent";
import { useChatDraft } from "@/store/chat-draft";

import { Composer } from "./composer";
import { openConversation } from "./open-conversation";
import { TurnView } from "./turn";
import { TurnList } from "./turn-list";
import { Welcome } from "./welcome";

interface ChatProps {
  id: string;
  origin: Origin;
  /** Asked as soon as the chat opens. */
  question?: string;
  /** Puts that question to the AI as well. */
  asksAi?: boolean;
  actions: ReactNode;
}

export function Chat({ id, origin, question, asksAi, actions }: ChatProps) {
  const { t } = useTranslation();
  const { setting, turns, ask, loadEarlier, saveAi } = useConversation(
    id,
    origin,
  );
  const ai = useAiChat({ setting, saveAi }, origin.collegeName);

  function send(text: string, onSaved?: () => void) {
    if (ask.isPending || !turns.isSuccess) return;
    Keyboard.dismiss();
    ask.mutate(text, {
      onSuccess(turn) {
        onSaved?.();
        if (asksAi || useAiConsent.getState().alwaysAsks) ai.ask(turn);
        if (turn.position === 1)
          openConversation({ id, reportId: origin.record?.id ?? null });
      },
    });
  }

  const askOnOpening = useEffectEvent((text: string) => {
    // The composer explains the limit, and lets the user cut the text down.
    if (text.length > MAX_QUESTION_LENGTH)
      useChatDraft.getState().setText(text);
    else send(text);
  });
  useEffect(() => {
    if (question && turns.isSuccess) askOnOpening(question);
  }, [question, turns.isSuccess]);

  return (
    <Page
      title={t("assistant.title")}
      actions={actions}
      scroll={false}
      footer={
        <>
          <AiSwitch onChange={ai.setAlwaysAsks} />
          <Composer onSend={send} />
        </>
      }
    >
      <Loaded query={turns}>
        {(shown) => {
          if (shown.length > 0) {
            return (
              <TurnList
                turns={shown}
                isLoadingEarlier={loadEarlier.isPending}
                onLoadEarlier={() => loadEarlier.mutate()}
              >
                {(turn) => (
                  <TurnView
                    turn={turn}
                    onSend={turn === shown.at(-1) ? send : undefined}
                    onAskAi={ai.ask}
                  />
                )}
              </TurnList>
            );
          }
          if (ask.isPending) return <Loading />;
          return (
            <Welcome
              subject={origin.record?.title ?? origin.collegeName}
              starters={startersFor(setting, origin.collegeName)}
              onSend={send}
            />
          );
        }}
      </Loaded>
      {ai.consentNote}
    </Page>
  );
}
