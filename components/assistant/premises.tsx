import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { Premise } from "@/lib/assistant/understood";

import { Choices } from "./suggestions";

const LONGEST_CORRECTION = 40;

function Correction({
  premise,
  onSend,
}: {
  premise: Premise;
  onSend: (text: string) => void;
}) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  if ("choices" in premise)
    return <Choices choices={premise.choices} onSend={onSend} />;

  const typed = text.trim();
  const send = () => typed !== "" && onSend(premise.opening + typed);
  return (
    <>
      <TextField
        label={premise.opening}
        value={text}
        onChangeText={setText}
        inputMode={premise.isNumber ? "numeric" : "text"}
        maxLength={LONGEST_CORRECTION}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <Button
        label={t("assistant.askAgain")}
        disabled={typed === ""}
        onPress={send}
      />
    </>
  );
}

/** What the answer took the question to mean. Each chip corrects its part. */
export function Premises({
  premises,
  onSend,
}: {
  premises: readonly Premise[];
  onSend: (text: string) => void;
}) {
  const { t } = useTranslation();
  const [{ open, premise }, setSheet] = useState<{
    open: boolean;
    premise?: Premise;
  }>({ open: false });
  const close = () => setSheet({ open: false, premise });

  function correct(text: string) {
    close();
    onSend(text);
  }

  return (
    <>
      <ChipGroup scroll title={t("assistant.understood")}>
        {premises.map((each) => (
          <Chip
            key={each.label}
            role="button"
            label={each.label}
            trailingIcon="chevron-down"
            onPress={() => setSheet({ open: true, premise: each })}
          />
        ))}
      </ChipGroup>
      <Sheet
        open={open}
        onClose={close}
        title={t("assistant.correct", { label: premise?.label })}
      >
        {premise && <Correction premise={premise} onSend={correct} />}
      </Sheet>
    </>
  );
}
