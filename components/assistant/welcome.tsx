import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Logo } from "@/components/ui/logo";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { useConversations } from "@/hooks/use-conversation";

import { ConversationRow } from "./history";

const RECENT = 3;

interface WelcomeProps {
  /** The report or college that the chat was opened from. */
  subject?: string;
  starters: readonly string[];
  onSend: (text: string) => void;
}

export function Welcome({ subject, starters, onSend }: WelcomeProps) {
  const { t } = useTranslation();
  const recent = useConversations().data?.slice(0, RECENT) ?? [];

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-4 p-4"
    >
      <View className="items-center gap-2 px-6 pb-2 pt-6">
        <Logo size={56} />
        <Text role="heading" variant="title" className="mt-1 text-center">
          {t("assistant.welcome.title")}
        </Text>
        <Text color="muted" className="text-center">
          {t("assistant.welcome.hint")}
        </Text>
      </View>
      <MenuGroup
        title={
          subject
            ? t("assistant.welcome.about", { title: subject })
            : t("assistant.welcome.starters")
        }
      >
        {starters.map((starter) => (
          <MenuRow
            key={starter}
            label={starter}
            onPress={() => onSend(starter)}
          />
        ))}
      </MenuGroup>
      {recent.length > 0 && (
        <MenuGroup title={t("assistant.welcome.recent")}>
          {recent.map((conversation) => (
            <ConversationRow
              key={conversation.id}
              conversation={conversation}
              className="px-4"
            />
          ))}
        </MenuGroup>
      )}
    </ScrollView>
  );
}
