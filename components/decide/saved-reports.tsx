import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { SavedReportRow } from "@/components/report/saved-report-row";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Section } from "@/components/ui/section";
import { Loaded } from "@/components/ui/states";
import { useEntitlement } from "@/hooks/use-entitlement";
import { useSavedReports } from "@/hooks/use-reports";
import { FREE_REPORTS } from "@/lib/pro/quota";

const NEWEST_SHOWN = 5;

export function SavedReports() {
  const { t } = useTranslation();
  const reports = useSavedReports();
  const { pro } = useEntitlement();

  return (
    <Loaded query={reports}>
      {(summaries) => (
        <Section
          title={t("decide.saved.title")}
          aside={pro ? undefined : `${summaries.length} / ${FREE_REPORTS}`}
          action={
            summaries.length > NEWEST_SHOWN
              ? {
                  label: t("common.seeAll"),
                  onPress: () => router.push("/report/saved"),
                }
              : undefined
          }
        >
          <MenuGroup>
            {summaries.length === 0 && (
              <MenuRow
                icon="bookmark"
                tone="grey"
                label={t("decide.saved.none")}
                detail={t("decide.saved.noneHint")}
              />
            )}
            {summaries.slice(0, NEWEST_SHOWN).map((summary) => (
              <SavedReportRow key={summary.id} summary={summary} />
            ))}
          </MenuGroup>
        </Section>
      )}
    </Loaded>
  );
}
