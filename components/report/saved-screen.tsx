import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { Card } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useSavedReports } from "@/hooks/use-reports";

import { SavedReportRow } from "./saved-report-row";

export function SavedScreen() {
  const { t } = useTranslation();
  const reports = useSavedReports();
  return (
    <Page scroll={false} title={t("decide.saved.title")}>
      <Loaded query={reports}>
        {(summaries) => (
          <LongList
            data={summaries}
            keyExtractor={({ id }) => id}
            contentContainerStyle={{ padding: 16 }}
            renderItem={({ item }) => (
              <Card flush className="mb-2.5">
                <SavedReportRow summary={item} />
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="bookmark-outline"
                title={t("decide.saved.none")}
                hint={t("decide.saved.noneHint")}
                action={{
                  label: t("decide.start"),
                  onPress: () => router.push("/flow"),
                }}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
