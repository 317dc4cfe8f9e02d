import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/menu";
import { useProfile } from "@/hooks/use-profile";

/** Stands where bands would be, until there is a profile. */
export function ProfilePrompt() {
  const { t } = useTranslation();
  if (useProfile()) return null;
  return (
    <Card flush>
      <MenuRow
        icon="speedometer"
        tone="amber"
        label={t("library.prompt.title")}
        detail={t("library.prompt.detail")}
        onPress={() => router.push("/flow")}
      />
    </Card>
  );
}
