import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useCountdowns } from "@/hooks/use-countdowns";

import { CountdownCard } from "./countdown-card";
import { type CountdownDraft, CountdownForm } from "./countdown-form";

const BLANK: CountdownDraft = { label: "", date: "" };

export function CountdownsScreen() {
  const { t } = useTranslation();
  const query = useCountdowns();
  const [isOpen, setOpen] = useState(false);
  const [opened, setOpened] = useState({ draft: BLANK, count: 0 });
  // What was typed comes back if the sheet was closed by a stray touch.
  const [unsaved, setUnsaved] = useState<CountdownDraft>();

  function open(draft: CountdownDraft) {
    setOpened({
      draft: unsaved && unsaved.id === draft.id ? unsaved : draft,
      count: opened.count + 1,
    });
    setOpen(true);
  }

  function finish() {
    setUnsaved(undefined);
    setOpen(false);
  }

  return (
    <Page
      title={t("study.countdowns.title")}
      footer={
        <Button
          large
          icon="add"
          label={t("study.countdowns.add")}
          onPress={() => open(BLANK)}
        />
      }
    >
      <Loaded query={query}>
        {(countdowns) => (
          <>
            {countdowns.length === 0 && (
              <EmptyState
                icon="hourglass-outline"
                title={t("study.countdowns.empty")}
                hint={t("study.countdowns.emptyHint")}
              />
            )}
            {countdowns.map((countdown) => (
              <CountdownCard
                key={countdown.id}
                countdown={countdown}
                onPress={() => open(countdown)}
              />
            ))}
            {countdowns.some(({ isEstimate }) => isEstimate) && (
              <Text variant="caption" color="muted" className="px-3">
                {t("study.countdowns.estimateNote")}
              </Text>
            )}
          </>
        )}
      </Loaded>
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t(
          opened.draft.id ? "study.countdowns.edit" : "study.countdowns.add",
        )}
      >
        <CountdownForm
          key={opened.count}
          initial={opened.draft}
          onEdit={setUnsaved}
          onDone={finish}
        />
      </Sheet>
    </Page>
  );
}
