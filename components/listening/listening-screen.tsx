import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { Shelf } from "@/components/papers/shelf";
import { Text } from "@/components/ui/text";

export function ListeningScreen() {
  const { t } = useTranslation();
  return (
    <Page
      title={t("study.listening.title")}
      scroll={false}
      top={
        <Text variant="caption" color="muted" className="text-center">
          {t("study.listening.intro")}
        </Text>
      }
    >
      <Shelf
        holds={(paper) => paper.format !== "pdf"}
        emptyTitle={t("study.listening.empty")}
      />
    </Page>
  );
}
