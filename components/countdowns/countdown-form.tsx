import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { TextField } from "@/components/ui/text-field";
import { useDeleteCountdown, useSaveCountdown } from "@/hooks/use-countdowns";
import { useNow } from "@/hooks/use-now";
import { daysUntil, nextGaokao } from "@/lib/calendar";
import { joinFacts } from "@/lib/format";
import { tidy } from "@/lib/input/tidy";
import { describeDaysLeft, MAX_LABEL_LENGTH } from "@/lib/study/countdowns";
import { describeDay } from "@/lib/study/days";
import { DATE_YEARS, readDate } from "@/lib/study/typed-date";

/** A countdown as it is typed. A new one has no id. */
export interface CountdownDraft {
  id?: string;
  label: string;
  date: string;
}

interface CountdownFormProps {
  initial: CountdownDraft;
  onEdit: (draft: CountdownDraft) => void;
  onDone: () => void;
}

export function CountdownForm({ initial, onEdit, onDone }: CountdownFormProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [draft, setDraft] = useState(initial);
  const [id] = useState(() => initial.id ?? randomUUID());
  const [hasTried, setTried] = useState(false);
  const [isDeleting, setDeleting] = useState(false);
  const save = useSaveCountdown();
  const remove = useDeleteCountdown();

  const label = draft.label.trim();
  const reading = readDate(draft.date);
  const example = nextGaokao(now);
  const dateFault =
    "fault" in reading
      ? t(`study.countdowns.fault.${reading.fault}`, {
          ...reading,
          ...DATE_YEARS,
          example,
        })
      : undefined;

  function findLabelFault() {
    if (tidy(label) === "") return t("study.countdowns.labelMissing");
    if (Array.from(label).length > MAX_LABEL_LENGTH)
      return t("study.countdowns.labelTooLong", { max: MAX_LABEL_LENGTH });
  }

  function edit(changes: Partial<CountdownDraft>) {
    setDraft({ ...draft, ...changes });
    onEdit({ ...draft, ...changes });
  }

  function submit() {
    setTried(true);
    if ("date" in reading && !findLabelFault())
      save.mutate({ id, label, date: reading.date }, { onSuccess: onDone });
  }

  function confirmDeletion() {
    setDeleting(false);
    remove.mutate(id, { onSuccess: onDone });
  }

  return (
    <>
      <TextField
        label={t("study.countdowns.label")}
        placeholder={t("study.countdowns.labelExample")}
        value={draft.label}
        onChangeText={(text) => edit({ label: text })}
        error={hasTried ? findLabelFault() : undefined}
      />
      <TextField
        label={t("study.countdowns.date")}
        placeholder={t("study.countdowns.dateExample", { example })}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        autoCorrect={false}
        value={draft.date}
        onChangeText={(text) => edit({ date: text })}
        onSubmitEditing={submit}
        error={hasTried ? dateFault : undefined}
        hint={
          "date" in reading
            ? joinFacts(
                describeDay(t, reading.date),
                describeDaysLeft(t, daysUntil(reading.date, now)),
              )
            : t("study.countdowns.dateHint")
        }
      />
      <View className="flex-row gap-3 pt-1">
        {draft.id !== undefined && (
          <Button
            variant="secondary"
            label={t("common.delete")}
            onPress={() => setDeleting(true)}
            className="flex-1"
          />
        )}
        <Button label={t("common.save")} onPress={submit} className="flex-1" />
      </View>
      <ConfirmSheet
        destructive
        open={isDeleting}
        onClose={() => setDeleting(false)}
        title={t("study.countdowns.deleteQuestion")}
        confirmLabel={t("common.delete")}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
