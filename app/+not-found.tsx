import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { EmptyState } from "@/components/ui/states";

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.appName")}>
      <EmptyState
        icon="trail-sign-outline"
        title={t("common.notFound.title")}
        hint={t("common.notFound.hint")}
        action={{
          label: t("common.notFound.home"),
          onPress: () => router.replace("/"),
        }}
      />
    </Page>
  );
}
