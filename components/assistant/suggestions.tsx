import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { ChoiceGrid } from "@/components/ui/choice-grid";
import type { Choice } from "@/lib/assistant/answer";

/** More than this, as with the provinces, and the choices are set in a grid. */
const MOST_CHIPS = 8;

interface ChoicesProps {
  choices: readonly Choice[];
  onSend: (text: string) => void;
}

export function Choices({ choices, onSend }: ChoicesProps) {
  const { t } = useTranslation();
  if (choices.length > MOST_CHIPS) {
    const options = choices.map(({ label, send }) => ({ label, value: send }));
    return (
      <ChoiceGrid
        label={t("assistant.choices")}
        options={options}
        columns={5}
        selected={[]}
        onPress={onSend}
      />
    );
  }
  return (
    <ChipGroup>
      {choices.map(({ label, send }) => (
        <Chip
          key={send}
          role="button"
          selected
          label={label}
          onPress={() => onSend(send)}
        />
      ))}
    </ChipGroup>
  );
}

export function FollowUps({
  questions,
  onSend,
}: {
  questions: readonly string[];
  onSend: (text: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <ChipGroup title={t("assistant.followUps")}>
      {questions.map((question) => (
        <Chip
          key={question}
          role="button"
          label={question}
          trailingIcon="arrow-forward"
          onPress={() => onSend(question)}
        />
      ))}
    </ChipGroup>
  );
}
