import { router, useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TabPage } from "@/components/layout/tab-page";
import { Pill } from "@/components/ui/pill";
import { useNow } from "@/hooks/use-now";
import { useProfile } from "@/hooks/use-profile";
import { daysUntil, nextGaokao } from "@/lib/calendar";
import { STEPS } from "@/lib/flow/draft";
import { useFlow } from "@/store/flow";

import { AssistantEntry } from "./assistant-entry";
import { Dashboard } from "./dashboard";
import { Invitation } from "./invitation";
import { SavedReports } from "./saved-reports";

function partOfDay(hour: number) {
  if (hour < 5 || hour >= 18) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}

/** The profile as it was when this tab was last in front, so that a covered dashboard never delays a report. */
function useVisibleProfile() {
  const profile = useProfile();
  const focused = useIsFocused();
  const [shown, setShown] = useState(profile);
  if (focused && shown !== profile) setShown(profile);
  return shown;
}

export function DecideScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const profile = useVisibleProfile();
  const step = useFlow((flow) => flow.draft?.step);
  const days = daysUntil(nextGaokao(now), now);

  const start = {
    label: step
      ? t("decide.resume", { step: STEPS.indexOf(step) + 1 })
      : t("decide.start"),
    onPress: () => router.push("/flow"),
  };

  return (
    <TabPage
      title={t(`decide.greeting.${partOfDay(now.getHours())}`)}
      subtitle={t("decide.subtitle")}
      aside={
        <Pill
          tone="blue"
          label={
            days > 0 ? t("decide.daysToExam", { days }) : t("decide.examOn")
          }
        />
      }
    >
      {profile ? (
        <Dashboard profile={profile} start={start} />
      ) : (
        <Invitation start={start} />
      )}
      <AssistantEntry />
      <SavedReports />
    </TabPage>
  );
}
