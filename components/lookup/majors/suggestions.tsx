import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { CollegeRow } from "@/components/college/college-row";
import { MajorRow } from "@/components/major/major-row";
import { MenuGroup } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { useColleges } from "@/hooks/use-colleges";
import { useMajors } from "@/hooks/use-majors";

export type Way = "college" | "major";

/** Computing, electrical engineering, clinical medicine, law, Chinese and accounting. */
const COMMON_MAJORS = [
  "080901",
  "080601",
  "100201K",
  "030101K",
  "050101",
  "120203K",
];
const COLLEGES_SHOWN = 6;

/** Somewhere to start, until a college or major is picked. */
export function Suggestions({
  way,
  provinceCode,
  onPick,
}: {
  way: Way;
  provinceCode: string;
  onPick: (id: string) => void;
}) {
  const { t } = useTranslation();
  const local =
    useColleges().data?.all.filter(
      (college) => college.provinceCode === provinceCode,
    ) ?? [];
  const byCode = useMajors().data?.byCode;
  const majors = COMMON_MAJORS.flatMap((code) => byCode?.get(code) ?? []);

  return (
    <ScrollView contentContainerClassName="gap-4 p-4">
      <Text color="muted">{t(`data.majors.${way}.start`)}</Text>
      <MenuGroup title={t(`data.majors.${way}.suggested`)}>
        {way === "college"
          ? local
              .slice(0, COLLEGES_SHOWN)
              .map((college) => (
                <CollegeRow
                  key={college.id}
                  college={college}
                  onPress={({ id }) => onPick(id)}
                />
              ))
          : majors.map((major) => (
              <MajorRow
                key={major.code}
                major={major}
                onPress={({ code }) => onPick(code)}
              />
            ))}
      </MenuGroup>
    </ScrollView>
  );
}
