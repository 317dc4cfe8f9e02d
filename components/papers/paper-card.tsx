import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Paper } from "@/api/contract/papers";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconTile } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { ProgressBar } from "@/components/ui/progress-bar";
import { TextLink } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Tone } from "@/constants/theme";
import { useDownloadPaper, useUncachePaper } from "@/hooks/use-papers";
import { joinFacts } from "@/lib/format";
import { formatFileSize } from "@/lib/study/shelf";
import type { ShelfItem } from "@/services/paper-shelf";
import { cancelDownload, useDownloads } from "@/store/downloads";

const LABEL_TONES: Record<Paper["label"], Tone> = {
  pastPaper: "blue",
  mock: "amber",
  notes: "indigo",
  textbook: "purple",
};

function openPaper({ id, format }: Paper) {
  router.push({
    pathname: format === "pdf" ? "/papers/[id]" : "/listening/[id]",
    params: { id },
  });
}

function RemoveButton({ paper }: { paper: Paper }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const uncache = useUncachePaper();
  return (
    <>
      <IconButton
        icon="trash-outline"
        size={20}
        color="muted"
        label={t("study.papers.remove")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("study.papers.remove")}
        message={t("study.papers.removeHint", { title: paper.title })}
        confirmLabel={t("common.delete")}
        onConfirm={() => uncache.mutate(paper.id)}
      />
    </>
  );
}

export function PaperCard({ paper, cache }: ShelfItem) {
  const { t } = useTranslation();
  const { share, fault } =
    useDownloads((downloads) => downloads[paper.id]) ?? {};
  const downloadPaper = useDownloadPaper();
  const download = () => downloadPaper(paper);
  const isDownloading = share !== undefined;
  const tone = LABEL_TONES[paper.label];

  return (
    <Card flush testID="paper">
      <View className="flex-row items-center pr-1.5">
        <Touchable
          role="button"
          onPress={cache === "absent" ? download : () => openPaper(paper)}
          className="flex-1 flex-row gap-3 py-3.5 pl-4"
        >
          <IconTile
            name={
              paper.format === "pdf"
                ? "document-text-outline"
                : "headset-outline"
            }
            tone={tone}
          />
          <View className="flex-1 gap-1">
            <Text variant="label">{paper.title}</Text>
            <View className="flex-row flex-wrap items-center gap-1.5">
              <Pill
                tone={tone}
                label={t(`study.papers.labels.${paper.label}`)}
              />
              {cache !== "absent" && (
                <Pill tone="green" label={t(`study.papers.cache.${cache}`)} />
              )}
              <Text variant="caption" color="muted">
                {joinFacts(String(paper.year), formatFileSize(paper.fileSize))}
              </Text>
            </View>
            <Text variant="pill" strong={false} color="muted">
              {paper.credit}
            </Text>
          </View>
        </Touchable>
        <View>
          {isDownloading && (
            <IconButton
              icon="close-circle-outline"
              color="muted"
              label={t("study.papers.cancel")}
              onPress={() => cancelDownload(paper.id)}
            />
          )}
          {!isDownloading && cache !== "current" && (
            <IconButton
              icon="download-outline"
              color="blue"
              label={t("study.papers.download")}
              onPress={download}
            />
          )}
          {!isDownloading && cache !== "absent" && (
            <RemoveButton paper={paper} />
          )}
        </View>
      </View>
      {isDownloading && (
        <View className="px-4 pb-3.5">
          <ProgressBar label={t("study.papers.downloading")} value={share} />
        </View>
      )}
      {fault && (
        <View className="px-4 pb-3.5">
          <Notice kind="error" text={t(`study.papers.fault.${fault}`)}>
            <TextLink
              label={t("common.retry")}
              onPress={download}
              className="-my-2 self-start"
            />
          </Notice>
        </View>
      )}
    </Card>
  );
}
