import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollegePickerSheet } from "@/components/college/college-picker-sheet";
import { Page } from "@/components/layout/page";
import { MajorPickerSheet } from "@/components/major/major-picker-sheet";
import { Icon } from "@/components/ui/icon";
import { Segments } from "@/components/ui/segments";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { SearchField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import {
  programmesOfCollege,
  programmesOfField,
} from "@/db/reference/major-lines";
import { useColleges } from "@/hooks/use-colleges";
import { useLocalQuery } from "@/hooks/use-database";
import { useMajors } from "@/hooks/use-majors";
import type { Pool } from "@/lib/admission/lines";

import { PoolBar } from "../pool-bar";
import { PoolPage } from "../pool-page";
import { ProgrammeList } from "./programme-list";
import { Suggestions, type Way } from "./suggestions";

const WAYS = ["college", "major"] as const;

const READERS = { college: programmesOfCollege, major: programmesOfField };

function MajorScores({
  pool,
  onPoolChange,
}: {
  pool: Pool;
  onPoolChange: (pool: Pool) => void;
}) {
  const { t } = useTranslation();
  const link = useLocalSearchParams<{
    collegeId?: string;
    majorCode?: string;
  }>();
  const [way, setWay] = useState<Way>(
    link.majorCode && !link.collegeId ? "major" : "college",
  );
  const [ids, setIds] = useState({
    college: link.collegeId ?? "",
    major: link.majorCode ?? "",
  });
  const [text, setText] = useState("");
  const [picking, setPicking] = useState<Way>();

  const college = useColleges().data?.byId.get(ids.college);
  const major = useMajors().data?.byCode.get(ids.major);
  const subject = way === "college" ? college : major;
  const id = ids[way];
  const programmes = useLocalQuery(
    ["programmes", pool, way, id],
    id === "" ? null : (db) => READERS[way](db, pool, id),
  );
  const pickLabel = t(
    way === "college" ? "library.colleges.pick" : "library.majors.pick",
  );

  function show(nextWay: Way, nextId: string) {
    setWay(nextWay);
    setIds({ ...ids, [nextWay]: nextId });
    setText("");
  }

  const top = (
    <View className="gap-2">
      <PoolBar pool={pool} onPoolChange={onPoolChange} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Touchable
          role="button"
          accessibilityHint={pickLabel}
          onPress={() => setPicking(way)}
          className="min-h-11 max-w-full grow-[3] flex-row items-center gap-1 pl-1"
        >
          <Text
            variant="heading"
            color={subject ? "main" : "blue"}
            className="shrink"
          >
            {subject?.name ?? pickLabel}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        <Segments
          inline
          label={t("data.majors.way")}
          options={WAYS.map((value) => ({
            value,
            label: t(`data.majors.${value}.by`),
          }))}
          value={way}
          onChange={(next) => show(next, ids[next])}
          className="grow"
        />
      </View>
      {id !== "" && (
        <SearchField
          label={t(`data.majors.${way}.search`)}
          value={text}
          onChangeText={setText}
        />
      )}
    </View>
  );

  return (
    <Page title={t("data.majors.title")} scroll={false} top={top}>
      {id === "" ? (
        <Suggestions
          way={way}
          provinceCode={pool.provinceCode}
          onPick={(picked) => show(way, picked)}
        />
      ) : (
        <Loaded query={programmes}>
          {(found) => (
            <ProgrammeList
              pool={pool}
              programmes={found}
              acrossColleges={way === "major"}
              text={text}
            />
          )}
        </Loaded>
      )}
      <CollegePickerSheet
        open={picking === "college"}
        onClose={() => setPicking(undefined)}
        pickedIds={[ids.college]}
        onPick={(picked) => show("college", picked.id)}
      />
      <MajorPickerSheet
        open={picking === "major"}
        onClose={() => setPicking(undefined)}
        pickedCodes={[ids.major]}
        onPick={(picked) => show("major", picked.code)}
      />
    </Page>
  );
}

export function MajorScoresScreen() {
  const { t } = useTranslation();
  return (
    <PoolPage title={t("data.majors.title")}>
      {(pool, onPoolChange) => (
        <MajorScores pool={pool} onPoolChange={onPoolChange} />
      )}
    </PoolPage>
  );
}
