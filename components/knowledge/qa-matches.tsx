import { useTranslation } from "react-i18next";

import { MenuGroup } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { EmptyState } from "@/components/ui/states";
import { clean } from "@/lib/assistant/understand/clean";
import { readMood } from "@/lib/assistant/understand/mood";
import { CONFIDENT, type QaMatch } from "@/lib/knowledge/qa-search";

import { QaRow } from "./qa-row";

interface QaMatchesProps {
  question: string;
  matches: QaMatch[];
}

/** Only a confident match is unfolded as the answer; the rest are offered as questions. */
export function QaMatches({ question, matches }: QaMatchesProps) {
  const { t } = useTranslation();
  if (readMood(clean(question)) === "crisis") {
    return (
      <Notice
        title={t("knowledge.qa.care")}
        text={t("knowledge.qa.helpline")}
      />
    );
  }

  const [first] = matches;
  if (!first) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t("knowledge.qa.none")}
        hint={t("knowledge.qa.noneHint")}
      />
    );
  }

  const isAnswered = first.confidence >= CONFIDENT;
  const others = isAnswered ? matches.slice(1) : matches;
  return (
    <>
      {isAnswered && (
        <MenuGroup title={t("knowledge.qa.best")}>
          <QaRow key={first.entry.id} entry={first.entry} startsOpen />
        </MenuGroup>
      )}
      {others.length > 0 && (
        <MenuGroup
          title={t(isAnswered ? "knowledge.qa.related" : "knowledge.qa.unsure")}
        >
          {others.map(({ entry }) => (
            <QaRow key={entry.id} entry={entry} />
          ))}
        </MenuGroup>
      )}
      <Notice kind="note" text={t("knowledge.lastWord")} />
    </>
  );
}
