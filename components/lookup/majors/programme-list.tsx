import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ResultList } from "@/components/library/result-list";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useColleges } from "@/hooks/use-colleges";
import { useMajors } from "@/hooks/use-majors";
import { useCandidateIn } from "@/hooks/use-pool";
import type { Pool, Programme } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { meets } from "@/lib/admission/subjects";
import {
  atColleges,
  searchProgrammes,
  sortProgrammes,
} from "@/lib/lookup/programme-list";

import { ScaleNotice } from "../scale-notice";
import { ProgrammeRow } from "./programme-row";
import { ProgrammeSheet } from "./programme-sheet";

interface ProgrammeListProps {
  pool: Pool;
  programmes: readonly Programme[];
  /** One major at many colleges, so rows are headed and searched by college. */
  acrossColleges: boolean;
  text: string;
}

export function ProgrammeList({
  pool,
  programmes,
  acrossColleges,
  text,
}: ProgrammeListProps) {
  const { t } = useTranslation();
  const colleges = useColleges().data;
  const majors = useMajors().data;
  const subjects = useCandidateIn(pool).profile?.subjects ?? [];
  const [descending, setDescending] = useState(true);
  const [onlyOpen, setOnlyOpen] = useState(false);
  const [sheet, setSheet] = useState<{ programme: Programme; open: boolean }>();

  if (programmes.length === 0)
    return (
      <EmptyState
        icon="file-tray-outline"
        title={t("data.majors.none")}
        hint={t("data.majors.noneHint")}
      />
    );

  function search(sorted: Programme[]) {
    if (text.trim() === "") return sorted;
    return acrossColleges
      ? atColleges(sorted, colleges?.search(text) ?? [])
      : searchProgrammes(sorted, text, majors?.search(text) ?? []);
  }

  const isClosed = ({ requirement }: Programme) =>
    subjects.length > 0 && !meets(requirement, subjects);
  const listed = search(sortProgrammes(programmes, descending)).filter(
    (programme) => !onlyOpen || !isClosed(programme),
  );

  return (
    <>
      <ScaleNotice
        province={provinceOf(pool.provinceCode)}
        hasVocational={programmes.some(({ level }) => level === "vocational")}
      />
      <View className="flex-row flex-wrap items-center gap-x-2 px-4 py-0.5">
        <Text role="status" variant="caption" color="muted" className="grow">
          {t("data.count", { total: listed.length })}
        </Text>
        {subjects.length > 0 && (
          <Chip
            label={t("data.majors.onlyOpen")}
            selected={onlyOpen}
            onPress={() => setOnlyOpen(!onlyOpen)}
          />
        )}
        <Chip
          role="button"
          icon="swap-vertical"
          label={t(descending ? "data.sort.descending" : "data.sort.ascending")}
          onPress={() => setDescending(!descending)}
        />
      </View>
      <ResultList
        items={listed}
        request={JSON.stringify([
          pool,
          programmes[0]?.id,
          text,
          descending,
          onlyOpen,
        ])}
        renderItem={(programme) => (
          <ProgrammeRow
            programme={programme}
            college={
              acrossColleges
                ? colleges?.byId.get(programme.collegeId)
                : undefined
            }
            isClosed={isClosed(programme)}
            onPress={(opened) => setSheet({ programme: opened, open: true })}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title={t("data.majors.noMatch")}
            hint={t("data.majors.noMatchHint")}
          />
        }
      />
      {sheet && (
        <ProgrammeSheet
          {...sheet}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </>
  );
}
