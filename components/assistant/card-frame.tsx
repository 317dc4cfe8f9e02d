import { Children, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/card";
import { TextLink } from "@/components/ui/section";
import { Text } from "@/components/ui/text";

interface CardFrameProps {
  title: string;
  source: string;
  /** Opens the screen behind the card. */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A heading, rows, and where their figures came from. */
export function CardFrame({ title, source, action, children }: CardFrameProps) {
  const { t } = useTranslation();
  return (
    <Card flush testID="answer-card">
      <View className="min-h-11 flex-row items-center gap-3 px-4">
        <Text
          role="heading"
          variant="detail"
          strong
          color="muted"
          className="flex-1 py-2"
        >
          {title}
        </Text>
        {action && <TextLink {...action} className="justify-end" />}
      </View>
      {Children.map(children, (row) => (
        <>
          <Divider inset />
          {row}
        </>
      ))}
      <Text variant="pill" strong={false} color="muted" className="px-4 pb-3">
        {t("assistant.card.source", { source })}
      </Text>
    </Card>
  );
}
