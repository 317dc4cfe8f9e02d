import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { joinFacts } from "@/lib/format";

/** What an answer or article rests on, and how recent it is. */
export function Basis({
  of: { basis, updatedAt },
}: {
  of: { basis: string; updatedAt: string };
}) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted">
      {t("knowledge.basis", { basis })}
      {"\n"}
      {joinFacts(
        t("knowledge.modelWritten"),
        t("knowledge.updated", { date: updatedAt }),
      )}
    </Text>
  );
}
