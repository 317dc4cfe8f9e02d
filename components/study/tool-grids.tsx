import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { PaperSubject } from "@/api/contract/papers";
import { Section } from "@/components/ui/section";
import { TileGrid } from "@/components/ui/tile-grid";

const open = (href: Href) => () => router.push(href);
const openShelf = (subject: PaperSubject) =>
  open({ pathname: "/papers", params: { subject } });

export function ToolGrids() {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t("study.tools")}>
        <TileGrid
          tiles={[
            {
              label: t("study.vocabulary.title"),
              icon: "albums-outline",
              tone: "blue",
              onPress: open("/vocabulary"),
            },
            {
              label: t("study.listening.title"),
              icon: "headset-outline",
              tone: "green",
              onPress: open("/listening"),
            },
            {
              label: t("study.essay.title"),
              icon: "create-outline",
              tone: "purple",
              onPress: open("/essay"),
            },
            {
              label: t("study.countdowns.title"),
              icon: "hourglass-outline",
              tone: "amber",
              onPress: open("/countdowns"),
            },
            {
              label: t("study.papers.subjects.examMath"),
              icon: "calculator-outline",
              tone: "red",
              onPress: openShelf("examMath"),
            },
            {
              label: t("study.papers.subjects.universityMath"),
              icon: "infinite-outline",
              tone: "indigo",
              onPress: openShelf("universityMath"),
            },
            {
              label: t("study.papers.cetPapers"),
              icon: "document-text-outline",
              tone: "blue",
              onPress: openShelf("cet"),
            },
          ]}
        />
      </Section>
      <Section title={t("study.campus")}>
        <TileGrid
          tiles={[
            {
              label: t("circle.title"),
              icon: "chatbubbles-outline",
              tone: "green",
              onPress: open("/circle"),
            },
            {
              label: t("life.title"),
              icon: "bicycle-outline",
              tone: "amber",
              onPress: open("/life"),
            },
          ]}
        />
      </Section>
    </>
  );
}
