import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeTextFault } from "@/components/circle/wording";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MenuGroup } from "@/components/ui/menu";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Loaded } from "@/components/ui/states";
import { TextField } from "@/components/ui/text-field";
import {
  addItem,
  type Checklist,
  readChecklist,
  removeItem,
  tickItem,
} from "@/db/user/checklist";
import { useLocalMutation, useLocalQuery } from "@/hooks/use-database";
import { findTextFault } from "@/lib/circle/text";
import {
  CHECKLIST_GROUPS,
  MAX_ITEM_TEXT,
  SUGGESTED_ITEMS,
} from "@/lib/life/checklist";

import { ChecklistRow } from "./checklist-row";

const KEY = ["checklist"];

function NewItemField() {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const add = useLocalMutation(KEY, addItem);
  const fault = findTextFault(text, MAX_ITEM_TEXT);

  function submit() {
    if (!fault && !add.isPending)
      add.mutate(text, { onSuccess: () => setText("") });
  }

  return (
    <View className="mt-1.5 flex-row items-start gap-2">
      <TextField
        hideLabel
        label={t("life.newItem")}
        placeholder={t("life.newItem")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        enterKeyHint="done"
        error={describeTextFault(t, fault, MAX_ITEM_TEXT)}
        className="flex-1"
      />
      <Button
        variant="tinted"
        label={t("life.add")}
        disabled={fault !== undefined}
        onPress={submit}
        className="mt-px"
      />
    </View>
  );
}

function Items({ custom, doneIds }: Checklist) {
  const { t } = useTranslation();
  const { mutate: tick } = useLocalMutation(KEY, tickItem);
  const { mutate: remove } = useLocalMutation(KEY, removeItem);
  const stateOf = (id: string) => ({
    done: doneIds.has(id),
    onChange: (done: boolean) => tick({ id, done }),
  });

  const ids = [
    ...Object.values(SUGGESTED_ITEMS).flat(),
    ...custom.map(({ id }) => id),
  ];
  const doneCount = ids.filter((id) => doneIds.has(id)).length;

  return (
    <>
      <Card>
        <Section
          title={t("life.checklist")}
          aside={t("life.progress", { done: doneCount, total: ids.length })}
        >
          <ProgressBar
            label={t("life.checklist")}
            value={doneCount / ids.length}
            tone={doneCount === ids.length ? "green" : "blue"}
          />
          <NewItemField />
        </Section>
      </Card>
      {custom.length > 0 && (
        <MenuGroup title={t("life.groups.custom")}>
          {custom.map(({ id, text }) => (
            <ChecklistRow
              key={id}
              text={text}
              {...stateOf(id)}
              aside={
                <IconButton
                  icon="trash-outline"
                  size={18}
                  color="muted"
                  label={t("life.remove", { text })}
                  onPress={() => remove(id)}
                  className="mr-1"
                />
              }
            />
          ))}
        </MenuGroup>
      )}
      {CHECKLIST_GROUPS.map((group) => (
        <MenuGroup key={group} title={t(`life.groups.${group}`)}>
          {SUGGESTED_ITEMS[group].map((id) => (
            <ChecklistRow
              key={id}
              text={t(`life.items.${id}.text`)}
              hint={t(`life.items.${id}.hint`)}
              {...stateOf(id)}
            />
          ))}
        </MenuGroup>
      ))}
    </>
  );
}

export function ArrivalChecklist() {
  return (
    <Loaded query={useLocalQuery(KEY, readChecklist)}>
      {(checklist) => <Items {...checklist} />}
    </Loaded>
  );
}
