import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const POINTS = [
  { name: "sent", icon: "paper-plane-outline", tone: "blue" },
  { name: "kept", icon: "shield-checkmark-outline", tone: "green" },
  { name: "limits", icon: "alert-circle-outline", tone: "amber" },
] as const;

interface ConsentNoteProps {
  open: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

export function ConsentNote({ open, onAccept, onDecline }: ConsentNoteProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      open={open}
      title={t("ai.consent.title")}
      message={t("ai.consent.intro")}
      confirmLabel={t("ai.consent.accept")}
      cancelLabel={t("ai.consent.decline")}
      onConfirm={onAccept}
      onClose={onDecline}
    >
      {POINTS.map(({ name, icon, tone }) => (
        <View key={name} className="flex-row gap-3 py-0.5">
          <IconTile name={icon} tone={tone} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t(`ai.consent.${name}.title`)}</Text>
            <Text variant="detail" color="muted">
              {t(`ai.consent.${name}.text`)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t("ai.consent.choice")}
      </Text>
    </ConfirmSheet>
  );
}
