import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";

import { PdfView } from "./pdf-view";
import { WithCachedPaper } from "./with-cached-paper";

export function ReaderScreen() {
  const { t } = useTranslation();
  return (
    <WithCachedPaper title={t("study.papers.title")}>
      {(cached) => (
        <Page wide title={cached.paper.title} scroll={false}>
          <PdfView {...cached} />
        </Page>
      )}
    </WithCachedPaper>
  );
}
