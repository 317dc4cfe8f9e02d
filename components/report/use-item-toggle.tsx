import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceSheet } from "@/components/ui/choice-sheet";
import type { ReportRecord } from "@/db/user/reports";
import { useEditReport } from "@/hooks/use-reports";
import { BAND_CAP } from "@/lib/admission/report/bands";
import { addItem, removeItem } from "@/lib/admission/report/browse";
import { describeOdds } from "@/lib/admission/report/describe";
import type { ReportItem } from "@/lib/admission/report/report";
import { joinFacts } from "@/lib/format";
import { placeOf } from "@/lib/library/college-facts";

/** Puts a college in a report or takes it out. Render `swapSheet`: a full band asks which college to drop. */
export function useItemToggle({ id, report }: ReportRecord) {
  const { t } = useTranslation();
  const { changeItems } = useEditReport(id);
  const [incoming, setIncoming] = useState<ReportItem | null>(null);
  const [choosing, setChoosing] = useState(false);

  const includes = (item: ReportItem) =>
    report.items.some(({ college }) => college.id === item.college.id);

  function toggle(item: ReportItem) {
    if (includes(item))
      changeItems((latest) => removeItem(latest, item.college.id));
    else if (addItem(report, item))
      changeItems((latest) => addItem(latest, item));
    else {
      setIncoming(item);
      setChoosing(true);
    }
  }

  const swapSheet = incoming && (
    <ChoiceSheet
      open={choosing}
      onClose={() => setChoosing(false)}
      title={t("report.swap.title", { cap: BAND_CAP })}
      value={null}
      options={report.items
        .filter(({ band }) => band === incoming.band)
        .map(({ college, odds }) => ({
          value: college.id,
          label: college.name,
          detail: joinFacts(
            placeOf(college),
            odds !== null && describeOdds(t, odds),
          ),
        }))}
      onChange={(outgoingId) =>
        changeItems((latest) => addItem(latest, incoming, outgoingId))
      }
    />
  );

  return { includes, toggle, swapSheet };
}
