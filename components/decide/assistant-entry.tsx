import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { MenuGroup, MenuRow } from "@/components/ui/menu";

export function AssistantEntry() {
  const { t } = useTranslation();
  return (
    <MenuGroup>
      <MenuRow
        icon="chatbubbles"
        tone="purple"
        label={t("decide.assistant.title")}
        detail={t("decide.assistant.hint")}
        onPress={() => router.push("/assistant")}
      />
    </MenuGroup>
  );
}
