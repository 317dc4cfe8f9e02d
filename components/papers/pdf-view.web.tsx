import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Segments } from "@/components/ui/segments";
import type { CachedPaper } from "@/services/paper-shelf";

const WIDTHS = ["100%", "200%", "300%"];

/** The browser's own reader, fitted to its frame. At a phone's width its toolbar has no zoom, so the frame is widened. */
export function PdfView({ paper, uri }: CachedPaper) {
  const { t } = useTranslation();
  const [width, setWidth] = useState("100%");
  return (
    <>
      <div tabIndex={0} style={{ flex: 1, display: "flex", overflowX: "auto" }}>
        <iframe
          title={paper.title}
          src={`${uri}#toolbar=0&view=FitH`}
          style={{ minWidth: width, border: 0 }}
        />
      </div>
      <Segments
        label={t("study.papers.zoom")}
        options={WIDTHS.map((value) => ({ value, label: value }))}
        value={width}
        onChange={setWidth}
        className="my-2 w-60 self-center"
      />
    </>
  );
}
