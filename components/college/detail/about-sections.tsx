import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { MenuGroup } from "@/components/ui/menu";
import { Pill } from "@/components/ui/pill";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { CollegeDetail } from "@/db/reference/colleges";
import { majorsOffered } from "@/db/reference/majors";
import { useColleges } from "@/hooks/use-colleges";
import { useLocalQuery } from "@/hooks/use-database";
import { introduce } from "@/lib/library/introduction";

import { CollegeRow } from "../college-row";
import { MajorChips } from "./major-chips";

/** What is true of a college for everyone: its introduction, disciplines, majors and campuses. */
export function AboutSections({ college }: { college: CollegeDetail }) {
  const { t } = useTranslation();
  const majors =
    useLocalQuery(["majors-offered", college.id], (db) =>
      majorsOffered(db, college.id),
    ).data ?? [];
  const mainId = college.parentId ?? college.id;
  const campuses =
    useColleges().data?.all.filter(
      ({ id, parentId }) => id !== college.id && (parentId ?? id) === mainId,
    ) ?? [];
  const parent = campuses.find(({ id }) => id === college.parentId);

  return (
    <>
      <Section title={t("library.college.about")} className="mt-2">
        <Card className="gap-2">
          <Text selectable>{introduce(college, majors, parent)}</Text>
          {college.firstClassDisciplines.length > 0 && (
            <>
              <Text variant="detail" color="muted" className="mt-1">
                {t("library.college.disciplines")}
              </Text>
              <View className="flex-row flex-wrap gap-1.5">
                {college.firstClassDisciplines.map((name) => (
                  <Pill key={name} tone="indigo" label={name} />
                ))}
              </View>
            </>
          )}
        </Card>
      </Section>
      {majors.length > 0 && (
        <Section
          title={t("library.college.majors")}
          aside={t("library.college.majorsScope")}
          className="mt-2"
        >
          <MajorChips majors={majors} />
        </Section>
      )}
      {campuses.length > 0 && (
        <Section
          title={t("library.college.campuses")}
          aside={t("library.college.campusesNote")}
          className="mt-2"
        >
          <MenuGroup>
            {campuses.map((campus) => (
              <CollegeRow key={campus.id} college={campus} />
            ))}
          </MenuGroup>
        </Section>
      )}
    </>
  );
}
