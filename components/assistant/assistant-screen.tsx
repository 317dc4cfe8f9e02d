import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { IconButton } from "@/components/ui/button";
import { Loading } from "@/components/ui/states";
import { useCollege } from "@/hooks/use-colleges";
import { useOpenReport } from "@/hooks/use-reports";

import { Chat } from "./chat";
import { HistorySheet } from "./history";
import { openConversation } from "./open-conversation";

export function AssistantScreen() {
  const { t } = useTranslation();
  const [firstId] = useState(randomUUID);
  const {
    id = firstId,
    question,
    collegeId,
    reportId,
    ai,
  } = useLocalSearchParams<{
    id?: string;
    question?: string;
    collegeId?: string;
    reportId?: string;
    ai?: string;
  }>();
  const [showsHistory, setShowsHistory] = useState(false);
  const college = useCollege(collegeId);
  const report = useOpenReport(
    reportId === "current" ? undefined : (reportId ?? ""),
  );

  const isWaiting =
    (collegeId && college.isPending) ||
    (reportId && report.data === undefined && !report.isError);
  const actions = (
    <>
      <IconButton
        icon="time-outline"
        label={t("assistant.history.title")}
        onPress={() => setShowsHistory(true)}
      />
      <IconButton
        icon="create-outline"
        label={t("assistant.newChat")}
        onPress={() => openConversation()}
      />
    </>
  );

  return (
    <>
      {isWaiting ? (
        <Page title={t("assistant.title")} actions={actions}>
          <Loading />
        </Page>
      ) : (
        <Chat
          key={id}
          id={id}
          origin={{
            record: report.data?.record,
            collegeName: college.data?.name,
          }}
          question={question?.trim()}
          asksAi={ai === "1"}
          actions={actions}
        />
      )}
      <HistorySheet
        open={showsHistory}
        onClose={() => setShowsHistory(false)}
        currentId={id}
      />
    </>
  );
}
