import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Button } from "@/components/ui/button";
import { showToast } from "@/services/toast";

export function HelplineButton() {
  const { t } = useTranslation();
  // A tablet has no dialler.
  const call = () =>
    Linking.openURL("tel:12356").catch(() =>
      showToast("info", t("assistant.helpline.noDialler")),
    );
  return (
    <Button icon="call" label={t("assistant.helpline.call")} onPress={call} />
  );
}
