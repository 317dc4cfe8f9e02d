import { router, useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { EmptyState, Loaded } from "@/components/ui/states";
import { type OpenReport, useOpenReport } from "@/hooks/use-reports";

/** Finds the report that the route's `id` names, for the screens that show one. */
export function WithReport({
  screen: Screen,
}: {
  screen: ComponentType<OpenReport>;
}) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useOpenReport(id);

  if (query.data) return <Screen key={query.data.record.id} {...query.data} />;
  return (
    <Page title={t("report.title")}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="document-outline"
            title={t("report.missing")}
            hint={t("report.missingHint")}
            action={{
              label: t("decide.start"),
              onPress: () => router.replace("/flow"),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}
