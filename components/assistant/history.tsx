import truncate from "lodash/truncate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Conversation } from "@/db/user/conversations";
import {
  useConversations,
  useDeleteConversation,
} from "@/hooks/use-conversation";
import { formatTime } from "@/lib/calendar";

import { openConversation } from "./open-conversation";

interface ConversationRowProps {
  conversation: Conversation;
  isCurrent?: boolean;
  onOpened?: () => void;
  className: string;
}

export function ConversationRow({
  conversation,
  isCurrent,
  onOpened,
  className,
}: ConversationRowProps) {
  function open() {
    openConversation(conversation);
    onOpened?.();
  }
  return (
    <Touchable
      role="button"
      feedback="row"
      onPress={open}
      className={`py-2.5 ${className}`}
    >
      <Text variant="row" color={isCurrent ? "blue" : "main"} numberOfLines={1}>
        {conversation.title}
      </Text>
      <Text variant="caption" color="muted">
        {formatTime(conversation.updatedAt)}
      </Text>
    </Touchable>
  );
}

export function HistorySheet({
  currentId,
  ...sheet
}: Pick<SheetProps, "open" | "onClose"> & { currentId: string }) {
  const { t } = useTranslation();
  const conversations = useConversations();
  const remove = useDeleteConversation();
  const [doomed, setDoomed] = useState({ open: false, id: "", title: "" });
  const spare = () => setDoomed({ ...doomed, open: false });

  function confirm() {
    remove.mutate(doomed.id, {
      onSuccess: () => doomed.id === currentId && openConversation(),
    });
    spare();
  }

  return (
    <>
      <Sheet {...sheet} title={t("assistant.history.title")}>
        <Loaded query={conversations}>
          {(all) =>
            all.length === 0 ? (
              <EmptyState
                icon="chatbubbles-outline"
                title={t("assistant.history.empty")}
                hint={t("assistant.history.emptyHint")}
              />
            ) : (
              <View>
                <Text variant="detail" color="muted" className="mb-1">
                  {t("assistant.history.private")}
                </Text>
                {all.map((conversation) => (
                  <View
                    key={conversation.id}
                    className="-mx-3 flex-row items-center"
                  >
                    <ConversationRow
                      conversation={conversation}
                      isCurrent={conversation.id === currentId}
                      onOpened={sheet.onClose}
                      className="flex-1 rounded-xl px-3"
                    />
                    <IconButton
                      icon="trash-outline"
                      size={19}
                      color="muted"
                      label={t("assistant.history.delete", {
                        title: conversation.title,
                      })}
                      onPress={() => setDoomed({ ...conversation, open: true })}
                    />
                  </View>
                ))}
              </View>
            )
          }
        </Loaded>
      </Sheet>
      <ConfirmSheet
        destructive
        open={doomed.open}
        onClose={spare}
        title={t("assistant.history.deleteTitle")}
        message={t("assistant.history.deleteMessage", {
          title: truncate(doomed.title, { omission: "…" }),
        })}
        confirmLabel={t("common.delete")}
        onConfirm={confirm}
      />
    </>
  );
}
