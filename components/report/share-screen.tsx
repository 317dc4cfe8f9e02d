import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { MenuGroup, SwitchRow } from "@/components/ui/menu";
import type { OpenReport } from "@/hooks/use-reports";
import { useServices } from "@/hooks/use-services";
import { prepareForSharing, summaryText } from "@/lib/sharing/shared-report";
import { copyText } from "@/services/clipboard";
import { logFault } from "@/services/log";
import { shareImage } from "@/services/share-image";
import { showToast } from "@/services/toast";

import { ReportPoster } from "./report-poster";

export function ShareScreen({ record }: OpenReport) {
  const { t } = useTranslation();
  const { dataWarning } = useServices();
  const [hideFigures, setHideFigures] = useState(false);
  const poster = useRef<View>(null);
  const shared = prepareForSharing(t, record.report, {
    insight: record.aiInsight,
    hideFigures,
    dataWarning,
  });

  const sharing = useMutation({
    mutationFn: async () =>
      poster.current &&
      shareImage(poster.current, `${t("common.appName")}-${shared.heading}`),
    onError(error) {
      logFault("share", error);
      showToast(
        "error",
        t("report.share.failed"),
        t("report.share.failedHint"),
      );
    },
  });

  return (
    <Page
      title={t("report.share.title")}
      footer={
        <View className="flex-row gap-3">
          <Button
            large
            variant="tinted"
            icon="copy-outline"
            label={t("report.share.copy")}
            onPress={() => copyText(summaryText(t, shared))}
            className="flex-1"
          />
          <Button
            large
            icon="image-outline"
            label={t("report.share.image")}
            busy={sharing.isPending}
            onPress={() => sharing.mutate()}
            className="flex-1"
          />
        </View>
      }
    >
      <MenuGroup>
        <SwitchRow
          icon="eye-off"
          tone="indigo"
          label={t("report.share.hide")}
          detail={t("report.share.hideHint")}
          value={hideFigures}
          onChange={setHideFigures}
        />
      </MenuGroup>
      <View
        ref={poster}
        collapsable={false}
        testID="poster"
        className="-mx-4 -mb-8"
      >
        <ReportPoster shared={shared} createdAt={record.createdAt} />
      </View>
    </Page>
  );
}
