import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { PAPER_SUBJECTS } from "@/api/contract/papers";
import { Page } from "@/components/layout/page";
import { Segments } from "@/components/ui/segments";

import { Shelf } from "./shelf";

export function PapersScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const subject =
    PAPER_SUBJECTS.find((value) => value === params.subject) ?? "examMath";
  return (
    <Page
      title={t("study.papers.title")}
      scroll={false}
      top={
        <Segments
          label={t("study.papers.subject")}
          options={PAPER_SUBJECTS.map((value) => ({
            value,
            label: t(`study.papers.subjects.${value}`),
          }))}
          value={subject}
          onChange={(value) => router.setParams({ subject: value })}
        />
      }
    >
      <Shelf
        key={subject}
        holds={(paper) => paper.subject === subject}
        emptyTitle={t("study.papers.empty")}
      />
    </Page>
  );
}
