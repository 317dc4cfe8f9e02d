import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { MenuGroup } from "@/components/ui/menu";
import { useProfile } from "@/hooks/use-profile";
import { QA_TOPICS, type QaEntry, type QaTopic } from "@/lib/knowledge/qa";

import { QaRow } from "./qa-row";

interface QaTopicsProps {
  entries: QaEntry[];
  /** The entry that a link asked for, shown unfolded at the top. */
  linkedId?: string;
}

/** What there is to read before anything is typed. */
export function QaTopics({ entries, linkedId }: QaTopicsProps) {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<QaTopic | "common">("common");
  const provinceCode = useProfile()?.provinceCode;

  const linked = entries.find(({ id }) => id === linkedId);
  const listed = entries.filter((entry) =>
    topic === "common"
      ? entry.common || entry.provinceCode === provinceCode
      : entry.topic === topic,
  );

  return (
    <>
      {linked && (
        <MenuGroup>
          <QaRow key={linked.id} entry={linked} startsOpen />
        </MenuGroup>
      )}
      <ChipGroup scroll>
        {(["common", ...QA_TOPICS] as const).map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={t(`knowledge.topic.${choice}`)}
            selected={choice === topic}
            onPress={() => setTopic(choice)}
          />
        ))}
      </ChipGroup>
      <MenuGroup>
        {listed
          .filter((entry) => entry !== linked)
          .map((entry) => (
            <QaRow key={entry.id} entry={entry} />
          ))}
      </MenuGroup>
    </>
  );
}
