import groupBy from "lodash/groupBy";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Divider } from "@/components/ui/card";
import { Disclosure } from "@/components/ui/disclosure";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { DISCIPLINES, type Major } from "@/lib/admission/major";

import { openMajor } from "./major-row";

function Category({
  name,
  majors,
  startsOpen,
}: {
  name: string;
  majors: Major[];
  startsOpen: boolean;
}) {
  return (
    <View>
      <Disclosure
        startsOpen={startsOpen}
        heading={(isOpen) => (
          <>
            <Text
              variant="label"
              color={isOpen ? "blue" : "main"}
              className="flex-1"
            >
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {majors.length}
            </Text>
          </>
        )}
      >
        <View className="mx-3 mb-3 overflow-hidden rounded-xl bg-open-card">
          {majors.map((major) => (
            <Touchable
              key={major.code}
              role="button"
              feedback="row"
              onPress={() => openMajor(major)}
              className="min-h-11 flex-row items-center gap-2 px-3 py-2"
            >
              <Text className="flex-1">{major.name}</Text>
              <Text variant="caption" color="muted">
                {major.code}
              </Text>
            </Touchable>
          ))}
        </View>
      </Disclosure>
      <Divider inset />
    </View>
  );
}

interface MajorTreeProps {
  majors: readonly Major[];
  disciplineCode: string;
  onDisciplineChange: (code: string) => void;
}

/** Disciplines down the side; beside them the chosen one's categories, which open to their majors. */
export function MajorTree({
  majors,
  disciplineCode,
  onDisciplineChange,
}: MajorTreeProps) {
  const { t } = useTranslation();
  const categories = Object.entries(
    groupBy(
      majors.filter((major) => major.disciplineCode === disciplineCode),
      "category",
    ),
  );

  return (
    <View className="flex-1 flex-row bg-bar">
      <View className="w-[92px] bg-open-card">
        <ScrollView
          role="tablist"
          aria-label={t("library.majors.disciplines")}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {DISCIPLINES.map(({ code, name }) => {
            const selected = code === disciplineCode;
            return (
              <Touchable
                key={code}
                role="tab"
                selected={selected}
                onPress={() => onDisciplineChange(code)}
                className={`min-h-[52px] flex-row items-center gap-3.5 ${selected ? "bg-bar" : "bg-transparent"}`}
              >
                <View
                  className={`h-5 w-1 rounded-r-full ${selected ? "bg-blue-solid" : "bg-transparent"}`}
                />
                <Text
                  variant="label"
                  strong={selected}
                  color={selected ? "blue" : "main"}
                  className="shrink"
                >
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
      <ScrollView
        key={disciplineCode}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="pb-8"
      >
        {categories.map(([name, members]) => (
          <Category
            key={name}
            name={name}
            majors={members}
            startsOpen={categories.length <= 2}
          />
        ))}
      </ScrollView>
    </View>
  );
}
