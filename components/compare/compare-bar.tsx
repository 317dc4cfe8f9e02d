import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollegeMark } from "@/components/college/college-mark";
import { Button, IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCompare } from "@/hooks/use-compare";
import { MAX_COMPARED } from "@/store/compare";

/** Pinned under a list: what is picked, a sheet to drop some, and the way to the comparison. */
export function CompareBar() {
  const { t } = useTranslation();
  const { colleges, remove, clear } = useCompare();
  const [open, setOpen] = useState(false);
  const picked = t("library.compare.picked", {
    total: colleges.length,
    max: MAX_COMPARED,
  });

  function start() {
    setOpen(false);
    router.push("/compare");
  }

  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-11 flex-1 justify-center"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="label">{picked}</Text>
          <Icon name="chevron-up" size={16} />
        </View>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {colleges.map(({ name }) => name).join("、")}
        </Text>
      </Touchable>
      <Button label={t("library.compare.start")} onPress={start} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={picked}
        footer={
          <>
            <Button
              variant="secondary"
              label={t("common.clear")}
              onPress={clear}
              className="flex-1"
            />
            <Button
              label={t("library.compare.start")}
              onPress={start}
              className="flex-1"
            />
          </>
        }
      >
        {colleges.map((college) => (
          <View key={college.id} className="-mr-3 flex-row items-center gap-3">
            <CollegeMark type={college.type} />
            <Text variant="row" className="flex-1">
              {college.name}
            </Text>
            <IconButton
              icon="remove-circle-outline"
              color="red"
              label={t("library.compare.removeNamed", { name: college.name })}
              onPress={() => remove(college)}
            />
          </View>
        ))}
      </Sheet>
    </View>
  );
}
